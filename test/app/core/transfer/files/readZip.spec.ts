import { strToU8, zipSync } from "fflate";

import { listZipEntries } from "@/app/core/transfer/files/readZip";
import { readJson } from "@/app/core/transfer/files/sourceFile";
import { ZipWriter } from "@/app/core/transfer/files/ZipWriter";
import { ProgressTracker } from "@/app/core/transfer/ProgressTracker";
import { FakeClock } from "@/test/fakes/FakeClock";
import { InMemoryDocuments } from "@/test/fakes/InMemoryDocuments";

const DAMAGED_MESSAGE = "backup.zip is damaged or incomplete";
const DIRECTORY_SIGNATURE = "PK\x01\x02";
const UNPACKED_SIZE_OFFSET = 24;

const progress = new ProgressTracker(new FakeClock());

async function openZip(content: Uint8Array) {
	const documents = new InMemoryDocuments();
	documents.filesToPick = [{ name: "backup.zip", content }];
	const [file] = await documents.pickFiles();
	return listZipEntries(file!);
}

async function writeZip(addEntries: (zip: ZipWriter) => Promise<void>): Promise<Buffer> {
	const chunks: Uint8Array[] = [];
	const zip = new ZipWriter({ appendBytes: (bytes) => void chunks.push(bytes) }, progress);
	await addEntries(zip);
	zip.finishArchive();
	return Buffer.concat(chunks);
}

describe("reading a zip file", () => {
	it("reads a streamed entry whose content looks like zip headers", async () => {
		const content = strToU8(`start PK\x07\x08 PK\x03\x04 ${DIRECTORY_SIGNATURE} end`);

		const [entry] = await openZip(await writeZip((zip) => zip.addUncompressed("photos/shot.jpg", content)));

		expect(await entry!.readContent(progress)).toEqual(content);
	});

	it("reads a deflated entry that was written in many ranges", async () => {
		const value = Array.from({ length: 50_000 }, (_, index) => `☕ "${index}"`);

		const [entry] = await openZip(await writeZip((zip) => zip.addJson("records.json", value)));

		expect(await readJson(entry!, progress)).toEqual(value);
	});

	it("does not report an abort as damage", async () => {
		const abortedProgress = new ProgressTracker(new FakeClock(), { signal: AbortSignal.abort() });

		const [entry] = await openZip(zipSync({ "log.csv": strToU8("dose,yield") }));

		await expect(entry!.readContent(abortedProgress)).rejects.toThrow("aborted");
	});

	it("lists more entries than a 16-bit count can hold", async () => {
		const archive = await writeZip(async (zip) => {
			for (let index = 0; index < 65_540; index++)
				await zip.addUncompressed(`${index}.jpg`, Uint8Array.of(1));
		});

		expect((await openZip(archive)).at(-1)?.name).toBe("65539.jpg");
	});

	it("refuses a truncated file", async () => {
		const archive = zipSync({ "log.csv": strToU8("dose,yield") });

		await expect(openZip(archive.subarray(0, -10))).rejects.toThrow(DAMAGED_MESSAGE);
	});

	it("refuses an entry whose content does not match its checksum", async () => {
		const archive = Buffer.from(zipSync({ "log.csv": strToU8("dose 18") }, { level: 0 }));
		archive.write("dose 19", archive.indexOf("dose 18"));

		const [entry] = await openZip(archive);

		await expect(entry!.readContent(progress)).rejects.toThrow(DAMAGED_MESSAGE);
	});

	it("refuses an entry that unpacks to more than it declares", async () => {
		const archive = Buffer.from(zipSync({ "log.csv": new Uint8Array(1_000_000) }));
		archive.writeUInt32LE(10, archive.indexOf(DIRECTORY_SIGNATURE) + UNPACKED_SIZE_OFFSET);

		const [entry] = await openZip(archive);

		await expect(entry!.readContent(progress)).rejects.toThrow(DAMAGED_MESSAGE);
	});
});
