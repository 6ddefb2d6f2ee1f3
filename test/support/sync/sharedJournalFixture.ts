import { syncInOrder } from "../app/syncActions";
import { registerServerHooks, type ServerFixture } from "./serverFixture";
import { startSharedJournal } from "./startSharedJournal";

type SharedJournal = Awaited<ReturnType<typeof startSharedJournal>>;

/** Add this to the clock of the owner's phone, so that the owner's concurrent edit wins. */
export const OWNER_LEAD_MS = 60_000;

/**
 * Hands `setUp` a new shared journal before each test. Returns functions that make its phones converge, and
 * `syncOrders`, whose `order` is the member's position.
 */
export function registerSharedJournalHooks(setUp: (fixture: ServerFixture & SharedJournal) => void) {
	let journal: SharedJournal;
	registerServerHooks(async ({ server, owner }) => {
		journal = await startSharedJournal(server, owner);
		setUp({ server, owner, ...journal });
	});

	const syncOwnerFirst = () => syncInOrder(journal.ownerPhone, journal.memberPhone, journal.ownerPhone);
	const syncMemberFirst = () => syncInOrder(journal.memberPhone, journal.ownerPhone, journal.memberPhone);
	const syncOrders = [
		{ order: "first", syncPhones: syncMemberFirst },
		{ order: "last", syncPhones: syncOwnerFirst },
	];
	return { syncOwnerFirst, syncMemberFirst, syncOrders };
}
