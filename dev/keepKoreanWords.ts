/** A phone breaks Korean lines between words. Call this once the app's styles are registered. */
export function keepKoreanWords(): void {
  for (const sheet of Array.from(document.styleSheets)) {
    for (const rule of Array.from(sheet.cssRules)) {
      if (rule instanceof CSSStyleRule && /Pretendard|GowunBatang/.test(rule.style.fontFamily)) {
        rule.style.wordBreak = 'keep-all';
      }
    }
  }
}
