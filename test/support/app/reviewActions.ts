import { reviewQueries } from "@/app/core/sync/review/review.queries";
import { dismissConflict, restoreConflict } from "@/app/core/sync/usecases/resolveConflict";

import type { TestApp } from "./startTestApp";

export function readReview({ store }: TestApp) {
	return store
		.dispatch(
			reviewQueries.endpoints.readReview.initiate(undefined, { forceRefetch: true, subscribe: false }),
		)
		.unwrap();
}

export async function listConflicts(app: TestApp) {
	return (await readReview(app)).conflicts;
}

export async function restoreFirstConflict(app: TestApp): Promise<void> {
	const { record, loser } = (await listConflicts(app))[0]!;
	await app.store.dispatch(restoreConflict(record, loser.edit_id));
}

export async function dismissAllConflicts(app: TestApp): Promise<void> {
	for (const { record, loser } of await listConflicts(app)) {
		await app.store.dispatch(dismissConflict(record, loser.edit_id));
	}
}
