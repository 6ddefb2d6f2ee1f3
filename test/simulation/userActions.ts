import { dismissConflict, restoreConflict } from "@/app/core/sync/usecases/resolveConflict";
import { type RecordContent, type RecordFields, TABLE_NAMES, type TableName } from "@/contract/records";
import { isParentTable, listParentKeysByRule, REFERENCES_BY_CHILD } from "@/contract/references";
import { buildBagFields, buildShotFields } from "@/test/support/recordFields";
import { drawJpeg } from "@/test/support/sync/drawJpeg";

import type { UserActionName } from "./history";
import { RECORD_GENERATORS } from "./recordGenerators";
import type { SimulatedUser } from "./SimulatedUser";

// Every device and both teams import the same file, so its ids are fixed.
const IMPORTED_BAG_ID = "ffffffff-0000-4000-8000-000000000001";
const IMPORTED_RECORDS: RecordContent[] = [
	{ table: "bags", id: IMPORTED_BAG_ID, fields: buildBagFields() },
	{ table: "shots", id: "ffffffff-0000-4000-8000-000000000002", fields: buildShotFields(IMPORTED_BAG_ID) },
];
const IMPORTED_STATE = {
	updated_at: "2000-01-01T00:00:00.000Z",
	deleted_at: null,
	syncStatus: "pending",
	baseUpdatedAt: null,
	serverVersion: null,
	rejectionReason: null,
} as const;

/** A new marker, the required references, and in half the steps the optional ones. */
function buildCommonFields(user: SimulatedUser): RecordFields {
	const { table, choice } = user.step;
	const fields: RecordFields = { [RECORD_GENERATORS[table].markerField]: user.createMarker() };
	for (const { fieldName, parentTable, isList, isRequired } of REFERENCES_BY_CHILD[table]) {
		const parentId = user.chooseId(parentTable);
		if (parentId && (isRequired || choice >= 30)) fields[fieldName] = isList ? [parentId] : parentId;
	}
	return fields;
}

async function deleteUnusedRecord(user: SimulatedUser, tables: TableName[]): Promise<void> {
	const usedIds = user
		.listLiveRecords(...TABLE_NAMES)
		.flatMap((record) => listParentKeysByRule(record, "restrict"))
		.map(({ id }) => id);
	const record = user.chooseItem(user.listLiveRecords(...tables).filter(({ id }) => !usedIds.includes(id)));
	if (record) await user.deleteRecord(record);
}

export const USER_ACTIONS: Record<UserActionName, (user: SimulatedUser) => Promise<void>> = {
	async addRecord(user) {
		const { table, choice } = user.step;
		if (!user.device.knownTables.includes(table)) return;
		const userId = user.device.options.session.user.id;
		const fields = {
			...RECORD_GENERATORS[table].buildFields({ choice, userId }),
			...buildCommonFields(user),
		};
		const id = user.device.gateways.ids.createId();
		await user.saveRecord({ table, id }, (writer) => writer.createRecord(table, id, fields));
	},

	async editRecord(user) {
		const { table, choice } = user.step;
		const changes = { ...RECORD_GENERATORS[table].buildChanges(choice), ...buildCommonFields(user) };
		const id = user.chooseId(table);
		if (id) await user.saveRecord({ table, id }, (writer) => writer.updateRecord(table, id, changes));
	},

	deleteRecord: (user) => deleteUnusedRecord(user, [user.step.table]),

	deleteUnusedParent: (user) => deleteUnusedRecord(user, TABLE_NAMES.filter(isParentTable)),

	async deleteBagWithShots(user) {
		const bag = user.chooseItem(user.listLiveRecords("bags"));
		if (!bag) return;
		const shots = user.listLiveRecords("shots").filter(({ fields }) => fields.bag_id === bag.id);
		for (const record of [...shots, bag]) await user.deleteRecord(record);
	},

	setPhoto: async (user) => user.setPhoto(await drawJpeg(8 + user.step.choice)),

	removePhoto: (user) => user.setPhoto(null),

	openPhoto: (user) => user.openPhoto(),

	setCurve: (user) => user.setCurve({ hz: 5, weights_dg: [0, 1 + (user.step.choice % 1000)] }),
	resendPhotos: (user) => user.resendAttachments(),

	async importFile(user) {
		for (const record of IMPORTED_RECORDS.filter(({ table }) => user.device.knownTables.includes(table))) {
			await user.saveRecord(record, async ({ transaction }, previous) => {
				if (!previous) await transaction.putRecords([{ ...record, ...IMPORTED_STATE }]);
			});
		}
	},

	restoreConflict: (user) => user.resolveConflict(restoreConflict),

	dismissConflict: (user) => user.resolveConflict(dismissConflict),

	discardRejection: (user) => user.discardRejection(),
};
