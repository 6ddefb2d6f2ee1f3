import fc from "fast-check";

import { ACAIA_CLASSIC_PROTOCOL, ACAIA_PROTOCOL } from "@/app/core/scale/protocols/acaia";
import { BOOKOO_PROTOCOL } from "@/app/core/scale/protocols/bookoo";
import { appendXorChecksum, computeXor } from "@/app/core/scale/protocols/bytes";
import { DECENT_PROTOCOL } from "@/app/core/scale/protocols/decent";
import { FELICITA_PROTOCOL } from "@/app/core/scale/protocols/felicita";
import { findProtocols } from "@/app/core/scale/protocols/findProtocols";
import { FrameDecoder } from "@/app/core/scale/protocols/FrameDecoder";
import type { ScaleProtocol } from "@/app/core/scale/protocols/protocol.model";
import { encodeBookooFrame } from "@/dev/standIns/SimulatedScale";

fc.configureGlobal({ seed: 20260311, numRuns: 300 });

const DECENT_TIMER = [0, 27, 4];

function parseHex(hex: string): number[] {
	return [...Buffer.from(hex.replaceAll(" ", ""), "hex")];
}

function encodeDecentFrame(grams: number, trailingBytes = [0, 0]): number[] {
	const decigrams = Math.round(grams * 10);
	return appendXorChecksum([0x03, 0xce, (decigrams >> 8) & 0xff, decigrams & 0xff, ...trailingBytes]);
}

/** A frame of ten bytes whose checksum omits the timer. */
function encodeOriginalDecentFrame(grams: number): number[] {
	return encodeDecentFrame(grams).toSpliced(4, 0, ...DECENT_TIMER);
}

function encodeAcaiaFrame(grams: number): number[] {
	const decigrams = Math.round(Math.abs(grams) * 10);
	const [low, high, sign] = [decigrams & 0xff, decigrams >> 8, grams < 0 ? 2 : 0];
	return [0xef, 0xdd, 12, 8, 5, low, high, 0, 0, 1, sign, (9 + low) & 0xff, (5 + high + sign) & 0xff];
}

function encodeFelicitaFrame(weight: number, unit = " g"): number[] {
	const digits = String(Math.round(Math.abs(weight) * 100)).padStart(6, "0");
	return [1, 2, ...Buffer.from(`${weight < 0 ? "-" : "+"}${digits}${unit}`), 0, 0, 0, 0, 158, 0x0d, 0x0a];
}

function decodeReadings(protocol: ScaleProtocol, notifications: number[][]) {
	const decoder = new FrameDecoder(protocol);
	return notifications.flatMap((notification) => decoder.decodeNotification(notification));
}

function decodeWeights(protocol: ScaleProtocol, notifications: number[][]): number[] {
	return decodeReadings(protocol, notifications).flatMap(({ weight }) => weight ?? []);
}

function corruptByte(frame: number[], byteIndex: number, mask: number): number[] {
	return frame.map((byte, index) => (index === byteIndex % frame.length ? byte ^ mask : byte));
}

type FrameFormat = [name: string, protocol: ScaleProtocol, encodeFrame: (grams: number) => number[]];

const CHECKSUM_FORMATS: FrameFormat[] = [
	["Acaia", ACAIA_PROTOCOL, encodeAcaiaFrame],
	["Bookoo", BOOKOO_PROTOCOL, encodeBookooFrame],
	["Decent", DECENT_PROTOCOL, (grams) => encodeDecentFrame(grams)],
	["Decent with a timer", DECENT_PROTOCOL, (grams) => encodeDecentFrame(grams, [...DECENT_TIMER, 0, 0])],
];
const FORMATS: FrameFormat[] = [
	...CHECKSUM_FORMATS,
	["Decent with a timer outside the checksum", DECENT_PROTOCOL, encodeOriginalDecentFrame],
	["Felicita", FELICITA_PROTOCOL, (grams) => encodeFelicitaFrame(grams)],
];

const weightArbitrary = fc.integer({ min: -20_000, max: 20_000 }).map((decigrams) => decigrams / 10);
const weightsArbitrary = fc.array(weightArbitrary, { minLength: 1 });
const maskArbitrary = fc.integer({ min: 1, max: 255 });

