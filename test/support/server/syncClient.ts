import { randomUUID } from "node:crypto";

import {
	pullResponseSchema,
	type PushRecord,
	pushResponseSchema,
	type ServerRecord,
	type SyncQuery,
} from "@/contract/api/sync";
import type { FieldsByTable, TableName } from "@/contract/records";

import { buildBagFields, buildEquipmentFields, buildSetupFields, buildShotFields } from "../recordFields";
import type { TestAccount } from "./accounts";

const FIRST_VERSION_TIME_MS = Date.now() - 24 * 60 * 60 * 1000;

/** A timestamp of yesterday, `minute` minutes after that of a record's first version. */
export function buildTimestamp(minute: number): string {
	return new Date(FIRST_VERSION_TIME_MS + minute * 60_000).toISOString();
}

function buildRecord(table: TableName, fields: PushRecord["fields"]): PushRecord {
	return { id: randomUUID(), table, fields, updated_at: buildTimestamp(0), deleted_at: null };
}

export function buildBag(overrides?: Partial<FieldsByTable["bags"]>) {
	return buildRecord("bags", buildBagFields(overrides));
}

/** `bag` as the server returns it to a request that names no tables. */
export function buildReturnedBag(bag: PushRecord): PushRecord {
	const serverFields = {
		photo_path: null,
		photo_updated_at: null,
		deducted_shot_ids: null,
		deducted_doses_g: null,
	};
	return { ...bag, fields: { ...bag.fields, ...serverFields } };
}

export function buildShot(bag: { id: string }, overrides?: Partial<FieldsByTable["shots"]>) {
	return buildRecord("shots", buildShotFields(bag.id, overrides));
}

export function buildEquipment(overrides?: Partial<FieldsByTable["equipment"]>) {
	return buildRecord("equipment", buildEquipmentFields(overrides));
}

export function buildSetup(overrides?: Partial<FieldsByTable["setups"]>) {
	return buildRecord("setups", buildSetupFields(overrides));
}

/** An edit that a device made from the acknowledged version `base`. */
export function buildEdit(base: PushRecord, minute: number, changes: PushRecord["fields"] = {}): PushRecord {
	return {
		...base,
		fields: { ...base.fields, ...changes },
		updated_at: buildTimestamp(minute),
		base_updated_at: base.updated_at,
		edit_id: randomUUID(),
		prior_edit_ids: base.edit_id ? [...(base.prior_edit_ids ?? []), base.edit_id] : [],
	};
}

export function buildDelete(base: PushRecord, minute: number): PushRecord {
	return { ...buildEdit(base, minute), deleted_at: buildTimestamp(minute) };
}

export async function pushRecords(account: TestAccount, records: unknown[], query: SyncQuery = {}) {
	const response = await account.request("POST", `/sync/push?${new URLSearchParams(query)}`, records);
	if (response.statusCode !== 200) throw new Error(`Push returned ${response.statusCode}: ${response.body}`);
	return pushResponseSchema.parse(response.json());
}

/** Pushes each record in a request of its own. */
export async function pushSequentially(account: TestAccount, ...records: PushRecord[]) {
	for (const record of records) await pushRecords(account, [record]);
}

export async function pullPage(account: TestAccount, query: SyncQuery = {}) {
	const response = await account.request("GET", `/sync/pull?${new URLSearchParams(query)}`);
	if (response.statusCode !== 200) throw new Error(`Pull returned ${response.statusCode}: ${response.body}`);
	return pullResponseSchema.parse(response.json());
}

export async function pullAllRecords(account: TestAccount, query: SyncQuery = {}): Promise<ServerRecord[]> {
	const { rows, cursor, has_more } = await pullPage(account, query);
	return has_more ? [...rows, ...(await pullAllRecords(account, { since: cursor }))] : rows;
}

export async function pullRecord(account: TestAccount, { id }: { id: string }): Promise<ServerRecord> {
	const record = (await pullAllRecords(account)).find((row) => row.id === id);
	if (!record) throw new Error(`The server has no record with id ${id}`);
	return record;
}
