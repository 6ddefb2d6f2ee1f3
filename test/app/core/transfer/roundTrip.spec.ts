import fc from "fast-check";

import { listShots } from "@/test/support/app/journalActions";
import { startTestApp, type TestApp } from "@/test/support/app/startTestApp";
import { journalArbitrary, writeGeneratedJournal } from "@/test/support/transfer/journalArbitrary";
import { importFiles, readPhotoBytes, shareBackup, shareCsv } from "@/test/support/transfer/transferActions";

/** Reads through the screens' gateways, not through the snapshot that an export is made from. */
async function readJournal(app: TestApp) {
	const { bags, equipment } = app.gateways;
	const shots = await listShots(app);
	return {
		bags: await bags.listBags(app.scope, {}, { cursor: null, limit: 100 }),
		equipment: await equipment.listEquipment(app.scope),
		setups: await equipment.listSetups(app.scope),
		shots: await Promise.all(
			shots.map(async (shot) => ({ ...shot, photo: await readPhotoBytes(app, shot.id) })),
		),
	};
}

/** A CSV has no photo, author or creation time, and refers to equipment by name. */
async function readCsvFields(app: TestApp) {
	const omittedFields = {
		photo: null,
		author_id: null,
		created_at: null,
		setup_id: null,
		equipment_ids: null,
	};
	return (await listShots(app)).map((shot) => ({ ...shot, ...omittedFields }));
}

describe("an export imported into an empty account", () => {
	it("gives an equal journal, photos included, for a backup", async () => {
		await fc.assert(
			fc.asyncProperty(journalArbitrary, async (journal) => {
				const [app, emptyApp] = [await startTestApp(), await startTestApp()];
				await writeGeneratedJournal(app, journal);

				await importFiles(emptyApp, await shareBackup(app));

				expect(await readJournal(emptyApp)).toEqual(await readJournal(app));
			}),
		);
	});

	it("gives equal shots for a CSV", async () => {
		const journalWithShots = journalArbitrary.filter(({ bags }) => bags.some((bag) => bag.shots.length > 0));
		await fc.assert(
			fc.asyncProperty(journalWithShots, async (journal) => {
				const [app, emptyApp] = [await startTestApp(), await startTestApp()];
				await writeGeneratedJournal(app, journal);

				await importFiles(emptyApp, await shareCsv(app));

				expect(await readCsvFields(emptyApp)).toEqual(await readCsvFields(app));
			}),
		);
	});
});
