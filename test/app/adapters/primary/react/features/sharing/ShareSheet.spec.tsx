import { screen, userEvent } from "@testing-library/react-native";

import { ScriptedApi } from "@/test/fakes/ScriptedApi";
import { pressButton } from "@/test/support/app/screenActions";
import { addBag, addShot } from "@/test/support/app/journalActions";
import { renderApp } from "@/test/support/app/renderApp";
import { setConnection } from "@/test/support/app/setConnection";
import { startTestApp, type TestApp } from "@/test/support/app/startTestApp";

const LINK = { url: "https://pucknote.example.com/s/token", token: "token" };

function markShotSynced({ gateways, scope }: TestApp, id: string) {
	return gateways.journal.runTransaction(scope, async (transaction) => {
		const records = await transaction.findRecords([{ table: "shots", id }]);
		await transaction.putRecords(records.map((record) => ({ ...record, syncStatus: "synced" })));
	});
}

async function renderSharedShot({ isSynced = true } = {}) {
	const api = new ScriptedApi();
	const app = await startTestApp({ fetch: api.fetch });
	const shotId = await addShot(app, await addBag(app));
	if (isSynced) await markShotSynced(app, shotId);
	const path = `/shots/${shotId}/share`;
	api.setResponse(`GET ${path}`, LINK);
	api.setResponse(`POST ${path}`, LINK);
	await renderApp(app);
	await userEvent.press(await screen.findByTestId("shot-row"));
	await screen.findByText("Shared");
	return { api, path, device: app.device };
}

test("Copy puts the link on the clipboard", async () => {
	const { device } = await renderSharedShot();
	await pressButton("Share");
	await pressButton("Copy");
	expect(device.clipboard.copiedTexts).toEqual([LINK.url]);
});

test("Send passes the link to the system share sheet", async () => {
	const { device } = await renderSharedShot();
	await pressButton("Share");
	await pressButton("Send");
	expect(device.shareSheet.sharedTexts).toEqual([LINK.url]);
});

test("Disable removes the Shared pill", async () => {
	const { api, path } = await renderSharedShot();
	api.setResponse(`DELETE ${path}`);
	await pressButton("Share");
	await pressButton("Disable");
	await screen.findByText("Link disabled");
	expect(screen.queryByText("Shared", { includeHiddenElements: true })).not.toBeOnTheScreen();
});

test("a failed Disable is reported in the sheet", async () => {
	await renderSharedShot();
	await pressButton("Share");
	await pressButton("Disable");
	expect(await screen.findByText(/reach the server/)).toBeOnTheScreen();
});

test("an existing link can be disabled although the shot's edit cannot sync", async () => {
	await renderSharedShot({ isSynced: false });
	await pressButton("Share");
	expect(await screen.findByRole("button", { name: "Disable" })).toBeEnabled();
});

test("the link appears when the connection returns", async () => {
	await renderSharedShot();
	await setConnection("offline");
	await pressButton("Share");
	await screen.findByText("Sharing needs a connection");
	await setConnection("online");
	expect(await screen.findByText("pucknote.example.com/s/token")).toBeOnTheScreen();
});

describe("after another phone has disabled the link", () => {
	async function openSheetWithoutLink() {
		const { api, path } = await renderSharedShot();
		api.setError(`GET ${path}`, "not_found");
		await pressButton("Share");
		await screen.findByRole("button", { name: "Create link" });
		return { api, path };
	}

	test("neither opening the sheet nor reconnecting creates one", async () => {
		const { api, path } = await openSheetWithoutLink();
		await setConnection("offline");
		await setConnection("online");
		await screen.findByRole("button", { name: "Create link" });
		expect(api.listRequestBodies(`POST ${path}`)).toEqual([]);
	});

	test("Create link shows a new one", async () => {
		await openSheetWithoutLink();
		await pressButton("Create link");
		expect(await screen.findByText("pucknote.example.com/s/token")).toBeOnTheScreen();
	});
});

test("with an expired session, the sheet leads to Sign in", async () => {
	const { api, path } = await renderSharedShot();
	api.setError(`GET ${path}`, "unauthorized");
	api.setError("POST /auth/refresh", "unauthorized");
	await pressButton("Share");
	await screen.findByText("Your sign-in has expired");
	await pressButton("Sign in");
	expect(await screen.findByLabelText("Password")).toBeOnTheScreen();
});
