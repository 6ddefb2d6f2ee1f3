import fc from "fast-check";

import { DEFAULT_SYNC_TABLES } from "@/contract/api/sync";
import { mapTables, TABLE_NAMES, type TableName } from "@/contract/records";

import { RECORD_GENERATORS } from "./recordGenerators";

export const DEVICE_COUNT = 3;

// Each table gives the relative frequency of its names.

const USER_ACTION_WEIGHTS = {
	addRecord: 7,
	editRecord: 11,
	deleteRecord: 3,
	deleteUnusedParent: 2,
	deleteBagWithShots: 1,
	setPhoto: 3,
	removePhoto: 1,
	openPhoto: 1,
	resendPhotos: 1,
	setCurve: 1,
	importFile: 1,
	restoreConflict: 2,
	dismissConflict: 2,
	discardRejection: 1,
};

const NETWORK_FAULT_WEIGHTS = {
	none: 5,
	droppedRequest: 1,
	lostResponse: 3,
	lateResponse: 5,
	duplicatedRequest: 1,
	delayedRequest: 1,
	captivePortal: 1,
};

const ATTACHMENT_FAULT_WEIGHTS = { none: 6, serverError: 2, proxyRefusal: 1, cutOffBody: 1 };

const DEVICE_EVENT_WEIGHTS = {
	restartApp: 1,
	updateApp: 3,
	switchWorkspace: 2,
	signOutAndIn: 1,
	setClockAhead: 2,
	setClockBehind: 2,
	correctClock: 1,
	toggleMetering: 3,
	fillDisk: 1,
};

const SERVER_EVENT_WEIGHTS = {
	takeBackup: 2,
	restoreBackup: 3,
	deliverDelayedRequests: 2,
	expireAccessTokens: 1,
	endSessions: 1,
	skip31Days: 3,
};

export type UserActionName = keyof typeof USER_ACTION_WEIGHTS;
export type NetworkFault = keyof typeof NETWORK_FAULT_WEIGHTS;
export type AttachmentFault = keyof typeof ATTACHMENT_FAULT_WEIGHTS;
export type DeviceEventName = keyof typeof DEVICE_EVENT_WEIGHTS;
export type ServerEventName = keyof typeof SERVER_EVENT_WEIGHTS;

export interface UserStep {
	kind: "user";
	deviceIndex: number;
	name: UserActionName;
	/** For the actions that apply to every kind. */
	table: TableName;
	/** Selects the records and values that the action uses. */
	choice: number;
	/** The server will reject the saved version as invalid. */
	isInvalid: boolean;
}

export interface SyncStep {
	kind: "sync";
	deviceIndex: number;
	/** One for each request, in order. */
	faults: NetworkFault[];
	/** Applies to every upload and download. */
	attachmentFault: AttachmentFault;
	/** They run while the first late response is on its way. */
	concurrentSteps: Step[];
}

export type Step =
	| UserStep
	| SyncStep
	| { kind: "device"; deviceIndex: number; name: DeviceEventName }
	/** The app is killed after `operationCount` further SQL statements, file operations or requests. */
	| { kind: "kill"; deviceIndex: number; operationCount: number }
	| { kind: "server"; name: ServerEventName };

export interface History {
	/** The kinds that the last device's app knows until it is updated. */
	olderAppTables: readonly TableName[];
	steps: Step[];
}

function pickWeighted<Name extends string>(weights: Record<Name, number>): fc.Arbitrary<Name> {
	const entries = Object.entries(weights) as [Name, number][];
	return fc.constantFrom(...entries.flatMap(([name, weight]) => Array<Name>(weight).fill(name)));
}

const deviceIndex = fc.nat(DEVICE_COUNT - 1);

function createStepArbitrary(concurrentSteps: fc.Arbitrary<Step[]>): fc.Arbitrary<Step> {
	const userStep = fc.record({
		kind: fc.constant("user"),
		deviceIndex,
		name: pickWeighted(USER_ACTION_WEIGHTS),
		table: pickWeighted(mapTables((table) => RECORD_GENERATORS[table].weight)),
		choice: fc.nat(59),
		isInvalid: fc.nat(11).map((value) => value === 11),
	});
	const faults = fc.array(pickWeighted(NETWORK_FAULT_WEIGHTS), { maxLength: 4 });
	const syncStep = fc.record({
		kind: fc.constant("sync"),
		deviceIndex,
		faults,
		attachmentFault: pickWeighted(ATTACHMENT_FAULT_WEIGHTS),
		concurrentSteps,
	});
	const deviceStep = fc.record({
		kind: fc.constant("device"),
		deviceIndex,
		name: pickWeighted(DEVICE_EVENT_WEIGHTS),
	});
	const killStep = fc.record({ kind: fc.constant("kill"), deviceIndex, operationCount: fc.nat(120) });
	const serverStep = fc.record({ kind: fc.constant("server"), name: pickWeighted(SERVER_EVENT_WEIGHTS) });
	return fc.oneof(
		{ arbitrary: userStep, weight: 12 },
		{ arbitrary: syncStep, weight: 8 },
		{ arbitrary: deviceStep, weight: 3 },
		{ arbitrary: killStep, weight: 1 },
		{ arbitrary: serverStep, weight: 3 },
	);
}

const concurrentSteps = fc.array(createStepArbitrary(fc.constant<Step[]>([])), { maxLength: 5 });

const olderAppTables = fc.oneof(
	fc.constant(TABLE_NAMES),
	fc.constant(DEFAULT_SYNC_TABLES),
	fc.integer({ min: 1, max: TABLE_NAMES.length - 1 }).map((tableCount) => TABLE_NAMES.slice(0, tableCount)),
);

export const historyArbitrary: fc.Arbitrary<History> = fc.noBias(
	fc.record({
		olderAppTables,
		steps: fc.array(createStepArbitrary(concurrentSteps), { maxLength: 60, size: "max" }),
	}),
);
