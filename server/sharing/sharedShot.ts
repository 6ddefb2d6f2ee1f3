import type { z } from "zod";

import type { ServerRecord } from "@/contract/api/sync";
import { computePortionAgeDays } from "@/contract/roastAge";
import { bagFieldsSchema } from "@/contract/bag";
import { equipmentFieldsSchema } from "@/contract/equipment";
import { shotFieldsSchema } from "@/contract/shot";
import { decodeWeightCurve, type WeightCurve } from "@/contract/weightCurve";
import { readAttachment } from "@/server/attachments/readAttachments";
import type { Database } from "@/server/db/database";
import { findRecords } from "@/server/sync/recordRows";

const TOKEN_PATTERN = /^[\w-]{43}$/;

// These three lists are everything that a share link discloses, besides the attachments and `frozenPortion`.
const publicShotSchema = shotFieldsSchema.pick({
	dose_g: true,
	yield_g: true,
	time_s: true,
	time_source: true,
	first_drip_s: true,
	grind: true,
	temp_c: true,
	strength: true,
	extraction: true,
	descriptors: true,
	notes: true,
	rating: true,
});
const publicBagSchema = bagFieldsSchema.pick({
	roaster: true,
	name: true,
	origin: true,
	process: true,
	roast_level: true,
	roast_date: true,
});
const publicEquipmentSchema = equipmentFieldsSchema.pick({ kind: true, brand: true, model: true });

export interface SharedShot {
	shot: z.output<typeof publicShotSchema>;
	bag: z.output<typeof publicBagSchema>;
	equipment: z.output<typeof publicEquipmentSchema>[];
	/** Null unless the shot took one. `ageDays` is null without a roast date. */
	frozenPortion: { ageDays: number | null } | null;
	hasPhoto: boolean;
	curve: WeightCurve | null;
}

async function findActiveLink(database: Database, token: string) {
	if (!TOKEN_PATTERN.test(token)) return undefined;
	return database
		.selectFrom("share_links")
		.select(["team_id", "shot_id"])
		.where("token", "=", token)
		.where("revoked_at", "is", null)
		.executeTakeFirst();
}

async function findFrozenPortion(database: Database, teamId: string, bag: ServerRecord, batchId: string) {
	const [batch] = await findRecords(database, teamId, "portion_batches", [batchId]);
	if (batch?.deleted_at !== null || batch.fields.bag_id !== bag.id) return null;
	return {
		ageDays: computePortionAgeDays(bagFieldsSchema.parse(bag.fields), String(batch.fields.freeze_date)),
	};
}

export async function findSharedShot(database: Database, token: string): Promise<SharedShot | undefined> {
	const link = await findActiveLink(database, token);
	if (!link) return undefined;
	const [shot] = await findRecords(database, link.team_id, "shots", [link.shot_id]);
	if (!shot || shot.deleted_at) return undefined;
	const { bag_id, equipment_ids, portion_batch_id } = shotFieldsSchema.parse(shot.fields);
	const [bag] = await findRecords(database, link.team_id, "bags", [bag_id]);
	if (!bag) return undefined;
	const equipment = await findRecords(database, link.team_id, "equipment", equipment_ids);
	const curveBytes = await readAttachment(database, link.team_id, {
		table: "shots",
		id: shot.id,
		slot: "curve",
	});
	return {
		shot: publicShotSchema.parse(shot.fields),
		bag: publicBagSchema.parse(bag.fields),
		equipment: equipment.map(({ fields }) => publicEquipmentSchema.parse(fields)),
		frozenPortion:
			portion_batch_id === null
				? null
				: await findFrozenPortion(database, link.team_id, bag, portion_batch_id),
		hasPhoto: Boolean(shot.fields.photo_path),
		curve: curveBytes ? decodeWeightCurve(curveBytes) : null,
	};
}

export async function findSharedPhoto(database: Database, token: string): Promise<Buffer | undefined> {
	const link = await findActiveLink(database, token);
	return link && readAttachment(database, link.team_id, { table: "shots", id: link.shot_id, slot: "photo" });
}
