import type { PushRecord } from "@/contract/api/sync";
import { SYNC_LIMITS } from "@/contract/limits";
import { createTestMember, type TestAccount } from "@/test/support/server/accounts";
import {
	buildBag,
	buildDelete,
	buildEdit,
	pullRecord,
	pushSequentially,
} from "@/test/support/server/syncClient";
import type { TestServer } from "@/test/support/server/testServer";
import { registerServerHooks } from "@/test/support/sync/serverFixture";

let server: TestServer;
let owner: TestAccount;
registerServerHooks((fixture) => ({ server, owner } = fixture));

const bag = buildBag();
const kenyaEdit = buildEdit(bag, 1, { origin: "Kenya" });
const peruEdit = buildEdit(bag, 2, { origin: "Peru" });

/** Pushes `versions` in order, and returns the origin of the stored version and of each losing one. */
async function pushVersions(...versions: PushRecord[]) {
	await pushSequentially(owner, ...versions);
	const { conflicts = [], ...winner } = await pullRecord(owner, bag);
	const [kept, ...lost] = [winner, ...conflicts].map(({ deleted_at, fields }) =>
		deleted_at ? "deleted" : fields.origin,
	);
	return { kept, lost };
}

function omitEditIds({ edit_id: _editId, prior_edit_ids: _priorEditIds, ...record }: PushRecord): PushRecord {
	return record;
}

describe("concurrent edits keep the losing version", () => {
	it("when it arrives first", async () => {
		expect(await pushVersions(bag, kenyaEdit, peruEdit)).toEqual({ kept: "Peru", lost: ["Kenya"] });
	});

	it("when it arrives last", async () => {
		expect(await pushVersions(bag, peruEdit, kenyaEdit)).toEqual({ kept: "Peru", lost: ["Kenya"] });
	});

	it("once, however often both are retried", async () => {
		expect((await pushVersions(bag, peruEdit, kenyaEdit, kenyaEdit, peruEdit)).lost).toEqual(["Kenya"]);
	});

	it("when their timestamps are equal", async () => {
		const tiedEdit = { ...peruEdit, updated_at: kenyaEdit.updated_at };
		expect(await pushVersions(bag, kenyaEdit, tiedEdit)).toEqual({ kept: "Kenya", lost: ["Peru"] });
	});

	it("when the winner's base only shares its timestamp with it", async () => {
		const editOfTwin = buildEdit(buildEdit(bag, 1), 2, { origin: "Peru" });
		expect(await pushVersions(bag, kenyaEdit, editOfTwin)).toEqual({ kept: "Peru", lost: ["Kenya"] });
	});

	it("when a client sends only base_updated_at", async () => {
		const versions = [bag, kenyaEdit, peruEdit, kenyaEdit].map(omitEditIds);
		expect(await pushVersions(...versions)).toEqual({ kept: "Peru", lost: ["Kenya"] });
	});

	it("when it loses to a delete", async () => {
		expect(await pushVersions(bag, buildDelete(bag, 2), kenyaEdit)).toEqual({
			kept: "deleted",
			lost: ["Kenya"],
		});
	});

	it("when it is a delete", async () => {
		expect(await pushVersions(bag, buildDelete(bag, 1), peruEdit)).toEqual({
			kept: "Peru",
			lost: ["deleted"],
		});
	});

	it("of each device when three edit", async () => {
		expect((await pushVersions(bag, kenyaEdit, peruEdit, buildEdit(bag, 3))).lost).toEqual(["Kenya", "Peru"]);
	});

	it("when a device sends it back to a restored server", async () => {
		const resentRecord = { ...peruEdit, conflicts: [{ ...kenyaEdit, edit_id: kenyaEdit.edit_id! }] };
		expect(await pushVersions(bag, resentRecord)).toEqual({ kept: "Peru", lost: ["Kenya"] });
	});
});

describe("no conflict arises from", () => {
	const nextEdit = buildEdit(kenyaEdit, 3, { origin: "Peru" });
	const importedBag = { ...bag, updated_at: "2000-01-01T00:00:00.000Z" };
	const editOfImport = { ...peruEdit, base_updated_at: null };

	it.each([
		["consecutive edits", [bag, kenyaEdit, nextEdit]],
		["consecutive edits without edit ids", [bag, kenyaEdit, nextEdit].map(omitEditIds)],
		["an edit after a lost response", [bag, kenyaEdit, { ...nextEdit, base_updated_at: bag.updated_at }]],
		["a late retry under another device's edit", [bag, kenyaEdit, nextEdit, kenyaEdit]],
		["two equal edits", [bag, buildEdit(bag, 1, { origin: "Peru" }), peruEdit]],
		["an import after another device's edit of it", [editOfImport, importedBag]],
		["an edit of an import that another device synced first", [importedBag, editOfImport]],
		["old and new versions that are sent to a restored server", [bag, nextEdit, kenyaEdit, bag]],
	])("%s", async (_name, versions) => {
		expect(await pushVersions(...versions)).toEqual({ kept: "Peru", lost: [] });
	});

	it("more offline edits than a version can list", async () => {
		let edit = nextEdit;
		for (let index = 0; index < SYNC_LIMITS.priorEditCount; index++) edit = buildEdit(edit, 4 + index);
		const prior_edit_ids = edit.prior_edit_ids?.slice(-SYNC_LIMITS.priorEditCount);
		const lastEdit = { ...edit, prior_edit_ids, base_updated_at: kenyaEdit.updated_at };
		expect((await pushVersions(bag, kenyaEdit, lastEdit)).lost).toEqual([]);
	});

	it("two deletes", async () => {
		expect(await pushVersions(bag, buildDelete(bag, 1), buildDelete(bag, 2))).toEqual({
			kept: "deleted",
			lost: [],
		});
	});
});

describe("a dismissed version", () => {
	const dismissal = { ...peruEdit, resolved_edit_ids: [kenyaEdit.edit_id!] };

	it("is dropped", async () => {
		expect((await pushVersions(bag, peruEdit, kenyaEdit, dismissal)).lost).toEqual([]);
	});

	it("does not return with a late retry", async () => {
		expect((await pushVersions(bag, peruEdit, kenyaEdit, dismissal, kenyaEdit)).lost).toEqual([]);
	});

	it("does not return from a device that still lists it", async () => {
		await pushVersions(bag, peruEdit, kenyaEdit);
		const staleRecord = await pullRecord(owner, bag);
		expect((await pushVersions(dismissal, buildEdit(staleRecord, 3))).lost).toEqual([]);
	});
});

describe("after the owner's dismissal", () => {
	const dismissal = { ...peruEdit, resolved_edit_ids: [kenyaEdit.edit_id!] };
	let member: TestAccount;
	beforeEach(async () => {
		member = await createTestMember(server, owner);
	});

	it("a conflict with no known editor stays for each other member", async () => {
		await pushVersions(
			bag,
			{ ...peruEdit, conflicts: [{ ...kenyaEdit, edit_id: kenyaEdit.edit_id! }] },
			dismissal,
		);
		expect((await pullRecord(member, bag)).conflicts).toHaveLength(1);
	});

	it("a former member's conflict is dropped", async () => {
		await pushSequentially(member, bag, kenyaEdit);
		await owner.request("DELETE", `/team/members/${member.userId}`);
		await pushVersions(peruEdit, dismissal);
		expect((await pullRecord(await createTestMember(server, owner), bag)).conflicts).toBeUndefined();
	});
});
