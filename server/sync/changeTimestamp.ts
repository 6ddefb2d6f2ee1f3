import { clampNumber } from "@/contract/clampNumber";

// A change timestamp is ISO 8601 in UTC with six fraction digits, so two of them compare correctly as strings.

/** Reads ISO 8601 or PostgreSQL's text as microseconds since the epoch. */
export function parseMicroseconds(timestamp: string): number {
	const [, extraDigits = ""] = /\.\d{3}(\d{1,3})/.exec(timestamp) ?? [];
	return Date.parse(timestamp) * 1000 + Number(extraDigits.padEnd(3, "0"));
}

export function formatChangeTimestamp(microseconds: number): string {
	const extraDigits = String(microseconds % 1000).padStart(3, "0");
	return new Date(Math.floor(microseconds / 1000)).toISOString().replace("Z", `${extraDigits}Z`);
}

/** Converts any valid timestamp, limited to the range in which microseconds are safe integers. */
export function toChangeTimestamp(timestamp: string): string {
	return formatChangeTimestamp(
		clampNumber(parseMicroseconds(timestamp), { min: 0, max: Number.MAX_SAFE_INTEGER }),
	);
}
