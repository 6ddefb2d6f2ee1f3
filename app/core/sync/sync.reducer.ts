import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import { requestFailed, sessionClosed, sessionOpened } from "@/app/core/account/account.reducer";

import type { SyncJob } from "./syncQueues";
import type { SyncSummary, WorkspaceSummary } from "./syncStore.gateway";

export interface SyncProgress {
	direction: "push" | "pull";
	completedCount: number;
	/** Null when a pull resumes from a cursor. */
	totalCount: number | null;
}

/** The inherited summary is that of the open workspace. */
interface SyncSliceState extends SyncSummary {
	isSummaryLoaded: boolean;
	otherWorkspaces: WorkspaceSummary[];
	jobs: Record<SyncJob, { isRunning: boolean; failureCount: number }>;
	/** Set only during a transfer of several requests. */
	progress: SyncProgress | null;
	/** The running sync of records is overdue for a response. */
	isStalled: boolean;
	/** A request has timed out since records last synced. */
	isConnectionSlow: boolean;
	/** Distinguishes the database of a session from the one that an earlier sign-out erased. */
	signOutCount: number;
}

const IDLE_JOB = { isRunning: false, failureCount: 0 };

// Downloads are left out of the status: they put none of the user's work at risk.
const STATUS_JOBS: SyncJob[] = ["records", "uploads", "otherWorkspaces"];

const EMPTY_SUMMARY: SyncSummary = {
	pendingCount: 0,
	rejectedCount: 0,
	conflictCount: 0,
	lastSyncedAt: null,
};

const initialState: SyncSliceState = {
	...EMPTY_SUMMARY,
	isSummaryLoaded: false,
	otherWorkspaces: [],
	jobs: { records: IDLE_JOB, uploads: IDLE_JOB, downloads: IDLE_JOB, otherWorkspaces: IDLE_JOB },
	progress: null,
	isStalled: false,
	isConnectionSlow: false,
	signOutCount: 0,
};

export const syncSlice = createSlice({
	name: "sync",
	initialState,
	reducers: {
		summariesLoaded(
			state,
			{ payload }: PayloadAction<{ summaries: WorkspaceSummary[]; openTeamId: string }>,
		) {
			const { summaries, openTeamId } = payload;
			const openSummary = summaries.find(({ teamId }) => teamId === openTeamId) ?? EMPTY_SUMMARY;
			const otherWorkspaces = summaries.filter(({ teamId }) => teamId !== openTeamId);
			return { ...state, ...openSummary, otherWorkspaces, isSummaryLoaded: true };
		},
		progressChanged(state, action: PayloadAction<SyncProgress | null>) {
			state.progress = action.payload;
			state.isStalled = false;
		},
		syncStalled(state) {
			state.isStalled = true;
		},
		jobStarted(state, { payload: job }: PayloadAction<SyncJob>) {
			state.jobs[job].isRunning = true;
		},
		jobSucceeded(state, { payload: job }: PayloadAction<SyncJob>) {
			state.jobs[job] = IDLE_JOB;
			if (job !== "records") return;
			state.isStalled = false;
			state.isConnectionSlow = false;
		},
		jobFailed(state, { payload: job }: PayloadAction<SyncJob>) {
			state.jobs[job] = { isRunning: false, failureCount: state.jobs[job].failureCount + 1 };
			if (job === "records") state.isStalled = false;
		},
		/** Attempts that failed offline neither pause sync nor lengthen its backoff once the connection returns. */
		failuresCleared(state) {
			for (const job of Object.values(state.jobs)) job.failureCount = 0;
		},
	},
	extraReducers: (builder) =>
		builder
			.addCase(requestFailed, (state, { payload }) => {
				if (payload.code === "timeout") state.isConnectionSlow = true;
			})
			.addCase(sessionOpened, ({ signOutCount }) => ({ ...initialState, signOutCount }))
			.addCase(sessionClosed, ({ signOutCount }) => ({ ...initialState, signOutCount: signOutCount + 1 })),
	selectors: {
		selectIsSyncing: ({ jobs }) => STATUS_JOBS.some((job) => jobs[job].isRunning),
		selectIsSyncPaused: ({ jobs }) => STATUS_JOBS.some((job) => jobs[job].failureCount > 0),
	},
});

export const {
	summariesLoaded,
	progressChanged,
	syncStalled,
	jobStarted,
	jobSucceeded,
	jobFailed,
	failuresCleared,
} = syncSlice.actions;
export const { selectIsSyncing, selectIsSyncPaused } = syncSlice.selectors;
