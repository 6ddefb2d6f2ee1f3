import { selectUserEmail } from "@/app/core/account/account.selector";
import { bagFormSchema, buildBagEditValues } from "@/app/core/bags/bagForm";
import { saveBag } from "@/app/core/bags/usecases/saveBag";
import { preferenceQueries } from "@/app/core/preferences/preferences.queries";
import { saveShot } from "@/app/core/shots/usecases/saveShot";
import { reviewQueries } from "@/app/core/sync/review/review.queries";
import { restoreConflict } from "@/app/core/sync/usecases/resolveConflict";
import { selectTeamDetails } from "@/app/core/team/team.selector";
import { listShots } from "@/test/support/app/journalActions";
import { editDraft, findShot, openDraft } from "@/test/support/app/shotFormActions";
import { startTestApp, type TestApp } from "@/test/support/app/startTestApp";
import { flushBackgroundWork, syncInOrder } from "@/test/support/app/syncActions";
import { signIn, toTestAccount } from "@/test/support/server/accounts";
import { formatOutcome } from "@/test/support/server/apiClient";
import { createInjectFetch } from "@/test/support/server/injectFetch";
import type { TestServer } from "@/test/support/server/testServer";
import { importFiles, previewFiles, readPhotoBytes } from "@/test/support/transfer/transferActions";
import {
	readImageWidth,
	readJournal,
	readPhotoWidths,
	readRemainingGrams,
	UNCACHED,
} from "@/test/support/upgrade/readJournal";
import {
	DRAFT_PHOTO_WIDTH,
	loadReleaseDevice,
	PHOTO_WIDTHS,
	readFixture,
	readJsonFixture,
	SHOT_IDS,
	startUpgradedServer,
	TIMER_STARTED_AT_MS,
} from "@/test/support/upgrade/releaseFixtures";

const EXPECTED_JOURNAL = readJsonFixture("expectedJournal.json");
const EXPECTED_GRAMS = { "Guji Hambela": 131.5, "Huila Decaf": 500, "Kiambu AA": 196, Sidama: 200 };

let releaseDevice: Awaited<ReturnType<typeof loadReleaseDevice>>;
let app: TestApp;

beforeEach(async () => {
	releaseDevice = await loadReleaseDevice();
});
afterEach(() => releaseDevice.deleteDevice());

function readReview() {
	return app.store.dispatch(reviewQueries.endpoints.readReview.initiate(undefined, UNCACHED)).unwrap();
}

describe("a phone updated from release 1.0, offline,", () => {
	beforeEach(async () => {
		app = await startTestApp(releaseDevice);
		await flushBackgroundWork();
	});

	it("is still signed in", () => {
		expect(selectUserEmail(app.store.getState())).toBe("owner@example.com");
	});

	it("lists every record with its values", async () => {
		expect(await readJournal(app)).toMatchObject(EXPECTED_JOURNAL);
	});

	it("shows each bag's remaining grams", async () => {
		expect(await readRemainingGrams(app)).toEqual(EXPECTED_GRAMS);
	});

	it("has its uploaded, downloaded and unsent photos", async () => {
		expect(await readPhotoWidths(app)).toEqual(PHOTO_WIDTHS);
	});

	it.each([
		{ searchQuery: "bergamot", expectedIds: [SHOT_IDS.shared] },
		{ searchQuery: "香り", expectedIds: [SHOT_IDS.shared] },
		{ searchQuery: "teamed", expectedIds: [] },
	])("searches its stored rows for $searchQuery by word starts", async ({ searchQuery, expectedIds }) => {
		expect((await listShots(app, { searchQuery })).map(({ id }) => id)).toEqual(expectedIds);
	});

	it.each([
		{ name: "Guji Hambela", origin: "the user set", expectedGrams: 131.5 },
		{ name: "Sidama", origin: "an import derived", expectedGrams: 450 },
	])(
		"leaves $expectedGrams g at a weight of 500 g when $origin Remaining",
		async ({ name, expectedGrams }) => {
			const bag = (await readJournal(app)).bags.find((bag) => bag.name === name)!;
			const fields = bagFormSchema.parse({ ...buildBagEditValues(bag), weight_g: "500" });
			await app.store.dispatch(saveBag(bag.id, bag, fields));
			expect((await readRemainingGrams(app))[name]).toBe(expectedGrams);
		},
	);

	it("keeps the temperature unit", async () => {
		const query = preferenceQueries.endpoints.readTemperatureUnit.initiate();
		expect(await app.store.dispatch(query).unwrap()).toBe("°F");
	});

	it("shows the cached team", () => {
		expect(selectTeamDetails(app.store.getState())).toMatchObject({
			name: "Kitchen counter",
			members: [{ email: "owner@example.com" }, { email: "member@example.com" }],
			invitations: [{ email: "guest@example.com" }],
		});
	});

	it("lists the rejected record in Review", async () => {
		expect((await readReview()).rejections).toMatchObject([
			{ record: { id: SHOT_IDS.rejected, rejectionReason: expect.stringMatching(/^Dose must be/) } },
		]);
	});

	it("restores the losing version of the conflict", async () => {
		const [conflict] = (await readReview()).conflicts;
		await app.store.dispatch(restoreConflict(conflict!.record, conflict!.loser.edit_id));
		expect((await findShot(app, SHOT_IDS.conflicted))?.notes).toBe("The owner’s note");
	});

	it("resumes the new shot's draft with its timer running", async () => {
		const draft = await openDraft(app, { draftShotId: SHOT_IDS.draft });
		expect(draft.brewSession).toEqual({ startedAtMs: TIMER_STARTED_AT_MS });
		expect(draft.values).toMatchObject({
			dose_g: "18,2",
			temperature: "199.9",
			descriptorText: "Apric",
			notes: "Half a thought",
		});
	});

	it("saves the draft of an edit without changing another field", async () => {
		const originalShot = await findShot(app, SHOT_IDS.shared);
		await app.store.dispatch(saveShot(await openDraft(app, { shotId: SHOT_IDS.shared })));
		expect(await findShot(app, SHOT_IDS.shared)).toMatchObject({
			...EXPECTED_JOURNAL.shots[0],
			notes: "Half an edit",
			photo: originalShot?.photo,
		});
	});

	it.each(["spreadsheet.csv", "Beanconqueror.json", "shots.csv", "backup.zip"])(
		"adds nothing when %s is imported again",
		async (name) => {
			await importFiles(app, readFixture(name), { fallbacks: { bagWeight: "250", grind: "" } });
			expect(await readJournal(app)).toMatchObject(EXPECTED_JOURNAL);
		},
	);

	it.each([
		["a renamed header", "Notes", "Comments"],
		["an edited note", "Blackcurrant", "Plum"],
	])("recognizes the shots of its spreadsheet after %s", async (_name, oldText, newText) => {
		const { name, content } = readFixture("spreadsheet.csv");
		const { plan } = await previewFiles(app, { name, content: content.toString().replace(oldText, newText) });
		expect(plan).toMatchObject({ newRecords: [], existingShotCount: 3 });
	});

	it("does not deduct a brew again that the first import left out", async () => {
		await importFiles(app, readFixture("Beanconqueror.json"), { fallbacks: { grind: "12" } });
		const { bags } = await readJournal(app);
		expect(bags.find(({ name }) => name === "Sidama")).toMatchObject({ shotCount: 2, remainingGrams: 200 });
	});
});

