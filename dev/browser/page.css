@font-face {
  font-family: Inter-Regular;
  src: url('../../src/assets/fonts/Inter-Regular.ttf');
}

@font-face {
  font-family: Inter-SemiBold;
  src: url('../../src/assets/fonts/Inter-SemiBold.ttf');
}

@font-face {
  font-family: Inter-Bold;
  src: url('../../src/assets/fonts/Inter-Bold.ttf');
}

html {
  height: 100%;
  color-scheme: light dark;
  background: light-dark(#e4e4ee, #000);
}

body {
  height: 100%;
  margin: 0 auto;
  /* Clips the closed drawer and confines fixed-position modals to the frame. */
  contain: paint;
}

#root {
  display: flex;
  height: 100%;
}

/* On a phone, text can shrink below the width of its longest word. */
:where([dir='auto']) {
  min-width: 0;
}

/* Phones draw no focus ring around the text inside a field. */
input,
textarea {
  outline: none;
}

/*
 * A covered screen keeps its layout, as on a phone. Under the web stack's
 * `display: none`, FlashList measures rows as 0 high and mounts thousands.
 */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

@media (min-width: 600px) {
  body {
    width: 390px;
  }
}

/* react-native-web ignores this setting, and its modals wait for `animationend`. */
@media (prefers-reduced-motion: reduce) {
  * {
    animation-duration: 1ms !important;
    animation-iteration-count: 1 !important;
    transition: none !important;
  }
}
