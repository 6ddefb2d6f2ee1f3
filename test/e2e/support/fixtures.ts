import { type BrowserContextOptions, expect, test as baseTest } from "@playwright/test";

import type { Account } from "@/dev/backend/account";
import { startTemporaryBackend, type TemporaryBackend } from "@/dev/backend/temporaryBackend";
import { STORAGE_KEYS } from "@/dev/standIns/storageKeys";

import { Device } from "./Device";

export { expect };

interface DeviceOptions extends Pick<BrowserContextOptions, "timezoneId" | "viewport" | "deviceScaleFactor"> {
	/** Signs the device in with a session of its own. Without it, the app opens on Sign-in. */
	account?: Account;
	/** The device's clock at launch. It keeps running from there. */
	time?: Date;
}

interface TestFixtures {
	/** A new account with an empty journal. */
	account: Account;
	/** Launches the app on a new device. An unexpected error or a third-party request fails the test. */
	openDevice(options?: DeviceOptions): Promise<Device>;
}

/** Runs in the browser before each page load, and stores `items` only before the first. */
function seedLocalStorage({ origin, items }: { origin: string; items: Record<string, string> }) {
	if (location.origin !== origin || localStorage.length > 0) return;
	for (const [key, value] of Object.entries(items)) localStorage.setItem(key, value);
}

export const test = baseTest.extend<TestFixtures, { backend: TemporaryBackend }>({
	backend: [
		async ({}, provide) => {
			const backend = await startTemporaryBackend();
			await provide(backend);
			await backend.stop();
		},
		{ scope: "worker" },
	],

	account: async ({ backend }, provide) => provide(await backend.createAccount()),

	async openDevice({ playwright, backend }, provide) {
		const appUrl = new URL(process.env.APP_URL!).origin;
		const devices: Device[] = [];

		await provide(async ({ account, time, ...contextOptions } = {}) => {
			// A temporary profile on disk. An incognito context sends each SQLite read and write to another process.
			const context = await playwright.chromium.launchPersistentContext("", {
				...contextOptions,
				// A page loaded while offline has no IP address, so Chromium asks before it may reach 127.0.0.1.
				permissions: ["clipboard-read", "clipboard-write", "local-network-access"],
			});
			await context.addInitScript(seedLocalStorage, {
				origin: appUrl,
				items: {
					[STORAGE_KEYS.apiUrl]: backend.apiUrl,
					...(account && { [STORAGE_KEYS.session]: JSON.stringify(await account.createSession()) }),
				},
			});
			// When `APP_URL` is a Metro server, its sockets would reload the page whenever a file is saved.
			await context.routeWebSocket(
				(url) => url.host === new URL(appUrl).host,
				() => {},
			);
			if (time) await context.clock.install({ time });

			const device = new Device(context.pages()[0]!, { appUrl, apiUrl: backend.apiUrl });
			devices.push(device);
			await device.launchApp();
			return device;
		});

		await Promise.all(devices.map((device) => device.close()));
		expect(
			devices.flatMap((device) => device.errorMessages),
			"console and page errors",
		).toEqual([]);
		expect(
			devices.flatMap((device) => device.listThirdPartyRequests()),
			"third-party requests",
		).toEqual([]);
	},
});
