const moduleNameMapper = {
  "^@/(.*)$": "<rootDir>/apps/mobile/src/$1",
  "^@test/(.*)$": "<rootDir>/test/$1",
};

/** Libraries that ship only as ES modules, which Jest has to compile. */
const ES_MODULES = [
  "temporal-polyfill",
  "temporal-spec",
  "temporal-utils",
  "rrule-temporal",
  "uuid",
  "content-disposition",
];

/** `*.test.ts` runs in plain Node. */
const node = {
  displayName: "node",
  testMatch: ["<rootDir>/{packages,apps,dev,test}/**/*.test.ts"],
  transform: { "\\.m?[jt]s$": ["@swc/jest", { jsc: { target: "es2022" } }] },
  transformIgnorePatterns: [`/node_modules/(?!(${ES_MODULES.join("|")})/)`],
  moduleNameMapper,
};

export default { projects: [node], testTimeout: 60_000 };
