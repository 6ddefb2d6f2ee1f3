import { screen, userEvent, waitFor } from "@testing-library/react-native";

import { addBag, addEquipment, addSetup, addShot, editRecord } from "@/test/support/app/journalActions";
import { renderApp } from "@/test/support/app/renderApp";
import { fillField, pressButton } from "@/test/support/app/screenActions";
import { startTestApp, type TestApp } from "@/test/support/app/startTestApp";

let app: TestApp;
let setupId: string;

beforeEach(async () => {
	app = await startTestApp();
	const grinder_id = await addEquipment(app);
	setupId = await addSetup(app, { grinder_id });
	const fastShot = { setup_id: setupId, equipment_ids: [grinder_id], grind: "14", time_s: 15, temp_c: 93 };
	await addShot(app, await addBag(app), fastShot);
});

async function openNewShot() {
	await renderApp(app);
	await pressButton("New shot");
	await screen.findByLabelText("Grind");
}

function expectDraftAdvice(expected: RegExp) {
	return waitFor(() => expect(screen.getByLabelText("After this shot")).toHaveTextContent(expected));
}

describe("Try it", () => {
	it("changes the grind and keeps a typed dose and temperature", async () => {
		await openNewShot();
		await fillField("Dose", "19");
		await fillField("Temperature", "95");
		await pressButton("Try it");
		await screen.findByText("Trying it");
		expect(screen.getByLabelText("Grind")).not.toHaveDisplayValue("14");
		expect(screen.getByLabelText("Dose")).toHaveDisplayValue("19");
		expect(screen.getByLabelText("Temperature")).toHaveDisplayValue("95");
	});

	it("carries no setting to the grinder that replaced the shot's", async () => {
		await editRecord(app, "setups", setupId, { grinder_id: await addEquipment(app) });
		await renderApp(app);
		await userEvent.press(await screen.findByTestId("shot-row"));
		await pressButton("Try it");
		expect(await screen.findByLabelText("Grind")).toHaveDisplayValue("");
		expect(screen.queryByText(/14 →/)).not.toBeOnTheScreen();
	});
});

describe("the advice for the shot in the form", () => {
	it("is absent while the time is carried over and no taste is marked", async () => {
		await openNewShot();
		expect(screen.queryByLabelText("After this shot")).not.toBeOnTheScreen();
	});

	it("follows a typed time", async () => {
		await openNewShot();
		await fillField("Time", "14");
		await expectDraftAdvice(/Grind finer/);
	});

	it("updates as the taste is marked", async () => {
		await openNewShot();
		await fillField("Time", "14");
		await userEvent.press(screen.getByRole("radio", { name: "5 stars" }));
		await expectDraftAdvice(/Keep it/);
	});
});
