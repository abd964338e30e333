html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: clip;
}

#root {
  display: flex;
  flex-direction: column;
}

/* A phone has no permanent scroll bars, and no focus ring on a text field. */
* {
  scrollbar-width: none;
}

input,
textarea {
  min-width: 0;
  outline: none;
}

[data-font-scaled] {
  font-size: var(--scaled-font-size) !important;
  line-height: var(--scaled-line-height) !important;
}

/* react-native-web ignores StatusBar, so the bars turn black or white from what is behind them. */
.system-bar {
  position: fixed;
  z-index: 100000;
  top: 18px;
  width: 76px;
  height: 24px;
  pointer-events: none;
  backdrop-filter: grayscale(1) brightness(0.6) invert(1) contrast(100);
}

.clock {
  left: 7%;
}

.indicators {
  right: 6%;
}

.home-bar {
  inset: auto calc(50% - 67px) 8px;
  width: 134px;
  height: 5px;
  border-radius: 3px;
}
