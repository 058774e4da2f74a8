/* A phone draws no ring inside a focused field. The field's own border shows the focus. */
input,
textarea {
  outline: none;
}
