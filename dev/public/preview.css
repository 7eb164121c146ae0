html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}
#root {
  display: flex;
}
.preview {
  display: flex;
  flex: 1;
  min-width: 0;
  font:
    14px/1.5 Poppins_400Regular,
    sans-serif;
}
.phone {
  position: relative;
  display: flex;
  flex: 1;
  min-width: 0;
  overflow: hidden;
}
/* A phone draws no focus ring around a text input. The app's own border shows the focus. */
.phone input,
.phone textarea {
  outline: none;
}
/* An icon is a glyph, which a mouse could select. */
.phone [dir='auto'][aria-hidden='true'] {
  user-select: none;
}
/* A multi-line input grows with its text on a phone. */
.phone textarea {
  field-sizing: content;
}
/* A phone scrolls under a gesture that only moves its view sideways. Gesture Handler's web version blocks that. */
.phone [style*='translateX']:not([style*='translateY']) {
  touch-action: pan-y !important;
}
.panel {
  display: none;
}
/*
 * A phone keeps covered screens and inactive tabs laid out but out of reach. React Navigation's web
 * version collapses the first and leaves the second focusable.
 */
.phone [aria-hidden='true'][style*='display: none'],
.phone [style*='z-index: -1'] {
  display: flex !important;
  visibility: hidden;
}
/* A phone cannot focus the children of a hidden view that has no height. */
.phone [aria-hidden='true'][style*='height: 0px'] {
  visibility: hidden;
}
.visually-hidden {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
}
.notifications {
  position: absolute;
  inset: 8px 8px auto;
  z-index: 1;
}
.notification {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  padding: 12px;
  border-radius: 20px;
  color: white;
  background: #2c2c38;
  box-shadow: 0 8px 24px #0006;
}
.notification button,
.panel button,
.panel select {
  padding: 0;
  border: 0;
  font: inherit;
  color: inherit;
  background: none;
  cursor: pointer;
}
.preview .action {
  min-height: 44px;
  padding: 0 14px;
  border-radius: 12px;
  color: white;
  background: #494960;
}
.preview .action:disabled {
  opacity: 0.5;
}
.notification .content {
  white-space: pre-line;
  width: 100%;
  min-height: 44px;
  text-align: left;
  overflow-wrap: anywhere;
}
.preview strong,
.panel h2 {
  display: block;
  font-family: Poppins_600SemiBold, sans-serif;
  font-weight: normal;
}
.preview .picker {
  min-height: 48px;
  padding: 0 16px;
  border: 1px solid gray;
  border-radius: 12px;
  font-size: 18px;
  color: CanvasText;
  background: transparent;
}

@media (min-width: 900px) {
  /* The root element is the phone frame, because the app takes its screen size from it. */
  html {
    width: 390px;
    height: min(844px, 100vh - 48px);
    margin: max(24px, 50vh - 422px) 0 0 calc(50vw - 385px);
    background: #0e0d18;
  }
  body {
    border-radius: 28px;
    box-shadow: 0 0 0 8px #33334a;
  }
  .panel {
    position: fixed;
    top: max(24px, 50vh - 422px);
    bottom: 24px;
    left: calc(50vw + 45px);
    display: flex;
    flex-direction: column;
    gap: 8px;
    width: 340px;
    color: white;
  }
  .panel h2 {
    margin: 12px 0 0;
    font-size: 16px;
  }
  .panel .actions {
    display: flex;
    flex-wrap: wrap;
    gap: 8px;
  }
  .panel ol {
    margin: 0;
    padding: 0;
    list-style: none;
    overflow-y: auto;
  }
  .panel li {
    padding: 8px 0;
    border-top: 1px solid #33334a;
    overflow-wrap: anywhere;
  }
}
