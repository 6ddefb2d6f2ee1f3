import type { ProgressTracker } from "../../ProgressTracker";
import { normalizeHeader } from "../spreadsheet/guessColumns";
import { parseCsvRows } from "../spreadsheet/parseCsvRows";
import { convertHtmlToText } from "./htmlText";
import { type ShotFile, shotFileSchema } from "./shotFileSchema";

const ROW_TYPE_HEADER = "information type";

export function readVisualizerJson(content: unknown): ShotFile {
	const shot = shotFileSchema.parse(content);
	return {
		...shot,
		espresso_notes: convertHtmlToText(shot.espresso_notes),
		bean_notes: convertHtmlToText(shot.bean_notes),
	};
}

/** Visualizer writes the whole name as both the brand and the model. */
function joinBrandAndModel(brand = "", model = ""): string {
	return model.startsWith(brand) ? model : `${brand} ${model}`;
}

/** Reads a CSV file with one shot's values in its `meta` rows and its samples in its `moment` rows. */
export async function readVisualizerCsv(text: string, progress: ProgressTracker): Promise<ShotFile> {
	const rows = (await parseCsvRows(text, progress)).map((row) => row.cells);
	const headerCells = rows.find((cells) => cells.map(normalizeHeader).includes(ROW_TYPE_HEADER)) ?? [];
	const headers = headerCells.map(normalizeHeader);
	const listCells = (rowType: "meta" | "moment", header: string) =>
		rows
			.filter((cells) => cells[headers.indexOf(ROW_TYPE_HEADER)]?.toLowerCase() === rowType)
			.map((cells) => cells[headers.indexOf(header)] ?? "");

	const metaValues = listCells("meta", "metadata");
	const meta = new Map(
		listCells("meta", "metatype").map((key, index) => [key.toLowerCase(), metaValues[index]]),
	);
	return shotFileSchema.parse({
		start_time: meta.get("date"),
		bean_weight: meta.get("dose"),
		drink_weight: meta.get("weight"),
		drink_tds: meta.get("tds"),
		duration: meta.get("extraction time"),
		brew_temperature: meta.get("brewing temperature"),
		grinder_setting: meta.get("grinder setting"),
		grinder_model: joinBrandAndModel(meta.get("grinder brand"), meta.get("grinder model")),
		machine_name: joinBrandAndModel(meta.get("espresso machine brand"), meta.get("espresso machine model")),
		bean_brand: meta.get("roastery"),
		bean_type: meta.get("beans"),
		bean_notes: meta.get("description"),
		// Visualizer writes this calendar date as midnight in UTC.
		roast_date: meta.get("roasting date")?.replace("T00:00:00Z", ""),
		roast_level: meta.get("roast color"),
		profile_title: meta.get("name"),
		timeframe: listCells("moment", "elapsed"),
		data: { espresso_weight: listCells("moment", "current total shot weight") },
	});
}
