@import './fonts.css';

@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

/* Outranks the `light dark` that the PDF viewer's stylesheet puts on :root. */
html:root {
  color-scheme: only light;
}

/* Hinting on Linux spaces Manrope unevenly. Form controls don't inherit this. */
* {
  text-rendering: geometricPrecision;
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
  background: #f8fafc;
}

#root {
  display: flex;
}

/* Two tones, so that the ring shows on white, indigo and navy alike. */
:focus-visible {
  outline: 2px solid #312e81;
  outline-offset: -2px;
  box-shadow: inset 0 0 0 4px #fff;
}

/* A field shows focus on its frame. */
input:focus-visible,
textarea:focus-visible {
  outline: none;
  box-shadow: none;
}
