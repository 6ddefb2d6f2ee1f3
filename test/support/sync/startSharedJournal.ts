import { addBag, addShot } from "../app/journalActions";
import { syncInOrder } from "../app/syncActions";
import { createTestMember, type TestAccount } from "../server/accounts";
import type { TestServer } from "../server/testServer";
import { startSyncedPhone } from "./startSyncedPhone";

/** Starts a phone for `owner` and one for a new member. Both hold the owner's 250 g bag and its 18 g shot. */
export async function startSharedJournal(server: TestServer, owner: TestAccount) {
	const ownerPhone = await startSyncedPhone(server, owner);
	const bagId = await addBag(ownerPhone, { weight_g: 250 });
	const shotId = await addShot(ownerPhone, bagId, { dose_g: 18 });
	await syncInOrder(ownerPhone);
	const member = await createTestMember(server, owner);
	const memberPhone = await startSyncedPhone(server, member);
	return { member, ownerPhone, memberPhone, bagId, shotId };
}
