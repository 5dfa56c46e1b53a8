const path = require("node:path");

const { fonts, motionMs, palettes, radii, sizes, textSizes } = require("./src/theme");

const kebab = (name) => name.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);
const remap = (object, toEntry) => Object.fromEntries(Object.entries(object).map(toEntry));
const rem = (points) => `${points / 16}rem`;
const channels = (hex) => hex.match(/\w\w/g).map((pair) => parseInt(pair, 16));

const variablesOf = (palette) =>
  remap(palette, ([name, hex]) => [`--${kebab(name)}`, channels(hex).join(" ")]);

/** These declare custom properties on most or all elements, which slows every style recalculation. */
const CUSTOM_PROPERTY_PLUGINS = [
  "backdropFilter",
  "backgroundOpacity",
  "borderOpacity",
  "borderSpacing",
  "boxShadow",
  "contain",
  "filter",
  "fontVariantNumeric",
  "gradientColorStops",
  "ringWidth",
  "scrollSnapType",
  "textOpacity",
  "touchAction",
  "transform",
];

/** @type {import("tailwindcss").Config} */
module.exports = {
  // Absolute, because the development entry builds from another folder.
  content: [path.join(__dirname, "src/**/*.{ts,tsx}")],
  presets: [require("nativewind/preset")],
  // The variables below follow the system, so `dark:` is never used. With the default, "media",
  // nativewind throws when a development build starts in the browser.
  darkMode: "class",
  corePlugins: {
    // `font-bold` names a family here, and must not also thicken it.
    fontWeight: false,
    // React Native for Web resets its own elements, and global.css resets the others.
    preflight: false,
    ...Object.fromEntries(CUSTOM_PROPERTY_PLUGINS.map((name) => [name, false])),
  },
  theme: {
    colors: {
      transparent: "transparent",
      scrim: "rgba(10, 14, 12, 0.5)",
      ...remap(palettes.light, ([name]) => [
        kebab(name),
        `rgb(var(--${kebab(name)}) / <alpha-value>)`,
      ]),
    },
    fontSize: remap(textSizes, ([name, [size, line]]) => [name, [rem(size), rem(line)]]),
    borderRadius: { none: "0", ...remap(radii, ([name, radius]) => [name, `${radius}px`]) },
    extend: {
      fontFamily: remap(fonts, ([weight, family]) => [weight, [family, "system-ui", "sans-serif"]]),
      maxWidth: { reading: `${sizes.readingWidth}px` },
      transitionDuration: remap(motionMs, ([name, durationMs]) => [name, `${durationMs}ms`]),
      translate: { rise: `${sizes.riseDistance}px` },
    },
  },
  plugins: [
    // On the root, so that sheets, which the browser draws outside the app's view, get them too.
    ({ addBase }) =>
      addBase({
        ":root": variablesOf(palettes.light),
        "@media (prefers-color-scheme: dark)": { ":root": variablesOf(palettes.dark) },
      }),
  ],
};
