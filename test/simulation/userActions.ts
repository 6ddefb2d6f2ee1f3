import { dismissConflict, restoreConflict } from "@/app/core/sync/usecases/resolveConflict";
import { type RecordContent } from "@/contract/records";
import { listParentKeys } from "@/contract/references";
import {
	buildBagFields,
	buildEquipmentFields,
	buildSetupFields,
	buildShotFields,
} from "@/test/support/recordFields";
import { drawJpeg } from "@/test/support/sync/drawJpeg";

import type { UserActionName } from "./history";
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

export const USER_ACTIONS: Record<UserActionName, (user: SimulatedUser) => Promise<void>> = {
	addBag: (user) => user.createRecord("bags", buildBagFields({ notes: user.createText() })),

	addEquipment: (user) => user.createRecord("equipment", buildEquipmentFields({ notes: user.createText() })),

	addSetup: (user) =>
		user.createRecord(
			"setups",
			buildSetupFields({ name: user.createText(), grinder_id: user.chooseId("equipment") }),
		),

	async addShot(user) {
		const [bagId, setupId, equipmentId] = [
			user.chooseId("bags"),
			user.chooseId("setups"),
			user.chooseId("equipment"),
		];
		if (!bagId) return;
		const hasSetup = user.step.choice >= 30;
		const setupFields = hasSetup
			? { setup_id: setupId, equipment_ids: equipmentId ? [equipmentId] : [] }
			: {};
		await user.createRecord(
			"shots",
			buildShotFields(bagId, {
				...setupFields,
				notes: user.createText(),
				author_id: user.device.options.session.user.id,
			}),
		);
	},

	async editShot(user) {
		const bagId = user.chooseId("bags");
		const dose_g = 15 + user.step.choice / 10;
		if (bagId) await user.editRecord("shots", { notes: user.createText(), dose_g, bag_id: bagId });
	},

	editBag: (user) => user.editRecord("bags", { notes: user.createText(), adjustment_g: user.step.choice }),

	editEquipment: (user) =>
		user.editRecord("equipment", {
			notes: user.createText(),
			retired_at: user.chooseItem([null, "2026-03-01T00:00:00.000Z"]),
		}),

	editSetup: (user) =>
		user.editRecord("setups", { name: user.createText(), grinder_id: user.chooseId("equipment") }),

	async deleteShot(user) {
		const shot = user.chooseItem(user.listLiveRecords("shots"));
		if (shot) await user.deleteRecord(shot);
	},

	async deleteUnusedRecord(user) {
		const usedIds = user
			.listLiveRecords("shots", "setups")
			.flatMap(listParentKeys)
			.map(({ id }) => id);
		const parents = user.listLiveRecords("bags", "setups", "equipment");
		const record = user.chooseItem(parents.filter(({ id }) => !usedIds.includes(id)));
		if (record) await user.deleteRecord(record);
	},

	async deleteBagWithShots(user) {
		const bag = user.chooseItem(user.listLiveRecords("bags"));
		if (!bag) return;
		const shots = user.listLiveRecords("shots").filter(({ fields }) => fields.bag_id === bag.id);
		for (const record of [...shots, bag]) await user.deleteRecord(record);
	},

	setPhoto: async (user) => user.setPhoto(await drawJpeg(8 + user.step.choice)),

	removePhoto: (user) => user.setPhoto(null),

	openPhoto: (user) => user.openPhoto(),

	resendPhotos: (user) => user.resendAttachments(),

	async importFile(user) {
		for (const record of IMPORTED_RECORDS) {
			await user.saveRecord(record, async ({ transaction }, previous) => {
				if (!previous) await transaction.putRecords([{ ...record, ...IMPORTED_STATE }]);
			});
		}
	},

	restoreConflict: (user) => user.resolveConflict(restoreConflict),

	dismissConflict: (user) => user.resolveConflict(dismissConflict),

	discardRejection: (user) => user.discardRejection(),
};
