@font-face {
  font-family: Inter-Regular;
  src: url('../../cards/fonts/Inter-Regular.ttf');
}
@font-face {
  font-family: Inter-SemiBold;
  src: url('../../cards/fonts/Inter-SemiBold.ttf');
}
@font-face {
  font-family: Inter-ExtraBold;
  src: url('../../cards/fonts/Inter-ExtraBold.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}
body {
  overflow: hidden;
  overscroll-behavior: none;
  font-synthesis: none;
}
#root {
  display: flex;
}

/* On a phone an icon keeps its size beside long text. */
svg {
  flex-shrink: 0;
}

/* Heard through a screen reader, never seen. */
#announcements {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
}

/* Lies over the spot of the last tap, and over dialogs. */
#double-tap-shield {
  position: fixed;
  z-index: 10000;
  user-select: none;
  touch-action: manipulation;
}

.svg-drawing,
.svg-drawing > svg {
  display: block;
  width: 100%;
  height: 100%;
}
