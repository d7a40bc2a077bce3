const SHARE_URL_PATTERN = /^(?:chaekgil:\/\/|https?:\/\/[^/?#]+\/)c\/([\w-]{1,64})\/?(?:[?#].*)?$/;

/** The host is not checked: the id is only ever sent to the app's own server. */
export function parseShareId(url: string): string | undefined {
  return SHARE_URL_PATTERN.exec(url)?.[1];
}
