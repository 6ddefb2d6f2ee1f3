import { defineConfig } from "@playwright/test";

import { getTestLaunchOptions } from "./dev/web/chromium";

export default defineConfig({
	testDir: "test/e2e",
	globalSetup: require.resolve("./test/e2e/support/globalSetup"),
	fullyParallel: true,
	// More than one per core, because a test idles during the sync delay and the double-tap guard.
	workers: "150%",
	forbidOnly: Boolean(process.env.CI),
	reporter: "list",
	// These only bound a hang. On a busy machine, a step that waits for a sync takes over ten times as long.
	timeout: 300_000,
	expect: { timeout: 60_000 },
	use: {
		launchOptions: getTestLaunchOptions(),
		actionTimeout: 60_000,
		navigationTimeout: 120_000,
		viewport: { width: 390, height: 844 },
		hasTouch: true,
		locale: "en-GB",
		screenshot: "only-on-failure",
	},
});
