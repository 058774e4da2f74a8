/* It lies over the bar and lets taps through, so that the app can be used while it shows. */
#caught-mail {
  position: fixed;
  inset: 0 8px auto;
  width: fit-content;
  margin: auto;
  padding: 0 12px;
  border-radius: 0 0 10px 10px;
  background: #24323f;
  color: white;
  font: 11px/1.3 system-ui;
  text-align: center;
  overflow-wrap: anywhere;
  pointer-events: none;

  summary {
    cursor: pointer;
    pointer-events: auto;
  }

  p {
    margin: 2px 0;
  }

  strong {
    font-size: 18px;
  }
}
