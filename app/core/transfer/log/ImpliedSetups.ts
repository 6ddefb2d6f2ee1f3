import { type EquipmentKind, formatEquipmentName } from "@/contract/equipment";
import { TEXT_LIMITS } from "@/contract/limits";
import { listSetupEquipmentIds } from "@/contract/setup";
import type { ShotFields } from "@/contract/shot";

import { deriveId } from "../derivedIds";
import { parseListCell } from "../files/csvText";
import type { ImportBatch } from "../ImportBatch";
import type { CellReader, EquipmentReference, LogRow } from "./log.model";

function buildEquipmentKey(kind: EquipmentKind, name: string): string {
	return `${kind}/${name.toLowerCase()}`;
}

/** A named setup is identified by its name, and an unnamed one by its equipment. */
function buildSetupKey(name: string, equipmentIds: string[]): string {
	return name.toLowerCase() || [...equipmentIds].sort().join();
}

function assignSlots(items: EquipmentReference[]) {
	const findId = (kind: EquipmentKind) => items.find((item) => item.kind === kind)?.id ?? null;
	const slots = { grinder_id: findId("grinder"), basket_id: findId("basket"), machine_id: findId("machine") };
	const otherIds = items.map((item) => item.id).filter((id) => !Object.values(slots).includes(id));
	return { ...slots, accessory_ids: [...new Set(otherIds)] };
}

/** Infers equipment from a log's names, and one setup for each combination. It reuses the journal's own. */
export class ImpliedSetups {
	private readonly equipmentIdsByKey = new Map<string, string>();
	private readonly setupIdsByKey = new Map<string, string>();

	constructor(
		private readonly batch: ImportBatch,
		private readonly readCell: CellReader,
	) {
		for (const item of batch.context.existingEquipment) {
			this.equipmentIdsByKey.set(buildEquipmentKey(item.kind, formatEquipmentName(item)), item.id);
		}
		for (const setup of batch.context.existingSetups) {
			this.setupIdsByKey.set(buildSetupKey(setup.name, []), setup.id);
			this.setupIdsByKey.set(buildSetupKey("", listSetupEquipmentIds(setup)), setup.id);
		}
	}

	resolveLinks(row: LogRow): Pick<ShotFields, "setup_id" | "equipment_ids"> {
		const items = row.equipment ?? this.readEquipment(row);
		const name = this.readCell(row, "setup");
		if (items.length === 0 && name === "") return { setup_id: null, equipment_ids: [] };

		const slots = assignSlots(items);
		const equipmentIds = listSetupEquipmentIds(slots);
		const key = buildSetupKey(name, equipmentIds);
		let id = this.setupIdsByKey.get(key);
		if (!id) {
			id = deriveId("setup", key);
			this.setupIdsByKey.set(key, id);
			const defaultName = items
				.map((item) => item.name)
				.join(" + ")
				.slice(0, TEXT_LIMITS.name);
			const fields = { ...slots, name: name || defaultName, created_at: this.batch.context.currentTimestamp };
			this.batch.addRecord({ table: "setups", id, fields, row: buildPartRow(row, "setup"), isImplied: true });
		}
		return { setup_id: id, equipment_ids: equipmentIds };
	}

	private readEquipment(row: LogRow): EquipmentReference[] {
		const slotKinds = (["grinder", "basket", "machine"] as const).filter((kind) => this.readCell(row, kind));
		return [
			...slotKinds.map((kind) => this.resolveItem(row, kind, this.readCell(row, kind))),
			...parseListCell(this.readCell(row, "accessories")).map((name) =>
				this.resolveItem(row, "accessory", name),
			),
		];
	}

	private resolveItem(row: LogRow, kind: EquipmentKind, name: string): EquipmentReference {
		const key = buildEquipmentKey(kind, name);
		let id = this.equipmentIdsByKey.get(key);
		if (!id) {
			id = deriveId("equipment", key);
			this.equipmentIdsByKey.set(key, id);
			const fields = { kind, model: name, created_at: this.batch.context.currentTimestamp };
			this.batch.addRecord({ table: "equipment", id, fields, row: buildPartRow(row, kind), isImplied: true });
		}
		return { id, kind, name };
	}
}

/** Has no cells, because the row's shot is imported even when its setup or equipment is rejected. */
function buildPartRow(row: LogRow, partName: string) {
	return { label: `${row.label}, ${partName}`, cells: [] };
}
