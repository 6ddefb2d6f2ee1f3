import { RuleViolationError } from "@/app/core/errors/RuleViolationError";
import type { AppThunk } from "@/app/store/types";

import { selectIsOnline } from "../device.reducer";

/** Throws `offlineMessage`, which the user sees, while the device is offline. */
export function requireConnection(offlineMessage: string): AppThunk {
	return (_dispatch, getState) => {
		if (!selectIsOnline(getState())) throw new RuleViolationError(offlineMessage);
	};
}
