import { GatewayError, type GatewayErrorCode } from "./GatewayError";
import { RuleViolationError } from "./RuleViolationError";

const SERVER_FAILURE_MESSAGE = "The server isn’t answering properly. Try again in a moment.";

const MESSAGES: Partial<Record<GatewayErrorCode, string>> = {
	network: "Can’t reach the server. Check your connection and try again.",
	timeout: "The server took too long to answer.",
	unexpected_response: SERVER_FAILURE_MESSAGE,
	internal_error: SERVER_FAILURE_MESSAGE,
	unavailable: SERVER_FAILURE_MESSAGE,
	unauthorized: "Sign in again to continue.",
	session_changed: "Sign in again to continue.",
	database_too_new: "This journal was saved by a newer version of Pucknote. Update the app to open it.",
};

/** Returns a message for the user. `fallbackMessage` covers storage failures and other unexpected errors. */
export function describeError(error: unknown, fallbackMessage = "Something went wrong. Try again."): string {
	if (error instanceof RuleViolationError) return error.message;
	if (error instanceof GatewayError) return MESSAGES[error.code] ?? error.message;
	return fallbackMessage;
}
