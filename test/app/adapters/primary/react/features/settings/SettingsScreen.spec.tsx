import { randomUUID } from "node:crypto";

import { act, screen } from "@testing-library/react-native";
import { AppState } from "react-native";

import { storeShotDraft } from "@/app/core/shots/usecases/storeShotDraft";
import { fillField, pressButton } from "@/test/support/app/screenActions";
import { addBag } from "@/test/support/app/journalActions";
import { renderApp } from "@/test/support/app/renderApp";
import { renderSettings } from "@/test/support/app/renderSettings";
import { setConnection } from "@/test/support/app/setConnection";
import { editDraft, openDraft } from "@/test/support/app/shotFormActions";
import { buildSession, createTestGateways, startTestApp } from "@/test/support/app/startTestApp";
import {
	buildAccountResponse,
	buildInvitation,
	buildWorkspace,
	createTeamApi,
} from "@/test/support/app/teamResponses";

const INVITATION = buildInvitation();

function createInvitedApp() {
	const session = buildSession();
	const api = createTeamApi(session);
	api.setResponse("GET /account", buildAccountResponse(session, { invitations: [INVITATION] }));
	return { ...createTestGateways({ session, fetch: api.fetch }), api, session };
}

test("the team's members are still shown after a restart without a connection", async () => {
	const session = buildSession();
	const api = createTeamApi(session, [
		{ id: randomUUID(), email: "member@example.com", display_name: null, role: "member" },
	]);
	const { device, sqliteDriver, gateways } = createTestGateways({ session, fetch: api.fetch });
	await renderSettings({ gateways });
	await screen.findByText("2 members");
	screen.unmount();

	await renderSettings(createTestGateways({ device, sqliteDriver }));
	expect(await screen.findByText("2 members")).toBeOnTheScreen();
});

test("an invitation is announced on the Settings tab", async () => {
	await renderApp(createInvitedApp());
	expect(await screen.findByLabelText("1 invitation")).toBeOnTheScreen();
});

test("an invitation appears when the user returns from the mail app to Settings", async () => {
	const session = buildSession();
	const api = createTeamApi(session);
	const addEventListener = jest.mocked(AppState.addEventListener).mockClear();
	await renderSettings(createTestGateways({ session, fetch: api.fetch }));
	await screen.findByText("1 member");
	api.setResponse("GET /account", buildAccountResponse(session, { invitations: [INVITATION] }));
	await act(async () => addEventListener.mock.calls.forEach(([, listener]) => listener("active")));
	expect(await screen.findByText("Join “Office bar”")).toBeOnTheScreen();
});

test("a declined invitation disappears", async () => {
	const { api, session, gateways } = createInvitedApp();
	await renderSettings({ gateways });
	await screen.findByText("Join “Office bar”");
	api.setResponse(`DELETE /team/invitations/${INVITATION.id}`);
	api.setResponse("GET /account", buildAccountResponse(session));
	await pressButton("Decline");
	await screen.findByText("Invitation declined");
	expect(screen.queryByText("Join “Office bar”")).not.toBeOnTheScreen();
});

test("sign-out warns of pending changes", async () => {
	const app = await startTestApp();
	await addBag(app);
	await renderSettings(app);
	await pressButton("Sign out");
	expect(await screen.findByText(/^You’ll lose 1 change waiting to sync/)).toBeOnTheScreen();
});

test("sign-out warns of a shot draft", async () => {
	const app = await startTestApp();
	await app.store.dispatch(storeShotDraft(editDraft(await openDraft(app), { dose_g: "18" })));
	await renderSettings(app);
	await pressButton("Sign out");
	expect(await screen.findByText(/^You’ll lose 1 unfinished shot/)).toBeOnTheScreen();
});

describe("a membership that a server restore ended", () => {
	async function renderSettingsAfterRestore() {
		const session = buildSession();
		const api = createTeamApi(session);
		await renderSettings(createTestGateways({ session, fetch: api.fetch }));
		await screen.findByText("1 member");
		api.setResponse("GET /account", buildAccountResponse(session, { teams: [buildWorkspace()] }));
		await setConnection("offline");
		await setConnection("online");
		await screen.findByText("You’re no longer a member");
	}

	test("is explained, with the way to rejoin", async () => {
		await renderSettingsAfterRestore();
		expect(
			screen.getByText(/restored from a backup, so ask this team’s owner to invite you again/),
		).toBeOnTheScreen();
	});

	test("makes sign-out warn, although no change is pending", async () => {
		await renderSettingsAfterRestore();
		await pressButton("Sign out");
		expect(await screen.findByText(/^You’ll lose anything in “Kitchen counter”/)).toBeOnTheScreen();
	});
});

test("signing in after an expiry returns to the screen that asked for it", async () => {
	const session = buildSession();
	const api = createTeamApi(session);
	api.setError("GET /account", "unauthorized");
	api.setError("POST /auth/refresh", "unauthorized");
	await renderSettings(createTestGateways({ session, fetch: api.fetch }));
	await pressButton(/Members/);
	await pressButton("Sign in");

	api.setResponse("GET /account", buildAccountResponse(session));
	api.setResponse("POST /auth/sign-in", session);
	await fillField("Password", "eighteen grams in");
	await pressButton("Sign in");
	expect(await screen.findByText("Owner · You")).toBeOnTheScreen();
});
