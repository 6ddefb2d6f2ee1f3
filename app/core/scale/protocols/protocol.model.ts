import type { WriteType } from "../bluetooth.gateway";

/** The values that one frame carries. */
export interface ScaleReading {
	/** In the scale's unit. */
	weight?: number;
	unit?: "g" | "oz";
	batteryPercent?: number;
}

export type FrameResult = { byteCount: number; reading: ScaleReading } | "incomplete" | "invalid";

export interface ScaleProtocol {
	/** Matches the advertised name. */
	namePattern: RegExp;
	notificationUuid: string;
	commandUuid: string;
	writeType: WriteType;
	frameHeader: number[];
	/** `bytes` starts with `frameHeader`, and may extend past the frame. */
	decodeFrame(bytes: DataView): FrameResult;
	startCommands: number[][];
	heartbeatCommands: number[][];
	tareCommands: number[][];
}
