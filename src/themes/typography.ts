import { StyleSheet, type TextStyle } from 'react-native';

type Typeface = 'serif' | 'sans' | 'sansStrong';

export const TEXT_VARIANTS = {
  display: { typeface: 'serif', fontSize: 30, lineHeight: 39 },
  title: { typeface: 'serif', fontSize: 24, lineHeight: 32 },
  heading: { typeface: 'serif', fontSize: 20, lineHeight: 28 },
  subheading: { typeface: 'serif', fontSize: 17, lineHeight: 23 },
  headline: { typeface: 'sansStrong', fontSize: 20, lineHeight: 27 },
  lead: { typeface: 'sansStrong', fontSize: 17, lineHeight: 23 },
  body: { typeface: 'sans', fontSize: 15, lineHeight: 22 },
  bodyStrong: { typeface: 'sansStrong', fontSize: 15, lineHeight: 22 },
  caption: { typeface: 'sans', fontSize: 13, lineHeight: 19 },
  captionStrong: { typeface: 'sansStrong', fontSize: 13, lineHeight: 19 },
  small: { typeface: 'sans', fontSize: 12, lineHeight: 16 },
  smallStrong: { typeface: 'sansStrong', fontSize: 12, lineHeight: 16 },
} as const satisfies Record<string, { typeface: Typeface; fontSize: number; lineHeight: number }>;

export type TextVariant = keyof typeof TEXT_VARIANTS;

type Script = 'hangul' | 'kanaOrHan' | 'latin';

/** The bundled fonts have no Han characters, so Japanese and Chinese use the system font. */
const FONTS: Record<Script, Record<Typeface, TextStyle>> = {
  hangul: {
    serif: { fontFamily: 'GowunBatang-Bold' },
    sans: { fontFamily: 'Pretendard-Regular' },
    sansStrong: { fontFamily: 'Pretendard-SemiBold' },
  },
  latin: {
    serif: { fontFamily: 'Lora-SemiBold' },
    sans: { fontFamily: 'Pretendard-Regular' },
    sansStrong: { fontFamily: 'Pretendard-SemiBold' },
  },
  kanaOrHan: {
    serif: { fontWeight: '700' },
    sans: { fontWeight: '400' },
    sansStrong: { fontWeight: '600' },
  },
};

function detectScript(text: string): Script {
  if (/[\u3040-\u30ff\u4e00-\u9fff]/.test(text)) {
    return 'kanaOrHan';
  }
  return /[\u3131-\u318e\uac00-\ud7a3]/.test(text) ? 'hangul' : 'latin';
}

function createScriptStyles(script: Script): Record<string, TextStyle> {
  const entries = Object.entries(TEXT_VARIANTS).map(([variant, { typeface, ...metrics }]) => [
    variant,
    { ...metrics, ...FONTS[script][typeface] },
  ]);
  return StyleSheet.create(Object.fromEntries(entries));
}

const TEXT_STYLES = {
  hangul: createScriptStyles('hangul'),
  latin: createScriptStyles('latin'),
  kanaOrHan: createScriptStyles('kanaOrHan'),
};

/** React Native has no font stacks, so the font is chosen by the script of `text`. */
export function getTextStyle(variant: TextVariant, text: string): TextStyle {
  return TEXT_STYLES[detectScript(text)][variant];
}

/** Inserts U+2060 WORD JOINER between Hangul syllables, so that lines break only at spaces. */
export function joinHangulSyllables(text: string): string {
  return text.replace(/[\uac00-\ud7a3](?=[\uac00-\ud7a3])/g, '$&\u2060');
}
