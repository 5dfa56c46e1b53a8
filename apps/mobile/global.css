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
dialog,
input {
  box-sizing: border-box;
  margin: 0;
  border: 0 solid;
  padding: 0;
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
