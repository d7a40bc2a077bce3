/** Links in content come from outside sources, so no other scheme is opened. */
export function isWebUrl(url: string | undefined): url is string {
  return url !== undefined && /^https?:\/\/[^\s/]/i.test(url);
}