describe.each(FORMATS)("%s frames", (_name, protocol, encodeFrame) => {
	test("decode when joined in one notification", () => {
		fc.assert(
			fc.property(weightsArbitrary, (weights) => {
				expect(decodeWeights(protocol, [weights.flatMap(encodeFrame)])).toEqual(weights);
			}),
		);
	});

	test("decode when split at any indexes", () => {
		fc.assert(
			fc.property(weightsArbitrary, fc.infiniteStream(fc.integer({ min: 1, max: 25 })), (weights, sizes) => {
				const bytes = weights.flatMap(encodeFrame);
				const notifications = [];
				while (bytes.length > 0) notifications.push(bytes.splice(0, sizes.next().value));
				expect(decodeWeights(protocol, notifications)).toEqual(weights);
			}),
		);
	});

	test("decode after a truncated frame, which gives no weight", () => {
		fc.assert(
			fc.property(weightArbitrary, fc.nat(), weightsArbitrary, (truncatedWeight, length, weights) => {
				const frame = encodeFrame(truncatedWeight);
				const notifications = [frame.slice(0, length % frame.length), ...weights.map(encodeFrame)];
				expect(decodeWeights(protocol, notifications)).toEqual(weights);
			}),
		);
	});

	test("decode after a corrupt frame", () => {
		fc.assert(
			fc.property(fc.nat(), maskArbitrary, weightsArbitrary, (byteIndex, mask, weights) => {
				const notifications = [corruptByte(encodeFrame(18), byteIndex, mask), ...weights.map(encodeFrame)];
				expect(decodeWeights(protocol, notifications).slice(-weights.length)).toEqual(weights);
			}),
		);
	});

	test("decode after a header with random bytes", () => {
		fc.assert(
			fc.property(fc.uint8Array({ maxLength: 300, size: "max" }), weightArbitrary, (noise, weight) => {
				const notifications = [[...protocol.frameHeader, ...noise], encodeFrame(weight)];
				expect(decodeWeights(protocol, notifications).at(-1)).toBe(weight);
			}),
		);
	});
});

test.each(CHECKSUM_FORMATS)("%s: a corrupt byte gives no wrong weight", (_name, protocol, encodeFrame) => {
	fc.assert(
		fc.property(weightArbitrary, fc.nat(), maskArbitrary, (weight, byteIndex, mask) => {
			// This mask converts one of Decent's two valid checksums to the other.
			fc.pre(protocol !== DECENT_PROTOCOL || mask !== computeXor(DECENT_TIMER));
			const weights = decodeWeights(protocol, [corruptByte(encodeFrame(weight), byteIndex, mask)]);
			expect([[], [weight]]).toContainEqual(weights);
		}),
	);
});

test.each([
	[
		"an Acaia weight after an acknowledgement",
		ACAIA_PROTOCOL,
		"efdd0c 0b 0b00e0 05 420e0000 0200 1e2f",
		{ weight: 36.5 },
	],
	[
		"Acaia settings with the timer running",
		ACAIA_PROTOCOL,
		"efdd08 03 c0 05 08c0",
		{ batteryPercent: 64, unit: "oz" },
	],
	["a Decent battery level", DECENT_PROTOCOL, "030a 0000 40 0300", { batteryPercent: 64 }],
	["a Decent on USB power", DECENT_PROTOCOL, "030a 0000 ff 0300", { batteryPercent: 100 }],
])("decodes %s", (_name, protocol, hex, expectedReading) => {
	expect(decodeReadings(protocol, [parseHex(hex)])).toEqual([expectedReading]);
});

test("decodes a Felicita's unit and battery level", () => {
	expect(decodeReadings(FELICITA_PROTOCOL, [encodeFelicitaFrame(1.27, "oz")])).toEqual([
		{ weight: 1.27, unit: "oz", batteryPercent: 100 },
	]);
});

test.each([
	["Acaia tare", ACAIA_PROTOCOL.tareCommands, "efdd04 00 0000"],
	["Acaia heartbeat", ACAIA_PROTOCOL.heartbeatCommands, "efdd00 0200 0200"],
	["Bookoo tare", BOOKOO_PROTOCOL.tareCommands, "030a 010000 08"],
	["Decent tare", DECENT_PROTOCOL.tareCommands, "030f 00000001 0d"],
	["Decent heartbeat", DECENT_PROTOCOL.heartbeatCommands, "030a 03ffff00 0a"],
])("encodes the %s command", (_name, commands, expectedHex) => {
	expect(commands).toContainEqual(parseHex(expectedHex));
});

test.each([
	["LUNAR-1A2B3C", [ACAIA_PROTOCOL, ACAIA_CLASSIC_PROTOCOL]],
	["BOOKOO_SC 4021", [BOOKOO_PROTOCOL]],
	["BOOKOO_EM", []],
	["Decent Scale", [DECENT_PROTOCOL]],
	["FELICITA", [FELICITA_PROTOCOL]],
])("finds the protocols for the name %s", (name, expectedProtocols) => {
	expect(findProtocols(name)).toEqual(expectedProtocols);
});
