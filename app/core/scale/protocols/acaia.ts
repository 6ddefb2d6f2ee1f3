import { readBytes } from "./bytes";
import type { FrameResult, ScaleProtocol, ScaleReading } from "./protocol.model";

// A frame is the header, a type, a payload whose first byte is its length, and two checksum bytes.
const HEADER = [0xef, 0xdd];
const PAYLOAD_INDEX = 3;
const CHECKSUM_LENGTH = 2;
const TYPES = { heartbeat: 0, tare: 4, settings: 8, identify: 11, event: 12 };
const OUNCE_UNIT = 5;

const WEIGHT_TAG = 5;
/** By tag, the byte count of an event's weight, battery, timer, button and acknowledgement records. */
const RECORD_LENGTHS: Partial<Record<number, number>> = { [WEIGHT_TAG]: 6, 6: 1, 7: 3, 8: 1, 11: 2 };

/** The sums of the bytes at even and at odd indexes. */
function computeChecksum(payload: number[]): number[] {
	return [0, 1].map((parity) =>
		payload.filter((_, index) => index % 2 === parity).reduce((sum, byte) => (sum + byte) & 0xff, 0),
	);
}

function encodeCommand(type: number, payload: number[]): number[] {
	return [...HEADER, type, ...payload, ...computeChecksum(payload)];
}

function decodeWeight(bytes: DataView, index: number): number {
	const magnitude = bytes.getUint32(index, true);
	const decimalCount = bytes.getUint8(index + 4);
	const sign = bytes.getUint8(index + 5) & 0x02 ? -1 : 1;
	return (sign * magnitude) / 10 ** decimalCount;
}

/** An event is a sequence of tagged records, and the weight may be any of them. */
function decodeEvent(bytes: DataView, endIndex: number): ScaleReading {
	let tagIndex = PAYLOAD_INDEX + 1;
	while (tagIndex < endIndex) {
		const tag = bytes.getUint8(tagIndex);
		const recordLength = RECORD_LENGTHS[tag];
		if (recordLength === undefined || tagIndex + recordLength >= endIndex) break;
		if (tag === WEIGHT_TAG) return { weight: decodeWeight(bytes, tagIndex + 1) };
		tagIndex += 1 + recordLength;
	}
	return {};
}

function decodeSettings([, battery, unit]: number[]): ScaleReading {
	if (battery === undefined || unit === undefined) return {};
	// The top bit of `battery` is the state of the scale's timer.
	return { batteryPercent: battery & 0x7f, unit: unit === OUNCE_UNIT ? "oz" : "g" };
}

function decodeFrame(bytes: DataView): FrameResult {
	if (bytes.byteLength <= PAYLOAD_INDEX) return "incomplete";
	const checksumIndex = PAYLOAD_INDEX + bytes.getUint8(PAYLOAD_INDEX);
	const byteCount = checksumIndex + CHECKSUM_LENGTH;
	if (bytes.byteLength < byteCount) return "incomplete";
	const payload = readBytes(bytes, PAYLOAD_INDEX, checksumIndex);
	const isValid = computeChecksum(payload).every(
		(sum, index) => sum === bytes.getUint8(checksumIndex + index),
	);
	if (!isValid) return "invalid";

	const type = bytes.getUint8(HEADER.length);
	if (type === TYPES.event) return { byteCount, reading: decodeEvent(bytes, checksumIndex) };
	return { byteCount, reading: type === TYPES.settings ? decodeSettings(payload) : {} };
}

function encodeIdentifyCommand(clientId: string): number[] {
	const payload = [...clientId].map((character) => character.charCodeAt(0));
	return encodeCommand(TYPES.identify, payload);
}

const IDENTIFY_COMMAND = encodeIdentifyCommand("012345678901234");
/** After the length, pairs of an event (weight, battery, timer, button) and its interval. */
const SUBSCRIBE_COMMAND = encodeCommand(TYPES.event, [9, 0, 1, 1, 2, 2, 5, 3, 4]);
const HEARTBEAT_COMMAND = encodeCommand(TYPES.heartbeat, [2, 0]);
const TARE_COMMAND = encodeCommand(TYPES.tare, [0]);

/** Pyxis, and the Lunar and Pearl from 2021. */
export const ACAIA_PROTOCOL: ScaleProtocol = {
	namePattern: /^(acaia|lunar|pearl|proch|pyxis)/i,
	notificationUuid: "49535343-1e4d-4bd9-ba61-23c647249616",
	commandUuid: "49535343-8841-43f4-a8d4-ecbe34729bb3",
	writeType: "withResponse",
	frameHeader: HEADER,
	decodeFrame,
	startCommands: [IDENTIFY_COMMAND, SUBSCRIBE_COMMAND],
	heartbeatCommands: [IDENTIFY_COMMAND, HEARTBEAT_COMMAND],
	// A Lunar sometimes ignores a single tare.
	tareCommands: [TARE_COMMAND, TARE_COMMAND],
};

export const ACAIA_CLASSIC_PROTOCOL: ScaleProtocol = {
	...ACAIA_PROTOCOL,
	notificationUuid: "2a80",
	commandUuid: "2a80",
	writeType: "withoutResponse",
	startCommands: [encodeIdentifyCommand("-".repeat(15)), SUBSCRIBE_COMMAND],
	heartbeatCommands: [HEARTBEAT_COMMAND],
};
