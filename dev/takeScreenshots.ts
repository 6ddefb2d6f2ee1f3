import { mkdir } from "node:fs/promises";
import path from "node:path";

import { type Browser, chromium, type Page } from "@playwright/test";
import sharp from "sharp";

import { colors } from "@/app/adapters/primary/react/theme/colors";

import { type Profile, runInEnvironment } from "./bench/screens/environment";
import { ROOT_DIRECTORY } from "./expoCli";
import { buildBag } from "./sample/records";
import { seedSampleJournal } from "./sample/seedSampleJournal";
import { getLaunchOptions } from "./web/chromium";

const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, "docs", "screenshots");
const VIEWPORT = { width: 390, height: 844 };
const SAFE_AREA_INSETS = { top: 28, bottom: 22 };
const PIXEL_RATIO = 2;
const GAP_PIXELS = 48;
const CORNER_RADIUS_PIXELS = 72;
const TIMER_SECONDS = 28.4;

async function openApp(browser: Browser, { appUrl, initialStorage }: Profile): Promise<Page> {
	const localStorage = Object.entries(initialStorage).map(([name, value]) => ({ name, value }));
	const page = await browser.newPage({
		viewport: VIEWPORT,
		deviceScaleFactor: PIXEL_RATIO,
		locale: "en-GB",
		storageState: { cookies: [], origins: [{ origin: appUrl, localStorage }] },
	});
	const devTools = await page.context().newCDPSession(page);
	await devTools.send("Emulation.setSafeAreaInsetsOverride", { insets: SAFE_AREA_INSETS });
	await page.goto(appUrl);
	return page;
}

function captureScreen(page: Page): Promise<Buffer> {
	return page.screenshot({ animations: "disabled" });
}

function getButton(page: Page, name: string | RegExp) {
	return page.getByRole("button", { name, exact: true });
}

function openTab(page: Page, name: string) {
	return page.getByRole("tab", { name }).click();
}

async function captureFirstRun(page: Page) {
	await getButton(page, "Pull your first shot").waitFor();
	return captureScreen(page);
}

async function captureSampleJournal(page: Page) {
	const shotRows = page.getByTestId("shot-row");
	// The third thumbnail is the sample journal's last.
	await shotRows.locator("img").nth(2).waitFor();
	const shots = await captureScreen(page);

	await shotRows.nth(1).click();
	await getButton(page, "Try it").waitFor();
	await page.getByRole("img", { name: /^Weight/ }).waitFor();
	const shotDetail = await captureScreen(page);
	await getButton(page, "Back").click();

	await openTab(page, "Bags");
	await getButton(page, /Guji Hambela/)
		.locator("img")
		.waitFor();
	await page.getByText(/ at home/).waitFor();
	const bags = await captureScreen(page);

	await getButton(page, /Guji Hambela/).click();
	await getButton(page, "Compare shots").waitFor();
	const bagDetail = await captureScreen(page);
	await getButton(page, "Back").click();

	await openTab(page, "Insights");
	await page.getByRole("group", { name: "Buy again" }).waitFor();
	const insights = await captureScreen(page);

	await openTab(page, "Equipment");
	await getButton(page, /^Niche Zero/).click();
	await page.getByRole("group", { name: "What a step does" }).getByRole("img").waitFor();
	const grinder = await captureScreen(page);
	await getButton(page, "Back").click();

	await openTab(page, "Shots");
	return { shots, shotDetail, bags, bagDetail, insights, grinder, timer: await captureTimer(page) };
}

/** Starts on the Shots tab. The page's clock stays fixed afterwards. */
async function captureTimer(page: Page) {
	const startTimeMs = Date.now();
	await getButton(page, "Pull this shot").click();
	await page.clock.setFixedTime(startTimeMs);
	await getButton(page, "Start timer").click();
	await getButton(page, "Stop timer").waitFor();
	await page.clock.setFixedTime(startTimeMs + TIMER_SECONDS * 1000);
	await page
		.getByRole("timer")
		.filter({ hasText: String(TIMER_SECONDS) })
		.waitFor();
	return captureScreen(page);
}

/** Writes `screenshots` side by side, with rounded corners, on a transparent background. */
async function writeStrip(fileName: string, screenshots: Buffer[]) {
	const width = VIEWPORT.width * PIXEL_RATIO;
	const height = VIEWPORT.height * PIXEL_RATIO;
	const drawFrame = (paint: string) =>
		Buffer.from(`
			<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
				<rect x="2" y="2" width="${width - 4}" height="${height - 4}" rx="${CORNER_RADIUS_PIXELS}" ${paint}/>
			</svg>`);

	const layers = await Promise.all(
		screenshots.map(async (screenshot, index) => ({
			input: await sharp(screenshot)
				.composite([
					{ input: drawFrame('fill="white"'), blend: "dest-in" },
					{ input: drawFrame(`fill="none" stroke="${colors.line}" stroke-width="4"`) },
				])
				.toBuffer(),
			left: index * (width + GAP_PIXELS),
			top: 0,
		})),
	);

	const totalWidth = screenshots.length * (width + GAP_PIXELS) - GAP_PIXELS;
	await mkdir(OUTPUT_DIRECTORY, { recursive: true });
	await sharp({ create: { width: totalWidth, height, channels: 4, background: "transparent" } })
		.composite(layers)
		.png({ palette: true })
		.toFile(path.join(OUTPUT_DIRECTORY, fileName));
}

void runInEnvironment(async (environment) => {
	const account = await environment.createAccount([]);
	await seedSampleJournal(account);
	const newAccount = await environment.createAccount([buildBag()]);
	const browser = await chromium.launch(getLaunchOptions());
	try {
		const firstRunPage = await openApp(browser, await environment.createProfile(newAccount));
		const firstRun = await captureFirstRun(firstRunPage);
		const page = await openApp(browser, await environment.createProfile(account));
		const { shots, timer, shotDetail, insights, bags, bagDetail, grinder } = await captureSampleJournal(page);
		await writeStrip("overview.png", [shots, timer, shotDetail, insights]);
		await writeStrip("guide.png", [firstRun, bags, bagDetail, grinder]);
	} finally {
		await browser.close();
	}
});
