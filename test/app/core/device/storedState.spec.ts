import { selectSession } from "@/app/core/account/account.selector";
import { readTemperatureUnit, TEMPERATURE_UNIT_KEY } from "@/app/core/preferences/temperatureUnit";
import { getShotDraftKey } from "@/app/core/shots/shotDraft";
import { saveShot } from "@/app/core/shots/usecases/saveShot";
import { selectWorkspaces } from "@/app/core/team/team.selector";
import { loadTeamCache } from "@/app/core/team/usecases/teamCache";
import { createFakeDevice } from "@/test/fakes/createFakeDevice";
import { addBag, addShot } from "@/test/support/app/journalActions";
import { findShot, listDrafts, openDraft } from "@/test/support/app/shotFormActions";
import { buildSession, startTestApp } from "@/test/support/app/startTestApp";
import { buildAccountResponse, buildWorkspace } from "@/test/support/app/teamResponses";

describe("a draft", () => {
	it.each([
		{ state: "missing", changes: { rating: undefined } },
		{ state: "unknown", changes: { removedField: 1 } },
		{ state: "invalid", changes: { rating: "five" } },
	])("keeps its other values when a field is $state", async ({ changes }) => {
		const app = await startTestApp();
		const draft = await openDraft(app);
		const values = { ...draft.values, notes: "Half a thought" };
		const storedDraft = { ...draft, values: { ...values, ...changes } };
		await app.gateways.keyValues.writeValue(app.scope, getShotDraftKey(draft.shotId), storedDraft);
		expect(await listDrafts(app)).toEqual([{ ...draft, values }]);
	});

	it("leaves a field that it lacks unchanged in the edited shot", async () => {
		const app = await startTestApp();
		const shotId = await addShot(app, await addBag(app), { rating: 4 });
		const draft = await openDraft(app, { shotId });
		const initialValues = { ...draft.initialValues, rating: undefined };
		const storedDraft = { ...draft, initialValues, values: { ...initialValues, notes: "Edited" } };
		await app.gateways.keyValues.writeValue(app.scope, getShotDraftKey(shotId), storedDraft);
		await app.store.dispatch(saveShot(await openDraft(app, { shotId })));
		expect(await findShot(app, shotId)).toMatchObject({ notes: "Edited", rating: 4 });
	});
});

describe("the session", () => {
	const session = buildSession();

	async function startWithSession(changes: object) {
		const device = createFakeDevice();
		device.sessionStorage.serializedSession = JSON.stringify({ ...session, ...changes });
		return (await startTestApp({ device })).store.getState();
	}

	it.each([
		{ state: "missing", changes: { expires_in: undefined } },
		{ state: "unknown", changes: { removedField: 1 } },
		{ state: "invalid", changes: { expires_in: "900" } },
	])("is restored when a field is $state", async ({ changes }) => {
		expect(selectSession(await startWithSession(changes))).toEqual({
			user: session.user,
			team: session.team,
		});
	});

	it("starts signed out when it has no account id", async () => {
		expect((await startWithSession({ user: {} })).account.status).toBe("signedOut");
	});
});

it("keeps a cached workspace that lacks a field", async () => {
	const session = buildSession();
	const { store, gateways } = await startTestApp({ session });
	const workspace = buildWorkspace(session.team);
	const account = { ...buildAccountResponse(session), teams: [{ ...workspace, successor_email: undefined }] };
	await gateways.keyValues.writeValue({ accountId: session.user.id }, "account", account);
	await store.dispatch(loadTeamCache());
	expect(selectWorkspaces(store.getState())).toEqual([workspace]);
});

it("reads an invalid preference as its default", async () => {
	const { gateways, scope } = await startTestApp();
	await gateways.keyValues.writeValue({ accountId: scope.accountId }, TEMPERATURE_UNIT_KEY, "K");
	expect(await readTemperatureUnit(gateways.keyValues, scope.accountId)).toBe("°C");
});
