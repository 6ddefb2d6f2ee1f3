import type { JournalScope } from "@/app/core/journal/journal.model";

/** A link is the URL of a shot's public page. Links exist only on the server. */
export interface ShareLinkGateway {
	findLink(scope: JournalScope, shotId: string): Promise<string | null>;
	/** Resolves to the shot's active link if it already has one. */
	createLink(scope: JournalScope, shotId: string): Promise<string>;
	disableLink(scope: JournalScope, shotId: string): Promise<void>;
}
