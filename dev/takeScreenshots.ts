import { mkdir } from "node:fs/promises";
import path from "node:path";

import { type Browser, chromium, type Page } from "@playwright/test";
import sharp from "sharp";

import { colors } from "@/app/adapters/primary/react/theme/colors";

import { type Profile, runInEnvironment } from "./bench/screens/environment";
import { ROOT_DIRECTORY } from "./expoCli";
import { seedSampleJournal } from "./sample/seedSampleJournal";
import { getLaunchOptions } from "./web/chromium";

const OUTPUT_PATH = path.join(ROOT_DIRECTORY, "docs", "screenshots", "overview.png");
const VIEWPORT = { width: 390, height: 844 };
const SAFE_AREA_INSETS = { top: 28, bottom: 22 };
const PIXEL_RATIO = 2;
const GAP_PIXELS = 48;
const CORNER_RADIUS_PIXELS = 72;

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

/** Captures Shots, New shot, Shot detail and Bag detail, in that order. */
async function captureScreens(page: Page): Promise<Buffer[]> {
	const getButton = (name: string) => page.getByRole("button", { name, exact: true });
	const shotRows = page.getByTestId("shot-row");

	// The third thumbnail is the sample journal's last.
	await shotRows.locator("img").nth(2).waitFor();
	const shots = await page.screenshot({ animations: "disabled" });

	await getButton("New shot").click();
	await page.getByText("Recent").waitFor();
	const newShot = await page.screenshot({ animations: "disabled" });
	await getButton("Close").click();

	await shotRows.nth(1).click();
	await getButton("Try it").waitFor();
	await page.getByRole("img", { name: "Shot photo" }).first().waitFor();
	const shotDetail = await page.screenshot({ animations: "disabled" });

	await page.getByRole("button", { name: "Guji Hambela" }).click();
	await getButton("Compare shots").waitFor();
	const bagDetail = await page.screenshot({ animations: "disabled" });

	return [shots, newShot, shotDetail, bagDetail];
}

/** Writes `screenshots` side by side, with rounded corners, on a transparent background. */
async function writeOverview(screenshots: Buffer[]) {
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
	await mkdir(path.dirname(OUTPUT_PATH), { recursive: true });
	await sharp({ create: { width: totalWidth, height, channels: 4, background: "transparent" } })
		.composite(layers)
		.png({ palette: true })
		.toFile(OUTPUT_PATH);
}

void runInEnvironment(async (environment) => {
	const account = await environment.createAccount([]);
	await seedSampleJournal(account);
	const browser = await chromium.launch(getLaunchOptions());
	try {
		const page = await openApp(browser, await environment.createProfile(account));
		await writeOverview(await captureScreens(page));
	} finally {
		await browser.close();
	}
});
