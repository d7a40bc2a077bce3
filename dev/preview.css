/* A phone draws no scrollbar, and no focus ring on inputs. */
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
  content-visibility: hidden;
  pointer-events: none;
}
