import { appendXorChecksum, ASCII_MINUS, hasXorChecksum } from "./bytes";
import type { FrameResult, ScaleProtocol } from "./protocol.model";

const FRAME_LENGTH = 20;

/** By index: 6 the sign, 7 to 9 centigrams whatever the display's unit, 13 the battery, 19 the checksum. */
function decodeFrame(bytes: DataView): FrameResult {
	if (bytes.byteLength < FRAME_LENGTH) return "incomplete";
	if (!hasXorChecksum(bytes, FRAME_LENGTH)) return "invalid";
	const sign = bytes.getUint8(6) === ASCII_MINUS ? -1 : 1;
	const centigrams = (bytes.getUint8(7) << 16) | bytes.getUint16(8);
	return {
		byteCount: FRAME_LENGTH,
		reading: { weight: (sign * centigrams) / 100, batteryPercent: bytes.getUint8(13) },
	};
}

export const BOOKOO_PROTOCOL: ScaleProtocol = {
	namePattern: /^bookoo_sc/i,
	notificationUuid: "ff11",
	commandUuid: "ff12",
	writeType: "withResponse",
	frameHeader: [0x03, 0x0b],
	decodeFrame,
	startCommands: [],
	heartbeatCommands: [],
	tareCommands: [appendXorChecksum([0x03, 0x0a, 0x01, 0x00, 0x00])],
};
