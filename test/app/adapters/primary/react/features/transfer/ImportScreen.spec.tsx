import { fireEventAsync, screen } from "@testing-library/react-native";
import { Dimensions } from "react-native";

import { computeImportTimestamp } from "@/contract/versions";
import type { TestFile } from "@/test/fakes/InMemoryDocuments";
import { addBag, addShot } from "@/test/support/app/journalActions";
import { renderSettings } from "@/test/support/app/renderSettings";
import { fillField, pressButton } from "@/test/support/app/screenActions";
import { createTestGateways, startTestApp, type TestAppOptions } from "@/test/support/app/startTestApp";
import { getPhotoKey, setPhoto } from "@/test/support/app/syncActions";
import { buildCsvFile, shareBackup } from "@/test/support/transfer/transferActions";

const LOG_WITH_MISSING_DOSE = buildCsvFile("dose,yield,time,grind", "18,36,28,12", ",38,30,12");

async function openPreview(file: TestFile, options?: TestAppOptions) {
	const environment = createTestGateways(options);
	environment.device.documents.filesToPick = [file];
	await renderSettings(environment);
	await pressButton(/^Import/);
	await pressButton("Choose files");
	return environment;
}

describe("the Import screen", () => {
	it("says why a file cannot be read", async () => {
		await openPreview({ name: "log.csv", content: Uint8Array.of(0xff) });

		expect(await screen.findByText(/log\.csv isn’t UTF-8 text/)).toBeOnTheScreen();
	});

	it("imports a row once its missing dose is given", async () => {
		await openPreview(LOG_WITH_MISSING_DOSE);

		await fillField("Dose", "18");
		await pressButton("Import 2 shots");

		expect(await screen.findByText("Added 2 shots, 1 bag.")).toBeOnTheScreen();
	});

	it("imports a row once its empty cells are said to repeat the row above", async () => {
		await openPreview(LOG_WITH_MISSING_DOSE);

		await fireEventAsync.press(await screen.findByRole("radio", { name: "Same as above" }));

		expect(await screen.findByText("Adds 2 shots, 1 bag.")).toBeOnTheScreen();
	});

	it("keeps the answers for a row that is fixed after the import", async () => {
		await openPreview(buildCsvFile("dose,yield,time,grind", "18,36,28,12", "180,38,30,12"));
		await fillField("Coffee name", "Guji");
		await pressButton("Import 1 shot");

		await pressButton("Review");
		await pressButton(/^Row 3/);
		await fillField("Dose (g)", "18");
		await screen.findByText("This row is ready to import.");
		await pressButton("Done");
		await pressButton("Import 1 shot");

		expect(await screen.findByText("Added 1 shot.")).toBeOnTheScreen();
	});

	it("asks for unrecognized columns before it asks for missing values", async () => {
		await openPreview(buildCsvFile("Доза,Выход,Время,Помол", "18,36,28,12"));

		const [firstHeading] = await screen.findAllByText(/^(Columns|Missing from the file)$/);

		expect(firstHeading).toHaveTextContent("Columns");
	});

	it("shows the error of an invalid fallback", async () => {
		await openPreview(LOG_WITH_MISSING_DOSE);

		await fillField("Dose", "1,2,3");

		expect(await screen.findByText(/Dose must be a plain number/)).toBeOnTheScreen();
	});

	it("asks about an ambiguous date instead of importing", async () => {
		await openPreview(buildCsvFile("date,dose,yield,time,grind", "09.02.2024,18,36,28,12"));

		await pressButton("Import 1 shot");

		expect(await screen.findByText("Choose one of these dates")).toBeOnTheScreen();
	});

	it("previews the date that the user chooses", async () => {
		await openPreview(buildCsvFile("date,dose,yield,time,grind", "09.02.2024,18,36,28,12"));

		await fireEventAsync.press(await screen.findByRole("radio", { name: "2 Sep 2024" }));

		expect(await screen.findByText(/2 Sep 2024, 0:00/)).toBeOnTheScreen();
	});

	it("keeps the user's answers when the write fails", async () => {
		const { sqliteDriver } = await openPreview(LOG_WITH_MISSING_DOSE);
		await fillField("Dose", "18");
		sqliteDriver.failingStatement = /INSERT INTO records/;

		await pressButton("Import 2 shots");

		expect(await screen.findByText(/The import failed, so nothing was added/)).toBeOnTheScreen();
		expect(screen.getByLabelText("Dose")).toHaveDisplayValue("18");
	});
});

