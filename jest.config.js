const DEVICE_ADAPTER_SPECS = "<rootDir>/test/app/adapters/secondary/device/";
const UNREF_TIMERS = "<rootDir>/test/support/jest/unrefTimers.ts";

/** Specs of device adapters and of code that branches on `Platform.OS`. They run for iOS and for Android. */
const PLATFORM_SPECS = [
	`${DEVICE_ADAPTER_SPECS}**/*.spec.ts`,
	"<rootDir>/test/app/**/{GrindInput,NativeDatePicker,Sheet,productionEntry}.spec.tsx",
];

/** Packages that ship ES modules, JSX or Flow, and therefore need Babel. Each name is a prefix. */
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

const rootAlias = { "^@/(.*)$": "<rootDir>/$1" };

function createNodeProject(displayName, directories) {
	return {
		displayName,
		testEnvironment: "node",
		testMatch: directories.map((directory) => `<rootDir>/test/${directory}/**/*.spec.ts`),
		testPathIgnorePatterns: [DEVICE_ADAPTER_SPECS],
		setupFilesAfterEnv: [UNREF_TIMERS],
		transform: { "\\.m?[jt]sx?$": ["@swc/jest", { jsc: { target: "es2022" } }] },
		transformIgnorePatterns: ["/node_modules/(?!(d3-array|dom[a-z-]+|entities|htmlparser2|internmap|uuid)/)"],
		moduleNameMapper: rootAlias,
	};
}

function createPhoneProject(platform, testMatch) {
	const babel = [
		"babel-jest",
		{ presets: ["babel-preset-expo"], caller: { name: "metro", bundler: "jest", platform } },
	];
	return {
		displayName: platform,
		preset: `jest-expo/${platform}`,
		testMatch,
		resolver: "react-native-worklets/jest/resolver",
		setupFiles: ["react-native-gesture-handler/jestSetup"],
		setupFilesAfterEnv: [UNREF_TIMERS, "<rootDir>/test/support/jest/setUpPhone.ts"],
		transform: { "\\.[jt]sx?$": babel, "\\.mjs$": babel },
		transformIgnorePatterns: [
			`/node_modules/(?!${UNTRANSPILED_PACKAGES.join("|")})`,
			"/node_modules/(react-native-(reanimated|worklets)/plugin|@react-native/babel-preset)/",
		],
		moduleNameMapper: { ...rootAlias, "^@gorhom/bottom-sheet$": "@gorhom/bottom-sheet/src/index.ts" },
	};
}

// `npm run test:specs` passes --liftoff-only, or V8 would optimize SQLite's WebAssembly for every spec file.
module.exports = {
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
