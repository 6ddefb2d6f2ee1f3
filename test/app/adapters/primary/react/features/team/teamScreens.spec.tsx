import { randomUUID } from "node:crypto";

import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import type { Role } from "@/contract/api/accounts";
import { rejectRecord } from "@/test/support/app/rejectRecord";
import { fillField, pressButton, pressTab } from "@/test/support/app/screenActions";
import { addBag, addShot, listShots } from "@/test/support/app/journalActions";
import { renderApp } from "@/test/support/app/renderApp";
import { renderSettings } from "@/test/support/app/renderSettings";
import { setConnection } from "@/test/support/app/setConnection";
import { buildSession, startTestApp } from "@/test/support/app/startTestApp";
import {
	buildAccountResponse,
	buildInvitation,
	buildTeamResponse,
	buildWorkspace,
	createTeamApi,
} from "@/test/support/app/teamResponses";

const INVITATION_ID = randomUUID();
const OWN_TEAM = buildWorkspace({ name: "Own journal" });

/** Starts in "Kitchen counter", a team of two in which the user has `role`. */
async function startTeamApp(role: Role) {
	const session = buildSession();
	session.user.email = "barista@example.com";
	session.team.role = role;
	const teammate = {
		id: randomUUID(),
		email: "teammate@example.com",
		display_name: null,
		role: role === "owner" ? "member" : "owner",
	} as const;
	const api = createTeamApi(session, [teammate]);
	api.setResponse(
		"GET /account",
		buildAccountResponse(session, { teams: [OWN_TEAM, buildWorkspace(session.team)] }),
	);
	return { ...(await startTestApp({ session, fetch: api.fetch })), api, session, teammate };
}

describe("the owner", () => {
	test("renames the team", async () => {
		const app = await startTeamApp("owner");
		app.api.setResponse("PATCH /team", buildTeamResponse(app.session));
		await renderSettings(app);
		await pressButton(/Kitchen counter/);
		await fillField("Team name", " Office bar ");
		await pressButton("Save");
		await screen.findByRole("heading", { name: "Settings" });
		expect(app.api.listRequestBodies("PATCH /team")).toEqual([{ name: "Office bar" }]);
	});

	test("of an inherited team is told who takes over if they leave", async () => {
		const app = await startTeamApp("owner");
		const inheritedTeam = buildWorkspace({
			...app.session.team,
			is_inherited: true,
			successor_email: app.teammate.email,
		});
		app.api.setResponse(
			"GET /account",
			buildAccountResponse(app.session, { teams: [OWN_TEAM, inheritedTeam] }),
		);
		await renderSettings(app);
		await pressButton(/Kitchen counter/);
		expect(await screen.findByRole("button", { name: /Leave team/ })).toHaveTextContent(
			/teammate becomes the owner/,
		);
	});

	test("keeps the typed address when an invitation is refused", async () => {
		const app = await startTeamApp("owner");
		app.api.setError("POST /team/invitations", "team_full", "The team is full.");
		await renderSettings(app);
		await pressButton(/Members/);
		await fillField("Their e-mail", "guest@example.com");
		await pressButton("Send invitation");
		await screen.findByText("The team is full.");
		expect(screen.getByLabelText("Their e-mail")).toHaveDisplayValue("guest@example.com");
	});

	test("is not told on Back that an invitation in progress is unsent", async () => {
		const app = await startTeamApp("owner");
		const sendResponse = app.api.deferResponse("POST /team/invitations");
		await renderSettings(app);
		await pressButton(/Members/);
		await fillField("Their e-mail", "guest@example.com");
		// Not `pressButton`, which would wait for the response.
		fireEvent.press(screen.getByRole("button", { name: "Send invitation" }));
		await waitFor(() => expect(app.api.listRequestBodies("POST /team/invitations")).toHaveLength(1));
		await pressButton("Back");
		expect(await screen.findByText(/^It’s being sent/)).toBeOnTheScreen();

		await act(async () => sendResponse({ id: INVITATION_ID }));
		await screen.findByText("Invitation sent");
		expect(screen.queryByText("It hasn’t been sent.")).not.toBeOnTheScreen();
	});

	test("cannot remove a member offline", async () => {
		await renderSettings(await startTeamApp("owner"));
		await pressButton(/2 members/);
		await setConnection("offline");
		expect(screen.getByText("Team changes need a connection")).toBeOnTheScreen();
		expect(screen.getByRole("button", { name: "Remove teammate@example.com" })).toBeDisabled();
	});
});

describe("a member", () => {
	test("sees the team's name read-only", async () => {
		await renderSettings(await startTeamApp("member"));
		await pressButton(/Kitchen counter/);
		await screen.findByText("Only the owner can rename the team");
		expect(screen.queryByLabelText("Team name")).not.toBeOnTheScreen();
	});

	test("sees the members read-only", async () => {
		await renderSettings(await startTeamApp("member"));
		await pressButton(/Members/);
		await screen.findByText("teammate@example.com");
		expect(screen.queryByRole("button", { name: /Remove|Send invitation/ })).not.toBeOnTheScreen();
	});
});

