import assert from "node:assert/strict";

import { countUnsyncedWork } from "@/app/core/sync/usecases/countUnsyncedWork";
import { openWorkspace } from "@/app/core/team/usecases/openWorkspace";
import { SYNC_LIMITS } from "@/contract/limits";
import { TABLE_NAMES, type TableName } from "@/contract/records";
import { restrictConflicts } from "@/server/sync/conflicts";
import { pullRecords } from "@/server/sync/pullRecords";
import type { TestServer } from "@/test/support/server/testServer";

import { assertExactLostFields, assertNoPhotoVanished } from "./conflictInvariants";
import { DEVICE_COUNT, type History, type Step, type UserActionName } from "./history";
import {
	assertBagWeightsAddUp,
	assertNoDanglingReference,
	assertNoFutureTimestamp,
	assertCurvesEqual,
	assertPhotosEqual,
	assertRecordsEqual,
} from "./invariants";
import { runSteps } from "./runStep";
import { World } from "./World";
import {
	assertNoFalseConflict,
	assertNoPhotoLost,
	assertNoWriteLost,
	assertOnlySavedContent,
} from "./writeInvariants";

const MAX_ROUND_COUNT = 8;
// No history fills a real batch, so no fault would otherwise fall between two batches or two pages.
const SMALL_BATCH_LIMITS = { pushRecordCount: 3, pullRowCount: 3 };
// Nor would a record have more conflicts than a response carries.
const SMALL_CONFLICT_LIMITS = { conflictCount: 1 };

function buildUserStep(deviceIndex: number, name: UserActionName, table: TableName = "shots"): Step {
	return { kind: "user", deviceIndex, name, table, choice: 0, isInvalid: false };
}

function buildSyncStep(deviceIndex: number): Step {
	return { kind: "sync", deviceIndex, faults: [], attachmentFault: "none", concurrentSteps: [] };
}

/** Gives all devices a few records in common, so that even a short history has concurrent edits. */
const SETUP_STEPS = [
	...(["bags", ...TABLE_NAMES] as const).map((table) => buildUserStep(0, "addRecord", table)),
	...Array.from({ length: DEVICE_COUNT }, (_, deviceIndex) => buildSyncStep(deviceIndex)),
];

async function readCheckpoints({ server }: World): Promise<string> {
	return JSON.stringify(
		await server.database.selectFrom("checkpoints").selectAll().orderBy("changed_at").execute(),
	);
}

/** Syncs every workspace of a device without faults, and resolves to the count of changes that remain. */
async function syncAllWorkspaces(world: World, deviceIndex: number): Promise<number> {
	const device = world.devices[deviceIndex]!;
	device.process.remainingOperationCount = Infinity;
	device.freeDisk();
	device.setMetering(false);
	await device.recoverApp();
	for (const team of device.options.teams) {
		// Opening a workspace starts a sync.
		await device.runUseCase(openWorkspace(team));
		await device.recoverApp();
		const { rejectedCount } = device.store.getState().sync;
		await runSteps(world, Array(rejectedCount).fill(buildUserStep(deviceIndex, "discardRejection")));
		await runSteps(world, [buildUserStep(deviceIndex, "resendPhotos")]);
	}
	const { recordCount, photoCount } = await device.store.dispatch(countUnsyncedWork());
	return recordCount + photoCount;
}

async function syncUntilQuiescent(world: World): Promise<void> {
	for (let roundIndex = 0; roundIndex < MAX_ROUND_COUNT; roundIndex++) {
		const checkpoints = await readCheckpoints(world);
		let unsyncedCount = 0;
		for (const deviceIndex of world.devices.keys())
			unsyncedCount += await syncAllWorkspaces(world, deviceIndex);
		if (unsyncedCount === 0 && checkpoints === (await readCheckpoints(world))) return;
	}
	assert.fail(`Changes are still unsynced after ${MAX_ROUND_COUNT} rounds without faults`);
}

async function assertInvariants(world: World): Promise<void> {
	if (world.errors.length > 0) throw world.errors[0];
	for (const [teamId, log] of world.logsByTeamId) {
		const { rows } = await pullRecords(world.server.dependencies, teamId, { tables: TABLE_NAMES.join() });
		const outcome = { teamId, records: rows.sort((left, right) => left.id.localeCompare(right.id)) };
		assertNoDanglingReference(outcome);
		assertNoFutureTimestamp(world, outcome);
		assertOnlySavedContent(log, outcome);
		assertNoWriteLost(log, outcome);
		assertNoFalseConflict(log, outcome);
		assertNoPhotoLost(world, log, outcome);
		assertNoPhotoVanished(log, outcome);
		for (const record of outcome.records) assertExactLostFields(log, record);
		for (const device of world.devices) {
			const isMember = device.options.teams.some(({ id }) => id === teamId);
			const userId = device.options.session.user.id;
			const visibleRecords = outcome.records.map((record) =>
				restrictConflicts(record, userId, { conflicts: "all" }),
			);
			const expectedOutcome = { teamId, records: isMember ? visibleRecords : [] };
			await assertRecordsEqual(device, expectedOutcome);
			await assertBagWeightsAddUp(device, expectedOutcome);
			await assertPhotosEqual(world, device, expectedOutcome);
			await assertCurvesEqual(world, device, expectedOutcome);
		}
	}
}

async function runWithLimits(limits: Record<string, number>, work: () => Promise<void>): Promise<void> {
	const originalLimits = { ...SYNC_LIMITS };
	Object.assign(SYNC_LIMITS, limits);
	try {
		await work();
	} finally {
		Object.assign(SYNC_LIMITS, originalLimits);
	}
}

/** Runs `steps` on new accounts and devices, lets sync finish, and rejects if an invariant does not hold. */
export async function runHistory(server: TestServer, { olderAppTables, steps }: History): Promise<void> {
	const world = new World(server);
	try {
		await world.createDevices(olderAppTables);
		await runSteps(world, SETUP_STEPS);
		const savedTables = (await world.devices[0]!.readRecords()).map(({ table }) => table);
		for (const table of TABLE_NAMES)
			assert(savedTables.includes(table), `The generator of ${table} made no valid record`);
		await runWithLimits(SMALL_CONFLICT_LIMITS, async () => {
			await runWithLimits(SMALL_BATCH_LIMITS, () => runSteps(world, steps));
			for (const device of world.devices) await device.updateApp();
			await syncUntilQuiescent(world);
			await assertInvariants(world);
			// Random steps seldom dismiss another user's conflict.
			if (world.devices[0]!.store.getState().sync.conflictCount === 0) return;
			await runSteps(world, [buildUserStep(0, "dismissConflict")]);
			await syncUntilQuiescent(world);
			await assertInvariants(world);
		});
	} finally {
		await world.dispose();
	}
}
