import { buildInstant, readDate } from "./dateCells";

// The North American names are those of RFC 5322. A name with no dominant meaning, such as IST, is absent.
const ZONE_NAMES_BY_OFFSET = {
	"-10:00": "HST",
	"-09:00": "AKST",
	"-08:00": "AKDT PST",
	"-07:00": "PDT MST",
	"-06:00": "MDT CST",
	"-05:00": "CDT EST",
	"-04:00": "EDT",
	"+00:00": "UTC GMT WET",
	"+01:00": "BST WEST CET MEZ",
	"+02:00": "CEST MESZ EET SAST",
	"+03:00": "EEST MSK",
	"+08:00": "AWST HKT SGT",
	"+09:00": "JST KST",
	"+09:30": "ACST",
	"+10:00": "AEST",
	"+10:30": "ACDT",
	"+11:00": "AEDT",
	"+12:00": "NZST",
	"+13:00": "NZDT",
};
const OFFSETS_BY_ZONE_NAME = new Map(
	Object.entries(ZONE_NAMES_BY_OFFSET).flatMap(([offset, names]) =>
		names.split(" ").map((name) => [name, offset] as const),
	),
);

// Whatever follows an offset only names it.
const LEADING_OFFSET = /^(?:GMT|UTC)? ?([+-])(\d{1,2}?):?(\d\d)?(?: \D*)?$/i;
const ZONE_NAME = /^(?:[A-Z]{2,4}T|[A-Z][a-z]+\/[\w/+-]+|(?:[A-Z][a-z]+ )+Time)$/;

/** Reads "CET", "GMT+1" or "GMT+0100 Central European Time" as "+01:00". Returns undefined for other text. */
export function parseOffset(zone: string): string | undefined {
	const [, sign, hours, minutes = "00"] = LEADING_OFFSET.exec(zone.replace("−", "-")) ?? [];
	return hours ? `${sign}${hours.padStart(2, "0")}:${minutes}` : OFFSETS_BY_ZONE_NAME.get(zone.toUpperCase());
}

/** True for text in the form of "IST", "Asia/Kolkata" or "India Standard Time". */
export function isZoneName(text: string): boolean {
	return ZONE_NAME.test(text);
}

/** Returns the instant at which clocks in `timeZone` show `date` and `time`, or null unless it is an IANA zone. */
export function buildZonedInstant(date: string, time: string, timeZone: string): Date | null {
	if (!timeZone.includes("/")) return null;
	const wallClockMs = buildInstant(date, `${time}Z`).getTime();

	function computeOffsetMs(instantMs: number): number {
		const reading = readDate(new Date(instantMs).toLocaleString("en-US", { timeZone }), "monthFirst");
		if (!reading?.time) return NaN;
		return buildInstant(reading.date, `${reading.time}Z`).getTime() - (instantMs - (instantMs % 1000));
	}

	try {
		// The offset is computed twice, because it can change between the first estimate and the instant.
		const instantMs = wallClockMs - computeOffsetMs(wallClockMs - computeOffsetMs(wallClockMs));
		return Number.isNaN(instantMs) ? null : new Date(instantMs);
	} catch {
		// `toLocaleString` throws for an unknown `timeZone`.
		return null;
	}
}
