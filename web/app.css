@import './fonts.css';

@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

/* Outranks the `light dark` that the PDF viewer's stylesheet puts on :root. */
html:root {
  color-scheme: only light;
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

:focus-visible {
  outline: 2px solid #6366f1;
  outline-offset: -2px;
}

/* A field shows focus on its frame. */
input:focus-visible,
textarea:focus-visible {
  outline: none;
}
