import expo from "eslint-config-expo/flat.js";
import { defineConfig, globalIgnores } from "eslint/config";
import typescript from "typescript-eslint";

const tests = ["test/**", "*/test/**", "**/*.test.{ts,tsx}"];
const server = ["**/backend/**", "@handtrail/backend"];
const standIns = ["**/dev/**", "**/test/**", "**/bench/**"];

/** Imports run one way: app and server import the domain, and nothing shipped imports a stand-in. */
const mayNotImport = (workspace, group) => ({
  files: [`${workspace}/**`],
  ignores: tests,
  rules: { "no-restricted-imports": ["error", { patterns: [{ group: [...group, ...standIns] }] }] },
});

const message = "Hermes does not have this.";

export default defineConfig(
  globalIgnores(["**/dist", "**/.expo", ".dev", "test-results", "frontend/{android,ios}"]),
  { files: ["frontend/**"], extends: [expo] },
  typescript.configs.strict,
  {
    rules: {
      eqeqeq: ["error", "smart"],
      "@typescript-eslint/no-unused-vars": [
        "error",
        { ignoreRestSiblings: true, argsIgnorePattern: "^_" },
      ],
      // tsc reports the same faults, in a fraction of the time.
      "import/namespace": "off",
      "import/no-unresolved": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
    },
  },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: tests,
    rules: {
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
    },
  },
  {
    files: tests,
    rules: {
      "@typescript-eslint/no-non-null-assertion": "off",
      "@typescript-eslint/no-require-imports": "off",
    },
  },
  mayNotImport("domain", ["node:*", "react*", "expo*", "**/backend/**", "**/frontend/**"]),
  mayNotImport("backend", ["**/frontend/**", "@handtrail/frontend"]),
  // A clerk's browser must not load the console's code.
  mayNotImport("frontend", [...server, "**/console/**"]),
  mayNotImport("frontend/**/console", server),
  {
    files: ["domain/src/**", "frontend/{app,src,constants}/**"],
    ignores: tests,
    rules: {
      "no-restricted-globals": ["error", { name: "crypto", message }],
      "no-restricted-properties": [
        "error",
        { property: "toSorted", message },
        { property: "groupBy", message },
        { property: "union", allowObjects: ["z"], message },
        { object: "AbortSignal", property: "timeout", message },
        {
          object: "Intl",
          allowProperties: ["Collator", "NumberFormat", "DateTimeFormat"],
          message,
        },
      ],
    },
  },
);
