import { lightFormat } from "date-fns/lightFormat";

import type { Gateways } from "@/app/store/gateways";

import type { ExportFile, ExportFileType } from "../documents.gateway";

// At up to 4 bytes each, these fit well within a file name's 255 bytes.
const MAX_SLUG_LENGTH = 40;

interface ExportFileDescription {
	contentName: string;
	teamName?: string;
	fileType: ExportFileType;
}

/** Keeps the letters and digits of any script, which every file system accepts. */
function formatSlug(text: string): string {
	const start = [...text.replace(/['’]/g, "")].slice(0, MAX_SLUG_LENGTH).join("");
	const words = start.toLowerCase().match(/[\p{L}\p{N}][\p{L}\p{M}\p{N}]*/gu) ?? [];
	return words.join("-");
}

/** Creates a file such as "pucknote-shots-2027-01-07-office-bar.csv". It is deleted again if `writeContent` rejects. */
export async function writeExportFile(
	{ documents, clock }: Pick<Gateways, "documents" | "clock">,
	{ contentName, teamName = "", fileType }: ExportFileDescription,
	writeContent: (file: ExportFile) => Promise<void>,
): Promise<ExportFile> {
	// The previous export is deleted only now, because the app that received it may read it after the sheet closes.
	documents.deleteExportFiles();
	const date = lightFormat(clock.getTime(), "yyyy-MM-dd");
	const baseName = ["pucknote", contentName, date, formatSlug(teamName)].filter(Boolean).join("-");
	const file = documents.createExportFile(baseName, fileType);
	try {
		await writeContent(file);
	} catch (error) {
		file.deleteFile();
		throw error;
	}
	return file;
}
