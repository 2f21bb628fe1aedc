const { defineConfig } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");
const globals = require("globals");

// A folder may import only from those after it.
const LAYERS = ["app", "components", "hooks", "stores", "lib", "core", "content"];
const TOOLING = ["server", "scripts", "e2e", "bench"];
const TESTS = ["**/*.test.{ts,tsx}", "**/testing/**"];

const ban = (folders) => ({
  regex: `^(@/|@duck/)(${folders.join("|")})/`,
  message: "Imports run one way: see docs/architecture.md.",
});
const pure = { regex: "^(react|expo|node:|axios|zustand)", message: "core/ and content/ have no React and no I/O." };
const standIn = { regex: "standIn", message: "The in-memory stand-in stays out of release bundles." };
const bareControls = {
  name: "react-native",
  importNames: ["Pressable", "TouchableOpacity", "TouchableHighlight", "Button", "Switch", "Text", "Alert"],
  message: "Use the kit in components/ui, which gives every control its size, role and label.",
};
const imports = (patterns, paths = []) => ({ "no-restricted-imports": ["error", { patterns, paths }] });

module.exports = defineConfig([
  { ignores: ["build", "dist", "data", "ios", "android", ".expo", "test-results", "expo-env.d.ts"] },
  expoConfig,
  {
    // The type checker resolves every import; these rules would parse all dependencies again to do the same.
    rules: Object.fromEntries(
      ["no-unresolved", "namespace", "named", "default", "no-named-as-default", "no-named-as-default-member"].map(
        (rule) => [`import/${rule}`, "off"],
      ),
    ),
  },
  { files: ["**/*.{js,mjs,cjs}"], languageOptions: { globals: { ...globals.node, ...globals.jest } } },
  { files: ["e2e/**", "bench/**"], rules: { "react-hooks/rules-of-hooks": "off" } },
  ...LAYERS.map((layer, depth) => ({
    files: [`${layer}/**`],
    ignores: [...TESTS, "components/ui/**", "lib/api/standIn/**"],
    rules: imports(
      [ban([...LAYERS.slice(0, depth), ...TOOLING]), standIn, ...(depth >= LAYERS.indexOf("core") ? [pure] : [])],
      [bareControls],
    ),
  })),
  { files: ["server/**"], ignores: TESTS, rules: imports([ban([...LAYERS.slice(0, -2), "scripts", "e2e"])]) },
  {
    files: LAYERS.map((layer) => `${layer}/**`),
    ignores: [...TESTS, "**/*.web.{ts,tsx}"],
    rules: {
      "no-restricted-globals": [
        "error",
        ...["Intl", "crypto", "Buffer", "localStorage", "document"].map((name) => ({
          name,
          message: "Missing or partial on Hermes.",
        })),
      ],
      "no-restricted-properties": [
        "error",
        ...["toSorted", "groupBy", "withResolvers", "fromAsync"].map((property) => ({
          property,
          message: "Hermes lacks it.",
        })),
      ],
    },
  },
]);
