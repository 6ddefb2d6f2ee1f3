/** An action that a journal rule forbids. The message is shown to the user. */
export class RuleViolationError extends Error {
	override readonly name = "RuleViolationError";
}
