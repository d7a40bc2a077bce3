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

/* A phone keeps a covered screen's layout. Without it, the map's sheet loses its position. */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
