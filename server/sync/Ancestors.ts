import type { MissingParent, ServerRecord } from "@/contract/api/sync";
import { formatRecordKey, indexByRecordKey } from "@/contract/records";
import { listParentKeys, listParentKeysByRule, unlinkParents } from "@/contract/references";
import { isPurged, undeleteRecord } from "@/contract/versions";

import type { TeamWriter } from "./writeTeam";

function openBag(bag: ServerRecord, firstShot: ServerRecord): ServerRecord {
	const { status, opened_at } = bag.fields;
	if (status !== "unopened" && opened_at !== null) return bag;
	const changes = {
		status: status === "unopened" ? "open" : status,
		opened_at: opened_at ?? firstShot.fields.pulled_at,
	};
	return { ...bag, fields: { ...bag.fields, ...changes } };
}

/** The stored records that a set of live records depends on, directly or through a deleted parent. */
export class Ancestors {
	private readonly changedRecords = new Map<string, ServerRecord>();

	private constructor(private readonly records: Map<string, ServerRecord>) {}

	static async loadAncestors(writer: TeamWriter, children: ServerRecord[]): Promise<Ancestors> {
		const parents = await writer.findRecords(children.flatMap(listParentKeys));
		const deletedParents = parents.filter((parent) => parent.deleted_at !== null && !isPurged(parent));
		const grandparents = await writer.findRecords(deletedParents.flatMap(listParentKeys));
		return new Ancestors(indexByRecordKey([...parents, ...grandparents]));
	}

	/** Lists the records that `child` needs and that are unknown or purged. It needs none that it can be unlinked from. */
	listMissingParents(child: ServerRecord): MissingParent[] {
		return listParentKeys(child).flatMap(({ reference: { onDelete }, ...key }) => {
			if (onDelete === "unlink") return [];
			const parent = this.records.get(formatRecordKey(key));
			if (!parent) return [key];
			if (isPurged(parent)) return [{ ...key, updated_at: parent.updated_at, edit_id: parent.edit_id }];
			return onDelete === "restrict" && parent.deleted_at !== null ? this.listMissingParents(parent) : [];
		});
	}

	/** A link to an unknown parent stays: after a restore, another device can still send that parent. */
	unlinkPurgedParents(child: ServerRecord): ServerRecord {
		const purgedKeys = listParentKeysByRule(child, "unlink").filter((key) => {
			const parent = this.records.get(formatRecordKey(key));
			return parent !== undefined && isPurged(parent);
		});
		return unlinkParents(child, purgedKeys);
	}

	/** Undeletes the parents whose deletion `child` restricts, and opens the bag of a shot. */
	markParentsUsed(child: ServerRecord): void {
		for (const key of listParentKeysByRule(child, "restrict").map(formatRecordKey)) {
			const storedParent = this.records.get(key);
			if (!storedParent) throw new Error(`Parent ${key} of ${formatRecordKey(child)} is not stored`);
			let parent = storedParent;
			if (parent.deleted_at !== null) {
				parent = undeleteRecord(parent);
				this.markParentsUsed(parent);
			}
			if (parent.table === "bags" && child.table === "shots") parent = openBag(parent, child);
			if (parent === storedParent) continue;
			this.records.set(key, parent);
			this.changedRecords.set(key, parent);
		}
	}

	listChangedRecords(): ServerRecord[] {
		return [...this.changedRecords.values()];
	}
}
