const DEVICE_ADAPTER_SPECS = "<rootDir>/test/app/adapters/secondary/device/";

/** Specs of device adapters and of code that branches on `Platform.OS`. They run for iOS and for Android. */
const PLATFORM_SPECS = [
	`${DEVICE_ADAPTER_SPECS}**/*.spec.ts`,
	"<rootDir>/test/app/**/{GrindInput,NativeDatePicker,Sheet,productionEntry}.spec.tsx",
];

/** Packages that ship ES modules, JSX or Flow, and therefore need a transform. Each name is a prefix. */
const UNTRANSPILED_PACKAGES = [
	"@expo",
	"@gorhom",
	"@react-native",
	"@react-navigation",
	"@reduxjs",
	"@shopify/flash-list",
	"d3-",
	"dom-serializer",
	"domelementtype",
	"domhandler",
	"domutils",
	"entities",
	"expo",
	"htmlparser2",
	"immer",
	"internmap",
	"react-native",
	"react-redux",
	"standard-navigation",
	"uuid",
];

/** Packages that need babel-preset-expo's plugins, for worklets or `process.env.EXPO_OS`. SWC is much faster. */
const BABEL_PACKAGES = ["@?expo[^/]*", "@gorhom/bottom-sheet", "react-native-zoom-toolkit"];

/** Jest's sandbox intercepts each read of a global, which is slow. It passes these to modules as arguments. */
const INJECTED_GLOBALS = [
	"Array",
	"Error",
	"JSON",
	"Map",
	"Math",
	"Number",
	"Object",
	"Reflect",
	"Set",
	"String",
];

const ROOT_ALIAS = { "^@/(.*)$": "<rootDir>/$1" };

function getSetupFiles(...projectFileNames) {
	const names = ["unrefTimers", ...projectFileNames, "restoreTimeZoneAfterEach", "failOnConsoleOutput"];
	return names.map((name) => `<rootDir>/test/support/jest/${name}.ts`);
}

function createSwcTransform(parser) {
	return [
		"@swc/jest",
		{
			jsc: {
				target: "es2022",
				parser,
				// In Flow, a class field without a value only declares a type.
				transform: { react: { runtime: "automatic" }, useDefineForClassFields: parser?.syntax !== "flow" },
			},
			// Evaluates a module at its first use, as Metro's inline requires do, so a spec loads only what it runs.
			module: { lazy: { patterns: ["."] } },
		},
	];
}

function createNodeProject(displayName, directories) {
	return {
		displayName,
		testEnvironment: "node",
		testMatch: directories.map((directory) => `<rootDir>/test/${directory}/**/*.spec.ts`),
		testPathIgnorePatterns: [DEVICE_ADAPTER_SPECS],
		setupFilesAfterEnv: getSetupFiles(),
		transform: { "\\.m?[jt]sx?$": createSwcTransform() },
		transformIgnorePatterns: ["/node_modules/(?!(d3-array|dom[a-z-]+|entities|htmlparser2|internmap|uuid)/)"],
		sandboxInjectedGlobals: INJECTED_GLOBALS,
		moduleNameMapper: ROOT_ALIAS,
	};
}

function createPhoneProject(platform, testMatch) {
	const babelTransform = [
		"babel-jest",
		{
			presets: [["babel-preset-expo", { lazyImports: true }]],
			caller: { name: "metro", bundler: "jest", engine: "hermes", platform },
		},
	];
	return {
		displayName: platform,
		preset: `jest-expo/${platform}`,
		testMatch,
		resolver: "react-native-worklets/jest/resolver",
		setupFiles: ["react-native-gesture-handler/jestSetup"],
		setupFilesAfterEnv: getSetupFiles("unmountAfterEach", "setUpPhone"),
		// The first matching pattern applies.
		transform: {
			[`/node_modules/(${BABEL_PACKAGES.join("|")})/.+\\.[jt]sx?$`]: babelTransform,
			"/node_modules/@?react-native/.+\\.js$": createSwcTransform({
				syntax: "flow",
				jsx: true,
				all: true,
				enums: true,
				components: true,
				patternMatching: true,
			}),
			"\\.m?js$": createSwcTransform({ syntax: "ecmascript", jsx: true }),
			"\\.tsx?$": createSwcTransform(),
		},
		transformIgnorePatterns: [
			`/node_modules/(?!${UNTRANSPILED_PACKAGES.join("|")})`,
			"/node_modules/(react-native-(reanimated|worklets)/plugin|@react-native/babel-preset)/",
		],
		sandboxInjectedGlobals: INJECTED_GLOBALS,
		moduleNameMapper: { ...ROOT_ALIAS, "^@gorhom/bottom-sheet$": "@gorhom/bottom-sheet/src/index.ts" },
	};
}

// `npm run test:specs` passes --liftoff-only, or V8 would optimize SQLite's WebAssembly for every spec file.
module.exports = {
	maxWorkers: "100%",
	testSequencer: "<rootDir>/test/support/jest/SlowFirstSequencer.js",
	// Generous, because the first test of a screen spec transforms React Native on a cold cache.
	testTimeout: 120_000,
	// Restarts a worker that has grown past this size, since every screen spec loads React Native again.
	workerIdleMemoryLimit: "1GB",
	projects: [
		createNodeProject("core", ["contract", "app", "config"]),
		createNodeProject("server", ["server", "simulation", "integration", "dev"]),
		createPhoneProject("ios", [...PLATFORM_SPECS, "<rootDir>/test/app/**/*.spec.tsx"]),
		createPhoneProject("android", PLATFORM_SPECS),
	],
};
