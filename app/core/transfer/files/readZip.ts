import { Inflate, strFromU8, ZipPassThrough } from "fflate";

import type { PickedFile } from "../documents.gateway";
import { assertWithinLimit, IMPORT_LIMITS } from "../importLimits";
import type { ProgressTracker } from "../ProgressTracker";
import { DamagedFileError, type SourceFile } from "./sourceFile";

// This module reads a zip file's central directory itself, because fflate has no random access. Its `unzipSync`
// needs the whole archive in memory. Its streaming `Zip` writes no size in a local header, and its streaming
// `Unzip` ends such an entry at any signature-like bytes, which large photo sets contain. Neither checks a CRC.
// The offsets below are those of PKWARE's APPNOTE.TXT, section 4.3.

const LOCAL_HEADER = { signature: 0x04034b50, byteCount: 30 };
const DIRECTORY_HEADER = { signature: 0x02014b50, byteCount: 46 };
const END_RECORD = { signature: 0x06054b50, byteCount: 22 };
const ZIP64_LOCATOR = { signature: 0x07064b50, byteCount: 20 };
const ZIP64_END_RECORD_BYTES = 56;
const ZIP64_EXTRA_FIELD_ID = 1;
const ZIP64_PLACEHOLDER = 0xffffffff;
const MAX_COMMENT_BYTES = 0xffff;
const STORED_METHOD = 0;
// Deflate expands at most 1,032 times, so one chunk inflates to 4 MB at worst.
const INFLATE_CHUNK_BYTES = 4 * 1024;

export interface ZipEntryFile extends SourceFile {
	path: string;
}

interface ZipEntry {
	path: string;
	method: number;
	checksum: number;
	byteCount: number;
	packedByteCount: number;
	headerOffset: number;
}

/** Reads a little-endian unsigned integer. Bytes past the end of `bytes` count as zero. */
function readInteger(bytes: Uint8Array, offset: number, byteCount: number): number {
	return bytes.subarray(offset, offset + byteCount).reduceRight((value, byte) => value * 256 + byte, 0);
}

function readRange(zipFile: PickedFile, offset: number, byteCount: number) {
	const isPlausible = offset + byteCount <= zipFile.byteCount && byteCount <= IMPORT_LIMITS.textFileBytes;
	if (!isPlausible) throw new DamagedFileError(zipFile.name);
	return zipFile.readBytes(offset, byteCount);
}

async function locateDirectory(zipFile: PickedFile) {
	const maxTailBytes = ZIP64_LOCATOR.byteCount + END_RECORD.byteCount + MAX_COMMENT_BYTES;
	const tailByteCount = Math.min(zipFile.byteCount, maxTailBytes);
	const tail = await readRange(zipFile, zipFile.byteCount - tailByteCount, tailByteCount);
	let endIndex = tail.length - END_RECORD.byteCount;
	while (endIndex >= 0 && readInteger(tail, endIndex, 4) !== END_RECORD.signature) endIndex -= 1;
	if (endIndex < 0) throw new DamagedFileError(zipFile.name);

	const locatorIndex = endIndex - ZIP64_LOCATOR.byteCount;
	if (locatorIndex < 0 || readInteger(tail, locatorIndex, 4) !== ZIP64_LOCATOR.signature) {
		const end = tail.subarray(endIndex);
		return {
			entryCount: readInteger(end, 10, 2),
			byteCount: readInteger(end, 12, 4),
			offset: readInteger(end, 16, 4),
		};
	}
	const end = await readRange(zipFile, readInteger(tail, locatorIndex + 8, 8), ZIP64_END_RECORD_BYTES);
	return {
		entryCount: readInteger(end, 32, 8),
		byteCount: readInteger(end, 40, 8),
		offset: readInteger(end, 48, 8),
	};
}

/** Returns the 64-bit values that replace a directory header's placeholders, in field order. */
function readZip64Values(extraFields: Uint8Array): number[] {
	for (let offset = 0; offset < extraFields.length; offset += 4 + readInteger(extraFields, offset + 2, 2)) {
		if (readInteger(extraFields, offset, 2) === ZIP64_EXTRA_FIELD_ID) {
			return [4, 12, 20].map((valueOffset) => readInteger(extraFields, offset + valueOffset, 8));
		}
	}
	return [];
}

