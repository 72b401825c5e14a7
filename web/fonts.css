@font-face {
  font-family: Manrope-Medium;
  font-weight: 100 900;
  src: url('../assets/fonts/Manrope-Medium.ttf');
}

@font-face {
  font-family: Manrope-SemiBold;
  font-weight: 100 900;
  src: url('../assets/fonts/Manrope-SemiBold.ttf');
}

@font-face {
  font-family: Manrope-Bold;
  font-weight: 100 900;
  src: url('../assets/fonts/Manrope-Bold.ttf');
}

@font-face {
  font-family: Manrope-ExtraBold;
  font-weight: 100 900;
  src: url('../assets/fonts/Manrope-ExtraBold.ttf');
}
