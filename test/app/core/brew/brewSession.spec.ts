import { cancelBrewSession, startBrewSession, stopBrewSession } from "@/app/core/brew/usecases/brewSession";
import type { ShotDraft } from "@/app/core/shots/shotDraft";
import { addBag, addShot } from "@/test/support/app/journalActions";
import { editDraft, listDrafts, openDraft } from "@/test/support/app/shotFormActions";
import { startTestApp, type TestApp } from "@/test/support/app/startTestApp";

let app: TestApp;
let shotId: string;

beforeEach(async () => {
	app = await startTestApp();
	shotId = await addShot(app, await addBag(app), { time_s: 28 });
});

function runSession(draft: ShotDraft, durationMs: number): ShotDraft {
	const runningDraft = app.store.dispatch(startBrewSession(draft));
	app.device.clock.timeMs += durationMs;
	return app.store.dispatch(stopBrewSession(runningDraft));
}

it.each([
	[1_000, "1"],
	[28_499, "28"],
	[28_500, "29"],
	[120_000, "120"],
])("records a session of %d ms as %s s", async (durationMs, time_s) => {
	expect(runSession(await openDraft(app), durationMs)).toMatchObject({
		brewSession: null,
		values: { time_s, time_source: "timer" },
	});
});

it("ignores a stop within a second of the start", async () => {
	expect(runSession(await openDraft(app), 700).brewSession).not.toBeNull();
});

it("ignores a second start", async () => {
	const runningDraft = app.store.dispatch(startBrewSession(await openDraft(app)));
	app.device.clock.timeMs += 300;
	expect(app.store.dispatch(startBrewSession(runningDraft))).toEqual(runningDraft);
});

it("stores a session whose shot has no other change", async () => {
	app.store.dispatch(startBrewSession(await openDraft(app)));
	expect(await listDrafts(app)).toMatchObject([{ brewSession: { startedAtMs: app.device.clock.timeMs } }]);
});

it("leaves no draft after a cancelled session", async () => {
	const runningDraft = app.store.dispatch(startBrewSession(await openDraft(app)));
	app.store.dispatch(cancelBrewSession(runningDraft));
	expect(await listDrafts(app)).toEqual([]);
});

it("times a shot when the session cannot be stored", async () => {
	const draft = await openDraft(app);
	app.sqliteDriver.failingStatement = /INTO key_values/;
	expect(runSession(draft, 31_000).values.time_s).toBe("31");
});

describe("a session past 120 s", () => {
	it("clears a time that was carried over", async () => {
		expect(runSession(await openDraft(app), 121_000).values).toMatchObject({ time_s: "", time_source: null });
	});

	it("keeps a typed time", async () => {
		const draft = editDraft(await openDraft(app), {
			time_s: "31",
			time_source: "typed",
			touchedInputs: ["time_s"],
		});
		expect(runSession(draft, 121_000).values).toMatchObject({ time_s: "31", time_source: "typed" });
	});

	it("keeps the time of a saved shot", async () => {
		expect(runSession(await openDraft(app, { shotId }), 121_000).values.time_s).toBe("28");
	});
});
