import { randomUUID } from "node:crypto";

import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import type { Role } from "@/contract/api/accounts";
import { fillField, pressButton } from "@/test/support/app/screenActions";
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

test("a switch that cannot sync first asks, and Settings then points to the work left behind", async () => {
	const app = await startTeamApp("member");
	await addBag(app);
	await renderSettings(app);
	await pressButton(/Switch workspace/);
	await pressButton(/Own journal/);
	await pressButton("Switch anyway");
	await screen.findByText("You’re now in “Own journal”");
	screen.unmount();

	await renderSettings(app);
	expect(
		await screen.findByText("1 change in “Kitchen counter” will sync when you open it"),
	).toBeOnTheScreen();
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

	test("offers the unsynced shots as text", async () => {
		const app = await renderRemovalNotice(1);
		await pressButton("Send as text");
		expect(app.device.shareSheet.sharedTexts).toEqual([expect.stringContaining("Notes: Sweet finish")]);
	});

	test("splits more than 100 shots into several messages", async () => {
		const app = await renderRemovalNotice(101);
		await pressButton("Send part 1 as text");
		await pressButton("Send part 2 as text");
		expect(app.device.shareSheet.sharedTexts.map((text) => text.match(/Grind:/g)?.length)).toEqual([100, 1]);
	});

	test("lets a member who was invited again rejoin with their unsynced shots", async () => {
		const app = await renderRemovalNotice(1, { isInvitedAgain: true });
		app.api.setResponse(`POST /team/invitations/${INVITATION_ID}/accept`);
		app.api.setResponse("GET /account", buildAccountResponse(app.session));
		await pressButton("Accept");
		expect(await screen.findByTestId("shot-row")).toBeOnTheScreen();
	});

	test("shows an invitation that arrived just before the app reconnected", async () => {
		const { api, session } = await renderRemovalNotice(1);
		const invitations = [buildInvitation({ team_id: session.team.id })];
		api.setResponse(
			"GET /account",
			buildAccountResponse(session, { teams: [OWN_TEAM], invitations, removed_teams: [session.team] }),
		);
		await setConnection("offline");
		await setConnection("online");
		expect(await screen.findByRole("button", { name: "Accept" })).toBeOnTheScreen();
	});

	test("counts the unsynced changes that the text omits", async () => {
		await renderRemovalNotice(2);
		expect(screen.getByText(/^You’ll also lose 1 change waiting to sync/)).toBeOnTheScreen();
	});

	test("asks before it erases an unsynced bag", async () => {
		await renderRemovalNotice(0);
		await pressButton("Erase and continue");
		expect(await screen.findByText("Erase what never synced?")).toBeOnTheScreen();
	});

	test("needs no confirmation when everything has synced", async () => {
		await renderRemovalNotice(0, { hasPendingBag: false });
		await pressButton("Erase and continue");
		expect(await screen.findByRole("tab", { name: "Shots" })).toBeOnTheScreen();
	});

	test("erases unsynced shots only after a confirmation", async () => {
		const app = await renderRemovalNotice(1);
		await pressButton("Erase and continue");
		expect(await listShots(app)).toHaveLength(1);
		await pressButton("Erase");
		await screen.findByRole("tab", { name: "Shots" });
		expect(await listShots(app)).toEqual([]);
	});
});
