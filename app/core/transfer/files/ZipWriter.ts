import { strToU8, Zip, ZipDeflate, ZipPassThrough } from "fflate";

import type { ExportFile } from "../documents.gateway";
import type { ProgressTracker } from "../ProgressTracker";

/** Appends each entry to `file` as it is added, so only one entry is in memory at a time. */
export class ZipWriter {
	private readonly zip: Zip;

	constructor(
		file: Pick<ExportFile, "appendBytes">,
		private readonly progress: ProgressTracker,
	) {
		this.zip = new Zip((error, bytes) => {
			if (error) throw error;
			file.appendBytes(bytes);
		});
	}

	addJson(path: string, value: unknown): Promise<void> {
		return this.addEntry(new ZipDeflate(path), strToU8(JSON.stringify(value)));
	}

	/** For content that is compressed already, such as a JPEG. */
	addUncompressed(path: string, bytes: Uint8Array<ArrayBuffer>): Promise<void> {
		return this.addEntry(new ZipPassThrough(path), bytes);
	}

	finishArchive(): void {
		this.zip.end();
	}

	private addEntry(entry: ZipDeflate | ZipPassThrough, bytes: Uint8Array<ArrayBuffer>): Promise<void> {
		this.zip.add(entry);
		return this.progress.processRanges(bytes.length, (startOffset, endOffset) =>
			entry.push(bytes.subarray(startOffset, endOffset), endOffset === bytes.length),
		);
	}
}