function parseDirectoryHeader(header: Uint8Array): { entry: ZipEntry; headerByteCount: number } {
	const pathEnd = DIRECTORY_HEADER.byteCount + readInteger(header, 28, 2);
	const extraFieldsEnd = pathEnd + readInteger(header, 30, 2);
	const zip64Values = readZip64Values(header.subarray(pathEnd, extraFieldsEnd));
	const readExtendedInteger = (offset: number) => {
		const value = readInteger(header, offset, 4);
		return value === ZIP64_PLACEHOLDER ? (zip64Values.shift() ?? value) : value;
	};
	const entry = {
		path: strFromU8(header.subarray(DIRECTORY_HEADER.byteCount, pathEnd)),
		method: readInteger(header, 10, 2),
		checksum: readInteger(header, 16, 4),
		byteCount: readExtendedInteger(24),
		packedByteCount: readExtendedInteger(20),
		headerOffset: readExtendedInteger(42),
	};
	return { entry, headerByteCount: extraFieldsEnd + readInteger(header, 32, 2) };
}

/** Rejects as soon as the content exceeds the declared `byteCount`. */
async function inflateContent(
	fileName: string,
	packedBytes: Uint8Array,
	byteCount: number,
	progress: ProgressTracker,
) {
	const content = new Uint8Array(byteCount);
	let writtenByteCount = 0;
	const inflater = new Inflate((chunk) => {
		content.set(chunk, writtenByteCount);
		writtenByteCount += chunk.length;
	});
	function inflateRange(startOffset: number, endOffset: number) {
		try {
			inflater.push(packedBytes.subarray(startOffset, endOffset), endOffset === packedBytes.length);
		} catch (cause) {
			throw new DamagedFileError(fileName, cause);
		}
	}
	await progress.processRanges(packedBytes.length, inflateRange, INFLATE_CHUNK_BYTES);
	return content;
}

/** fflate exposes its CRC-32 only through a zip stream. */
async function computeChecksum(content: Uint8Array<ArrayBuffer>, progress: ProgressTracker): Promise<number> {
	const stream = new ZipPassThrough("");
	stream.ondata = () => undefined;
	await progress.processRanges(content.length, (startOffset, endOffset) =>
		stream.push(content.subarray(startOffset, endOffset), endOffset === content.length),
	);
	return stream.crc >>> 0;
}

async function readEntry(zipFile: PickedFile, entry: ZipEntry, progress: ProgressTracker) {
	const header = await readRange(zipFile, entry.headerOffset, LOCAL_HEADER.byteCount);
	const headerByteCount = LOCAL_HEADER.byteCount + readInteger(header, 26, 2) + readInteger(header, 28, 2);
	let content = await readRange(zipFile, entry.headerOffset + headerByteCount, entry.packedByteCount);
	if (entry.method !== STORED_METHOD)
		content = await inflateContent(zipFile.name, content, entry.byteCount, progress);
	const isIntact =
		content.length === entry.byteCount && (await computeChecksum(content, progress)) === entry.checksum;
	if (!isIntact) throw new DamagedFileError(zipFile.name);
	return content;
}

export async function isZipFile(file: PickedFile): Promise<boolean> {
	return readInteger(await file.readBytes(0, Math.min(4, file.byteCount)), 0, 4) === LOCAL_HEADER.signature;
}

/** Reads only the directory. An entry's content is read on demand. */
export async function listZipEntries(zipFile: PickedFile): Promise<ZipEntryFile[]> {
	assertWithinLimit("zipBytes", zipFile.byteCount);
	const { entryCount, offset, byteCount } = await locateDirectory(zipFile);
	assertWithinLimit("zipEntryCount", entryCount);

	const files: ZipEntryFile[] = [];
	let directory = await readRange(zipFile, offset, byteCount);
	while (files.length < entryCount) {
		if (readInteger(directory, 0, 4) !== DIRECTORY_HEADER.signature) throw new DamagedFileError(zipFile.name);
		const { entry, headerByteCount } = parseDirectoryHeader(directory);
		files.push({
			path: entry.path,
			name: entry.path.slice(entry.path.lastIndexOf("/") + 1),
			byteCount: entry.byteCount,
			readContent: (progress) => readEntry(zipFile, entry, progress),
		});
		directory = directory.subarray(headerByteCount);
	}
	return files;
}
