import { SHOT_RANGES, shotFieldsSchema } from "@/contract/shot";

import { parseBooleanCell } from "../../log/bagDetailCells";
import { parseDateCell, parseTimeOfDay } from "../../log/dateCells";
import { isDateWithoutYear, standardizeDate, standardizeTime } from "../../log/dateSpellings";
import type { LogField } from "../../log/logColumns";
import { parseDuration, parseSmallNumber } from "../../log/numberCells";

interface ColumnRule {
	field: LogField;
	/** Matched against normalized headers, best first. Without them, a column's values alone decide. */
	patterns?: RegExp[];
	exclusion?: RegExp;
	/** Must hold for at least half of the column's sampled values. */
	acceptsCell?: (cell: string) => boolean;
}

function isDate(cell: string): boolean {
	const text = standardizeDate(cell);
	// Without a year, a month's name or a final dot, it could be a rating or a weight: "8/10", "18.5".
	return parseDateCell(text) !== null || (/\p{L}{3}|\.$/u.test(text) && isDateWithoutYear(text));
}

// Without a time or a full year, it could be an id or a grind: "46084", "1.2.10".
const isUnambiguousDate = (cell: string) => /:|\b20\d\d\b/.test(cell) && isDate(cell);
const isTimeOfDay = (cell: string) => parseTimeOfDay(standardizeTime(cell)) !== null;
const isShotDuration = (cell: string) => (parseDuration(cell) ?? Infinity) <= SHOT_RANGES.time_s.max;
const isNumeric = (cell: string) => /^[-−+~]?[.,]?\d/.test(cell);
const isWeight = (cell: string) => parseSmallNumber(cell, "g") !== null;
const isBoolean = (cell: string) => parseBooleanCell(cell) !== undefined;
// The TDS of water is in ppm, and far above this range.
const isTds = (cell: string) =>
	shotFieldsSchema.shape.tds_percent.safeParse(parseSmallNumber(cell, "%") ?? NaN).success;
const isName = (cell: string) => !isWeight(cell);

/** Can name a date, a time of day or a duration. */
const AMBIGUOUS_TIME_HEADER = /^(time|zeit|tijd|tid|tempo|tiempo|temps)$/;
const OTHER_DATE_HEADER =
	/roast|open|purchase|bought|order|receiv|deliver|harvest|froze|freez|thaw|updated|expir|best b|use by|rost|torra|kauf|offn|mhd|achat|compra|acquist|^(bag|batch|lot)$/;
const OTHER_DURATION_HEADER =
	/grind|mahl|infusion|preinf|bloom|drip|drop|steam|warm|heat|roast|of day|\b(pi|pre|first|soak|rest|wait|delay|flush)\b/;

