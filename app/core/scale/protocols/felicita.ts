import { clampNumber } from "@/contract/clampNumber";

import { readBytes } from "./bytes";
import type { FrameResult, ScaleProtocol } from "./protocol.model";

const FRAME_LENGTH = 18;
/** The ASCII at indexes 2 to 10: sign, hundredths and unit. A frame has no checksum. */
const WEIGHT_PATTERN = /^([-+ ]\d{6})( g|oz)$/;
const CARRIAGE_RETURN = 0x0d;
const BATTERY_LEVELS = { empty: 129, full: 158 };
const TARE_COMMAND = [0x54];

function convertToPercent(batteryLevel: number): number {
	const fraction = (batteryLevel - BATTERY_LEVELS.empty) / (BATTERY_LEVELS.full - BATTERY_LEVELS.empty);
	return Math.round(100 * clampNumber(fraction, { min: 0, max: 1 }));
}

function decodeFrame(bytes: DataView): FrameResult {
	if (bytes.byteLength < FRAME_LENGTH) return "incomplete";
	const match = WEIGHT_PATTERN.exec(String.fromCharCode(...readBytes(bytes, 2, 11)));
	if (!match || bytes.getUint8(16) !== CARRIAGE_RETURN) return "invalid";
	return {
		byteCount: FRAME_LENGTH,
		reading: {
			weight: Number(match[1]) / 100,
			unit: match[2] === "oz" ? "oz" : "g",
			batteryPercent: convertToPercent(bytes.getUint8(15)),
		},
	};
}

export const FELICITA_PROTOCOL: ScaleProtocol = {
	namePattern: /^felicita/i,
	notificationUuid: "ffe1",
	commandUuid: "ffe1",
	writeType: "withResponse",
	frameHeader: [0x01, 0x02],
	decodeFrame,
	// The scale executes every byte that it receives as a command.
	startCommands: [],
	heartbeatCommands: [],
	tareCommands: [TARE_COMMAND],
};
