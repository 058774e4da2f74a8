/* A phone draws no ring inside a focused field. The field's own border shows the focus. */
input,
textarea {
  outline: none;
}

#notifications {
  position: fixed;
  inset: 8px 8px auto;
  display: grid;
  gap: 8px;
}

#notifications button {
  padding: 12px 16px;
  border: 0;
  border-radius: 16px;
  background: #24323f;
  color: white;
  font: 14px/1.4 system-ui;
  text-align: left;
}

/* On a phone a covered screen keeps its layout. Without one, a list loses its place. */
div[style*='display: none']:has(> [aria-hidden='true']) {
  display: flex !important;

  &,
  & * {
    visibility: hidden !important;
  }
}
