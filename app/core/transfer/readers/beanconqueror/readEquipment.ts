import type { EquipmentKind } from "@/contract/equipment";

import { createIdDisambiguator } from "../../derivedIds";
import type { ImportBatch } from "../../ImportBatch";
import type { EquipmentReference } from "../../log/log.model";
import { type Backup, deriveRecordId, getCreatedAt, type Item } from "./beanconquerorSchema";

export const ESPRESSO_STYLE = "ESPRESSO";

const BASKET_NAME = /basket|sieb\b|\b(vst|pullman|ridgeless)\b|\d ?g\b/i;

type EquipmentItem = Item & EquipmentReference & { isImplied: boolean };

/** A method that is not known to be espresso is implied, so it is added only with a shot that uses it. */
export function listEquipment(backup: Backup): EquipmentItem[] {
	const disambiguateId = createIdDisambiguator();
	const buildItem = (item: Item, kind: EquipmentKind, isImplied: boolean): EquipmentItem => ({
		...item,
		id: disambiguateId(deriveRecordId("equipment", item)),
		kind,
		isImplied,
	});
	const grinders = backup.MILL.map((mill) => buildItem(mill, "grinder", false));
	const machinesAndTools = backup.PREPARATION.flatMap((preparation) => {
		const isImplied = preparation.style_type !== ESPRESSO_STYLE;
		return [
			buildItem(preparation, "machine", isImplied),
			...preparation.tools.map((tool) =>
				buildItem(tool, BASKET_NAME.test(tool.name) ? "basket" : "accessory", isImplied),
			),
		];
	});
	return [...grinders, ...machinesAndTools];
}

export function readEquipment(items: EquipmentItem[], batch: ImportBatch): void {
	const { currentTimestamp } = batch.context;
	for (const item of items) {
		const fields = {
			kind: item.kind,
			model: item.name,
			notes: item.note || null,
			retired_at: item.finished || item.archived ? currentTimestamp : null,
			created_at: getCreatedAt(item) ?? currentTimestamp,
		};
		const row = { label: `Equipment “${item.name}”`, cells: [] };
		batch.addRecord({ table: "equipment", id: item.id, fields, row, isImplied: item.isImplied });
	}
}
