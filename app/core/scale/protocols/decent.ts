import { appendXorChecksum, computeXor, hasXorChecksum, readBytes } from "./bytes";
import type { FrameResult, ScaleProtocol } from "./protocol.model";

const HEADER = 0x03;
const STATUS_TYPE = 0x0a;
const WEIGHT_TYPES = [0xca, 0xce];
const FRAME_LENGTH = 7;
/** From firmware 1.2, the original scale's weight frame also holds its timer. */
const TIMED_FRAME_LENGTH = 10;

// The last data byte tells a Half Decent Scale to expect heartbeats.
const DISPLAY_GRAMS_COMMAND = appendXorChecksum([HEADER, 0x0a, 0x01, 0x01, 0x00, 0x01]);
const TARE_COMMAND = appendXorChecksum([HEADER, 0x0f, 0x00, 0x00, 0x00, 0x01]);
const HEARTBEAT_COMMAND = appendXorChecksum([HEADER, 0x0a, 0x03, 0xff, 0xff, 0x00]);

/** The maker's example frames omit the timer, at indexes 4 to 6, from the checksum. Other sources include it. */
function hasTimedFrameChecksum(bytes: DataView): boolean {
	const remainder = computeXor(readBytes(bytes, 0, TIMED_FRAME_LENGTH));
	return remainder === 0 || remainder === computeXor(readBytes(bytes, 4, 7));
}

/** By index: 1 the type, 2 and 3 signed decigrams. */
function decodeFrame(bytes: DataView): FrameResult {
	if (bytes.byteLength < FRAME_LENGTH) return "incomplete";
	const type = bytes.getUint8(1);
	if (type === STATUS_TYPE) {
		// The response to DISPLAY_GRAMS_COMMAND has no checksum. Its battery byte is 255 on USB power.
		return { byteCount: FRAME_LENGTH, reading: { batteryPercent: Math.min(100, bytes.getUint8(4)) } };
	}
	if (!WEIGHT_TYPES.includes(type)) return "invalid";

	const reading = { weight: bytes.getInt16(2) / 10 };
	if (hasXorChecksum(bytes, FRAME_LENGTH)) return { byteCount: FRAME_LENGTH, reading };
	if (bytes.byteLength < TIMED_FRAME_LENGTH) return "incomplete";
	return hasTimedFrameChecksum(bytes) ? { byteCount: TIMED_FRAME_LENGTH, reading } : "invalid";
}

export const DECENT_PROTOCOL: ScaleProtocol = {
	namePattern: /^decent ?scale/i,
	notificationUuid: "fff4",
	commandUuid: "36f5",
	writeType: "withResponse",
	frameHeader: [HEADER],
	decodeFrame,
	// The original scale sometimes ignores a command.
	startCommands: [DISPLAY_GRAMS_COMMAND, DISPLAY_GRAMS_COMMAND],
	heartbeatCommands: [HEARTBEAT_COMMAND],
	tareCommands: [TARE_COMMAND, TARE_COMMAND],
};
