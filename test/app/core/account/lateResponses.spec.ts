import { randomUUID } from "node:crypto";

import { signIn } from "@/app/core/account/usecases/signIn";
import { selectShareUrl } from "@/app/core/sharing/sharing.reducer";
import { disableShareLink, loadShareLink } from "@/app/core/sharing/usecases/shareLinks";
import { selectPendingRemoval, selectWorkspaces } from "@/app/core/team/team.selector";
import { refreshTeams } from "@/app/core/team/usecases/refreshTeams";
import { buildSession, startTestApp } from "@/test/support/app/startTestApp";
import { buildAccountResponse, createTeamApi } from "@/test/support/app/teamResponses";

async function startScriptedApp() {
	const session = buildSession();
	const api = createTeamApi(session);
	const { store } = await startTestApp({ session, fetch: api.fetch });
	await store.dispatch(refreshTeams());
	return { store, api, session };
}

test("a response for the previous account is dropped", async () => {
	const { store, api, session } = await startScriptedApp();
	const sendLateResponse = api.deferResponse("GET /account");
	const lateRefresh = store.dispatch(refreshTeams());
	api.setError("GET /account", "unavailable");
	api.setResponse("POST /auth/sign-in", buildSession());
	await store.dispatch(signIn({ method: "password", email: "guest@example.com", password: "password" }));

	sendLateResponse(buildAccountResponse(session));
	await expect(lateRefresh).rejects.toMatchObject({ code: "session_changed" });
	expect(selectWorkspaces(store.getState())).toBeNull();
});

test("an older account response cannot bring back a removal that a newer one has cleared", async () => {
	const { store, api, session } = await startScriptedApp();
	const sendLateResponse = api.deferResponse("GET /account");
	const lateRefresh = store.dispatch(refreshTeams());
	api.setResponse("GET /account", buildAccountResponse(session));
	await store.dispatch(refreshTeams());

	sendLateResponse(buildAccountResponse(session, { teams: [], removed_teams: [session.team] }));
	await lateRefresh;
	expect(selectPendingRemoval(store.getState())).toBeNull();
});

test("a late lookup does not bring back a disabled link", async () => {
	const { store, api } = await startScriptedApp();
	const shotId = randomUUID();
	const sendLateResponse = api.deferResponse(`GET /shots/${shotId}/share`);
	const lateLookup = store.dispatch(loadShareLink(shotId));
	api.setResponse(`DELETE /shots/${shotId}/share`);
	await store.dispatch(disableShareLink(shotId));

	sendLateResponse({ url: "https://pucknote.example.com/s/token", token: "token" });
	await lateLookup;
	expect(selectShareUrl(store.getState(), shotId)).toBeNull();
});
