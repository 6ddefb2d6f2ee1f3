import { deleteUnusedAttachmentFiles } from "@/app/core/attachments/usecases/deleteUnusedAttachmentFiles";
import { alignCurve } from "@/app/core/curves/alignCurve";
import { storeDraftCurve } from "@/app/core/curves/usecases/draftCurve";
import { saveShot } from "@/app/core/shots/usecases/saveShot";
import { discardShotDraft, storeShotDraft } from "@/app/core/shots/usecases/storeShotDraft";
import { countUnsyncedWork } from "@/app/core/sync/usecases/countUnsyncedWork";
import { buildWeightCurve, decodeWeightCurve, type WeightCurve } from "@/contract/weightCurve";
import { addBag } from "@/test/support/app/journalActions";
import { editDraft, findShot, openDraft, VALID_RECIPE_VALUES } from "@/test/support/app/shotFormActions";
import { startTestApp, type TestApp } from "@/test/support/app/startTestApp";
import { importFiles, shareBackup } from "@/test/support/transfer/transferActions";

const CURVE: WeightCurve = { hz: 5, weights_dg: [0, 0, 5, 10] };

async function readCurve(app: TestApp, shotId: string) {
	const shot = await findShot(app, shotId);
	const bytes = await app.device.attachmentFiles.readFile(app.scope.accountId, shot!.curve!.fileName!);
	return decodeWeightCurve(bytes!);
}

describe("buildWeightCurve", () => {
	it("interpolates samples of another rate", () => {
		const curve = buildWeightCurve([
			{ timeSeconds: 0, grams: 0 },
			{ timeSeconds: 1, grams: 2 },
		]);
		expect(curve?.weights_dg).toEqual([0, 4, 8, 12, 16, 20]);
	});

	it("returns null for a machine without a scale", () => {
		expect(buildWeightCurve([0, 1, 2].map((timeSeconds) => ({ timeSeconds, grams: 0 })))).toBeNull();
	});

	it("truncates at the duration limit", () => {
		expect(buildWeightCurve([{ timeSeconds: 1e12, grams: 30 }])?.weights_dg).toHaveLength(1501);
	});
});

describe("alignCurve", () => {
	const fromPump = { time_source: "scale", first_drip_s: 0.4 };
	const fromDrip = { time_source: "first_drip", first_drip_s: null };
	const dripCurve: WeightCurve = { hz: 5, weights_dg: [5, 10] };

	it("removes the wait on an axis that starts at the first drip", () => {
		expect(alignCurve(CURVE, fromPump, fromDrip)).toEqual(dripCurve);
	});

	it("adds the wait on an axis that starts with the pump", () => {
		expect(alignCurve(dripCurve, fromDrip, fromPump)).toEqual(CURVE);
	});
});

describe("a draft's curve", () => {
	async function createDraftWithCurve() {
		const app = await startTestApp();
		const blankDraft = await openDraft(app, { bagId: await addBag(app) });
		const draftCurveFileName = await app.store.dispatch(storeDraftCurve(blankDraft.shotId, CURVE));
		const draft = editDraft(blankDraft, { ...VALID_RECIPE_VALUES, draftCurveFileName });
		await app.store.dispatch(storeShotDraft(draft));
		return { app, draft, listFileNames: () => app.device.attachmentFiles.listFileNames(app.scope.accountId) };
	}

	it("is saved with the shot", async () => {
		const { app, draft } = await createDraftWithCurve();
		await app.store.dispatch(saveShot(draft));
		expect(await readCurve(app, draft.shotId)).toEqual(CURVE);
	});

	it("returns from a backup once saved", async () => {
		const { app, draft } = await createDraftWithCurve();
		await app.store.dispatch(saveShot(draft));
		const otherApp = await startTestApp();
		await importFiles(otherApp, await shareBackup(app));
		expect(await readCurve(otherApp, draft.shotId)).toEqual(CURVE);
	});

	it("is not counted as an unsynced photo", async () => {
		const { app, draft } = await createDraftWithCurve();
		await app.store.dispatch(saveShot(draft));
		expect(await app.store.dispatch(countUnsyncedWork())).toEqual({ recordCount: 2, photoCount: 0 });
	});

	it("survives the clean-up of unused files", async () => {
		const { app, draft, listFileNames } = await createDraftWithCurve();
		await app.store.dispatch(deleteUnusedAttachmentFiles());
		expect(await listFileNames()).toEqual([draft.values.draftCurveFileName]);
	});

	it("is deleted with the draft", async () => {
		const { app, draft, listFileNames } = await createDraftWithCurve();
		await app.store.dispatch(discardShotDraft(draft));
		expect(await listFileNames()).toEqual([]);
	});
});
