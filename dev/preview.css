/* A phone breaks Korean lines between words and draws no scrollbar or focus ring on inputs. */
:lang(ko),
[style*='GowunBatang'],
[style*='Pretendard'] {
  word-break: keep-all;
}

* {
  scrollbar-width: none;
}

input,
textarea {
  outline: none;
}

/* A multiline input on a phone grows with its text. */
textarea {
  field-sizing: content;
}