/** An earlier rule maps its column first. Headers are in English, German, French, Spanish, Portuguese, Italian or Dutch. */
export const COLUMN_RULES: ColumnRule[] = [
	{
		field: "roastDate",
		patterns: [/roast(ed|ing)? (date|on|day)|date (of )?roast|^roasted$|rostdatum|branddatum/],
	},
	{ field: "roastDate", patterns: [/roast|gerostet|torref|torra|tueste|tosta|gebrand/], acceptsCell: isDate },
	{ field: "roastLevel", patterns: [/roast (level|degree)|^roast$|rostgrad/] },
	{
		field: "roaster",
		patterns: [
			/\b(roaster|roastery|bean brand|coffee brand)\b|^brand$/,
			/\b(roster|rosterei|torrefacteur|tostador|torrefazione|branderij)\b/,
		],
		exclusion: /note/,
	},
	{ field: "bagWeight", patterns: [/\b(bag|pack|package) (weight|size|g|oz)\b/] },
	{ field: "origin", patterns: [/\b(origine?|origen|country|herkunft|herkomst)\b/], acceptsCell: isName },
	{ field: "process", patterns: [/\b(process(ing|o)?|proceso|aufbereitung)\b/], acceptsCell: isName },
	{ field: "variety", patterns: [/^variet(y|al)$/], acceptsCell: isName },
	{ field: "decaf", patterns: [/^decaf(feinated)?$/], acceptsCell: isBoolean },
	{
		field: "bagPrice",
		patterns: [/^(bag )?price$|^(preis|prix|precio|preco|prezzo|prijs)$|^bag cost$|^(price|cost) per bag$/],
	},
	{ field: "currency", patterns: [/^currency$/] },
	{ field: "wouldBuyAgain", patterns: [/^(would )?buy again$/], acceptsCell: isBoolean },
	{ field: "bagTastingNotes", patterns: [/^(bag|roaster( s)?)( tasting| flavou?r)? notes$/] },
	{ field: "bagRating", patterns: [/^(bag|bean) rating$/] },
	{ field: "firstDrip", patterns: [/\b(first|1st) dr[io]ps?\b/], acceptsCell: isShotDuration },
	{ field: "tds", patterns: [/^(drink |beverage )?tds( %)*$/], acceptsCell: isTds },
	{
		field: "date",
		patterns: [
			/^(date|datum|fecha|data)$/,
			/\b(shot|brew) date|\b(pulled|brewed)/,
			/\b(date|datum|fecha|created)|timestamp/,
			/\b(time|day|when|zeit|tag|jour|dia|giorno|dag)\b/,
			// A column without a header, or with a header in another script.
			/^(column \d+)?$/,
		],
		exclusion: OTHER_DATE_HEADER,
		acceptsCell: isDate,
	},
	{ field: "date", exclusion: OTHER_DATE_HEADER, acceptsCell: isUnambiguousDate },
	// A date column that cannot be read is still mapped, so that its rows are reported and not dated today.
	{ field: "date", patterns: [/^(shot |brew )?(date|datum|fecha|timestamp)( time)?$/] },
	{
		field: "timeOfDay",
		patterns: [/time of day|clock|uhrzeit|^(hour|hora|heure|ora|tijdstip)$/],
		acceptsCell: isTimeOfDay,
	},
	{
		field: "timeOfDay",
		patterns: [AMBIGUOUS_TIME_HEADER],
		acceptsCell: (cell) => isTimeOfDay(cell) && !isShotDuration(cell),
	},
	{
		field: "dose",
		patterns: [/^dose( g)?$/, /\b(dose|dosis|dosage|dosering|dosierung|einwaage|kaffeemenge|kaffeemehl)\b/],
		exclusion: /ratio|mode|correction|time|\bout\b/,
	},
	{
		field: "yield",
		patterns: [
			/^(yield|out|output)( g)?$/,
			/\b(yield|ausbeute|auswaage|ausgabe|bezugsmenge|rendement|en tasse|rendimi?ento|salida|resa|in tazza|opbrengst|uit|raus|ertrag)\b/,
			/\b(out|outweight|weightout|output|beverage|extracted|(peso|poids) finale?)\b|\b(shot|drink|cup|espresso|liquid|final|total|brew) (weight|mass|volume|g|grams)\b/,
		],
		// An extraction yield is a percentage, unless its header gives a unit of weight.
		exclusion:
			/grind|ground|beans? out|milk|ratio|%|percent|\bey\b|^ext\w* yield$|\btime|temp|rating|score|out of|type/,
	},
	{ field: "ratio", patterns: [/\b(ratio|rapporto|verhouding)\b|verhaltnis/], exclusion: /milk/ },
	{
		field: "dose",
		patterns: [
			/^(\w+ |weight)?(in|input|rein)( ?(weight|mass|amount|wt))?( g| gr| grams?| oz)*$/,
			/\b(coffee|beans?|grounds?|grinds?|dry) (weight|mass|amount|g|grams)\b|grams of (coffee|beans)/,
			/^(coffee|beans|grounds|kaffee|bohnen|caff?e|koffie)( g| gr| grams?| oz)*$/,
		],
		exclusion: /water|temp|flow|milk|dial/,
		acceptsCell: isWeight,
	},
	{
		field: "time",
		patterns: [
			/\b(shot|brew|brewing|extraction|pull|total) ?(time|duration|s|secs?|seconds)\b/,
			/(bezugs|lauf|extraktions|bruh)(zeit|dauer)|doorlooptijd/,
			/^time (in )?(s|secs?|seconds)$|^(duration|seconds|secs?|sekunden|secondi|secondes|segundos|dauer|duree|duracion|durata|duur)\b/,
			AMBIGUOUS_TIME_HEADER,
			/\b(time|duration|seconds|secs?|zeit|tijd|tid|tempo|tiempo|temps)\b/,
		],
		exclusion: OTHER_DURATION_HEADER,
		acceptsCell: isNumeric,
	},
	// "7.30" is a time of day only when another column holds the duration.
	{ field: "timeOfDay", patterns: [AMBIGUOUS_TIME_HEADER], acceptsCell: isTimeOfDay },
	{
		field: "grind",
		patterns: [
			/\bgrind(er)? ?(setting|size|level)|^grind$|mahlgrad|molienda|mouture|macinatura|moagem|maalgraad|maling/,
			/\b(grind|setting|clicks)\b/,
			/^(grinder )?(dial|notch|step)( number| position)?$/,
		],
		exclusion: /time|duration|\bsecs?\b|seconds| s$|weight|output|rpm|speed|temp|pressure|machine|change/,
	},
	{
		field: "temperature",
		patterns: [/\btemp\b|temperatu/],
		exclusion: /room|raum|ambient|milk|milch|steam|outside|bean/,
		acceptsCell: isNumeric,
	},
	{
		field: "rating",
		patterns: [
			/\b(rating|score|stars|enjoyment|bewertung|puntuacion|valoracion|voto|cijfer)\b/,
			/^not[ae]( sur)?( \d+)*$/,
		],
		exclusion: /cupping|\bsca\b|acid|sweet|bitter|sour|body|crema/,
		acceptsCell: (cell) => isNumeric(cell) || /[★⭐]/.test(cell),
	},
	{ field: "descriptors", patterns: [/^(descriptors?|flavou?rs|tags)$/], acceptsCell: isName },
	{
		field: "notes",
		patterns: [
			/^notes?$/,
			/\b(notes?|notas|remarks?)\b|\b(comment|coment|kommentar|notiz|bemerkung|opmerking)/,
			/^(taste|tasting|flavou?r|result|geschmack|gout|sabor|gusto|smaak)$/,
		],
		exclusion: /private/,
		acceptsCell: isName,
	},
	{ field: "drink", patterns: [/^drink( type| name)?$/], acceptsCell: (cell) => !isNumeric(cell) },
	{ field: "setup", patterns: [/^setup$/] },
	{
		field: "grinder",
		patterns: [/^(grinder|muhle|moulin|molinillo|macinino|molen)( name| model| used| id)?$/],
		acceptsCell: isName,
	},
	{ field: "grinder", patterns: [/^grinder ?(id|code|ref)$/] },
	{ field: "grind", patterns: [/^grinder$/] },
	{ field: "basket", patterns: [/^(basket|sieb)( name| type| size| id)?$/] },
	{ field: "machine", patterns: [/^(espresso )?(mas?chine|maquina|macchina)( name| model| id)?$/] },
	{ field: "accessories", patterns: [/^accessor(y|ies)$/] },
	{
		field: "coffee",
		patterns: [
			/^(coffee|beans?|bag|blend|kaffee|bohnen?|sorte|caff?e|miscela|chicchi|granos?|grains?|graos?|koffie|boon|bonen)( beans?)?( name| label| type| used)?$/,
			/^name$/,
			/^(kaffee|espresso|bohnen|koffie|bonen) ?(sorte|bohnen?|name|soort|naam)$|^(name|type) of (coffee|beans?)$/,
		],
		acceptsCell: isName,
	},
	{ field: "coffee", patterns: [/^(coffee|beans?|bag) ?(id|code|ref|no|nr|number)$/] },
];
