import { fireEvent, screen, userEvent } from "@testing-library/react-native";
import { Platform } from "react-native";

import {
	addBag,
	addEquipment,
	addSetup,
	addShot,
	editRecord,
	listShots,
} from "@/test/support/app/journalActions";
import { renderApp } from "@/test/support/app/renderApp";
import { fillField, pressButton } from "@/test/support/app/screenActions";
import { startTestApp, type TestApp } from "@/test/support/app/startTestApp";

let app: TestApp;

beforeEach(async () => {
	app = await startTestApp();
	await addShot(app, await addBag(app), { grind: "12" });
});

async function openNewShot() {
	await renderApp(app);
	await pressButton("New shot");
	await screen.findByRole("button", { name: /^Recent setting/ });
}

it("has no steppers for free text", async () => {
	await openNewShot();
	expect(screen.getByRole("button", { name: "Increase grind" })).toBeOnTheScreen();
	await fillField("Grind", "a bit finer");
	expect(screen.queryByRole("button", { name: "Increase grind" })).not.toBeOnTheScreen();
});

it("keeps the step of a typed setting past a whole number", async () => {
	await openNewShot();
	await fillField("Grind", "11.9");
	await pressButton("Increase grind");
	await pressButton("Increase grind");
	expect(screen.getByLabelText("Grind")).toHaveDisplayValue("12.1");
});

it("opens a numeric keyboard for a numeric dial", async () => {
	await openNewShot();
	const expected = Platform.select({ android: "decimal-pad", ios: "numbers-and-punctuation" });
	expect(screen.getByLabelText("Grind")).toHaveProp("keyboardType", expected);
});

it("can switch to a keyboard with letters", async () => {
	await openNewShot();
	fireEvent(screen.getByLabelText("Grind"), "focus");
	if (Platform.OS === "android") await userEvent.press(screen.getByRole("checkbox", { name: "ABC" }));
	expect(screen.getByLabelText("Grind")).toHaveProp("keyboardType", "numbers-and-punctuation");
});

describe("on a lettered dial", () => {
	beforeEach(async () => {
		const grinder_id = await addEquipment(app);
		const setup_id = await addSetup(app, { grinder_id });
		const [earlierShot] = await listShots(app);
		await editRecord(app, "shots", earlierShot!.id, { setup_id, pulled_at: "2026-01-01T08:00:00.000Z" });
		await addShot(app, earlierShot!.bag_id, { setup_id, equipment_ids: [grinder_id], grind: "2I" });
		await openNewShot();
	});

	it("steps to the next number after the last letter", async () => {
		await pressButton("Increase grind");
		expect(screen.getByLabelText("Grind")).toHaveDisplayValue("3A");
	});

	it("lists no setting from before the setup had this grinder", () => {
		expect(screen.getByRole("button", { name: /^Recent setting/ })).toHaveTextContent("2I");
	});
});
