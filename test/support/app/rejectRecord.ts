import type { RecordKey } from "@/contract/records";

import type { TestApp } from "./startTestApp";

/** Stores the state that a record has after the server rejects it. */
export function rejectRecord(app: TestApp, key: RecordKey) {
	return app.gateways.journal.runTransaction(app.scope, async (transaction) => {
		const [record] = await transaction.findRecords([key]);
		await transaction.putRecords([{ ...record!, syncStatus: "error", rejectionReason: "Not valid" }]);
	});
}
