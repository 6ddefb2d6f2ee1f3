import type { ClockGateway } from "@/app/core/device/device.gateway";

export const systemClock: ClockGateway = {
	getTime: () => Date.now(),

	startTimer(callback, delayMs) {
		const timer = setTimeout(callback, delayMs);
		return () => clearTimeout(timer);
	},
};
