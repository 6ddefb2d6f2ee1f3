import { type AttachmentKey, formatAttachmentKey } from "@/contract/attachments";

/** A workspace's uploads that are still in flight, although the run that started them has stopped waiting. */
export class OverdueUploads {
	private readonly uploads = new Set<{ key: string; run: { isActive: boolean } }>();

	/** Lists `key` until `upload` settles. */
	trackUpload(run: { isActive: boolean }, key: AttachmentKey, upload: Promise<void>): Promise<void> {
		const entry = { key: formatAttachmentKey(key), run };
		this.uploads.add(entry);
		return upload.finally(() => this.uploads.delete(entry));
	}

	/** Returns `formatAttachmentKey` values. It omits the uploads of an inactive run, which drops their responses. */
	listKeys(): string[] {
		return [...this.uploads].filter(({ run }) => run.isActive).map(({ key }) => key);
	}
}
