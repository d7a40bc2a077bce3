export const MAX_TITLE_LENGTH = 40;

export type TitleError = 'empty' | 'tooLong';

/** White space and control characters. The server's courses/schemas.py uses the same set. */
const SEPARATOR_PATTERN = /[\s\u0000-\u001f\u007f-\u009f]+/g;

export function normalizeTitle(text: string): string {
  return text.normalize('NFC').replace(SEPARATOR_PATTERN, ' ').trim();
}

/** Counts Unicode code points, as the server does. `String.length` counts an emoji twice. */
export function getTitleLength(text: string): number {
  return Array.from(normalizeTitle(text)).length;
}

export function getTitleError(text: string): TitleError | undefined {
  const length = getTitleLength(text);
  if (length === 0) {
    return 'empty';
  }
  return length > MAX_TITLE_LENGTH ? 'tooLong' : undefined;
}
