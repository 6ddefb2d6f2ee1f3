import { normalizeSearchText } from "@/app/core/journal/searchText";
import { SHOT_RANGES } from "@/contract/shot";

import { parseDateCell, parseTimeOfDay } from "../../log/dateCells";
import { type ColumnMapping, LOG_COLUMNS, type LogField } from "../../log/logColumns";
import { parseDuration, parseSmallNumber } from "../../log/numberCells";

interface ColumnRule {
	field: LogField;
	/** Matched against normalized headers, best first. */
	patterns: RegExp[];
	exclusion?: RegExp;
	/** Must hold for at least half of the column's sampled values. */
	isPlausible?: (cell: string) => boolean;
}

const isDate = (cell: string) => parseDateCell(cell) !== null;
const isNumeric = (cell: string) => /^[-−+~]?[.,]?\d/.test(cell);
const isName = (cell: string) => parseSmallNumber(cell, "g") === null;
const isWeight = (cell: string) => !isName(cell);

function isTimeOfDay(cell: string): boolean {
	return parseTimeOfDay(cell) !== null && (parseDuration(cell) ?? Infinity) > SHOT_RANGES.time_s.max;
}

/** An earlier rule claims its column first. */
const COLUMN_RULES: ColumnRule[] = [
	{ field: "roastDate", patterns: [/roast(ed|ing)? (date|on|day)|date (of )?roast|^roasted$|rostdatum/] },
	{ field: "roastLevel", patterns: [/roast (level|degree)|^roast$|rostgrad/] },
	{ field: "roaster", patterns: [/\b(roaster|roastery|roster|rosterei|bean brand|coffee brand)\b|^brand$/] },
	{ field: "bagWeight", patterns: [/\b(bag|pack|package) (weight|size|g)\b/], exclusion: /\b(kg|oz|lbs?)\b/ },
	{ field: "origin", patterns: [/\b(origin|country|herkunft)\b/], isPlausible: isName },
	{ field: "process", patterns: [/\bprocess(ing)?\b/], isPlausible: isName },
	{
		field: "date",
		patterns: [
			/^(date|datum|fecha|data)$/,
			/\b(date|datum|pulled|created|brewed)|timestamp/,
			/\b(time|day|when|zeit)\b/,
		],
		exclusion: /roast|open|purchase|bought|updated|expir|best before/,
		isPlausible: isDate,
	},
	// A date column that cannot be read is still mapped, so that its rows are reported and not dated today.
	{ field: "date", patterns: [/^(shot |brew )?(date|datum|fecha|timestamp)( time)?$/] },
	{
		field: "timeOfDay",
		patterns: [/time of day|clock|uhrzeit/, /^(time|zeit|hour|hora|heure)$/],
		isPlausible: isTimeOfDay,
	},
	{
		field: "dose",
		patterns: [/^dose( g)?$/, /\b(dose|dosis|dosage|einwaage|kaffeemenge)\b/],
		exclusion: /ratio|mode|correction|time/,
	},
	{
		field: "yield",
		patterns: [
			/^yield( g)?$/,
			/\b(yield|ausbeute|auswaage|bezugsmenge)\b/,
			/\b(out|output|beverage|extracted)\b|\b(shot|drink|cup|espresso|liquid|final|total|brew) (weight|mass|g|grams)\b/,
		],
		exclusion: /grind|ratio|%|percent|\bey\b|\btime|temp|rating|score|out of|type/,
	},
	{
		field: "dose",
		patterns: [
			/^(\w+ )?(in|input)( g| grams)?$/,
			/\b(coffee|beans?|grounds?) (weight|mass|amount|g|grams)\b|grams of (coffee|beans)/,
			/^(coffee|beans|grounds)$/,
		],
		exclusion: /water|temp|flow|milk|dial/,
		isPlausible: isWeight,
	},
	{
		field: "time",
		patterns: [
			/\b(shot|brew|brewing|extraction|pull|total) ?(time|duration)\b|bezugszeit|durchlaufzeit/,
			/\b(time|duration|seconds|secs?|zeit|dauer|tempo|tiempo|temps)\b/,
		],
		exclusion: /grind|infusion|bloom|drip|drop|steam|warm|of day/,
		isPlausible: isNumeric,
	},
	{
		field: "grind",
		patterns: [
			/\bgrind(er)? ?(setting|size|level)|^grind$|mahlgrad|molienda|mouture|macinatura/,
			/\b(grind|setting|clicks)\b/,
		],
		exclusion: /time|duration|weight|output|rpm|speed|temp|pressure/,
	},
	{
		field: "temperature",
		patterns: [/\btemp(eratur[ea]?)?\b/],
		exclusion: /room|ambient|milk|steam|outside|bean/,
	},
	{
		field: "rating",
		patterns: [/\b(rating|score|stars|enjoyment|bewertung)\b/],
		exclusion: /cupping|\bsca\b/,
	},
	{ field: "descriptors", patterns: [/^(descriptors?|flavou?rs|tags)$/], isPlausible: isName },
	{
		field: "notes",
		patterns: [
			/^notes?$/,
			/\b(notes?|comments?|remarks?|notiz(en)?|kommentar|notas)\b/,
			/^(taste|tasting|flavou?r|result)$/,
		],
		exclusion: /private/,
		isPlausible: isName,
	},
	{ field: "setup", patterns: [/^setup$/] },
	{ field: "grinder", patterns: [/^(grinder|muhle)( name| model)?$/], isPlausible: isName },
	{ field: "grind", patterns: [/^grinder$/] },
	{ field: "basket", patterns: [/^(basket|sieb)( name| type| size)?$/] },
	{ field: "machine", patterns: [/^(espresso )?mas?chine( name| model)?$/] },
	{ field: "accessories", patterns: [/^accessor(y|ies)$/] },
	{
		field: "coffee",
		patterns: [
			/^(coffee|beans?|bag|blend|kaffee|bohnen?|caff?e)( beans?)?( name| label| type| used)?$/,
			/^name$/,
		],
		isPlausible: isName,
	},
];

