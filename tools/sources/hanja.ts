import { Converter } from 'opencc-js';

const convertToSimplified = Converter({ from: 't', to: 'cn' });
const convertToJapanese = Converter({ from: 't', to: 'jp' });

/** Returns the Japanese and simplified Chinese forms of a name in traditional characters. */
export function convertHanja(hanja: string): { ja: string; zh: string } {
  // Japanese keeps 龍 in proper nouns.
  return { ja: convertToJapanese(hanja).replaceAll('竜', '龍'), zh: convertToSimplified(hanja) };
}
