import { act, fireEvent, screen, userEvent } from "@testing-library/react-native";
import { AccessibilityInfo, StyleSheet } from "react-native";

import { saveTemperatureUnit } from "@/app/core/preferences/usecases/saveTemperatureUnit";
import type { ShotDraft } from "@/app/core/shots/shotDraft";
import { storeShotDraft } from "@/app/core/shots/usecases/storeShotDraft";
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
import { createTemporaryPhoto, editDraft, listDrafts, openDraft } from "@/test/support/app/shotFormActions";
import { startTestApp, type TestApp } from "@/test/support/app/startTestApp";

let app: TestApp;

beforeEach(async () => {
	app = await startTestApp();
	await addShot(app, await addBag(app), { temp_c: 93 });
});

async function openNewShot() {
	await renderApp(app);
	await pressButton("New shot");
	await screen.findByRole("button", { name: /^Bag: Guji Hambela/ });
}

async function saveAndReadShot() {
	await pressButton("Save shot");
	await screen.findByLabelText("Shot summary");
	return (await listShots(app))[0];
}

describe("a pre-filled time", () => {
	it("is labelled as carried over until it is changed", async () => {
		await openNewShot();
		expect(screen.getByText("carried over")).toBeOnTheScreen();
		await pressButton("Increase time");
		expect(screen.queryByText("carried over")).not.toBeOnTheScreen();
	});

	it("is saved as carried over", async () => {
		await openNewShot();
		expect(await saveAndReadShot()).toMatchObject({ time_s: 28, time_source: "carried_over" });
	});

	it("is labelled as carried over on the saved shot", async () => {
		await openNewShot();
		await pressButton("Save shot");
		expect(await screen.findByLabelText("Shot summary")).toHaveTextContent(/Carried over28s/);
	});
});

it("keeps a corrected time marked as from the first drip", async () => {
	const [shot] = await listShots(app);
	await editRecord(app, "shots", shot!.id, { time_source: "first_drip" });
	await renderApp(app);
	await userEvent.press(await screen.findByTestId("shot-row"));
	await pressButton("Edit");
	await pressButton("Increase time");
	await pressButton(/^Save/);
	await screen.findByLabelText("Shot summary");
	expect(await listShots(app)).toMatchObject([{ time_s: 29, time_source: "first_drip" }]);
});

describe("Save", () => {
	it("shows a failed write and keeps the values for another try", async () => {
		await openNewShot();
		await fillField("Yield", "41");
		app.sqliteDriver.failingStatement = /INTO records/;
		await pressButton("Save shot");
		expect(await screen.findByText(/This shot couldn’t be saved/)).toBeOnTheScreen();

		app.sqliteDriver.failingStatement = null;
		expect(await saveAndReadShot()).toMatchObject({ yield_g: 41 });
	});

	it("creates one shot when it is tapped twice", async () => {
		await openNewShot();
		const saveButton = screen.getByRole("button", { name: "Save shot" });
		await act(async () => {
			fireEvent.press(saveButton);
			fireEvent.press(saveButton);
		});
		await screen.findByLabelText("Shot summary");
		expect(await listShots(app)).toHaveLength(2);
	});

	it("stores the descriptors and the rating", async () => {
		await openNewShot();
		await userEvent.press(screen.getByRole("checkbox", { name: "sweet" }));
		await pressButton("Your own");
		await fillField("Your own descriptor", "black tea");
		await pressButton("Add descriptor");
		await userEvent.press(screen.getByRole("radio", { name: "4 stars" }));
		expect(await saveAndReadShot()).toMatchObject({ descriptors: ["sweet", "black tea"], rating: 4 });
	});
});

describe("while the recipe of a selected bag loads", () => {
	let decafId: string;
	let finishLoading: () => void;

	beforeEach(async () => {
		decafId = await addBag(app, { name: "Huila Decaf" });
		await addSetup(app, { name: "Travel kit" });
		await addSetup(app, { name: "Morning bar" });
		await openNewShot();
		await fillField("Time", "30");
		await fillField("Grind", "11");
		await pressButton(/^Bag:/);
		const decafOption = await screen.findByRole("radio", { name: /Huila Decaf/ });
		const delayedShots = new Promise<never[]>((resolve) => (finishLoading = () => resolve([])));
		jest.spyOn(app.gateways.grinders, "listGrinderShots").mockReturnValueOnce(delayedShots);
		await userEvent.press(decafOption);
	});

	it("keeps a setup that is selected", async () => {
		await pressButton(/^Setup:/);
		await userEvent.press(await screen.findByRole("radio", { name: /Travel kit/ }));
		await act(async () => finishLoading());
		expect(await screen.findByRole("button", { name: /^Bag: Huila Decaf/ })).toBeOnTheScreen();
		expect(await screen.findByRole("button", { name: /^Setup: Travel kit/ })).toBeOnTheScreen();
	});

	it("keeps a dose that is typed", async () => {
		await fillField("Dose", "20.5");
		await act(async () => finishLoading());
		expect(await saveAndReadShot()).toMatchObject({ bag_id: decafId, dose_g: 20.5 });
	});

	it("Save waits for the bag", async () => {
		await pressButton("Save shot");
		await act(async () => finishLoading());
		await screen.findByLabelText("Shot summary");
		expect(await listShots(app, { bagId: decafId })).toHaveLength(1);
	});

	it("Start timer waits for the bag", async () => {
		await pressButton("Start timer");
		await act(async () => finishLoading());
		await screen.findByRole("button", { name: /^Stop timer/ });
		expect(await listDrafts(app)).toMatchObject([{ values: { bag_id: decafId } }]);
	});
});

