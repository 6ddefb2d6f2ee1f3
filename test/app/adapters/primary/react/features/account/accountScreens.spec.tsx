import { randomUUID } from "node:crypto";

import { fireEvent, screen } from "@testing-library/react-native";

import { fillField, pressButton } from "@/test/support/app/screenActions";
import { renderSettings } from "@/test/support/app/renderSettings";
import { buildSession, createTestGateways } from "@/test/support/app/startTestApp";
import { buildAccountResponse, buildWorkspace, createTeamApi } from "@/test/support/app/teamResponses";

async function renderAccountDetails() {
	const session = buildSession();
	const api = createTeamApi(session);
	await renderSettings(createTestGateways({ session, fetch: api.fetch }));
	await pressButton(/Account details/);
	return { api, session };
}

test("Change password returns to Account details", async () => {
	const { api, session } = await renderAccountDetails();
	api.setResponse("POST /auth/reset", { challenge_id: randomUUID() });
	api.setResponse("POST /auth/reset/confirm", session);
	await pressButton(/Change password/);
	await pressButton("Send code");
	fireEvent.changeText((await screen.findAllByLabelText("6-digit code"))[0]!, "482913");
	await fillField("New password", "thirty-six grams out");
	await pressButton("Set new password");
	expect(await screen.findByRole("heading", { name: "Account" })).toBeOnTheScreen();
});

test("Change password says where the code went", async () => {
	const { api, session } = await renderAccountDetails();
	api.setResponse("POST /auth/reset", { challenge_id: randomUUID() });
	await pressButton(/Change password/);
	await pressButton("Send code");
	expect(await screen.findByText(`We’ve sent a code to ${session.user.email}.`)).toBeOnTheScreen();
});

test("a saved name appears in Account details", async () => {
	const { api, session } = await renderAccountDetails();
	await pressButton(/Your name/);
	await fillField("Name", " Early riser ");
	api.setResponse("PATCH /account");
	api.setResponse(
		"GET /account",
		buildAccountResponse(session, { user: { ...session.user, display_name: "Early riser" } }),
	);
	await pressButton("Save");
	await screen.findByText("Early riser");
	expect(api.listRequestBodies("PATCH /account")).toEqual([{ display_name: "Early riser" }]);
});

describe("Delete account", () => {
	test("names the member who inherits a shared workspace", async () => {
		const { api, session } = await renderAccountDetails();
		const sharedTeam = buildWorkspace({
			...session.team,
			member_count: 2,
			successor_email: "member@example.com",
		});
		api.setResponse("GET /account", buildAccountResponse(session, { teams: [sharedTeam] }));
		await pressButton(/Delete account/);
		expect(
			await screen.findByText(/^Passes to member@example.com, its longest-standing member/),
		).toBeOnTheScreen();
	});

	test("is disabled while the consequences cannot be fetched", async () => {
		const { api } = await renderAccountDetails();
		api.setError("GET /account", "unavailable");
		await pressButton(/Delete account/);
		await screen.findByRole("button", { name: "Retry" });
		expect(screen.getByRole("button", { name: "Delete my account" })).toBeDisabled();
	});

	test("says what it is waiting for on a slow server", async () => {
		const { api } = await renderAccountDetails();
		api.deferResponse("GET /account");
		await pressButton(/Delete account/);
		expect(await screen.findByText("Checking your workspaces…")).toBeOnTheScreen();
	});

	test("reports a wrong password beside its field", async () => {
		const { api } = await renderAccountDetails();
		api.setError("DELETE /account", "wrong_credentials", "That password is wrong.");
		await pressButton(/Delete account/);
		await fillField("Password", "not the password");
		await pressButton("Delete my account");
		expect(await screen.findByText("That password is wrong.")).toBeOnTheScreen();
	});
});
