import { buildAttachmentRoute } from "@/contract/api/attachments";

import type { Account } from "../backend/account";
import { drawBagPhoto } from "./drawBagPhoto";
import { drawCupPhoto } from "./drawCupPhoto";
import { uploadSampleCurves } from "./sampleCurves";
import { buildSampleJournal } from "./sampleJournal";

const CREMA_COLORS = ["#EFC487", "#C97A35", "#DB9750"];

export async function seedSampleJournal(account: Account): Promise<void> {
	const { records, photoShotIds } = buildSampleJournal();
	await account.pushRecords(records);
	await uploadSampleCurves(account, records);
	for (const [index, shotId] of photoShotIds.entries()) {
		await account.uploadPhoto(shotId, await drawCupPhoto({ cremaColor: CREMA_COLORS[index] }));
	}
	const photoBag = records.find(({ table }) => table === "bags")!;
	await account.sendRequest(
		"PUT",
		buildAttachmentRoute({ table: "bags", id: photoBag.id, slot: "photo" }),
		await drawBagPhoto(),
	);
	await account.sendRequest("PATCH", "/team", { name: "Kitchen counter" });
}
