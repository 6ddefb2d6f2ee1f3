import { countUnsyncedWork } from "@/app/core/sync/usecases/countUnsyncedWork";
import { eraseTeamJournal } from "@/app/core/sync/usecases/eraseTeamJournal";
import { openWorkspace } from "@/app/core/team/usecases/openWorkspace";
import { addBag, addShot } from "@/test/support/app/journalActions";
import { buildSession, startTestApp, type TestApp } from "@/test/support/app/startTestApp";
import { setPhoto } from "@/test/support/app/syncActions";

let app: TestApp;

// The first workspace has a pending bag, shot and photo. The second, which is open, has a pending bag.
beforeEach(async () => {
	app = await startTestApp();
	const shotId = await addShot(app, await addBag(app));
	await setPhoto(app, shotId, Uint8Array.of(1));
	await app.store.dispatch(openWorkspace(buildSession().team));
	await addBag(app);
});

it("counts the unsynced work of every workspace", async () => {
	expect(await app.store.dispatch(countUnsyncedWork())).toEqual({ recordCount: 3, photoCount: 1 });
});

it("erases one workspace and leaves the other", async () => {
	await app.store.dispatch(eraseTeamJournal(app.scope.teamId));
	expect(await app.store.dispatch(countUnsyncedWork())).toEqual({ recordCount: 1, photoCount: 0 });
});

it("erases a workspace's photo files with it", async () => {
	await app.store.dispatch(eraseTeamJournal(app.scope.teamId));
	expect(app.device.attachmentFiles.files.size).toBe(0);
});
