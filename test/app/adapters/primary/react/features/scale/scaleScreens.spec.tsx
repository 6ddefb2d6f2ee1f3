import { act, screen } from "@testing-library/react-native";
import { Vibration } from "react-native";

import { savePairedScale } from "@/app/core/scale/usecases/pairScale";
import { SIMULATED_SCALE, type SimulatedScale } from "@/dev/standIns/SimulatedScale";
import { addBag, addShot, listShots } from "@/test/support/app/journalActions";
import { renderApp } from "@/test/support/app/renderApp";
import { pressButton, pressTab } from "@/test/support/app/screenActions";
import { startTestApp, type TestApp } from "@/test/support/app/startTestApp";

let app: TestApp;
let scale: SimulatedScale;

beforeEach(async () => {
	app = await startTestApp();
	scale = app.device.bluetooth;
	await addShot(app, await addBag(app));
});

/** Renders once for every ten samples. */
async function advanceSeconds(seconds: number, onSample = () => {}) {
	for (let second = 0; second < seconds; second++) {
		await act(async () => {
			for (let sampleIndex = 0; sampleIndex < 10; sampleIndex++) {
				onSample();
				app.device.clock.advanceTime(100);
			}
		});
	}
}

async function saveAndReadShot() {
	await pressButton("Save shot");
	await screen.findByLabelText("Shot summary");
	return (await listShots(app))[0]!;
}

describe("pairing", () => {
	beforeEach(async () => {
		await renderApp(app);
		await pressTab("Settings");
		await pressButton(/^Bluetooth scale/);
	});

	it("requests Bluetooth access only on Connect a scale", async () => {
		await screen.findByText("Let your scale log the shot");
		expect(scale.accessRequestCount).toBe(0);
		await pressButton("Connect a scale");
		expect(scale.accessRequestCount).toBe(1);
	});

	it("lists only scales", async () => {
		await pressButton("Connect a scale");
		await screen.findByText("BOOKOO SC 4021");
		expect(screen.queryByText("Kitchen speaker")).toBeNull();
	});

	it("links to the system settings when access is denied", async () => {
		scale.status = "denied";
		await pressButton("Connect a scale");
		await pressButton("Open settings");
		expect(app.device.systemSettings.openCount).toBe(1);
	});

	it("says that Bluetooth is off", async () => {
		scale.status = "off";
		await pressButton("Connect a scale");
		expect(await screen.findByText(/^Bluetooth is off/)).toBeOnTheScreen();
	});

	it("says that no scale was found", async () => {
		scale.setPower(false);
		await pressButton("Connect a scale");
		await advanceSeconds(21);
		expect(await screen.findByText(/^No scale found/)).toBeOnTheScreen();
	});

	it("disconnects a forgotten scale", async () => {
		await pressButton("Connect a scale");
		await pressButton("BOOKOO SC 4021");
		await screen.findByText("Connected");
		await pressButton("Forget this scale");
		await screen.findByText("Let your scale log the shot");
		expect(scale.isLinked).toBe(false);
	});
});

it("the timer does not use Bluetooth without a paired scale", async () => {
	const getStatus = jest.spyOn(scale, "getStatus");
	await renderApp(app);
	await pressButton("Pull this shot");
	await pressButton("Start timer");
	expect(getStatus).not.toHaveBeenCalled();
});

it("the timer works by hand while the paired scale is switched off", async () => {
	await app.store.dispatch(savePairedScale(SIMULATED_SCALE));
	scale.setPower(false);
	await renderApp(app);
	await pressButton("Pull this shot");
	await pressButton("Start timer");
	await act(async () => app.device.clock.advanceTime(5000));
	expect(screen.getByRole("timer", { name: "5.0 seconds" })).toBeOnTheScreen();
	expect(screen.queryByText(/^The scale missed/)).toBeNull();
});

