import { sum } from "d3-array";
import { strToU8, Zip, ZipDeflate, ZipPassThrough } from "fflate";

import type { ExportFile } from "../documents.gateway";
import type { ProgressTracker } from "../ProgressTracker";

// Faster than the defaults, for a tenth more bytes. The default `mem` allocates 2 MB for each entry.
const DEFLATE_OPTIONS = { level: 3, mem: 3 } as const;

/** Appends each entry to `file` as it is added, so only one entry is in memory at a time. */
export class ZipWriter {
	private pendingChunks: Uint8Array[] = [];
	private readonly zip = new Zip((error, chunk) => {
		if (error) throw error;
		this.pendingChunks.push(chunk);
	});

	constructor(
		private readonly file: Pick<ExportFile, "appendBytes">,
		private readonly progress: ProgressTracker,
	) {}

	addJson(path: string, value: unknown): Promise<void> {
		return this.addEntry(new ZipDeflate(path, DEFLATE_OPTIONS), strToU8(JSON.stringify(value)));
	}

	/** For content that is compressed already, such as a JPEG. */
	addUncompressed(path: string, bytes: Uint8Array<ArrayBuffer>): Promise<void> {
		return this.addEntry(new ZipPassThrough(path), bytes);
	}

	finishArchive(): void {
		this.zip.end();
		this.flushChunks();
	}

	private async addEntry(entry: ZipDeflate | ZipPassThrough, bytes: Uint8Array<ArrayBuffer>): Promise<void> {
		this.zip.add(entry);
		await this.progress.processRanges(bytes.length, (startOffset, endOffset) =>
			entry.push(bytes.subarray(startOffset, endOffset), endOffset === bytes.length),
		);
		this.flushChunks();
	}

	/** In one call, because each `appendBytes` opens and closes the file. */
	private flushChunks(): void {
		const bytes = new Uint8Array(sum(this.pendingChunks, (chunk) => chunk.length));
		let offset = 0;
		for (const chunk of this.pendingChunks) {
			bytes.set(chunk, offset);
			offset += chunk.length;
		}
		this.pendingChunks = [];
		this.file.appendBytes(bytes);
	}
}
