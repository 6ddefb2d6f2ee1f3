import { milliseconds } from "date-fns/milliseconds";

import { signOut } from "@/app/core/account/usecases/signOut";
import { countUnsyncedWork } from "@/app/core/sync/usecases/countUnsyncedWork";
import { syncNow } from "@/app/core/sync/usecases/syncNow";
import { openWorkspace } from "@/app/core/team/usecases/openWorkspace";
import type { ServerRecord } from "@/contract/api/sync";
import { TABLE_NAMES } from "@/contract/records";
import { purgeTombstones } from "@/server/sync/purgeTombstones";
import { findRecords } from "@/server/sync/recordRows";

import type { DeviceEventName, ServerEventName, Step, SyncStep, UserStep } from "./history";
import type { SimulatedDevice } from "./SimulatedDevice";
import { SimulatedUser } from "./SimulatedUser";
import { USER_ACTIONS } from "./userActions";
import type { World } from "./World";

const DAY_MS = milliseconds({ days: 1 });

function listConflictIds(records: ServerRecord[]): string[] {
	return records.flatMap(({ conflicts = [] }) => conflicts.map(({ edit_id }) => edit_id));
}

async function logServerOnlyConflicts({ server, devices, logsByTeamId }: World): Promise<void> {
	for (const [teamId, log] of logsByTeamId) {
		const deviceRecords = await Promise.all(devices.map((device) => device.readRecords(teamId)));
		const heldIds = listConflictIds(deviceRecords.flat());
		const recordIds = [...log.writes.values()].map(({ recordId }) => recordId);
		for (const table of TABLE_NAMES) {
			const storedIds = listConflictIds(await findRecords(server.database, teamId, table, recordIds));
			for (const editId of storedIds) if (!heldIds.includes(editId)) log.rolledBackIds.add(editId);
		}
	}
}

const SERVER_EVENTS: Record<ServerEventName, (world: World) => unknown> = {
	takeBackup: (world) => world.takeBackup(),
	expireAccessTokens: (world) => (world.timeMs += milliseconds({ minutes: 20 })),
	endSessions: ({ server }) => server.database.deleteFrom("sessions").execute(),

	async restoreBackup(world) {
		world.timeMs += milliseconds({ minutes: 1 });
		await logServerOnlyConflicts(world);
		await world.restoreBackup();
		for (const [teamId, log] of world.logsByTeamId) {
			const heldPaths = await Promise.all(world.devices.map((device) => device.listHeldPhotoPaths(teamId)));
			log.addRestore(heldPaths.flat());
		}
		await SERVER_EVENTS.endSessions(world);
	},

	async deliverDelayedRequests({ devices }) {
		for (const device of devices) await device.options.network.deliverDelayedRequests();
	},

	async skip31Days(world) {
		world.timeMs += 31 * DAY_MS;
		await purgeTombstones(world.server.dependencies);
	},
};

const DEVICE_EVENTS: Record<DeviceEventName, (device: SimulatedDevice, world: World) => unknown> = {
	restartApp: (device) => device.process.killProcess(),
	setClockAhead: (device) => (device.clockErrorMs = DAY_MS),
	setClockBehind: (device) => (device.clockErrorMs = -DAY_MS),
	correctClock: (device) => (device.clockErrorMs = 0),
	toggleMetering: (device) => device.setMetering(!device.isMetered),
	fillDisk: (device) => device.fillDisk(),

	async updateApp(device, world) {
		if (!world.syncingDevices.has(device)) await device.updateApp();
	},

	async switchWorkspace(device) {
		const otherTeam = device.options.teams.find(({ id }) => id !== device.teamId);
		if (otherTeam) await device.runUseCase(openWorkspace(otherTeam));
	},

	/** A sign-out erases the device's copy, so the user syncs first and no later restore goes back past it. */
	async signOutAndIn(device, world) {
		if (world.syncingDevices.size > 0) return;
		await device.runUseCase(async (dispatch) => {
			for (const team of device.options.teams) {
				await dispatch(openWorkspace(team));
				await dispatch(syncNow());
			}
			const { recordCount, photoCount } = await dispatch(countUnsyncedWork());
			if (recordCount + photoCount > 0) return;
			await world.takeBackup();
			await dispatch(signOut());
		});
	},
};

async function runUserStep(world: World, device: SimulatedDevice, step: UserStep): Promise<void> {
	const log = world.logsByTeamId.get(device.teamId)!;
	await USER_ACTIONS[step.name](new SimulatedUser(device, await device.readRecords(), log, step));
}

async function runSyncStep(world: World, device: SimulatedDevice, step: SyncStep): Promise<void> {
	if (world.syncingDevices.has(device)) {
		// Not awaited: it queues behind the sync whose response this step delays.
		device.runUseCase(syncNow()).catch((error) => world.errors.push(error));
		return;
	}
	const { network } = device.options;
	network.faults = [...step.faults];
	network.attachmentFault = step.attachmentFault;
	network.onLateResponse = () =>
		runSteps(world, step.concurrentSteps).catch((error) => void world.errors.push(error));
	world.syncingDevices.add(device);
	await device.runUseCase(syncNow());
	await device.process.waitUntilIdle();
	world.syncingDevices.delete(device);
	network.faults = [];
	network.attachmentFault = "none";
}

async function runStep(world: World, step: Step): Promise<unknown> {
	if (step.kind === "server") return SERVER_EVENTS[step.name](world);
	const device = world.devices[step.deviceIndex]!;
	if (step.kind === "user") await runUserStep(world, device, step);
	if (step.kind === "sync") await runSyncStep(world, device, step);
	if (step.kind === "device") await DEVICE_EVENTS[step.name](device, world);
	if (step.kind === "kill" && !device.process.isKilled)
		device.process.remainingOperationCount = step.operationCount;
	if (!world.syncingDevices.has(device)) await device.recoverApp();
}

export async function runSteps(world: World, steps: Step[]): Promise<void> {
	for (const step of steps) await runStep(world, step);
}
