import { selectSession } from "@/app/core/account/account.selector";
import { hasErrorCode } from "@/app/core/errors/GatewayError";
import { RuleViolationError } from "@/app/core/errors/RuleViolationError";
import type { AppThunk } from "@/app/store/types";

import { summarizeError } from "../summarizeError";

const UNCAUGHT_ERROR_TIMEOUT_MS = 1000;

/** Rejects the type `string`, so that text known only at run time cannot be passed. */
type StringLiteral<Text extends string> = string extends Text ? never : Text;

function isExpectedError(error: unknown): boolean {
	return hasErrorCode(error, "session_changed") || (error instanceof RuleViolationError && !error.cause);
}

function storeFailure(operation: string, error: unknown): AppThunk<Promise<void>> {
	return async (_dispatch, getState, { clock, log }) => {
		if (isExpectedError(error)) return;
		const occurredAt = new Date(clock.getTime()).toISOString();
		await log.addFailure({ operation, details: summarizeError(error), occurredAt });
		const session = selectSession(getState());
		if (session) await log.storeFailures(session.user.id);
	};
}

/** Adds `error` to the log of the account that is signed in, or signs in next. It never throws. */
export function logFailure<Operation extends string>(
	operation: StringLiteral<Operation>,
	error: unknown,
): AppThunk {
	return (dispatch) => void dispatch(storeFailure(operation, error));
}

/** Resolves once `error` is stored, or after a timeout if the database is busy. */
export function logUncaughtError(error: unknown): AppThunk<Promise<void>> {
	return (dispatch, _getState, { clock }) =>
		Promise.race([
			dispatch(storeFailure("uncaught error", error)),
			new Promise<void>((resolve) => clock.startTimer(resolve, UNCAUGHT_ERROR_TIMEOUT_MS)),
		]);
}
