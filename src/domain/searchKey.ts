/** Longer input is cut here, so a pasted paragraph costs no more than a name. */
export const MAX_QUERY_LENGTH = 80;

// Explicit ranges instead of Unicode property escapes, which only recent Hermes releases parse.
// Kept: digits, Latin letters, modern jamo, kana without voicing marks, and Han characters.
const IGNORED_CHARACTERS =
  /[^0-9a-z\u1100-\u1112\u1161-\u1175\u11a8-\u11c2\u3041-\u3096\u30a1-\u30fa\u3400-\u9fff]/g;
const REPLACED_CHARACTERS = /[\u116a-\u116c\u116f-\u1171\u1174\u11a8-\u11c2\u3041-\u3096]/g;
const VOWELS_AND_FINALS = /[\u1161-\u11c2]/g;

const FIRST_FINAL_CODE = 0x11a8;
const HIRAGANA_TO_KATAKANA_OFFSET = 0x60;

/** The keystrokes of the 27 final consonants, in code point order. */
const FINAL_KEYSTROKES =
  'ㄱ ㄲ ㄱㅅ ㄴ ㄴㅈ ㄴㅎ ㄷ ㄹ ㄹㄱ ㄹㅁ ㄹㅂ ㄹㅅ ㄹㅌ ㄹㅍ ㄹㅎ ㅁ ㅂ ㅂㅅ ㅅ ㅆ ㅇ ㅈ ㅊ ㅋ ㅌ ㅍ ㅎ';
const COMPOUND_VOWEL_KEYSTROKES = {
  ㅘ: 'ㅗㅏ',
  ㅙ: 'ㅗㅐ',
  ㅚ: 'ㅗㅣ',
  ㅝ: 'ㅜㅓ',
  ㅞ: 'ㅜㅔ',
  ㅟ: 'ㅜㅣ',
  ㅢ: 'ㅡㅣ',
};

const KEYSTROKES_BY_JAMO = new Map<string, string>([
  ...FINAL_KEYSTROKES.normalize('NFKD')
    .split(' ')
    .map(
      (keystrokes, index) => [String.fromCharCode(FIRST_FINAL_CODE + index), keystrokes] as const,
    ),
  ...Object.entries(COMPOUND_VOWEL_KEYSTROKES).map(
    ([vowel, keystrokes]) => [vowel.normalize('NFKD'), keystrokes.normalize('NFKD')] as const,
  ),
]);

function decomposeText(text: string): string {
  return text.normalize('NFKD').toLowerCase().replace(IGNORED_CHARACTERS, '');
}

function replaceCharacter(character: string): string {
  return (
    KEYSTROKES_BY_JAMO.get(character) ??
    String.fromCharCode(character.charCodeAt(0) + HIRAGANA_TO_KATAKANA_OFFSET)
  );
}

/**
 * Returns the form in which names and queries are compared. Hangul becomes its keystrokes, so
 * every state of a word under composition (ㅅ, 서, 성, 서우) is a prefix of the word (서울). Case,
 * width, accents, spaces, punctuation and the hiragana/katakana distinction are removed.
 */
export function toSearchKey(text: string): string {
  return decomposeText(text).replace(REPLACED_CHARACTERS, replaceCharacter);
}

/** Returns the search key of the initial consonants of `text`: ㄱㄴ for 강남. */
export function toInitialsKey(text: string): string {
  return decomposeText(text).replace(VOWELS_AND_FINALS, '');
}
