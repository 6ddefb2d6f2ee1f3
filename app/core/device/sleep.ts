import type { ClockGateway } from "./device.gateway";

export function sleep(clock: ClockGateway, durationMs: number): Promise<void> {
	return new Promise((resolve) => clock.startTimer(resolve, durationMs));
}
