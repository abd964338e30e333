.fill {
  position: absolute;
  inset: 0;
}
.cached-image {
  width: 100%;
  height: 100%;
  object-fit: cover;
  pointer-events: none;
}
.blur {
  background: light-dark(#ffffffd9, #141414d9);
  backdrop-filter: blur(20px) saturate(1.8);
  pointer-events: none;
}

.image-viewer {
  background: #000;
}
.image-viewer-header {
  position: absolute;
  inset: 0 0 auto;
  display: flex;
  flex-direction: column;
}
.image-pager {
  display: flex;
  overflow-x: auto;
  outline: none;
  scroll-snap-type: x mandatory;
}
.image-pager img {
  flex: none;
  width: 100%;
  height: 100%;
  object-fit: contain;
  scroll-snap-align: center;
}

/* A mouse cannot swipe the pager, so its edges are buttons. */
.image-viewer > button {
  position: absolute;
  top: 25%;
  width: 25%;
  height: 50%;
  border: 0;
  background: none;
  opacity: 0;
  &.previous {
    left: 0;
    cursor: w-resize;
  }
  &.next {
    right: 0;
    cursor: e-resize;
  }
}

.date-time-picker {
  display: flex;
  flex-direction: column;
  justify-content: end;
  gap: 8px;
  padding: 10px 10px 34px;
  background: #0006;
  div {
    display: grid;
    overflow: hidden;
    border-radius: 14px;
    background: light-dark(#fff, #1c1c1e);
  }
  input {
    justify-self: center;
    margin: 40px 0;
    padding: 12px 16px;
    border: 0;
    border-radius: 12px;
    background: light-dark(#f0f0f0, #2c2c2e);
    font: 24px Inter-Medium;
  }
  button {
    height: 56px;
    border: 0;
    background: none;
    color: light-dark(#0064dc, #409cff);
    font: 18px Inter-Regular;
    cursor: pointer;
  }
  [type='submit'] {
    border-top: 1px solid light-dark(#e0e0e0, #38383a);
    font-family: Inter-SemiBold;
  }
}

.island-map {
  background: light-dark(#cfe4f7, #0e1f33);
  isolation: isolate;
}
.map-marker {
  display: flex;
  padding: 0;
  border: 0;
  background: none;
  cursor: pointer;
}
.user-position {
  width: 14px;
  height: 14px;
  border: 3px solid #fff;
  border-radius: 50%;
  background: #0a84ff;
  box-shadow: 0 0 0 8px #0a84ff33;
}
/* OpenLayers sets pointer-events inline on an overlay, which would block a pin under the position dot. */
.ol-overlay-container:has(.user-position) {
  z-index: -1;
  pointer-events: none !important;
}

/* react-native-web draws a small Material switch with a teal thumb. This draws it as iOS does. */
div:has(> input[role='switch']) {
  width: 50px !important;
  height: 30px !important;

  & > div:first-child {
    height: 100%;
    border-radius: 15px !important;
  }

  & > div:nth-child(2) {
    width: 26px !important;
    height: 26px !important;
    margin-top: 2px;
    margin-inline-start: 2px !important;
    background-color: white !important;
  }

  &:has(:checked) > div:nth-child(2) {
    margin-inline-start: -28px !important;
  }
}
