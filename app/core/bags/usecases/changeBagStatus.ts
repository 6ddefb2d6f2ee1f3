import { selectJournalScope } from "@/app/core/account/account.selector";
import { RuleViolationError } from "@/app/core/errors/RuleViolationError";
import { writeJournal } from "@/app/core/journal/usecases/writeJournal";
import type { AppThunk } from "@/app/store/types";
import type { BagFields, BagStatus } from "@/contract/bag";

import type { Bag, BagVerdict } from "../bags.gateway";

function buildStatusFields(bag: Bag, status: BagStatus, timestamp: string): Partial<BagFields> {
	switch (status) {
		case "unopened":
			return { status, opened_at: null, completed_at: null };
		case "open":
			return { status, opened_at: bag.opened_at ?? timestamp, completed_at: null };
		case "completed":
			return { status, opened_at: bag.opened_at, completed_at: timestamp };
	}
}

export function changeBagStatus(
	bagId: string,
	status: BagStatus,
	verdict: Partial<BagVerdict> = {},
): AppThunk<Promise<void>> {
	return async (dispatch, getState, { bags }) => {
		const bag = await bags.findBag(selectJournalScope(getState()), bagId);
		if (!bag) throw new RuleViolationError("This bag is no longer in your journal.");
		if (bag.status === status && Object.keys(verdict).length === 0) return;
		if (status === "unopened" && bag.shotCount > 0) {
			throw new RuleViolationError("A bag with shots can’t go back to unopened.");
		}
		await dispatch(
			writeJournal((writer) =>
				writer.updateRecord("bags", bagId, {
					...buildStatusFields(bag, status, writer.currentTimestamp),
					...verdict,
				}),
			),
		);
	};
}
