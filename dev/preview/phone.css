@import './fonts.css';

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}
#root {
  display: flex;
  flex-direction: column;
}
* {
  scrollbar-width: none;
}
/* Fields draw their own focus border, as on a phone. */
input,
textarea {
  outline: none;
}
/* A multiline input grows with its text, as on a phone. */
textarea {
  field-sizing: content;
}
/* A covered screen keeps its layout, as on a phone, so its list keeps its position. */
#root div[style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
#root div[style*='display: none'] * {
  visibility: hidden !important;
}
