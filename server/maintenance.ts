import { deleteExpiredRows } from "./db/deleteExpiredRows";
import type { Dependencies } from "./dependencies";
import { purgeTombstones } from "./sync/purgeTombstones";

const MAINTENANCE_INTERVAL_MS = 60 * 60 * 1000;

/** Every process runs every task, so each task must be safe to run concurrently with itself. */
const MAINTENANCE_TASKS: ((dependencies: Dependencies) => Promise<unknown>)[] = [
	deleteExpiredRows,
	purgeTombstones,
];

async function runMaintenance(dependencies: Dependencies): Promise<void> {
	for (const task of MAINTENANCE_TASKS) {
		try {
			await task(dependencies);
		} catch (error) {
			dependencies.logger.error({ err: error, task: task.name }, "maintenance task failed");
		}
	}
}

/** Runs the tasks now and then hourly. The returned function stops the timer and waits for a run in progress. */
export function startMaintenance(dependencies: Dependencies): () => Promise<void> {
	let lastRun = runMaintenance(dependencies);
	const timer = setInterval(() => {
		lastRun = lastRun.then(() => runMaintenance(dependencies));
	}, MAINTENANCE_INTERVAL_MS);
	return () => {
		clearInterval(timer);
		return lastRun;
	};
}