test("Sync now fetches invitations", async () => {
	const app = await startTeamApp("owner");
	await renderSettings(app);
	app.api.setResponse(
		"GET /account",
		buildAccountResponse(app.session, { invitations: [buildInvitation()] }),
	);
	await pressButton("Sync now");
	expect(await screen.findByText("Join “Office bar”")).toBeOnTheScreen();
});

test("a rejection in a workspace that is not open is shown with that workspace's name", async () => {
	const app = await startTeamApp("member");
	await rejectRecord(app, { table: "bags", id: await addBag(app) });
	await renderSettings(app);
	await pressButton(/Switch workspace/);
	await pressButton(/Own journal/);
	expect(await screen.findByText("1 change couldn’t sync in “Kitchen counter”")).toBeOnTheScreen();
});

test("Leave team warns of unsent work", async () => {
	const app = await startTeamApp("member");
	await addBag(app);
	await renderSettings(app);
	await pressButton(/Kitchen counter/);
	await pressButton(/Leave team/);
	expect(await screen.findByText(/^This phone has 1 change waiting to sync/)).toBeOnTheScreen();
});

describe("the removal notice", () => {
	async function renderRemovalNotice(
		shotCount: number,
		{ isInvitedAgain = false, hasPendingBag = true } = {},
	) {
		const app = await startTeamApp("member");
		if (hasPendingBag) {
			const bagId = await addBag(app);
			for (let index = 0; index < shotCount; index++) await addShot(app, bagId, { notes: "Sweet finish" });
		}
		const invitations = isInvitedAgain
			? [buildInvitation({ id: INVITATION_ID, team_id: app.scope.teamId })]
			: [];
		app.api.setResponse(
			"GET /account",
			buildAccountResponse(app.session, {
				teams: [OWN_TEAM],
				invitations,
				removed_teams: [app.session.team],
			}),
		);
		await renderApp(app);
		await screen.findByRole("heading", { name: "You’re no longer in “Kitchen counter”" });
		return app;
	}

	test("counts the unsent work", async () => {
		await renderRemovalNotice(2);
		expect(await screen.findByText("Only this phone has 2 shots and 1 bag.")).toBeOnTheScreen();
	});

	test("moves the unsent work in one tap", async () => {
		const app = await renderRemovalNotice(1);
		await pressButton("Move to my workspace");
		await screen.findByText("Moved to your workspace");
		expect(await listShots({ ...app, scope: { ...app.scope, teamId: OWN_TEAM.id } })).toHaveLength(1);
	});

	test("is not contradicted by Settings", async () => {
		await renderRemovalNotice(1);
		await pressTab(/Settings/);
		expect(await screen.findByText("You’re no longer a member")).toBeOnTheScreen();
	});

	test("leaves Settings usable", async () => {
		await renderRemovalNotice(1);
		await pressTab(/Settings/);
		expect(
			await screen.findAllByRole("button", { name: /^(Switch workspace|Export|Sign out)/ }),
		).toHaveLength(3);
	});

	test("lets a member who was invited again rejoin with their unsynced shots", async () => {
		const app = await renderRemovalNotice(1, { isInvitedAgain: true });
		await pressTab(/Settings/);
		app.api.setResponse(`POST /team/invitations/${INVITATION_ID}/accept`);
		app.api.setResponse("GET /account", buildAccountResponse(app.session));
		await pressButton("Accept");
		await pressTab("Shots");
		expect(await screen.findByTestId("shot-row")).toBeOnTheScreen();
		expect(screen.queryByText(/^You’re no longer in/)).not.toBeOnTheScreen();
	});

	test("shows an invitation that arrived just before the app reconnected", async () => {
		const { api, session } = await renderRemovalNotice(1);
		await pressTab(/Settings/);
		const invitations = [buildInvitation({ team_id: session.team.id })];
		api.setResponse(
			"GET /account",
			buildAccountResponse(session, { teams: [OWN_TEAM], invitations, removed_teams: [session.team] }),
		);
		await setConnection("offline");
		await setConnection("online");
		expect(await screen.findByRole("button", { name: "Accept" })).toBeOnTheScreen();
	});

	test("needs no confirmation when everything has synced", async () => {
		await renderRemovalNotice(0, { hasPendingBag: false });
		await pressButton("Erase from this phone");
		expect(await screen.findByText("“Kitchen counter” has been erased from this phone")).toBeOnTheScreen();
	});

	test("erases unsynced shots only after a confirmation", async () => {
		const app = await renderRemovalNotice(1);
		await pressButton("Erase instead");
		expect(await listShots(app)).toHaveLength(1);
		await pressButton("Erase");
		await waitFor(async () => expect(await listShots(app)).toEqual([]));
	});
});
