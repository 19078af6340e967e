const expoConfig = require("eslint-config-expo/flat");
const { defineConfig, globalIgnores } = require("eslint/config");
const typescriptEslint = require("typescript-eslint");

const TEST_FILES = ["**/*.test.{ts,tsx}", "test/**", "e2e/**"];
const TOOLING_DIRECTORIES = ["dev", "scripts", "benchmarks", "test", "e2e"];

const allowedImportsByLayer = {
  app: ["components", "context", "ui", "domain"],
  components: ["context", "ui", "domain"],
  context: ["stores", "storage", "services", "domain"],
  stores: ["storage", "services", "domain"],
  storage: ["services", "domain"],
  services: [],
  ui: [],
  domain: [],
};

function createLayerConfig([layer, allowedLayers]) {
  const forbiddenDirectories = [...Object.keys(allowedImportsByLayer), ...TOOLING_DIRECTORIES].filter(
    (directory) => directory !== layer && !allowedLayers.includes(directory),
  );
  const patterns = [
    { regex: "^\\.\\./", message: "Import from another directory through the @/ alias." },
    {
      regex: `^@/(${forbiddenDirectories.join("|")})(/|$)`,
      message: `${layer}/ may import only: ${[layer, ...allowedLayers].join(", ")}, assets, locales.`,
    },
    { regex: "^@/services/expo/", message: "Expo adapters are passed in by the entry point." },
  ];
  if (["domain", "storage", "stores"].includes(layer)) {
    patterns.push({ regex: "^(react|expo|@react|@expo)", message: `${layer}/ must not depend on React or Expo.` });
  }
  return { files: [`${layer}/**`], ignores: TEST_FILES, rules: { "no-restricted-imports": ["error", { patterns }] } };
}

module.exports = defineConfig(
  globalIgnores(["**/dist/", "**/.expo/", "android/", "ios/", "dev/public/"]),
  expoConfig,
  {
    files: ["**/*.{ts,tsx}"],
    extends: [typescriptEslint.configs.strictTypeChecked, typescriptEslint.configs.stylisticTypeChecked],
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: __dirname } },
    rules: {
      "@typescript-eslint/explicit-module-boundary-types": "error",
      "@typescript-eslint/no-unused-vars": ["error", { ignoreRestSiblings: true }],
      "@typescript-eslint/no-confusing-void-expression": ["error", { ignoreArrowShorthand: true }],
      "@typescript-eslint/restrict-template-expressions": ["error", { allowNumber: true }],
      "@typescript-eslint/switch-exhaustiveness-check": ["error", { considerDefaultExhaustiveForUnions: true }],
      "no-restricted-properties": ["error", { property: "toSorted", message: "Hermes does not implement toSorted." }],
      // The compiler already checks module resolution and exports; these rules would parse every dependency again.
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
      "import/no-unresolved": "off",
    },
  },
  { files: ["**/*.js"], languageOptions: { globals: { __dirname: "readonly" } } },
  Object.entries(allowedImportsByLayer).map(createLayerConfig),
  { files: [...TEST_FILES, "dev/**"], rules: { "@typescript-eslint/require-await": "off" } },
  {
    files: TEST_FILES,
    rules: {
      "@typescript-eslint/explicit-module-boundary-types": "off",
      "@typescript-eslint/no-non-null-assertion": "off",
    },
  },
);
