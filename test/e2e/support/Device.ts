import type { BrowserContext, ConsoleMessage, Locator, Page, Route } from "@playwright/test";

import { STORAGE_KEYS } from "@/dev/standIns/storageKeys";
import type { SystemCall } from "@/dev/standIns/systemCalls";

interface DeviceAddresses {
	appUrl: string;
	apiUrl: string;
}

/** Fetches from the test process, which stays online while the browser context is offline. */
async function fulfillFromTestProcess(route: Route) {
	await route.fulfill({ response: await route.fetch({ maxRetries: 2, timeout: 0 }) });
}

/** One simulated phone: a browser context with its own SQLite database, photos and session. */
export class Device {
	readonly page: Page;
	readonly context: BrowserContext;
	/** The URL of every HTTP request that the app has made. */
	readonly requestUrls: string[] = [];
	readonly consoleWarnings: string[] = [];
	/** Console errors and uncaught exceptions. */
	readonly errorMessages: string[] = [];
	private readonly addresses: DeviceAddresses;

	constructor(page: Page, addresses: DeviceAddresses) {
		this.page = page;
		this.context = page.context();
		this.addresses = addresses;
		this.context.on("console", (message) => this.recordConsoleMessage(message));
		this.context.on("weberror", (webError) =>
			this.errorMessages.push(webError.error().stack || webError.error().message),
		);
		this.context.on("request", (request) => {
			if (request.url().startsWith("http")) this.requestUrls.push(request.url());
		});
	}

	/** Loads the app at `path`, as after a cold start. Stored data is kept. */
	async launchApp(path = "/") {
		await this.page.goto(this.addresses.appUrl + path);
	}

	/** Airplane mode. The app's own files still load, because a phone has them installed. */
	async goOffline() {
		await this.context.route(`${this.addresses.appUrl}/**`, fulfillFromTestProcess);
		await this.context.setOffline(true);
	}

	async goOnline() {
		await this.context.setOffline(false);
	}

	async setPhotoAccess(access: "granted" | "denied") {
		await this.page.evaluate(([key, value]) => localStorage.setItem(key, value), [
			STORAGE_KEYS.photoAccess,
			access,
		] as const);
	}

	/** Presses `button` and answers the camera or library picker that it opens with `jpeg`. */
	async pickPhoto(button: Locator, jpeg: Buffer) {
		const [fileChooser] = await Promise.all([this.page.waitForEvent("filechooser"), button.click()]);
		await fileChooser.setFiles({ name: "photo.jpg", mimeType: "image/jpeg", buffer: jpeg });
	}

	/** Lists the app's requests for the share sheet and the system settings, oldest first. */
	listSystemCalls(): Promise<SystemCall[]> {
		return this.page.evaluate(
			(key) => JSON.parse(localStorage.getItem(key) ?? "[]"),
			STORAGE_KEYS.systemCalls,
		);
	}

	readClipboard(): Promise<string> {
		return this.page.evaluate(() => navigator.clipboard.readText());
	}

	listThirdPartyRequests(): string[] {
		const ownOrigins = [this.addresses.appUrl, this.addresses.apiUrl];
		return this.requestUrls.filter((url) => !ownOrigins.includes(new URL(url).origin));
	}

	async close() {
		await this.context.unrouteAll({ behavior: "ignoreErrors" });
		await this.context.close();
	}

	private recordConsoleMessage(message: ConsoleMessage) {
		// Chromium logs every 4xx and every request made offline, both of which the app handles.
		const isFailedApiRequest =
			message.text().startsWith("Failed to load resource") &&
			message.location().url.startsWith(this.addresses.apiUrl);
		if (message.type() === "error" && !isFailedApiRequest) this.errorMessages.push(message.text());
		if (message.type() === "warning") this.consoleWarnings.push(message.text());
	}
}