/** "Dose(g)", "dose_g" and "doseG" all become "dose g". */
export function normalizeHeader(header: string): string {
	return normalizeSearchText(header.replace(/([a-z])([A-Z])/g, "$1 $2"))
		.replace(/[^a-z0-9%]+/g, " ")
		.trim();
}

/** Counts the distinct fields that `cells` name, each cell naming at most one. */
export function countKnownHeaders(cells: string[]): number {
	const fields = cells
		.map(normalizeHeader)
		.flatMap(
			(header) =>
				COLUMN_RULES.find((rule) => rule.patterns.some((pattern) => pattern.test(header)))?.field ?? [],
		);
	return new Set(fields).size;
}

/** Returns the mapping of a CSV that Pucknote wrote, or null for any other. */
export function matchOwnColumns(headers: string[]): ColumnMapping | null {
	const normalizedHeaders = headers.map(normalizeHeader);
	const mapping: ColumnMapping = {};
	for (const { field, header } of LOG_COLUMNS) {
		const columnIndex = normalizedHeaders.indexOf(normalizeHeader(header));
		if (columnIndex !== -1) mapping[field] = columnIndex;
	}
	return mapping.shotId === undefined ? null : mapping;
}

/** `samples` holds some non-empty values of each column. A column without any is never mapped. */
export function guessColumns(headers: string[], samples: string[][]): ColumnMapping {
	const columns = headers.map((header, index) => ({
		index,
		header: normalizeHeader(header),
		values: samples[index] ?? [],
	}));
	const mapping: ColumnMapping = {};
	for (const { field, patterns, exclusion, isPlausible } of COLUMN_RULES) {
		if (mapping[field] !== undefined) continue;
		const candidates = columns
			.filter(({ index, values }) => values.length > 0 && !Object.values(mapping).includes(index))
			.filter(({ header }) => !exclusion?.test(header))
			.filter(({ values }) => !isPlausible || values.filter(isPlausible).length * 2 >= values.length);
		const matches = patterns.flatMap((pattern) => candidates.filter(({ header }) => pattern.test(header)));
		// A planned value is used only when the log has no measured one.
		const match =
			matches.find(({ header }) => !/target|desired|planned|goal|next/.test(header)) ?? matches[0];
		if (match) mapping[field] = match.index;
	}
	return mapping;
}
