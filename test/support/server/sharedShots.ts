import sharp from "sharp";

import type { PushRecord } from "@/contract/api/sync";

import type { TestAccount } from "./accounts";
import { buildBag, buildShot, pushRecords } from "./syncClient";

export interface SharedShotFixture {
	bag: PushRecord;
	shot: PushRecord;
	/** The public page, `/s/<token>`. */
	pagePath: string;
}

/** Returns the path of the public page of `shot`, which must have been pushed. */
export async function shareShot(account: TestAccount, shot: PushRecord): Promise<string> {
	const response = await account.request("POST", `/shots/${shot.id}/share`);
	if (response.statusCode !== 200)
		throw new Error(`Sharing returned ${response.statusCode}: ${response.body}`);
	return `/s/${response.json().token}`;
}

/** Stores a bag and a shot with a photo in `account`'s team, and shares the shot. */
export async function createSharedShot(account: TestAccount): Promise<SharedShotFixture> {
	const bag = buildBag();
	const shot = buildShot(bag);
	const jpeg = await sharp({ create: { width: 8, height: 8, channels: 3, background: "brown" } })
		.jpeg()
		.toBuffer();
	await pushRecords(account, [bag, shot]);
	await account.request("PUT", `/photos/${shot.id}`, jpeg);
	return { bag, shot, pagePath: await shareShot(account, shot) };
}
