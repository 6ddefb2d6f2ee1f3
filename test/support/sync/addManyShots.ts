import type { TestApp } from "@/test/support/app/startTestApp";
import { buildShotFields } from "@/test/support/recordFields";

/** Adds pending shots in one transaction, as an import does. They are one minute apart, oldest first. */
export function addManyShots(app: TestApp, bagId: string, shotCount: number, notes: string | null = null) {
	const shots = Array.from({ length: shotCount }, (_, index) => ({
		table: "shots" as const,
		id: app.gateways.ids.createId(),
		fields: buildShotFields(bagId, {
			notes,
			author_id: app.scope.accountId,
			pulled_at: new Date(Date.UTC(2025, 0, 1, 0, index)).toISOString(),
		}),
		updated_at: "2000-01-01T00:00:00.000Z",
		deleted_at: null,
		syncStatus: "pending" as const,
		baseUpdatedAt: null,
		serverVersion: null,
		rejectionReason: null,
	}));
	return app.gateways.journal.runTransaction(app.scope, (transaction) => transaction.putRecords(shots));
}
