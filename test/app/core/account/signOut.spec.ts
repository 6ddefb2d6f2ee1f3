import { createGateways } from "@/app/adapters/primary/wiring/createGateways";
import { signOut } from "@/app/core/account/usecases/signOut";
import { startApp } from "@/app/core/account/usecases/startApp";
import { createStore } from "@/app/store/createStore";
import { ScriptedApi } from "@/test/fakes/ScriptedApi";
import { addBag } from "@/test/support/app/journalActions";
import { startTestApp, type TestApp, type TestAppOptions } from "@/test/support/app/startTestApp";
import { flushBackgroundWork } from "@/test/support/app/syncActions";

// All that remains until the server has confirmed the sign-out.
const UNREVOKED_SIGN_OUT = JSON.stringify({
	signedOutAccountId: null,
	unrevokedTokens: ["access-token"],
	suspendedAccountIds: [],
});
const ERASED_DEVICE = { session: UNREVOKED_SIGN_OUT, databaseFiles: [], attachmentFiles: [] };

async function startAppWithData(options?: TestAppOptions) {
	const app = await startTestApp(options);
	await addBag(app);
	await app.device.attachmentFiles.writeFile(app.scope.accountId, "draft-photo.jpg", new Uint8Array(1));
	return app;
}

async function inspectDevice({ device, sqliteDriver, scope }: TestApp) {
	return {
		session: device.sessionStorage.serializedSession,
		databaseFiles: [...sqliteDriver.files.keys()],
		attachmentFiles: await device.attachmentFiles.listFileNames(scope.accountId),
	};
}

async function restartApp({ device, sqliteDriver }: TestApp) {
	const { fetch } = new ScriptedApi();
	const store = createStore(
		createGateways({ apiUrl: "https://api.example.com", fetch, device, sqliteDriver }),
	);
	await store.dispatch(startApp());
	return store;
}

/** Signs out up to the call of `step`, which never returns, as in a killed process. */
function signOutUntilKilled(app: TestApp, step: jest.SpyInstance) {
	return new Promise<void>((resolve) => {
		step.mockImplementationOnce(() => new Promise(() => resolve()));
		void app.store.dispatch(signOut());
	});
}

test("an offline sign-out erases the session, the database and the photos", async () => {
	const app = await startAppWithData();
	await app.store.dispatch(signOut());
	expect(await inspectDevice(app)).toEqual(ERASED_DEVICE);
});

test("sign-out erases a cached export", async () => {
	const { store, device } = await startAppWithData();
	await device.documents.createExportFile("backup", "zip");
	await store.dispatch(signOut());
	expect(device.documents.exportFileNames.size).toBe(0);
});

test("a sign-out that the server confirms leaves the keychain empty", async () => {
	const api = new ScriptedApi();
	api.setResponse("POST /auth/sign-out");
	const { store, device } = await startAppWithData({ fetch: api.fetch });
	await store.dispatch(signOut());
	await flushBackgroundWork();
	expect(device.sessionStorage.serializedSession).toBeNull();
});

test("sign-out does not wait for a slow server", async () => {
	const api = new ScriptedApi();
	api.deferResponse("POST /auth/sign-out");
	const { store } = await startAppWithData({ fetch: api.fetch });
	await store.dispatch(signOut());
	expect(store.getState().account.status).toBe("signedOut");
});

test.each([
	["the database is deleted", (app: TestApp) => jest.spyOn(app.sqliteDriver, "deleteFile")],
	["the photos are deleted", (app: TestApp) => jest.spyOn(app.device.attachmentFiles, "deleteDirectory")],
	["the keychain is updated", (app: TestApp) => jest.spyOn(app.gateways.session, "completeSignOut")],
])("a sign-out killed before %s completes at the next start", async (_name, spyOnStep) => {
	const app = await startAppWithData();
	await signOutUntilKilled(app, spyOnStep(app));

	const store = await restartApp(app);
	expect(store.getState().account.status).toBe("signedOut");
	expect(await inspectDevice(app)).toEqual(ERASED_DEVICE);
});

test("a failed erasure is reported", async () => {
	const { store, sqliteDriver } = await startAppWithData();
	jest.spyOn(sqliteDriver, "deleteFile").mockRejectedValueOnce(new Error("EIO"));
	await store.dispatch(signOut());
	expect(store.getState().account).toEqual({
		status: "startFailed",
		message: expect.stringContaining("couldn’t be erased"),
	});
});

test("nothing is erased if the keychain cannot be written", async () => {
	const app = await startAppWithData();
	const expectedContent = await inspectDevice(app);
	jest
		.spyOn(app.device.sessionStorage, "writeSession")
		.mockRejectedValueOnce(new Error("Keychain unavailable"));
	await expect(app.store.dispatch(signOut())).rejects.toThrow("Keychain unavailable");
	expect(await inspectDevice(app)).toEqual(expectedContent);
});
