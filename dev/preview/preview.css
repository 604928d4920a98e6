@font-face {
  font-family: Inter-Regular;
  src: url(../../src/assets/fonts/Inter-Regular.ttf);
}
@font-face {
  font-family: Inter-Medium;
  src: url(../../src/assets/fonts/Inter-Medium.ttf);
}
@font-face {
  font-family: Inter-SemiBold;
  src: url(../../src/assets/fonts/Inter-SemiBold.ttf);
}
@font-face {
  font-family: Inter-Bold;
  src: url(../../src/assets/fonts/Inter-Bold.ttf);
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}
body {
  background: #dde1e8;
}
#root {
  display: flex;
  max-width: 430px;
  margin: 0 auto;
}

/* Text fields draw their own focus state, as on a phone. */
input,
textarea {
  outline: none;
}

/* A multiline field grows with its text, as on a phone. */
textarea {
  field-sizing: content;
}

/* react-native-web ignores thumbColor on a switch that is on. */
div:has(+ input[role='switch']) {
  background-color: #fff !important;
}
