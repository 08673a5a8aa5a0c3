const expoConfig = require("eslint-config-expo/flat");
const prettierConfig = require("eslint-config-prettier/flat");
const { defineConfig, globalIgnores } = require("eslint/config");

/** A directory of src/ may import only from the layers after its own. */
const LAYERS = [
  ["screens"],
  ["components"],
  ["hooks"],
  ["contexts"],
  ["sync"],
  ["state"],
  ["services"],
  ["api", "storage"],
  ["domain"],
  ["constants"],
];
const PROPS_ONLY_COMPONENTS =
  "src/components/{buttons,feedback,forms,layout,media,typography}/**";
const TEST_FILES = ["**/*.test.{ts,tsx}"];

function restrictImports(files, patterns) {
  const productionPatterns = [
    {
      regex: "^(@|(\\.\\.?/)+)(dev|test)/",
      message: "Production code must not import dev/ or test/.",
    },
    {
      regex: `^(\\.\\./){2,}(${LAYERS.flat().join("|")})/`,
      message: "Import another layer through its alias.",
    },
  ];
  return {
    files,
    ignores: TEST_FILES,
    rules: {
      "no-restricted-imports": [
        "error",
        { patterns: [...productionPatterns, ...patterns] },
      ],
    },
  };
}

function createLayerPattern(directory) {
  const layerIndex = LAYERS.findIndex((layer) => layer.includes(directory));
  const forbiddenDirectories = LAYERS.slice(0, layerIndex + 1)
    .flat()
    .filter((name) => name !== directory || name === "screens");
  return {
    regex: `^@(${forbiddenDirectories.join("|")})/`,
    message: "Imports go one way: see docs/architecture.md.",
  };
}

const HERMES_MESSAGE = "Hermes does not implement this API.";

module.exports = defineConfig([
  globalIgnores([
    "dist",
    "server",
    "test-results",
    "**/.expo",
    "src/api/backend/generated",
  ]),
  expoConfig,
  prettierConfig,
  {
    rules: {
      // tsc reports the same faults, without parsing node_modules a second time.
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
    },
  },
  {
    files: ["**/*.{ts,tsx}"],
    rules: {
      "@typescript-eslint/consistent-type-imports": "error",
      "@typescript-eslint/no-explicit-any": "error",
    },
  },
  {
    files: ["index.ts", "{src,dev}/**/*.{ts,tsx}"],
    ignores: TEST_FILES,
    rules: {
      "@typescript-eslint/explicit-module-boundary-types": "error",
      "@typescript-eslint/no-non-null-assertion": "error",
      "no-restricted-syntax": [
        "error",
        {
          selector:
            ":matches(JSXFragment, JSXElement[openingElement.name.name='View']) > JSXExpressionContainer > Literal[value=' ']",
          message: "React Native cannot render a space outside a Text.",
        },
      ],
      "no-restricted-properties": [
        "error",
        ...[
          { property: "toSorted" },
          { property: "formatToParts" },
          { object: "Object", property: "groupBy" },
          { object: "Map", property: "groupBy" },
          { object: "Intl", property: "PluralRules" },
          { object: "Intl", property: "Segmenter" },
          { object: "Intl", property: "RelativeTimeFormat" },
          { object: "Intl", property: "ListFormat" },
        ].map((api) => ({ ...api, message: HERMES_MESSAGE })),
      ],
    },
  },
  restrictImports(["index.ts", "src/*.{ts,tsx}"], []),
  ...LAYERS.flat().map((directory) =>
    restrictImports([`src/${directory}/**`], [createLayerPattern(directory)]),
  ),
  restrictImports(
    [PROPS_ONLY_COMPONENTS],
    [
      createLayerPattern("components"),
      { regex: "^@(state|sync)/", message: "This component takes only props." },
    ],
  ),
  restrictImports(
    ["src/domain/**"],
    [
      createLayerPattern("domain"),
      {
        regex: "^(react|expo|@expo|@react|@reduxjs)",
        message: "Domain rules must not depend on React, Redux or Expo.",
      },
    ],
  ),
]);
