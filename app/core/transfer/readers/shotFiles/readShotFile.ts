import { RuleViolationError } from "@/app/core/errors/RuleViolationError";

import { isJsonFile, parseJson, readText, type SourceFile } from "../../files/sourceFile";
import { readDate } from "../../log/dateCells";
import type { ProgressTracker } from "../../ProgressTracker";
import { readDecentJson, readDecentTcl } from "./readDecentShot";
import { readVisualizerCsv, readVisualizerJson } from "./readVisualizerShot";
import type { ShotFile } from "./shotFileSchema";

const SIGNATURE_SEARCH_LENGTH = 1000;
const SIGNATURES = {
	decentJson: /^\s*\{[^{]*"clock"\s*:/,
	decentTcl: /^clock \d{10}\s*$/m,
	visualizerCsv: /\binformation[_ ]type\b/i,
};
const DECENT_KEYS = ["elapsed", "meta"];
const VISUALIZER_KEYS = ["bean_weight", "drink_weight", "espresso_enjoyment", "profile_title"];

function matchesSignature(text: string, signature: RegExp): boolean {
	return signature.test(text.slice(0, SIGNATURE_SEARCH_LENGTH));
}

/** A JSON file without a signature can still be a shot, which only its keys show. */
export function hasShotSignature(text: string): boolean {
	return Object.values(SIGNATURES).some((signature) => matchesSignature(text, signature));
}

/** Gives one shot the same id in each format that has none. */
function identifyByStartTime(shot: ShotFile): ShotFile {
	const start = readDate(shot.start_time, "dayFirst");
	return { ...shot, id: start?.time ? `${start.date}T${start.time}` : "" };
}

export async function readShotFile(file: SourceFile, progress: ProgressTracker): Promise<ShotFile> {
	const text = await readText(file, progress);
	if (isJsonFile(file.name, text)) {
		// Decent's app writes line breaks and other control characters in strings without escaping them.
		const content = await parseJson(text.replace(/\p{Cc}/gu, " "), file.name, progress);
		const hasKey = (key: string) => typeof content === "object" && content !== null && key in content;
		if (VISUALIZER_KEYS.some(hasKey)) return readVisualizerJson(content);
		if (DECENT_KEYS.every(hasKey)) return identifyByStartTime(readDecentJson(content));
	} else if (matchesSignature(text, SIGNATURES.decentTcl)) {
		return identifyByStartTime(readDecentTcl(text, file.name));
	} else if (matchesSignature(text, SIGNATURES.visualizerCsv)) {
		return identifyByStartTime(await readVisualizerCsv(text, progress));
	}
	throw new RuleViolationError(
		`${file.name} isn’t a Visualizer or Decent shot. Choose one backup or spreadsheet at a time.`,
	);
}
