import { screen } from "@testing-library/react-native";

import type { Workspace } from "@/app/core/team/team.model";
import { renderApp } from "@/test/support/app/renderApp";
import { pressButton, pressTab } from "@/test/support/app/screenActions";
import { buildSession, startTestApp } from "@/test/support/app/startTestApp";
import { buildAccountResponse, buildWorkspace, createTeamApi } from "@/test/support/app/teamResponses";

/** The open workspace is "Kitchen counter". */
async function renderWorkspaces(otherWorkspaces: Workspace[]) {
	const session = buildSession();
	const api = createTeamApi(session);
	const teams = [...otherWorkspaces, buildWorkspace(session.team)];
	api.setResponse("GET /account", buildAccountResponse(session, { teams }));
	await renderApp(await startTestApp({ session, fetch: api.fetch }));
}

describe("with two workspaces", () => {
	beforeEach(() => renderWorkspaces([buildWorkspace()]));

	it.each(["Shots", "Bags", "Insights", "Equipment", "Settings"])(
		"%s names the open one",
		async (tabName) => {
			await pressTab(tabName);
			expect(await screen.findByText("Kitchen counter")).toBeVisible();
		},
	);

	it("a form names the open one", async () => {
		await pressTab("Bags");
		await pressButton("Add bag");
		await screen.findByLabelText("Roaster");
		expect(screen.getByText("Kitchen counter")).toBeVisible();
	});

	it("the name on a tab leads to Workspaces", async () => {
		await pressButton("Workspace: Kitchen counter");
		expect(await screen.findByRole("heading", { name: "Workspaces" })).toBeVisible();
	});
});

it("does not name an only workspace", async () => {
	await renderWorkspaces([]);
	expect(screen.queryByText("Kitchen counter")).not.toBeOnTheScreen();
});
