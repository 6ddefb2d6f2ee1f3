import { setImmediate as flushPromises } from "node:timers/promises";

import type { BluetoothGateway, BluetoothLink } from "@/app/core/scale/bluetooth.gateway";
import { ACAIA_CLASSIC_PROTOCOL } from "@/app/core/scale/protocols/acaia";
import { ScaleConnection } from "@/app/core/scale/ScaleConnection";
import { SIMULATED_SCALE, SimulatedScale } from "@/dev/standIns/SimulatedScale";
import { FakeClock } from "@/test/fakes/FakeClock";

const ACAIA_WEIGHT_FRAME = [0xef, 0xdd, 12, 8, 5, 10, 0, 0, 0, 1, 0, 19, 5];
const ACAIA_OUNCES_FRAME = [0xef, 0xdd, 8, 3, 64, 5, 8, 64];

let clock: FakeClock;
let scale: SimulatedScale;

beforeEach(() => {
	clock = new FakeClock();
	scale = new SimulatedScale(clock);
});

async function advanceTime(durationMs: number) {
	for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += 50) {
		clock.advanceTime(50);
		await flushPromises();
	}
}

async function openConnection(name = SIMULATED_SCALE.name) {
	const connection = new ScaleConnection({ ...SIMULATED_SCALE, name }, scale, clock, () => {});
	connection.open();
	await flushPromises();
	return connection;
}

async function openClassicAcaia(subscribe = jest.fn()) {
	const link = {
		characteristicUuids: ["2a80"],
		subscribe,
		write: jest.fn(),
	} satisfies BluetoothLink;
	const connect = jest.spyOn<BluetoothGateway, "connect">(scale, "connect").mockResolvedValue(link);
	return {
		connect,
		connection: await openConnection("LUNAR-1A2B3C"),
		sendFrame: (frame: number[]) => link.subscribe.mock.lastCall[1](frame),
		listCommands: () => link.write.mock.calls.map(([, bytes]) => bytes),
	};
}

test("reports the weight and the battery level", async () => {
	scale.setLoad(18.2);
	const connection = await openConnection();

	expect(connection.getState()).toEqual({ status: "connected", grams: 18.2, batteryPercent: 82 });
});

test("tare zeroes the scale", async () => {
	scale.setLoad(112);
	const connection = await openConnection();

	connection.tare();
	await advanceTime(200);

	expect(connection.getState().grams).toBe(0);
});

test("reports no weight after a disconnection", async () => {
	const connection = await openConnection();

	scale.setPower(false);

	expect(connection.getState()).toMatchObject({ status: "connecting", grams: null });
});

test("reconnects when the scale is switched on again", async () => {
	const connection = await openConnection();
	scale.setPower(false);
	await advanceTime(5000);

	scale.setPower(true);
	await advanceTime(1100);

	expect(connection.getState().status).toBe("connected");
});

test.each(["off", "denied"] as const)("reports the status %s until Bluetooth is ready", async (status) => {
	scale.status = status;
	const connection = await openConnection();
	expect(connection.getState().status).toBe(status);

	scale.status = "ready";
	await advanceTime(1100);

	expect(connection.getState().status).toBe("connected");
	expect(scale.accessRequestCount).toBe(0);
});

test("close disconnects and does not retry", async () => {
	const connection = await openConnection();

	connection.close();
	await advanceTime(20_000);

	expect(scale.isLinked).toBe(false);
});

test("aborts and retries an attempt that times out", async () => {
	const connect = jest.spyOn(scale, "connect").mockReturnValueOnce(new Promise(() => {}));
	const connection = await openConnection();

	await advanceTime(16_100);

	expect(connect.mock.calls[0]![2].aborted).toBe(true);
	expect(connection.getState().status).toBe("connected");
});

test("reconnects to a scale that stops sending weights", async () => {
	const { connect, sendFrame } = await openClassicAcaia();
	sendFrame(ACAIA_WEIGHT_FRAME);

	await advanceTime(4100);

	expect(connect).toHaveBeenCalledTimes(2);
});

test("repeats the start commands until the first weight, and then sends heartbeats", async () => {
	const { startCommands, heartbeatCommands } = ACAIA_CLASSIC_PROTOCOL;
	const { sendFrame, listCommands } = await openClassicAcaia();

	await advanceTime(2000);
	sendFrame(ACAIA_WEIGHT_FRAME);
	await advanceTime(1000);

	expect(listCommands()).toEqual([...startCommands, ...startCommands, ...heartbeatCommands]);
});

test("does not report ounces as grams", async () => {
	const { connection, sendFrame } = await openClassicAcaia();

	sendFrame([...ACAIA_OUNCES_FRAME, ...ACAIA_WEIGHT_FRAME]);

	expect(connection.getState()).toMatchObject({ status: "wrongUnit", grams: null });
});

describe("after a rejected subscription", () => {
	const openRejectingScale = () => openClassicAcaia(jest.fn().mockRejectedValue("Error writing descriptor"));

	test("stays connected if weights arrive", async () => {
		const { connect, sendFrame } = await openRejectingScale();

		sendFrame(ACAIA_WEIGHT_FRAME);
		await advanceTime(2000);

		expect(connect.mock.calls.map(([, , signal]) => signal.aborted)).toEqual([false]);
	});

	test("reconnects if no weight arrives", async () => {
		const { connect } = await openRejectingScale();

		await advanceTime(4200);

		expect(connect).toHaveBeenCalledTimes(2);
	});
});
