@font-face {
  font-family: Poppins-Regular;
  src: url('../src/assets/fonts/Poppins-Regular.ttf');
}

@font-face {
  font-family: Poppins-Medium;
  src: url('../src/assets/fonts/Poppins-Medium.ttf');
}

@font-face {
  font-family: Poppins-SemiBold;
  src: url('../src/assets/fonts/Poppins-SemiBold.ttf');
}

@font-face {
  font-family: Poppins-Bold;
  src: url('../src/assets/fonts/Poppins-Bold.ttf');
}

html {
  height: 100%;
  background: #dfe2e9;
}

/*
 * The body is the phone. Containment keeps dialogs, which are fixed to the
 * viewport, inside its column.
 */
body {
  max-width: 480px;
  height: 100%;
  margin: 0 auto;
  contain: layout paint;
  overscroll-behavior: none;
  background: #f0f2f6;
  box-shadow: 0 0 40px rgb(26 26 46 / 15%);
  touch-action: manipulation;
}

#root {
  display: flex;
  height: 100%;
}

/* Two rings, so that one shows on white, on orange and on the dark tab bar. */
:focus-visible:not(input, textarea) {
  outline: 2px solid #534ab7 !important;
  outline-offset: -2px;
  box-shadow: inset 0 0 0 4px #fff !important;
}

/*
 * React Navigation leaves a covered tab painted and within the Tab key's reach. It takes
 * a covered screen's layout away, so that its lists measure every row twice more.
 */
#covered,
[style*='z-index: -1'],
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  content-visibility: hidden;
}