describe("a column's field name", () => {
	afterEach(() => jest.restoreAllMocks());

	async function openColumns(fontScale: number) {
		jest.spyOn(Dimensions, "get").mockReturnValue({ width: 390, height: 844, scale: 3, fontScale });
		await openPreview(buildCsvFile("dose,yield,time,grind,cup_material", "18,36,28,12,Glass"));
	}

	it("is separate from the example at the default text size", async () => {
		await openColumns(1);

		expect(await screen.findByText(/^Glass/)).toHaveTextContent("Glass");
	});

	it("is below the example at 200% text size", async () => {
		await openColumns(2);

		expect(await screen.findByText(/^Glass/)).toHaveTextContent("Glass Not imported");
	});
});

describe("Start over", () => {
	beforeEach(() => openPreview(LOG_WITH_MISSING_DOSE));

	it("needs no confirmation while the options are unchanged", async () => {
		await pressButton("Start over");

		expect(await screen.findByRole("button", { name: "Choose files" })).toBeOnTheScreen();
	});

	it("keeps the changed options when the user cancels", async () => {
		await fillField("Dose", "18");

		await pressButton("Start over");
		await pressButton("Keep editing");

		expect(screen.getByLabelText("Dose")).toHaveDisplayValue("18");
	});

	it("discards the changed options when the user confirms", async () => {
		await fillField("Dose", "18");

		await pressButton("Start over");
		await pressButton("Discard");

		expect(await screen.findByRole("button", { name: "Choose files" })).toBeOnTheScreen();
	});
});

describe("a backup whose only effect is to pin a photo that another phone imported", () => {
	async function openPinPreview() {
		const app = await startTestApp();
		const shotId = await addShot(app, await addBag(app));
		await setPhoto(app, shotId, Uint8Array.of(0xff, 0xd8, 0xff, 0xd9));
		await app.gateways.journal.runTransaction(app.scope, async (transaction) => {
			const [photo] = await transaction.findAttachments([getPhotoKey(shotId)]);
			await transaction.putAttachments([{ ...photo!, updatedAt: computeImportTimestamp(null, 1000) }]);
		});
		await openPreview(await shareBackup(app), { device: app.device, sqliteDriver: app.sqliteDriver });
	}

	it("is explained", async () => {
		await openPinPreview();

		expect(await screen.findByText(/^This was imported before\. Keep it/)).toBeOnTheScreen();
	});

	it("can be kept", async () => {
		await openPinPreview();

		expect(await screen.findByRole("button", { name: "Keep what’s already here" })).toBeEnabled();
	});
});

describe("a backup with a photo that the user removed", () => {
	beforeEach(async () => {
		const app = await startTestApp();
		const shotId = await addShot(app, await addBag(app));
		await setPhoto(app, shotId, Uint8Array.of(0xff, 0xd8, 0xff, 0xd9));
		const backup = await shareBackup(app);
		await setPhoto(app, shotId, null);
		await openPreview(backup, { device: app.device, sqliteDriver: app.sqliteDriver });
	});

	it("says that something can be restored", async () => {
		expect(await screen.findByText(/you can bring back what you deleted/)).toBeOnTheScreen();
	});

	it("restores the photo once it is selected", async () => {
		await fireEventAsync.press(await screen.findByRole("checkbox", { name: /^Shot photo: 18 → 36 g/ }));
		await screen.findByText("Adds 1 photo.");
		await pressButton("Import");

		expect(await screen.findByText("Added 1 photo.")).toBeOnTheScreen();
	});
});
