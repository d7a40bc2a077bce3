import { combineCharacter, disassembleCompleteCharacter, romanize } from 'es-hangul';

const ADMINISTRATIVE_SUFFIXES: Record<string, string> = {
  시: 'si',
  군: 'gun',
  구: 'gu',
  읍: 'eup',
  면: 'myeon',
  동: 'dong',
  리: 'ri',
  가: 'ga',
};

const LINKING_CONSONANTS = ['ㄱ', 'ㄴ', 'ㄹ', 'ㅁ', 'ㅂ', 'ㅅ'];
const BOUNDARY = '|';

/**
 * Respells two syllables where `romanize` applies a sound change that place names do not have:
 * 덕양 is Deogyang, not Deongnyang; 강일 is Gangil, not Gangnil; 묵호 is Mukho, not Muko.
 */
function respellPair(first: string, second: string): string {
  const left = disassembleCompleteCharacter(first);
  const right = disassembleCompleteCharacter(second);
  if (!left?.jongseong || !right) return first + second;
  if (right.choseong === 'ㅇ' && LINKING_CONSONANTS.includes(left.jongseong)) {
    return (
      combineCharacter(left.choseong, left.jungseong) +
      combineCharacter(left.jongseong, right.jungseong, right.jongseong)
    );
  }
  return ['ㅇ', 'ㅎ'].includes(right.choseong) ? first + BOUNDARY + second : first + second;
}

/** Returns the capitalized Revised Romanization of a proper noun. */
export function romanizeName(name: string): string {
  let respelledName = name.slice(0, 1);
  for (const character of name.slice(1)) {
    respelledName = respelledName.slice(0, -1) + respellPair(respelledName.slice(-1), character);
  }
  return respelledName
    .replace(/[가-힣]+/g, (syllables) => romanize(syllables))
    .replaceAll(BOUNDARY, '')
    .replace(/(^|·)[a-z]/g, (initial) => initial.toUpperCase());
}

/** Romanizes an area name with its unit hyphenated: 성수동1가 is Seongsu-dong 1-ga. */
export function romanizeAreaName(name: string): string {
  const parts = name.match(/\d[\d·,]*\D*|\D+/g) ?? [];
  return parts
    .map((part, index) => {
      const isStemOfNumberedName = index === 0 && parts.length > 1;
      const unitPattern = isStemOfNumberedName ? /^(.+?)(동)$/ : /^(.*\d)(가)(동)$|^(.+)(.)$/;
      const [stem, ...units] = (unitPattern.exec(part) ?? []).slice(1).filter(Boolean);
      const suffixes = units.map((unit) => ADMINISTRATIVE_SUFFIXES[unit]);
      return stem && suffixes.every(Boolean)
        ? [romanizeName(stem), ...suffixes].join('-')
        : romanizeName(part);
    })
    .join(' ');
}