describe("a phone updated from release 1.0, after a sync with the updated server,", () => {
	let server: TestServer;

	beforeEach(async () => {
		server = await startUpgradedServer();
		app = await startTestApp({ ...releaseDevice, apiUrl: server.url, fetch: createInjectFetch(server.app) });
		await syncInOrder(app);
	});
	afterEach(() => server.stop());

	async function getAsMember(url: string) {
		const session = (await signIn(server, "member@example.com")).json();
		return toTestAccount(server, session).request("GET", url);
	}

	it("still lists every record with its values", async () => {
		expect(await readJournal(app)).toMatchObject(EXPECTED_JOURNAL);
	});

	it("still has its photos", async () => {
		expect(await readPhotoWidths(app)).toEqual(PHOTO_WIDTHS);
	});

	it("still lists the rejection and the conflict", async () => {
		expect(await readReview()).toMatchObject({
			rejections: [{ record: { id: SHOT_IDS.rejected } }],
			conflicts: [{ record: { id: SHOT_IDS.conflicted } }],
		});
	});

	it("has sent its new shot", async () => {
		expect((await getAsMember(`/shots/${SHOT_IDS.pendingCreate}`)).json().fields.dose_g).toBe(19);
	});

	it("has sent its edit", async () => {
		expect((await getAsMember(`/shots/${SHOT_IDS.pendingEdit}`)).json().fields.rating).toBe(5);
	});

	it("has sent its delete", async () => {
		expect(formatOutcome(await getAsMember(`/shots/${SHOT_IDS.pendingDelete}`))).toBe("404 not_found");
	});

	it("has sent its photo", async () => {
		const { rawPayload } = await getAsMember(`/photos/${SHOT_IDS.pendingCreate}`);
		expect(await readImageWidth(rawPayload)).toBe(PHOTO_WIDTHS[SHOT_IDS.pendingCreate]);
	});

	it("sends the rejected shot once it is saved again", async () => {
		await app.store.dispatch(saveShot(await openDraft(app, { shotId: SHOT_IDS.rejected })));
		await syncInOrder(app);
		expect((await getAsMember(`/shots/${SHOT_IDS.rejected}`)).json().fields.dose_g).toBe(17);
	});

	it("saves the new shot's draft with its photo", async () => {
		const draft = await openDraft(app, { draftShotId: SHOT_IDS.draft });
		await app.store.dispatch(saveShot(editDraft(draft, { time_s: "20" })));
		expect(await readImageWidth(await readPhotoBytes(app, SHOT_IDS.draft))).toBe(DRAFT_PHOTO_WIDTH);
	});
});
