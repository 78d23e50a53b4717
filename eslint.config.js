const { defineConfig, globalIgnores } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");

const SHIPPED_FILES = ["index.ts", "app/**", "components/**", "lib/**"];
const SOURCE_FILES = ["**/*.ts", "**/*.tsx"];

module.exports = defineConfig([
  globalIgnores(["**/dist", "test-results", "**/.expo", "lib/api/schema.gen.ts"]),
  expoConfig,
  {
    settings: { "import/resolver": { typescript: true }, "import/internal-regex": "^@/" },
    rules: {
      "import/order": [
        "error",
        {
          groups: [["builtin", "external"], "internal", ["parent", "sibling", "index"]],
          "newlines-between": "always",
          alphabetize: { order: "asc", caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: SOURCE_FILES,
    ignores: ["tests/**"],
    rules: {
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
      "@typescript-eslint/no-explicit-any": "error",
      "@typescript-eslint/no-non-null-assertion": "error",
    },
  },
  {
    files: SHIPPED_FILES,
    rules: {
      "import/no-restricted-paths": [
        "error",
        {
          zones: [
            { target: ".", from: ["./dev", "./tests", "./benchmarks"] },
            { target: "./lib", from: ["./app", "./components"] },
            { target: "./components", from: "./app" },
            {
              target: ["./app", "./components", "./lib/!(device)/**", "./lib/*.tsx"],
              from: "./lib/device",
            },
          ],
        },
      ],
      "no-restricted-globals": ["error", "__DEV__"],
    },
  },
  {
    files: ["app/**", "components/**"],
    rules: {
      "no-restricted-syntax": [
        "error",
        {
          selector: "Literal[value=/#[0-9a-fA-F]{6}|rgba?\\(/]",
          message: "Use a color from lib/theme instead of a literal.",
        },
        {
          selector: "JSXText[value=/[A-Za-z]{2}/]",
          message: "Move user text to lib/i18n/locales.",
        },
      ],
    },
  },
  {
    files: ["**/*.js"],
    languageOptions: { globals: { __dirname: "readonly" } },
  },
]);
