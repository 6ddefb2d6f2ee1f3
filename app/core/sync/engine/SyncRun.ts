import {
	selectIsCurrentScope,
	selectJournalKey,
	selectJournalScope,
} from "@/app/core/account/account.selector";
import { GatewayError } from "@/app/core/errors/GatewayError";
import { recordsChanged } from "@/app/core/journal/journal.events";
import type { JournalScope } from "@/app/core/journal/journal.model";
import type { Gateways } from "@/app/store/gateways";
import type { AppDispatch, AppState } from "@/app/store/types";
import type { TableName } from "@/contract/records";

import { progressChanged, type SyncProgress } from "../sync.reducer";
import type { SyncTransaction } from "../syncStore.gateway";

const REFRESH_INTERVAL_MS = 3000;
// A push of this many shots needs about 5 kbit/s to finish within its timeout, and a full one 100 kbit/s.
const SLOW_CONNECTION_BATCH_SIZE = 50;

/** One run of a sync job, in one workspace. A sign-out or a workspace switch ends it. */
export class SyncRun {
	/** The most records in a push or a pull page after a timeout. Undefined otherwise. */
	readonly reducedBatchSize: number | undefined;
	private readonly openJournalKey: string | null;
	private readonly signOutCount: number;
	private readonly changedTables = new Set<TableName>();
	private lastRefreshMs = -Infinity;

	constructor(
		readonly dispatch: AppDispatch,
		readonly getState: () => AppState,
		readonly gateways: Gateways,
		readonly scope: JournalScope = selectJournalScope(getState()),
	) {
		this.openJournalKey = selectJournalKey(getState());
		this.reducedBatchSize = getState().sync.isConnectionSlow ? SLOW_CONNECTION_BATCH_SIZE : undefined;
		this.signOutCount = getState().sync.signOutCount;
	}

	get isActive(): boolean {
		const state = this.getState();
		return selectJournalKey(state) === this.openJournalKey && state.sync.signOutCount === this.signOutCount;
	}

	get isJournalOpen(): boolean {
		return this.isActive && selectIsCurrentScope(this.getState(), this.scope);
	}

	/** Rejects with `session_changed` once the run has ended, which drops a late response. */
	runTransaction<Result>(work: (transaction: SyncTransaction) => Promise<Result>): Promise<Result> {
		return this.gateways.syncStore.runTransaction(this.scope, (transaction) => {
			if (this.isActive) return work(transaction);
			throw new GatewayError(
				"session_changed",
				`The session changed during a sync of teamId ${this.scope.teamId}`,
			);
		});
	}

	reportProgress(progress: SyncProgress | null): void {
		if (this.isJournalOpen) this.dispatch(progressChanged(progress));
	}

	/** Refreshes the screens' queries, at most once per interval until `flushChanges`. */
	reportChanges(tables: Iterable<TableName>): void {
		for (const table of tables) this.changedTables.add(table);
		if (this.gateways.clock.getTime() - this.lastRefreshMs >= REFRESH_INTERVAL_MS) this.flushChanges();
	}

	flushChanges(): void {
		if (this.changedTables.size === 0 || !this.isActive) return;
		this.lastRefreshMs = this.gateways.clock.getTime();
		this.dispatch(recordsChanged({ tables: [...this.changedTables], origin: "sync" }));
		this.changedTables.clear();
	}
}
