/* A phone draws no ring inside a focused field. The field's own border shows the focus. */
input,
textarea {
  outline: none;
}

/* A phone's fields shrink to fit their row. A browser's have a least width of their own. */
input,
textarea,
select {
  min-width: 0;
}

/* Android's menu has no border, and takes no font from its style. */
select {
  border: 0;
  border-radius: 12px;
  font-family: Montserrat_400Regular !important;
  font-size: 16px !important;
}

/* A stack that is as large as the body lets the body scroll. On a phone each screen scrolls itself. */
body {
  height: auto !important;
}

#root {
  position: fixed;
  inset: 0;
}

/* In a browser, Paper stretches a progress bar to the height of its parent. */
[data-testid='progress-bar'] {
  height: auto !important;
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
