import { strToU8, Zip, ZipDeflate, ZipPassThrough } from "fflate";

import type { ExportFile } from "../documents.gateway";

/** Appends each entry to `file` as it is added, so only one entry is in memory at a time. */
export class ZipWriter {
	private readonly zip: Zip;

	constructor(file: Pick<ExportFile, "appendBytes">) {
		this.zip = new Zip((error, bytes) => {
			if (error) throw error;
			file.appendBytes(bytes);
		});
	}

	addJson(path: string, value: unknown): void {
		this.addEntry(new ZipDeflate(path), strToU8(JSON.stringify(value)));
	}

	/** For content that is compressed already, such as a JPEG. */
	addUncompressed(path: string, bytes: Uint8Array<ArrayBuffer>): void {
		this.addEntry(new ZipPassThrough(path), bytes);
	}

	finishArchive(): void {
		this.zip.end();
	}

	private addEntry(entry: ZipDeflate | ZipPassThrough, bytes: Uint8Array<ArrayBuffer>): void {
		this.zip.add(entry);
		entry.push(bytes, true);
	}
}
