import type { ClockGateway } from "@/app/core/device/device.gateway";

const IDLE_TIMEOUT_MS = 1000;

export const systemClock: ClockGateway = {
	getTime: () => Date.now(),

	startTimer(callback, delayMs) {
		const timer = setTimeout(callback, delayMs);
		return () => clearTimeout(timer);
	},

	waitForIdle: () =>
		new Promise((resolve) => requestIdleCallback(() => resolve(), { timeout: IDLE_TIMEOUT_MS })),
};
