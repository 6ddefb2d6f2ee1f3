import type { AttachmentView } from "@/app/core/attachments/attachment.model";
import type { JournalScope, Page, PageRequest, RecordView } from "@/app/core/journal/journal.model";
import type { SearchExcerpt } from "@/app/core/journal/searchExcerpt";

export const SHOT_DRAFT_KEY_PREFIX = "shotDraft:";

export type Shot = RecordView<"shots"> & {
	bagName: string | null;
	photo: AttachmentView | null;
	curve: AttachmentView | null;
	/** The text that a search matched. */
	excerpt?: SearchExcerpt;
};

export interface ShotFilter {
	bagId?: string;
	setupId?: string;
	authorId?: string;
	/** Timestamps. The first bound is inclusive and the second exclusive. */
	pulledFrom?: string;
	pulledBefore?: string;
	/** Every term must start a word in the shot's descriptors or notes, or in its bag. */
	searchQuery?: string;
}

/** A bag that is not completed. */
export interface AvailableBag {
	id: string;
	name: string;
	roastDate: string | null;
	isOpen: boolean;
	isFrozen: boolean;
	/** What the account's latest shot of the bag became. */
	drink: string | null;
}

export interface ShotGateway {
	/** Newest `pulled_at` first. A search lists the shots that match only through their bag last. */
	listShots(scope: JournalScope, filter: ShotFilter, page: PageRequest): Promise<Page<Shot>>;
	findShot(scope: JournalScope, id: string): Promise<Shot | null>;
	/**
	 * The default for a new shot comes first. Prefers open to unopened, then unfrozen to frozen, then the bag that
	 * the account used last, then the one that anyone did, then the newest.
	 */
	listAvailableBags(scope: JournalScope, limit: number): Promise<AvailableBag[]>;
	/** The distinct authors of the journal's shots. */
	listAuthorIds(scope: JournalScope): Promise<string[]>;
	/** The descriptors of the recent shots: the account's own most used first, then its teammates'. */
	listFrequentDescriptors(scope: JournalScope, limit: number): Promise<string[]>;
	/** The ids of the shots that have a draft, most recently changed first. */
	listDraftShotIds(scope: JournalScope): Promise<string[]>;
	/** True when a draft in any of the account's teams holds `fileName`, or is picking a photo that may be it. */
	isDraftFileInUse(accountId: string, fileName: string): Promise<boolean>;
}
