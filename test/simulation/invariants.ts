import assert from "node:assert/strict";

import type { ServerRecord } from "@/contract/api/sync";
import { FIELD_NAMES } from "@/contract/records";
import { listParentKeys } from "@/contract/references";
import { isClockAhead, isPurged } from "@/contract/versions";
import { buildAttachmentPath } from "@/server/attachments/paths";
import { readAttachment } from "@/server/attachments/readAttachments";

import type { SimulatedDevice } from "./SimulatedDevice";
import type { World } from "./World";
import { PHOTO_TABLES } from "./WriteLog";

export interface TeamOutcome {
	teamId: string;
	/** The server's records, ordered by id. */
	records: ServerRecord[];
}

function listLiveRecords({ records }: TeamOutcome, table?: ServerRecord["table"]) {
	return records.filter((record) => record.deleted_at === null && (!table || record.table === table));
}

function serializeRecord({
	id,
	table,
	fields,
	updated_at,
	deleted_at,
	conflicts = [],
}: ServerRecord): string {
	// Each side purges a tombstone's fields in its own time.
	const values = deleted_at === null ? FIELD_NAMES[table].map((name) => fields[name]) : [];
	return JSON.stringify([id, table, updated_at, deleted_at, conflicts.map(({ edit_id }) => edit_id), values]);
}

/** Only a restricting reference needs a live parent. Any other may lead to a tombstone, until the purge. */
export function assertNoDanglingReference(outcome: TeamOutcome): void {
	for (const { table, id, reference } of listLiveRecords(outcome).flatMap(listParentKeys)) {
		const parent = outcome.records.find((record) => record.id === id);
		// A link can be accepted before its parent, which the user may then discard.
		if (!parent && reference.onDelete === "unlink") continue;
		const isValid =
			parent && (reference.onDelete === "restrict" ? parent.deleted_at === null : !isPurged(parent));
		assert(isValid, `The reference to ${table} ${id} dangles`);
	}
}

export function assertNoFutureTimestamp({ timeMs }: World, { records }: TeamOutcome): void {
	for (const { id, updated_at } of records) {
		assert(!isClockAhead(updated_at, timeMs), `Record ${id} would win over every edit until ${updated_at}`);
	}
}

export async function assertRecordsEqual(device: SimulatedDevice, { teamId, records }: TeamOutcome) {
	const deviceRecords = await device.readRecords(teamId);
	assert.equal(deviceRecords.map(serializeRecord).join("\n"), records.map(serializeRecord).join("\n"));
}

export async function assertBagWeightsAddUp({ gateways, options }: SimulatedDevice, outcome: TeamOutcome) {
	const scope = { accountId: options.session.user.id, teamId: outcome.teamId };
	for (const { id, fields } of listLiveRecords(outcome, "bags")) {
		const shots = listLiveRecords(outcome, "shots").filter((shot) => shot.fields.bag_id === id);
		const dosedGrams = shots.reduce((sum, shot) => sum + Number(shot.fields.dose_g), 0);
		const uses = listLiveRecords(outcome, "coffee_uses").filter((use) => use.fields.bag_id === id);
		const usedGrams = uses.reduce((sum, use) => sum + Number(use.fields.amount_g), 0);
		const expectedGrams = Math.max(
			0,
			Number(fields.weight_g) + Number(fields.adjustment_g) - dosedGrams - usedGrams,
		);
		const bag = await gateways.bags.findBag(scope, id);
		assert.equal(bag?.remainingGrams.toFixed(1), expectedGrams.toFixed(1), `Bag ${id} has the wrong weight`);

		const batches = listLiveRecords(outcome, "portion_batches").filter((batch) => batch.fields.bag_id === id);
		assert.equal(bag.portionBatches.length, batches.length, `Bag ${id} has the wrong frozen batches`);
		for (const batch of bag.portionBatches) {
			// Each simulated use takes one portion.
			const expectedCount = [...shots, ...uses].filter(
				(record) => record.fields.portion_batch_id === batch.id,
			).length;
			assert.equal(batch.takenCount, expectedCount, `Batch ${batch.id} has the wrong portion count`);
		}
	}
}

export async function assertPhotosEqual(
	{ server }: World,
	{ gateways, options }: SimulatedDevice,
	outcome: TeamOutcome,
) {
	const scope = { accountId: options.session.user.id, teamId: outcome.teamId };
	for (const { table, id, fields } of PHOTO_TABLES.flatMap((name) => listLiveRecords(outcome, name))) {
		const key = { table, id, slot: "photo" } as const;
		const [photo] = await gateways.journal.runTransaction(scope, (transaction) =>
			transaction.findAttachments([key]),
		);
		assert.equal(photo?.path ?? null, fields.photo_path, `Record ${id} has the wrong photo`);

		const serverJpeg = await readAttachment(server.database, scope.teamId, key);
		const deviceJpeg =
			photo?.fileName && (await gateways.attachmentFiles.readFile(scope.accountId, photo.fileName));
		assert.equal(Boolean(deviceJpeg), Boolean(serverJpeg), `Only one side has a photo file for record ${id}`);
		if (!deviceJpeg || !serverJpeg) continue;
		const isSamePhoto =
			serverJpeg.equals(deviceJpeg) || fields.photo_path === buildAttachmentPath(key, deviceJpeg);
		assert(isSamePhoto, `The photo file of record ${id} is neither the upload nor the download`);

		const serverThumbnail = await readAttachment(server.database, scope.teamId, key, "thumb");
		const deviceThumbnail = await gateways.attachmentFiles.readFile(
			scope.accountId,
			photo.thumbnailFileName ?? "",
		);
		assert(
			deviceThumbnail && serverThumbnail?.equals(deviceThumbnail),
			`Record ${id} has the wrong thumbnail`,
		);
	}
}

export async function assertCurvesEqual(
	{ server }: World,
	{ gateways, options }: SimulatedDevice,
	outcome: TeamOutcome,
) {
	const scope = { accountId: options.session.user.id, teamId: outcome.teamId };
	for (const { id } of listLiveRecords(outcome, "shots")) {
		const key = { table: "shots", id, slot: "curve" } as const;
		const [curve] = await gateways.journal.runTransaction(scope, (transaction) =>
			transaction.findAttachments([key]),
		);
		const deviceBytes = curve?.fileName
			? await gateways.attachmentFiles.readFile(scope.accountId, curve.fileName)
			: null;
		const serverBytes = await readAttachment(server.database, scope.teamId, key);
		assert.deepEqual([...(deviceBytes ?? [])], [...(serverBytes ?? [])], `Shot ${id} has the wrong curve`);
	}
}
