import { TaskQueue } from "@/app/core/concurrency/TaskQueue";
import type { ClockGateway } from "@/app/core/device/device.gateway";
import { sleep } from "@/app/core/device/sleep";

import type { BluetoothGateway, BluetoothLink, BluetoothProblem, Peripheral } from "./bluetooth.gateway";
import { findProtocols } from "./protocols/findProtocols";
import { FrameDecoder } from "./protocols/FrameDecoder";
import type { ScaleProtocol, ScaleReading } from "./protocols/protocol.model";

const CONNECT_TIMEOUT_MS = 15_000;
/** A scale can stay connected and stop sending weights. Reconnecting restores them. */
export const WEIGHT_TIMEOUT_MS = 3000;
const RETRY_DELAY_MS = 1000;
/** A Half Decent Scale disconnects after 5 s without a heartbeat. */
const HEARTBEAT_INTERVAL_MS = 1000;
/** Scales ignore a command that follows another too closely. */
const COMMAND_INTERVAL_MS = 150;

export type ScaleStatus = BluetoothProblem | "connecting" | "connected" | "wrongUnit";

export interface ScaleState {
	status: ScaleStatus;
	/** Null unless `status` is "connected". */
	grams: number | null;
	batteryPercent: number | null;
}

interface ScaleLink {
	link: BluetoothLink;
	protocol: ScaleProtocol;
	commandQueue: TaskQueue;
	signal: AbortSignal;
}

const INITIAL_STATE: ScaleState = { status: "connecting", grams: null, batteryPercent: null };

/** Keeps one scale connected from `open` until `close`. Its samples bypass the store. */
export class ScaleConnection {
	private state = INITIAL_STATE;
	private unit: ScaleReading["unit"] = "g";
	private readonly listeners = new Set<() => void>();
	private attempt = new AbortController();
	private scaleLink: ScaleLink | null = null;
	private cancelTimer = () => {};

	constructor(
		readonly peripheral: Peripheral,
		private readonly bluetooth: BluetoothGateway,
		private readonly clock: ClockGateway,
		private readonly onError: (error: unknown) => void,
	) {}

	getState = (): ScaleState => this.state;

	/** Calls `listener` for each weight sample and each change of status, until the returned function is called. */
	subscribe = (listener: () => void): (() => void) => {
		this.listeners.add(listener);
		return () => void this.listeners.delete(listener);
	};

	open(): void {
		this.attempt = new AbortController();
		const { signal } = this.attempt;
		this.replaceTimer(() => this.scheduleRetry(), CONNECT_TIMEOUT_MS);
		this.runAttempt(signal).catch((error: unknown) => this.handleError(error, signal));
	}

	close(status: ScaleStatus = "connecting"): void {
		this.cancelTimer();
		this.attempt.abort();
		this.scaleLink = null;
		this.publishState({ ...INITIAL_STATE, status });
	}

	tare(): void {
		if (!this.scaleLink) return;
		const { protocol, signal } = this.scaleLink;
		this.sendCommands(this.scaleLink, protocol.tareCommands).catch((error: unknown) =>
			this.handleError(error, signal),
		);
	}

	private async runAttempt(signal: AbortSignal): Promise<void> {
		const status = await this.bluetooth.getStatus();
		if (signal.aborted) return;
		if (status !== "ready") return this.scheduleRetry(status);
		this.publishState(INITIAL_STATE);

		const link = await this.bluetooth.connect(this.peripheral.id, () => this.scheduleRetry(), signal);
		if (signal.aborted) return;
		const protocol = findProtocols(this.peripheral.name).find(({ notificationUuid }) =>
			link.characteristicUuids.includes(notificationUuid),
		);
		if (!protocol) throw new Error("The peripheral has no characteristic of a known scale protocol");
		const scaleLink = { link, protocol, signal, commandQueue: new TaskQueue() };
		this.scaleLink = scaleLink;

		await this.subscribeToReadings(scaleLink);
		while (!signal.aborted) {
			// An Acaia may ignore its start commands, so they repeat until the first weight arrives.
			const isStarting = this.state.status === "connecting";
			await this.sendCommands(scaleLink, isStarting ? protocol.startCommands : protocol.heartbeatCommands);
			await sleep(this.clock, HEARTBEAT_INTERVAL_MS);
		}
	}

	private async subscribeToReadings({ link, protocol, signal }: ScaleLink): Promise<void> {
		const decoder = new FrameDecoder(protocol);
		try {
			await link.subscribe(protocol.notificationUuid, (bytes) => {
				for (const reading of decoder.decodeNotification(bytes)) this.handleReading(reading);
			});
		} catch (error) {
			if (signal.aborted) return;
			// A Bookoo can reject the subscription's descriptor write and still send notifications.
			this.onError(error);
			this.replaceTimer(() => this.scheduleRetry(), WEIGHT_TIMEOUT_MS);
		}
	}

	private handleReading({ weight, unit, batteryPercent }: ScaleReading): void {
		this.unit = unit ?? this.unit;
		if (batteryPercent !== undefined) this.state = { ...this.state, batteryPercent };
		if (weight === undefined) return;
		this.replaceTimer(() => this.scheduleRetry(), WEIGHT_TIMEOUT_MS);
		if (this.unit === "g") this.publishState({ ...this.state, status: "connected", grams: weight });
		else this.publishState({ ...this.state, status: "wrongUnit", grams: null });
	}

	private sendCommands({ link, protocol, commandQueue, signal }: ScaleLink, commands: number[][]) {
		return commandQueue.runTask(async () => {
			for (const command of commands) {
				if (signal.aborted) return;
				await link.write(protocol.commandUuid, command, protocol.writeType);
				await sleep(this.clock, COMMAND_INTERVAL_MS);
			}
		});
	}

	private handleError(error: unknown, signal: AbortSignal): void {
		if (signal.aborted) return;
		this.onError(error);
		this.scheduleRetry();
	}

	private scheduleRetry(status?: ScaleStatus): void {
		this.close(status);
		this.replaceTimer(() => this.open(), RETRY_DELAY_MS);
	}

	private replaceTimer(callback: () => void, delayMs: number): void {
		this.cancelTimer();
		this.cancelTimer = this.clock.startTimer(callback, delayMs);
	}

	private publishState(state: ScaleState): void {
		this.state = state;
		for (const listener of this.listeners) listener();
	}
}
