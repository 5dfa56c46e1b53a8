@tailwind base;
@tailwind components;
@tailwind utilities;

/* These rules concern the browser alone. Phones take only class selectors from this file. */
html {
  color-scheme: light dark;
  background-color: rgb(var(--page));
  scrollbar-color: rgb(var(--outline) / 0.5) transparent;
  -webkit-font-smoothing: antialiased;
  -webkit-tap-highlight-color: transparent;
  -webkit-text-size-adjust: 100%;
}

body,
button,
dialog,
input {
  box-sizing: border-box;
  margin: 0;
  border: 0 solid;
  padding: 0;
}

/* The defaults of a View and a Text. `:where` gives utility classes precedence. */
:where(.plain-text) {
  position: relative;
  box-sizing: border-box;
  display: inline;
  text-align: start;
  white-space: pre-wrap;
  overflow-wrap: break-word;
}

:where(.plain-view, button) {
  position: relative;
  box-sizing: border-box;
  border: 0 solid;
  z-index: 0;
  display: flex;
  flex: none;
  flex-direction: column;
  align-content: flex-start;
  align-items: stretch;
  min-width: 0;
  min-height: 0;
}

button {
  background: none;
  text-align: inherit;
  cursor: pointer;
  touch-action: manipulation;
}

button:disabled {
  pointer-events: none;
}

html body :focus-visible {
  outline: 2px solid rgb(var(--accent));
  outline-offset: 2px;
}

html body :is(input, textarea):focus-visible {
  outline-offset: -1px;
}

html body :is(input, textarea):not(.border):focus-visible {
  outline-color: transparent;
  box-shadow: 0 1px 0 rgb(var(--accent));
}

/* Unlike `display: none`, this keeps the layout, so lists keep their row sizes and offsets. */
[data-scene="hidden"] {
  content-visibility: hidden;
}

[data-motion="swipe"] {
  position: relative;
  touch-action: pan-y pinch-zoom;
  user-select: none;
}

@keyframes fade {
  from {
    opacity: 0;
  }
}

@keyframes rise {
  from {
    translate: 0 theme("translate.rise");
  }
}

@media (prefers-reduced-motion: no-preference) {
  [data-motion="fade"] {
    animation: fade theme("transitionDuration.enter") ease-out;
  }

  [data-motion="rise"] {
    animation: rise theme("transitionDuration.enter") ease-out;
  }

  [data-motion="slide"] {
    transition: translate theme("transitionDuration.enter") ease-out;
  }

  [data-motion="swipe"] {
    transition: translate theme("transitionDuration.exit");
  }
}
