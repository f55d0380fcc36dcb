/* A phone draws no focus ring around a text input. */
input:focus,
textarea:focus {
  outline: none;
}

/* A phone's multiline input grows with its text. */
textarea {
  field-sizing: content;
}

/* react-native-web ignores `thumbColor` while a switch is on, and paints the thumb teal. */
div:has(+ input[role='switch']) {
  background-color: #fff !important;
}

/* A covered screen keeps its layout on a phone. With React Navigation's `display: none`, a covered list measures its
   rows as 0 high, and so mounts all of them. */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  content-visibility: hidden;
}

dialog {
  color-scheme: light dark;
  background: light-dark(#fff, #252931);
  width: 270px;
  padding: 0;
  border: none;
  border-radius: 14px;
  font:
    16px system-ui,
    sans-serif;
  text-align: center;
}

dialog::backdrop {
  background: #0008;
}

dialog h2,
dialog p,
dialog input {
  margin: 16px;
  font-size: inherit;
  overflow-wrap: anywhere;
  white-space: pre-line;
}

dialog button {
  display: block;
  width: 100%;
  min-height: 48px;
  border: none;
  border-top: 1px solid #8884;
  outline: none;
  background: none;
  color: light-dark(#4f46e5, #9da2ff);
  font: inherit;
}

dialog button.destructive {
  color: light-dark(#b91c1c, #ff8a80);
}
