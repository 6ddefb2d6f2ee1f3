import { z } from "zod";

import { DamagedFileError } from "../../files/sourceFile";
import { assertWithinLimit } from "../../importLimits";
import { type ShotFile, shotFileSchema } from "./shotFileSchema";

const TCL_SYNTAX = /\\[^]|[{}\n]/g;
const TCL_ENTRY = /^(\S+)\s+(?:\{([^]*)\}|([^]*))$/;

const objectSchema = z.record(z.string(), z.unknown()).catch({});

/** Reads lines of `key value`, where a value in braces may span lines. Nested entries stay text. */
function parseTclEntries(text: string, fileName: string): Record<string, string> {
	const entries: [string, string][] = [];
	let depth = 0;
	let startIndex = 0;
	for (const { 0: token, index } of `${text}\n`.matchAll(TCL_SYNTAX)) {
		if (token === "{") depth += 1;
		if (token === "}") depth -= 1;
		assertWithinLimit("markupDepth", depth);
		if (token !== "\n" || depth !== 0) continue;
		const [, key, bracedValue, bareValue = ""] = TCL_ENTRY.exec(text.slice(startIndex, index).trim()) ?? [];
		if (key) entries.push([key, bracedValue ?? unescapeTclWord(bareValue)]);
		assertWithinLimit("rowCount", entries.length);
		startIndex = index;
	}
	if (depth !== 0) throw new DamagedFileError(fileName);
	return Object.fromEntries(entries);
}

function unescapeTclWord(word: string): string {
	return word.replace(/\\(.)/g, (_escape, character: string) => (character === "n" ? "\n" : character));
}

/** Returns the first dose that was entered. The DSx skin keeps it under a key of its own. */
function findDose(settings: Record<string, unknown>): unknown {
	return [settings.grinder_dose_weight, settings.DSx_bean_weight].find((dose) => Number(dose) > 0);
}

/** Reads a `.shot` file of Decent's app. */
export function readDecentTcl(text: string, fileName: string): ShotFile {
	const entries = parseTclEntries(text, fileName);
	const settings = parseTclEntries(entries.settings ?? "", fileName);
	return shotFileSchema.parse({
		...settings,
		// In the settings, this is the tablet's nickname for the machine.
		machine_name: "",
		start_time: entries.clock,
		bean_weight: findDose(settings),
		timeframe: entries.espresso_elapsed?.match(/\S+/g),
		data: { espresso_weight: entries.espresso_weight?.match(/\S+/g) },
	});
}

/** Reads a shot in version 2 of Decent's JSON. */
export function readDecentJson(json: unknown): ShotFile {
	const content = objectSchema.parse(json);
	const readObject = (...path: string[]) =>
		path.reduce((parent, key) => objectSchema.parse(parent[key]), content);
	const settings = readObject("app", "data", "settings");
	const meta = readObject("meta");
	const bean = readObject("meta", "bean");
	const shot = readObject("meta", "shot");
	const grinder = readObject("meta", "grinder");
	const profile = readObject("profile");
	return shotFileSchema.parse({
		start_time: content.clock,
		bean_weight: Number(meta.in) > 0 ? meta.in : findDose(settings),
		drink_weight: meta.out,
		drink_tds: shot.tds,
		duration: meta.time,
		grinder_setting: grinder.setting,
		grinder_model: grinder.model,
		bean_brand: bean.brand,
		bean_type: bean.type,
		bean_notes: bean.notes,
		roast_date: bean.roast_date,
		roast_level: bean.roast_level,
		espresso_notes: shot.notes,
		espresso_enjoyment: shot.enjoyment,
		profile_title: profile.title,
		beverage_type: profile.beverage_type,
		timeframe: content.elapsed,
		data: { espresso_weight: readObject("totals").weight },
	});
}
