import type { FrameResult, ScaleProtocol, ScaleReading } from "./protocol.model";

/** Reassembles a protocol's frames, which notifications may split, join or truncate. */
export class FrameDecoder {
	private pendingBytes: Uint8Array = new Uint8Array();

	constructor(private readonly protocol: ScaleProtocol) {}

	decodeNotification(notification: number[]): ScaleReading[] {
		// If a whole frame follows `pendingBytes`, they are a truncated frame.
		const startsWithFrame = typeof this.decodeFrame(Uint8Array.from(notification)) === "object";
		let bytes = Uint8Array.from(startsWithFrame ? notification : [...this.pendingBytes, ...notification]);
		const readings: ScaleReading[] = [];
		let result = this.decodeFrame(bytes);
		while (result !== "incomplete") {
			if (result !== "invalid") readings.push(result.reading);
			bytes = bytes.subarray(result === "invalid" ? 1 : result.byteCount);
			result = this.decodeFrame(bytes);
		}
		this.pendingBytes = bytes;
		return readings;
	}

	private decodeFrame(bytes: Uint8Array): FrameResult {
		const { frameHeader } = this.protocol;
		if (bytes.length < frameHeader.length) return "incomplete";
		if (frameHeader.some((byte, index) => bytes[index] !== byte)) return "invalid";
		return this.protocol.decodeFrame(new DataView(bytes.buffer, bytes.byteOffset, bytes.length));
	}
}
