import { createRequire } from "node:module";

const moduleNameMapper = {
  "^@/(.*)$": "<rootDir>/apps/mobile/src/$1",
  "^@test/(.*)$": "<rootDir>/test/$1",
  // Jest's resolver misreads the wildcards in this package's exports.
  "^chrono-node/en$": createRequire(import.meta.url).resolve("chrono-node/en"),
};

/** Libraries that ship only as ES modules, which Jest has to compile. */
const ES_MODULES = ["temporal-[^/]+", "rrule-temporal", "uuid", "content-disposition"];
const NATIVE_MODULES = [
  "[^/]*(react-native|expo|navigation)[^/]*",
  "nativewind",
  "@shopify",
  "@bacons",
];

const compileOnly = (names) => [`/node_modules/(?!(${names.join("|")})/)`];

/** `*.test.ts` runs in plain Node. */
const node = {
  displayName: "node",
  testMatch: ["<rootDir>/{packages,apps,dev,test}/**/*.test.ts"],
  transform: { "\\.m?[jt]s$": ["@swc/jest", { jsc: { target: "es2022" } }] },
  transformIgnorePatterns: compileOnly(ES_MODULES),
  moduleNameMapper,
};

/** `*.test.tsx` runs once as each kind of phone, and `*.ios.test.tsx` only as that kind. */
const phone = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ["<rootDir>/{apps/mobile,dev}/**/*.test.tsx"],
  testPathIgnorePatterns: ["/node_modules/", `\\.(?!${platform})(ios|android)\\.test\\.tsx$`],
  transform: {
    "\\.[jt]sx?$": [
      "babel-jest",
      {
        configFile: `${import.meta.dirname}/apps/mobile/babel.config.js`,
        plugins: ["@babel/plugin-transform-dynamic-import"],
        caller: { name: "metro", bundler: "metro", platform },
      },
    ],
  },
  transformIgnorePatterns: compileOnly([...ES_MODULES, ...NATIVE_MODULES]),
  setupFiles: ["<rootDir>/test/support/native-boundary.ts"],
  moduleNameMapper,
});

export default {
  projects: [node, phone("ios"), phone("android")],
  maxWorkers: "100%",
  testTimeout: 120_000,
};
