/* No selector may test the style attribute: Chromium would then restyle each animated frame in full. */

html {
  height: 100%;
  background: radial-gradient(90% 80% at 40% 0%, #3a332a, #1d1a17) fixed;
  font:
    14px Roboto,
    sans-serif;
  -webkit-tap-highlight-color: transparent;
}

/* Android has one system font, no focus ring around text fields and no scroll bar gutter. */
body * {
  font-family: Roboto, sans-serif !important;
  scrollbar-width: none;
}

/* Imitates textBreakStrategy="balanced", which the roller sets on its centred text. */
[data-testid='roller-rows'] [dir] {
  text-wrap: balance;
}

input:is([type='text'], [type='url'], [type='search'], :not([type])) {
  outline: none;
}

/* The body is the phone's screen, and its containment keeps a Modal inside. */
html[data-layout] {
  overflow: hidden;

  body {
    position: absolute;
    inset: 0;
    margin: 0;
    contain: layout size;
  }
}

html[data-layout='framed'] {
  --screen-radius: 32px;
  --controls-width: 320px;
  --controls-gap: 48px;
  --phone-width: 390px;
  --phone-height: min(844px, round(down, 100vh - 40px, 1px));

  &[data-rotated] {
    --phone-width: min(844px, 100vw - 416px);
    --phone-height: 390px;
  }

  body {
    top: round((100vh - var(--phone-height)) / 2, 1px);
    left: round(
      (100vw - var(--phone-width) - var(--controls-gap) - var(--controls-width)) / 2,
      1px
    );
    width: var(--phone-width);
    height: var(--phone-height);
  }

  .phone {
    box-shadow:
      0 0 0 7px #050404,
      0 0 0 8px #4d453b,
      0 32px 80px #000a;
  }
}

.phone {
  position: absolute;
  inset: 0;
  overflow: clip;
  container: phone / size;
  isolation: isolate;
  border-radius: var(--screen-radius, 0);
  background: #0f0d0b;
  user-select: none;
}

/* The portal of a react-native-web Modal. */
body > div > div {
  clip-path: inset(0 round var(--screen-radius, 0));
}

/* react-native-safe-area-context reads this element's padding, less its distance from the edge. */
body > div:empty {
  padding: calc(var(--margin-top) + var(--inset-top)) 0
    calc(var(--margin-bottom) + var(--inset-bottom)) !important;
}

.layer {
  position: absolute;
  inset: 0;
  display: flex;
  flex-direction: column;
  isolation: isolate;
}

.status-bar {
  position: absolute;
  inset: 0 0 auto;
  display: flex;
  align-items: center;
  gap: 6px;
  height: var(--inset-top);
  padding: 0 24px;
  font-size: 13px;
  font-weight: 500;
  pointer-events: none;

  span {
    flex: 1;
  }
}

.gesture-bar {
  position: absolute;
  bottom: 0;
  left: calc(50% - 54px);
  width: 108px;
  height: var(--inset-bottom);

  &::after {
    content: '';
    display: block;
    height: 4px;
    border-radius: 2px;
    background: currentColor;
    opacity: 0.5;
  }
}

.floating-window {
  position: absolute;
  display: flex;
  flex-direction: column;
  overflow: clip;

  &[data-locked='true'] {
    opacity: 0.8;
  }

  &[data-locked='true'],
  &[data-locked='true'] * {
    pointer-events: none !important;
  }
}

#overlay-drag-handle {
  cursor: grab;
  touch-action: none;
}

#overlay-resize-handle {
  cursor: nwse-resize;
  touch-action: none;
}
