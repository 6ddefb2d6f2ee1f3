import type { ClockGateway } from "@/app/core/device/device.gateway";
import type {
	BluetoothGateway,
	BluetoothLink,
	BluetoothStatus,
	Peripheral,
} from "@/app/core/scale/bluetooth.gateway";
import { appendXorChecksum } from "@/app/core/scale/protocols/bytes";

export const SIMULATED_SCALE: Peripheral = { id: "simulated-scale", name: "BOOKOO_SC 4021" };

const SAMPLE_INTERVAL_MS = 100;
const BATTERY_PERCENT = 82;
const TARE_COMMAND = [0x03, 0x0a, 0x01, 0x00, 0x00, 0x08];
const SHOT = { firstDripSeconds: 6, pumpSeconds: 27, pumpedGrams: 35, drippedGrams: 1.4 };

export function encodeBookooFrame(grams: number): number[] {
	const centigrams = Math.round(Math.abs(grams) * 100);
	const sign = (grams < 0 ? "-" : "+").charCodeAt(0);
	const weight = [sign, centigrams >> 16, (centigrams >> 8) & 0xff, centigrams & 0xff];
	return appendXorChecksum([0x03, 0x0b, 0, 0, 0, 1, ...weight, 0x2b, 0, 0, BATTERY_PERCENT, 0, 50, 0, 0, 0]);
}

/** The weight of espresso, `seconds` after the pump started. */
function computeShotGrams(seconds: number): number {
	const progress = (seconds - SHOT.firstDripSeconds) / (SHOT.pumpSeconds - SHOT.firstDripSeconds);
	if (progress <= 1) return SHOT.pumpedGrams * Math.max(0, progress) ** 1.25;
	return SHOT.pumpedGrams + SHOT.drippedGrams * (1 - Math.exp(1.5 * (SHOT.pumpSeconds - seconds)));
}

/** A Bluetooth radio with one Bookoo scale in range. */
export class SimulatedScale implements BluetoothGateway {
	status: BluetoothStatus = "ready";
	accessRequestCount = 0;
	isLinked = false;
	onLinkChange = () => {};
	private isPowered = true;
	private loadGrams = 0;
	private tareGrams = 0;
	private pumpStartMs: number | null = null;
	private onDisconnect = () => {};

	constructor(private readonly clock: ClockGateway) {}

	/** Replaces whatever is on the scale. */
	setLoad(grams: number) {
		this.loadGrams = grams;
		this.pumpStartMs = null;
	}

	startPump() {
		this.setLoad(this.getGrossGrams());
		this.pumpStartMs = this.clock.getTime();
	}

	setPower(isPowered: boolean) {
		this.isPowered = isPowered;
		if (!isPowered && this.isLinked) this.onDisconnect();
	}

	async requestAccess() {
		this.accessRequestCount += 1;
		return this.status;
	}

	async getStatus() {
		return this.status;
	}

	async startScan(onDiscovery: (peripheral: Peripheral) => void) {
		onDiscovery({ id: "simulated-speaker", name: "Kitchen speaker" });
		if (this.isPowered) onDiscovery(SIMULATED_SCALE);
	}

	async connect(
		_peripheralId: string,
		onDisconnect: () => void,
		signal: AbortSignal,
	): Promise<BluetoothLink> {
		if (!this.isPowered) throw new Error("The simulated scale is switched off");
		this.onDisconnect = onDisconnect;
		this.setIsLinked(true);
		signal.addEventListener("abort", () => this.setIsLinked(false));
		return {
			characteristicUuids: ["ff11", "ff12"],
			subscribe: async (_uuid, onNotification) => this.sendWeights(onNotification, signal),
			write: async (uuid, bytes) => {
				if (uuid === "ff12" && bytes.join() === TARE_COMMAND.join()) this.tareGrams = this.getGrossGrams();
			},
		};
	}

	private setIsLinked(isLinked: boolean) {
		this.isLinked = isLinked;
		this.onLinkChange();
	}

	private sendWeights(onNotification: (bytes: number[]) => void, signal: AbortSignal) {
		if (signal.aborted) return;
		onNotification(encodeBookooFrame(this.getGrossGrams() - this.tareGrams));
		this.clock.startTimer(() => this.sendWeights(onNotification, signal), SAMPLE_INTERVAL_MS);
	}

	private getGrossGrams(): number {
		if (this.pumpStartMs === null) return this.loadGrams;
		return this.loadGrams + computeShotGrams((this.clock.getTime() - this.pumpStartMs) / 1000);
	}
}
