import type { DIAL_NOTATION, DialFields, FINER_DIRECTION } from "@/contract/dial";

export type DialNotation = (typeof DIAL_NOTATION.values)[number];
export type FinerDirection = (typeof FINER_DIRECTION.values)[number];
export type DialCorrections = Partial<DialFields>;

/** How the user writes a setting. */
export interface SettingFormat {
	/** The decimal separator of a number, or the text between the parts of another notation. */
	separator: string;
	minFractionDigits: number;
	isLowerCase: boolean;
	/** The text that precedes most settings, such as "#". */
	prefix: string;
	/** The text that follows most settings, such as " clicks". */
	suffix: string;
}

/**
 * A setting is the text that a shot stores, and a position is its value on a linear scale: the number
 * itself, or the count of clicks or letters from zero. `min`, `max` and `step` are in positions.
 */
export interface Dial {
	notation: DialNotation;
	/** The radix of each part after the first: [9] for letters A to I, [10, 4] for 10 numbers of 4 clicks. */
	ringSizes: number[];
	min: number;
	/** Null unless the user has stated it, since espresso settings rarely reach the top of a dial. */
	max: number | null;
	/** Where the used settings suggest that the dial ends. Null if they do not, or if `max` is stated. */
	likelyMax: number | null;
	step: number;
	/** Null unless the user has stated it. Settings alone do not show it; shot times do. */
	finer: FinerDirection | null;
	format: SettingFormat;
}
