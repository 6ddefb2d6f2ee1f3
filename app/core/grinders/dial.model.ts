/** "12.5", "1.4.2" (turn, number, click), "7C" or "7-C", and any other text. */
export type DialNotation = "number" | "dotted" | "lettered" | "text";

export type FinerDirection = "lower" | "higher";

/** What the user has stated about a dial. A missing or null property is inferred. */
export interface DialCorrections {
	dial_notation?: DialNotation | null;
	dial_min?: string | null;
	dial_max?: string | null;
	dial_step?: number | null;
	dial_ring_sizes?: number[] | null;
	dial_finer?: FinerDirection | null;
}

/** How the user writes a setting. */
export interface SettingFormat {
	/** The decimal separator of a number, or the text between the parts of another notation. */
	separator: string;
	minFractionDigits: number;
	isLowerCase: boolean;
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
	step: number;
	/** Null unless the user has stated it. Settings alone do not show it; shot times do. */
	finer: FinerDirection | null;
	format: SettingFormat;
}
