import { startTestApp, type TestApp } from "@/test/support/app/startTestApp";
import { importFiles } from "@/test/support/transfer/transferActions";
import { readJournal, readPhotoWidths, readRemainingGrams } from "@/test/support/upgrade/readJournal";
import {
	PHOTO_WIDTHS,
	readFixture,
	readJsonFixture,
	UPGRADE_TIME_MS,
} from "@/test/support/upgrade/releaseFixtures";

const EXPECTED_JOURNAL: { shots: Record<string, unknown>[] } = readJsonFixture("expectedJournal.json");

async function importIntoEmptyJournal(fixtureName: string): Promise<TestApp> {
	const app = await startTestApp({ session: readJsonFixture("device/session.json") });
	app.device.clock.timeMs = UPGRADE_TIME_MS;
	await importFiles(app, readFixture(fixtureName));
	return app;
}

describe("a backup written by release 1.0", () => {
	it("restores every record with its values and remaining grams", async () => {
		expect(await readJournal(await importIntoEmptyJournal("backup.zip"))).toMatchObject(EXPECTED_JOURNAL);
	});

	it("restores every photo", async () => {
		expect(await readPhotoWidths(await importIntoEmptyJournal("backup.zip"))).toEqual(PHOTO_WIDTHS);
	});

	it("restores the list of the brews that an import deducted", async () => {
		const app = await importIntoEmptyJournal("backup.zip");
		await importFiles(app, readFixture("Beanconqueror.json"), { fallbacks: { grind: "12" } });
		expect((await readJournal(app)).bags).toContainEqual(
			expect.objectContaining({ name: "Sidama", shotCount: 2, remainingGrams: 200 }),
		);
	});
});

describe("a CSV export written by release 1.0", () => {
	it("restores every shot with the values that it lists", async () => {
		const { shots } = await readJournal(await importIntoEmptyJournal("shots.csv"));
		expect(shots).toMatchObject(
			EXPECTED_JOURNAL.shots.map(
				({ author_id, created_at, setup_id, equipment_ids, ...listedValues }) => listedValues,
			),
		);
	});

	it("restores the bags of its shots, less their doses", async () => {
		expect(await readRemainingGrams(await importIntoEmptyJournal("shots.csv"))).toEqual({
			"Guji Hambela": 141.5,
			"Kiambu AA": 196,
			Sidama: 232,
		});
	});
});
