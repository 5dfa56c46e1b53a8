import expo from "eslint-config-expo/flat.js";
import { defineConfig, globalIgnores } from "eslint/config";
import typescript from "typescript-eslint";

const CORE = "packages/core";
const APP = "apps/mobile";
const API = "apps/api";
const TESTS = ["**/*.test.{ts,tsx}"];
const sourceOf = (...folders) => folders.map((folder) => `${folder}/**/*.{ts,tsx,mts}`);
const inApp = (...folders) => folders.map((folder) => `${APP}/src/${folder}`);

/** Imports point one way: routes, screens, state, core. */
const BOUNDARIES = [
  {
    target: [CORE, APP, API],
    from: ["dev", "test", "bench", "scripts"],
    message: "Nothing that ships imports tooling.",
  },
  { target: CORE, from: "apps" },
  { target: API, from: APP },
  { target: APP, from: API },
  { target: `${APP}/src`, from: `${APP}/platform`, message: "An entry point hands services in." },
  { target: inApp("screens"), from: inApp("app") },
  {
    target: inApp("components", "lib", "state", "services", "widgets"),
    from: inApp("app", "screens"),
  },
  { target: inApp("state", "services"), from: inApp("components") },
  { target: inApp("services"), from: inApp("state") },
];

/** Node has these, so no test would notice that a phone doesn't. */
const MISSING_IN_HERMES = [
  { property: "toSorted" },
  { object: "Object", property: "groupBy" },
  { object: "Map", property: "groupBy" },
  ...[
    "supportedValuesOf",
    "DisplayNames",
    "PluralRules",
    "RelativeTimeFormat",
    "ListFormat",
    "Segmenter",
  ].map((property) => ({ object: "Intl", property })),
].map((entry) => ({ ...entry, message: "Hermes lacks it." }));

export default defineConfig([
  globalIgnores([
    "**/dist",
    "**/.expo",
    "**/expo-env.d.ts",
    `${APP}/{ios,android}`,
    `${CORE}/holidays/data`,
  ]),
  expo,
  {
    linterOptions: { noInlineConfig: true },
    settings: { "import/resolver": { typescript: { project: "tsconfig.json" } } },
    rules: {
      // The compiler checks these, and they would parse every library to do it again.
      "import/namespace": "off",
      "import/default": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
      "import/order": [
        "error",
        {
          groups: ["builtin", "external", "internal", ["parent", "sibling", "index"]],
          pathGroups: [
            { pattern: "@{hourfern,test}/**", group: "external" },
            { pattern: "@/**", group: "internal" },
          ],
          pathGroupsExcludedImportTypes: [],
        },
      ],
      "max-lines": ["error", 400],
      "prefer-const": "error",
    },
  },
  {
    files: ["**/*.{js,cjs}"],
    languageOptions: { globals: { __dirname: "readonly" } },
  },
  {
    files: sourceOf(CORE, APP, API, "dev"),
    ignores: TESTS,
    extends: [typescript.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
      "@typescript-eslint/no-non-null-assertion": "error",
      "@typescript-eslint/no-unused-vars": ["error", { ignoreRestSiblings: true }],
      // Services and stores are plain objects of closures, which have no `this` to lose.
      "@typescript-eslint/unbound-method": "off",
      "import/no-restricted-paths": ["error", { zones: BOUNDARIES }],
      "max-lines": ["error", 300],
    },
  },
  {
    files: sourceOf(APP),
    ignores: TESTS,
    rules: { "no-restricted-properties": ["error", ...MISSING_IN_HERMES] },
  },
  {
    files: sourceOf(CORE),
    ignores: TESTS,
    rules: {
      "no-restricted-imports": ["error", { patterns: ["react*", "expo*", "node:*"] }],
      "no-restricted-properties": [
        "error",
        ...MISSING_IN_HERMES,
        { object: "Date", property: "now", message: "The core is given the moment." },
        { object: "Math", property: "random", message: "The core is given its ids." },
      ],
    },
  },
]);
