const expoConfig = require("eslint-config-expo/flat");
const { defineConfig, globalIgnores } = require("eslint/config");

const REACT = "app/adapters/primary/react";
const SOURCE_PATHS = ["index.ts", "app", "contract", "server"];
const SOURCE_FILES = ["index.ts", "{app,contract,server}/**/*.{ts,tsx}"];

/** No file in `target` may import a file in `from`. */
const LAYER_ZONES = [
	{
		target: SOURCE_PATHS,
		from: ["dev", "test"],
		message: "Only the dev entry and the specs provide stand-ins.",
	},
	{ target: "contract", from: ["app", "server"], message: "The contract depends on neither side." },
	{ target: "server", from: "app", message: "Move shared code to contract/." },
	{ target: ["index.ts", "app"], from: "server", message: "Move shared code to contract/." },
	{ target: ["app/core", "app/store"], from: "app/adapters", message: "Depend on a gateway port." },
	{
		target: "app/adapters/secondary",
		from: "app/adapters/primary",
		message: "A gateway adapter must not depend on its callers.",
	},
	{
		target: [REACT, "app/adapters/primary/runtime"],
		from: ["app/adapters/secondary", "app/adapters/primary/wiring"],
		message: "Only the wiring imports gateway adapters.",
	},
	{
		target: [`${REACT}/ui`, `${REACT}/theme`],
		from: [`${REACT}/features`, "app/core", "app/store"],
		message: "Shared UI parts receive their data as props.",
	},
];

const DEVELOPMENT_BRANCH = {
	selector: [
		"Identifier[name='__DEV__']",
		"MemberExpression[property.name='NODE_ENV']",
		"BinaryExpression[left.property.name='OS'][right.value='web']",
		"CallExpression[callee.object.name='Platform'] Property[key.name='web']",
	].join(", "),
	message: "Source has no development or browser branch. Pass a stand-in from dev/index.ts.",
};

const ITERATOR_CALL =
	"[object.callee.property.name=/^(entries|keys|matchAll|values)$/][object.callee.object.name!='Object']";

/** These work in Chromium, and most of them in Node, so no test fails on them. */
const BUILT_IN_MISSING_FROM_HERMES = {
	selector: [
		"MemberExpression[property.name='toSorted']",
		"MemberExpression[object.name=/^(Map|Object)$/][property.name='groupBy']",
		"MemberExpression[object.name='Array'][property.name='fromAsync']",
		"MemberExpression[object.name='AbortSignal'][property.name='abort']",
		"MemberExpression[object.name='Iterator']",
		`MemberExpression${ITERATOR_CALL}[property.name!='next']`,
		"MemberExpression[object.name='Intl'][property.name!=/^(Collator|DateTimeFormat|NumberFormat|getCanonicalLocales)$/]",
		"NewExpression[callee.name='FinalizationRegistry']",
	].join(", "),
	message: "Hermes does not implement this built-in, so it throws on a phone.",
};

function restrictImports(files, pattern) {
	return { files, rules: { "@typescript-eslint/no-restricted-imports": ["error", { patterns: [pattern] }] } };
}

module.exports = defineConfig([
	globalIgnores(["**/dist/", "**/.expo/", "android/", "ios/", "playwright-report/", "test-results/"]),
	expoConfig,
	{
		settings: { "import/resolver": { typescript: { project: "tsconfig.json" } } },
		rules: {
			"import/no-restricted-paths": ["error", { basePath: __dirname, zones: LAYER_ZONES }],
			// These rules parse every imported package, and tsc reports the same mistakes.
			"import/export": "off",
			"import/namespace": "off",
			"import/no-named-as-default": "off",
			"import/no-named-as-default-member": "off",
			// React Native text is not HTML.
			"react/no-unescaped-entities": "off",
		},
	},
	{ files: ["*.config.js"], languageOptions: { globals: { __dirname: "readonly" } } },
	{
		files: SOURCE_FILES,
		rules: {
			"@typescript-eslint/ban-ts-comment": ["error", { "ts-expect-error": true }],
			"@typescript-eslint/no-explicit-any": "error",
			"@typescript-eslint/no-require-imports": "error",
			"no-restricted-syntax": ["error", DEVELOPMENT_BRANCH],
		},
	},
	{
		files: ["index.ts", "{app,contract}/**/*.{ts,tsx}"],
		rules: { "no-restricted-syntax": ["error", DEVELOPMENT_BRANCH, BUILT_IN_MISSING_FROM_HERMES] },
	},
	{
		files: ["app/{core,store}/**", `${REACT}/**`, "contract/**"],
		rules: {
			"no-restricted-globals": ["error", "fetch", "XMLHttpRequest", "localStorage", "document", "navigator"],
		},
	},
	{
		files: [`${REACT}/**`],
		ignores: [`${REACT}/ui/RecyclingList.tsx`],
		rules: {
			"no-restricted-imports": [
				"error",
				{ name: "@shopify/flash-list", importNames: ["FlashList"], message: "Use ui/RecyclingList." },
			],
		},
	},
	restrictImports(["app/{core,store}/**/*.ts", "contract/**/*.ts"], {
		regex: "^(react|@react-|expo|@expo|node:|fastify|kysely|pg$)",
		message: "The core and the contract use no React, Expo, Node or SQL library.",
	}),
	restrictImports(
		[`${REACT}/features/*/{screens,components}/**/*.{ts,tsx}`, `${REACT}/{navigation,ui}/**/*.{ts,tsx}`],
		{
			regex:
				"^react-redux|^@reduxjs/|/app/store/|/storeHooks$|/usecases/|\\.(gateway|queries|reducer|selector)$",
			allowTypeImports: true,
			message: "Screens and components reach the store through a view-model hook.",
		},
	),
	// Playwright reads a fixture's dependencies from its first parameter, which must be an object pattern.
	{
		files: ["test/e2e/**"],
		rules: { "no-empty-pattern": ["error", { allowObjectPatternsAsParameters: true }] },
	},
]);