it("lets a screen reader set the compass", async () => {
	await openNewShot();
	const adjustAxis = (name: string, actionName: string) =>
		fireEvent(screen.getByRole("adjustable", { name }), "accessibilityAction", {
			nativeEvent: { actionName },
		});
	adjustAxis("Extraction", "decrement");
	adjustAxis("Strength", "increment");
	expect(await saveAndReadShot()).toMatchObject({ extraction: -1, strength: 1 });
});

it("updates the ratio as the yield is stepped", async () => {
	await openNewShot();
	await pressButton("Increase yield");
	expect(screen.getByText("1:2.1")).toBeOnTheScreen();
});

describe("a stepper", () => {
	it.each(["Dose", "Grind"])("keeps the size of the %s input during typing", async (label) => {
		await openNewShot();
		fireEvent(screen.getByLabelText(label), "focus");
		const styleOnFocus = screen.getByLabelText(label).props.style;
		await fillField(label, "");
		expect(screen.getByLabelText(label)).toHaveDisplayValue("");
		expect(screen.getByLabelText(label).props.style).toEqual(styleOnFocus);
	});

	it.each(["Dose", "Grind"])(
		"sets no textAlign on %s, which would block scrolling on Android",
		async (label) => {
			await openNewShot();
			expect(StyleSheet.flatten(screen.getByLabelText(label).props.style)).not.toHaveProperty("textAlign");
		},
	);

	it("announces its value after a step", async () => {
		await openNewShot();
		await pressButton("Decrease dose");
		expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith("17.9 g");
	});

	it("has a Done button for its decimal pad", async () => {
		await openNewShot();
		expect(screen.getByLabelText("Dose")).toHaveProp("enterKeyHint", "done");
	});
});

describe("an unfinished shot", () => {
	async function storeDraft(dose_g: string) {
		const draft = await openDraft(app, { ignoresDrafts: true });
		await app.store.dispatch(storeShotDraft(editDraft(draft, { dose_g })));
	}

	async function openNewShotNextDay() {
		app.device.clock.timeMs = new Date(2026, 2, 11, 7, 42).getTime();
		await storeDraft("21");
		app.device.clock.timeMs = new Date(2026, 2, 12, 8, 0).getTime();
		await openNewShot();
	}

	it("is offered with its date above a new shot", async () => {
		await openNewShotNextDay();
		expect(screen.getByText("Unfinished shot · Yesterday, 7:42")).toBeOnTheScreen();
		expect(screen.getByLabelText("Dose")).toHaveDisplayValue("18");
	});

	it("replaces the new shot on Resume", async () => {
		await openNewShotNextDay();
		await pressButton("Resume");
		expect(await screen.findByDisplayValue("21")).toBeOnTheScreen();
	});

	it("is not followed by another draft on Start over", async () => {
		await storeDraft("20");
		await storeDraft("21");
		await openNewShot();
		await pressButton("Start over");
		await pressButton("Discard");
		expect(await screen.findByDisplayValue("18")).toBeOnTheScreen();
	});
});

it("shows an added setup as loading, not deleted, until the setups are refetched", async () => {
	await openNewShot();
	await pressButton(/^Setup:/);
	await pressButton("New setup");
	await fillField("Name", "Travel kit");
	jest.spyOn(app.gateways.equipment, "listSetups").mockImplementationOnce(() => new Promise(() => undefined));
	await pressButton("Save setup");
	expect(
		await screen.findByRole("button", { name: /^Setup: (…|Travel kit|Deleted)/ }),
	).not.toHaveAccessibleName(/Deleted/);
});

it("flags a pre-filled setup that contains a retired item", async () => {
	const grinder_id = await addEquipment(app, { retired_at: "2026-03-01T08:00:00.000Z" });
	const [shot] = await listShots(app);
	await editRecord(app, "shots", shot!.id, { setup_id: await addSetup(app, { grinder_id }) });
	await openNewShot();
	expect(await screen.findByText(/^Contains retired item/)).toBeOnTheScreen();
});

it("shows the temperature in the chosen unit", async () => {
	await app.store.dispatch(saveTemperatureUnit("°F"));
	await openNewShot();
	expect(screen.getByLabelText("Temperature")).toHaveDisplayValue("199.4");
});

it("has the draft on disk when the camera opens", async () => {
	let draftsBehindCamera: ShotDraft[] = [];
	app.device.photoPicker.pickPhoto = async () => {
		draftsBehindCamera = await listDrafts(app);
		return createTemporaryPhoto(app);
	};
	await openNewShot();
	await pressButton("Camera");
	await screen.findByRole("button", { name: "Remove photo" });
	expect(draftsBehindCamera).toMatchObject([{ values: { dose_g: "18", isPickingPhoto: true } }]);
});

it("asks before closing a changed form, and Discard deletes the draft", async () => {
	await openNewShot();
	await pressButton("Increase dose");
	await pressButton("Close");
	await pressButton("Discard");
	await screen.findByRole("heading", { name: "Shots" });
	expect(await listDrafts(app)).toEqual([]);
});

it("closes an unchanged form without asking", async () => {
	await openNewShot();
	await pressButton("Close");
	expect(await screen.findByRole("heading", { name: "Shots" })).toBeOnTheScreen();
});
