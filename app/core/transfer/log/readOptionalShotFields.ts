import { LIST_LIMITS } from "@/contract/limits";
import { shotFieldsSchema } from "@/contract/shot";

import { parseListCell } from "../files/csvText";
import type { LogField } from "./logColumns";
import { parseDuration, parseRating, parseSmallNumber, parseTemperature } from "./numberCells";
import type { OptionalValues } from "./OptionalValues";

const { shape } = shotFieldsSchema;
const descriptorSchema = shape.descriptors.unwrap().element;
// Apps write 0 or -1 for a measurement or a rating that was not entered.
const NOT_ENTERED = /^(?:0|-1)(?:[.,]0*)?(?![\d.,])/;

function readDescriptors(cell: string, values: OptionalValues): string[] {
	const items = parseListCell(cell);
	const descriptors = items
		.filter((item) => descriptorSchema.safeParse(item).success)
		.slice(0, LIST_LIMITS.descriptors);
	const otherItems = items.filter((item) => !descriptors.includes(item));
	if (otherItems.length > 0) values.invalidCellsByLabel.Descriptors = otherItems.join(", ");
	return descriptors;
}

export function readOptionalShotFields(
	readCell: (field: LogField) => string,
	ratingScale: number,
	values: OptionalValues,
) {
	function readEnteredCell(field: LogField): string {
		const cell = readCell(field);
		return NOT_ENTERED.test(cell) ? "" : cell;
	}
	const parseTds = (cell: string) => parseSmallNumber(cell, "%");
	const parseStars = (cell: string) => parseRating(cell, ratingScale);
	return {
		temp_c: values.readValue("Temperature", readEnteredCell("temperature"), shape.temp_c, parseTemperature),
		tds_percent: values.readValue("TDS", readEnteredCell("tds"), shape.tds_percent, parseTds),
		first_drip_s: values.readValue("First drip", readCell("firstDrip"), shape.first_drip_s, parseDuration),
		time_source: values.readValue("Timing", readCell("timeSource"), shape.time_source),
		rating: values.readValue("Rating", readEnteredCell("rating"), shape.rating, parseStars),
		strength: values.readValue("Strength", readCell("strength"), shape.strength, parseSmallNumber),
		extraction: values.readValue("Extraction", readCell("extraction"), shape.extraction, parseSmallNumber),
		descriptors: readDescriptors(readCell("descriptors"), values),
		drink: values.readValue("Drink", readCell("drink"), shape.drink),
		notes: values.buildNotes(readCell("notes")),
	};
}
