import { formatDecimal } from "@/contract/decimal";

import type { DialNotation, SettingFormat } from "./dial.model";

export const MAX_FRACTION_DIGITS = 3;
export const LETTERS = "ABCDEFGHIJKLMNOPQRSTUVWXYZ";

export interface ParsedSetting {
	notation: Exclude<DialNotation, "text">;
	/** Most significant first: [12.5], [1, 4, 2], or [7, 2] for "7C". */
	parts: readonly number[];
	/** Null for a number that is written without a fraction. */
	separator: string | null;
	fractionDigits: number;
	isLowerCase: boolean;
	/** The text before the setting: "#" or "Niche ". */
	prefix: string;
	/** The text after the setting: " clicks", " (purged)" or "@500rpm". */
	suffix: string;
}

type UnprefixedSetting = Omit<ParsedSetting, "prefix">;

// A single letter may be part of the setting, as in "B 4", and several words are free text.
const PREFIX = /^([a-z]{2,}[.:]? )?#?/i;
// Outside brackets or "@", a digit may be part of the setting, as in "0/26" or "1 turn 5 clicks".
const SUFFIX = String.raw`(\s*[@(].*|[^\d¼-¾]*)$`;
const DOTTED_SETTING = new RegExp(String.raw`^(\d{1,2})([.,:/-])(\d{1,2})\2(\d{1,2})${SUFFIX}`);
const LETTERED_SETTING = new RegExp(String.raw`^(\d{1,2})( ?[./-]? ?)([a-z])(?![a-z])${SUFFIX}`, "i");
const NUMBER_SETTING = new RegExp(
	String.raw`^(?=-?[.,]?\d)(-?\d{0,4})(?:([.,])(\d{0,${MAX_FRACTION_DIGITS}}))?${SUFFIX}`,
);

function parseDottedSetting(text: string): UnprefixedSetting | null {
	const [, turn, separator = "", number, click, suffix] = DOTTED_SETTING.exec(text) ?? [];
	if (suffix === undefined) return null;
	const parts = [turn, number, click].map(Number);
	return { notation: "dotted", parts, separator, fractionDigits: 0, isLowerCase: false, suffix };
}

function parseLetteredSetting(text: string): UnprefixedSetting | null {
	const [, number, separator = "", letter = "", suffix] = LETTERED_SETTING.exec(text) ?? [];
	if (suffix === undefined) return null;
	const parts = [Number(number), LETTERS.indexOf(letter.toUpperCase())];
	const isLowerCase = !LETTERS.includes(letter);
	return { notation: "lettered", parts, separator, fractionDigits: 0, isLowerCase, suffix };
}

function parseNumberSetting(text: string): UnprefixedSetting | null {
	const [, integer, separator = "", fraction = "", suffix] = NUMBER_SETTING.exec(text) ?? [];
	if (suffix === undefined) return null;
	return {
		notation: "number",
		parts: [Number(`${integer}.${fraction}`)],
		separator: fraction === "" ? null : separator,
		fractionDigits: fraction.length,
		isLowerCase: false,
		suffix,
	};
}

function parsePrefixedSetting(setting: string): ParsedSetting | null {
	const prefix = PREFIX.exec(setting.trim())?.[0] ?? "";
	const text = setting.trim().slice(prefix.length);
	const parsedSetting = parseDottedSetting(text) ?? parseLetteredSetting(text) ?? parseNumberSetting(text);
	return parsedSetting && { ...parsedSetting, prefix };
}

export const MAX_CACHED_SETTING_COUNT = 1000;
const settingCache = new Map<string, ParsedSetting | null>();

/** Returns null for free text. Memoized, because a grinder's history repeats a few settings many times. */
export function parseSetting(setting: string): ParsedSetting | null {
	const cachedSetting = settingCache.get(setting);
	if (cachedSetting !== undefined) return cachedSetting;
	if (settingCache.size >= MAX_CACHED_SETTING_COUNT) settingCache.clear();
	const parsedSetting = parsePrefixedSetting(setting);
	settingCache.set(setting, parsedSetting);
	return parsedSetting;
}

/** The inverse of `parseSetting`, without the prefix and suffix. */
export function formatParts(notation: DialNotation, parts: number[], format: SettingFormat): string {
	const [number = 0, letterIndex = 0] = parts;
	if (notation === "dotted") return parts.join(format.separator);
	if (notation === "lettered") {
		const letter = LETTERS.charAt(letterIndex);
		return `${number}${format.separator}${format.isLowerCase ? letter.toLowerCase() : letter}`;
	}
	const [integer = "", fraction = ""] = formatDecimal(number, MAX_FRACTION_DIGITS).split(".");
	const paddedFraction = fraction.padEnd(format.minFractionDigits, "0");
	return paddedFraction === "" ? integer : `${integer}${format.separator}${paddedFraction}`;
}
