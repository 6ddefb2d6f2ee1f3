import { selectSession } from "@/app/core/account/account.selector";
import { hasErrorCode } from "@/app/core/errors/GatewayError";
import { RuleViolationError } from "@/app/core/errors/RuleViolationError";
import type { AppThunk } from "@/app/store/types";

import { summarizeError } from "../summarizeError";

/** Rejects the type `string`, so that text known only at run time cannot be passed. */
type StringLiteral<Text extends string> = string extends Text ? never : Text;

function isExpectedError(error: unknown): boolean {
	return hasErrorCode(error, "session_changed") || (error instanceof RuleViolationError && !error.cause);
}

/** Adds `error` to the signed-in account's log. It never throws. */
export function logFailure<Operation extends string>(
	operation: StringLiteral<Operation>,
	error: unknown,
): AppThunk {
	return (_dispatch, getState, { clock, log }) => {
		const session = selectSession(getState());
		if (!session || isExpectedError(error)) return;
		const occurredAt = new Date(clock.getTime()).toISOString();
		void log.addFailure(session.user.id, { operation, details: summarizeError(error), occurredAt });
	};
}