describe("the timer with a scale", () => {
	beforeEach(async () => {
		await app.store.dispatch(savePairedScale(SIMULATED_SCALE));
		await renderApp(app);
		await pressButton("Pull this shot");
		await screen.findByText("BOOKOO SC 4021 · 82%");
	});

	async function startShot() {
		scale.setLoad(112);
		await advanceSeconds(2);
		await pressButton("Start timer");
		scale.startPump();
	}

	it("ends by itself, and saves the yield, time, first drip and curve", async () => {
		await startShot();
		await advanceSeconds(36);
		const shot = await saveAndReadShot();
		expect(shot).toMatchObject({ yield_g: 36.4, time_source: "scale", curve: expect.anything() });
		expect(shot.time_s).toBeGreaterThanOrEqual(27);
		expect(shot.time_s).toBeLessThanOrEqual(29);
		expect(shot.first_drip_s).toBeCloseTo(6.2, 0);
	});

	it("keeps the yield when the cup is lifted before the shot ends", async () => {
		await startShot();
		await advanceSeconds(30);
		scale.setLoad(0);
		await advanceSeconds(5);
		expect((await saveAndReadShot()).yield_g).toBeCloseTo(36.4, 0);
	});

	it("times by hand a shot whose cup was not on the scale", async () => {
		await pressButton("Start timer");
		await advanceSeconds(25);
		await pressButton("Stop timer");
		expect(await saveAndReadShot()).toMatchObject({ yield_g: 36, time_s: 25, time_source: "timer" });
	});

	it("signals once to stop the pump, before the target weight", async () => {
		const vibrate = jest.spyOn(Vibration, "vibrate").mockClear();
		await startShot();
		await advanceSeconds(27);
		expect(screen.getByText("Stop the pump")).toBeOnTheScreen();
		await advanceSeconds(9);
		expect(vibrate).toHaveBeenCalledTimes(1);
	});

	it("does not write the draft for a sample", async () => {
		await startShot();
		await advanceSeconds(1);
		const writeValue = jest.spyOn(app.gateways.keyValues, "writeValue");
		await advanceSeconds(20);
		expect(writeValue).not.toHaveBeenCalledWith(
			expect.anything(),
			expect.stringMatching(/^shotDraft/),
			expect.anything(),
		);
	});

	it("marks a time that the first drip started", async () => {
		scale.startPump();
		await advanceSeconds(36);
		expect(await saveAndReadShot()).toMatchObject({
			yield_g: 36.4,
			time_source: "first_drip",
			first_drip_s: null,
		});
	});

	it.each(["Start timer", "Tare"])(
		"keeps the first drops when %s is tapped just after them",
		async (label) => {
			await advanceSeconds(2);
			let grams = 2;
			scale.setLoad(grams);
			await act(async () => app.device.clock.advanceTime(100));
			await pressButton(label);
			await advanceSeconds(17, () => scale.setLoad((grams += 0.2)));
			await advanceSeconds(5);
			expect(await saveAndReadShot()).toMatchObject({ yield_g: 36, time_source: "first_drip" });
		},
	);

	it("disables Tare during the pour", async () => {
		await startShot();
		await advanceSeconds(12);
		expect(screen.getByRole("button", { name: "Tare" })).toBeDisabled();
	});

	describe("after Tare is tapped as the first drops land, before the scale shows them", () => {
		beforeEach(async () => {
			await pressButton("Start timer");
			await advanceSeconds(6);
			let grams = 2;
			scale.setLoad(grams);
			await pressButton("Tare");
			await advanceSeconds(16, () => scale.setLoad((grams += 0.2)));
			await advanceSeconds(5);
		});

		it("asks for the yield", async () => {
			expect(await screen.findByText(/^The scale couldn’t measure the yield/)).toBeOnTheScreen();
			expect(screen.getByLabelText("Yield")).toHaveDisplayValue("");
		});

		it("saves the estimate once it is chosen", async () => {
			await pressButton("Use 32 g");
			expect((await saveAndReadShot()).yield_g).toBe(32);
		});
	});

	it("keeps the first drip's mark when the link drops", async () => {
		scale.startPump();
		await advanceSeconds(15);
		await act(async () => scale.setPower(false));
		await advanceSeconds(12);
		await pressButton("Stop timer");
		expect(await saveAndReadShot()).toMatchObject({ time_s: 21, time_source: "first_drip" });
	});

	it("takes no yield from a shot that was suspended midway", async () => {
		await startShot();
		await advanceSeconds(12);
		app.device.clock.timeMs += 10_000;
		await advanceSeconds(14);
		await pressButton("Stop timer");
		expect(await saveAndReadShot()).toMatchObject({ yield_g: 36, time_s: 36, time_source: "timer" });
	});

	it("offers coffee that was ground onto the scale as the dose", async () => {
		let grams = 0;
		await advanceSeconds(2);
		await advanceSeconds(10, () => scale.setLoad((grams += 0.185)));
		await advanceSeconds(10);
		await pressButton("Use 18.5 g as the dose");
		expect(screen.getByRole("button", { name: "Start timer" })).toBeOnTheScreen();
		expect(screen.getByText(/^18\.5 g/)).toBeOnTheScreen();
	});
});
