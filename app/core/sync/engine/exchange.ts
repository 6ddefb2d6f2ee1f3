import type { ClockGateway } from "@/app/core/device/device.gateway";
import type { SyncState } from "@/app/core/journal/journal.model";
import { TABLE_NAMES } from "@/contract/records";

import type { SyncPosition } from "../sync.gateway";
import type { SyncTransaction } from "../syncStore.gateway";

const MAX_ROUND_TRIP_MS = 60_000;

export interface Exchange<Response> {
	response: Response;
	/** Null when the app was suspended, or the device's clock was changed, during the request. */
	clockOffsetMs: number | null;
}

/** Sends a request and measures the server's clock against the device's. */
export async function measureExchange<Response extends { server_time: string }>(
	clock: ClockGateway,
	sendRequest: () => Promise<Response>,
): Promise<Exchange<Response>> {
	const sentAtMs = clock.getTime();
	const response = await sendRequest();
	const receivedAtMs = clock.getTime();
	const isReliable = Math.abs(receivedAtMs - sentAtMs) <= MAX_ROUND_TRIP_MS;
	return { response, clockOffsetMs: isReliable ? Date.parse(response.server_time) - receivedAtMs : null };
}

/** Call it in the transaction that stores the response's rows, so that a kill cannot separate the two. */
export async function storePosition(
	transaction: SyncTransaction,
	{ cursor, checkpoint }: SyncPosition,
	clockOffsetMs: number | null,
): Promise<SyncState> {
	const previousState = await transaction.readSyncState();
	const state = {
		...previousState,
		cursor,
		checkpoint,
		// After a downgrade, the cursor moves past the changes of the tables that this version lacks.
		pulledTables: TABLE_NAMES.filter((table) => previousState.pulledTables.includes(table)),
		clockOffsetMs: clockOffsetMs ?? previousState.clockOffsetMs,
	};
	await transaction.writeSyncState(state);
	return state;
}
