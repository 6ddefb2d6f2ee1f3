import type {
	JournalScope,
	Page,
	PageRequest,
	RecordView,
	StoredPhoto,
} from "@/app/core/journal/journal.model";

/** Both file names are null while the photo exists only on the server. */
export type ShotPhoto = Pick<StoredPhoto, "fileName" | "thumbnailFileName" | "syncStatus">;

export type Shot = RecordView<"shots"> & { bagName: string | null; photo: ShotPhoto | null };

export interface ShotFilter {
	bagId?: string;
	setupId?: string;
	/** Every word must occur in the shot's descriptors or notes, or in its bag. */
	searchQuery?: string;
}

export interface ShotGateway {
	/** Newest `pulled_at` first. */
	listShots(scope: JournalScope, filter: ShotFilter, page: PageRequest): Promise<Page<Shot>>;
	findShot(scope: JournalScope, id: string): Promise<Shot | null>;
}
