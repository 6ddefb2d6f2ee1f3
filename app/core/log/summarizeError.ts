import { GatewayError, hasErrorCode } from "@/app/core/errors/GatewayError";

const MAX_CAUSE_DEPTH = 4;
const MAX_FRAME_COUNT = 5;

// A message can quote a URL, a token or the user's text, so only these phrases of it are logged.
const DIAGNOSTIC_PHRASES = [
	"disk is full",
	"no space left",
	"disk I/O error",
	"database is locked",
	"disk image is malformed",
	"readonly database",
	"unable to open database",
	"constraint failed",
	"no such table",
	"no such column",
	"no such file",
	"permission denied",
	"out of memory",
	"network request failed",
	"unable to resolve host",
	"hostname could not be found",
	"appears to be offline",
	"failed to connect",
	"could not connect",
	"connection was lost",
	"connection reset",
	"timed out",
	"certificate",
	"cleartext",
	"aborted",
	"JSON",
	"of undefined",
	"of null",
	"is not a function",
	"maximum update depth",
	"maximum call stack",
	"invalid time value",
];

// Expo's native modules use codes such as ERR_INTERNAL_SQLITE_ERROR.
const NATIVE_CODE_PATTERN = /^ERR_[A-Z_]{1,60}$/;
// Captures the function name and `line:column` of a Hermes or V8 frame, and omits the bundle's path or URL.
const FRAME_PATTERN = /^ +at (?:async |new )?([\w$.]{1,60}) \(.*:(\d+:\d+)\)$/gm;

function getErrorCode(error: Error): string | undefined {
	if (error instanceof GatewayError) return error.code;
	return "code" in error ? NATIVE_CODE_PATTERN.exec(String(error.code))?.[0] : undefined;
}

function getHttpStatus(error: Error): string | undefined {
	return hasErrorCode(error, "unexpected_response") ? /status \d{3}/.exec(error.message)?.[0] : undefined;
}

function listFrames({ name, message, stack }: Error): string[] {
	const header = `${name}: ${message}`;
	if (!stack?.startsWith(header)) return [];
	const matches = [...stack.slice(header.length).matchAll(FRAME_PATTERN)].slice(0, MAX_FRAME_COUNT);
	return matches.map(([, functionName, position]) => `  at ${functionName} (${position})`);
}

/** Describes `error` and its causes by class, code, HTTP status and stack frames. It copies no message. */
export function summarizeError(error: unknown, depth = 1): string {
	if (!(error instanceof Error)) return `Thrown ${typeof error}`;
	const message = error.message.toLowerCase();
	const phrases = DIAGNOSTIC_PHRASES.filter((phrase) => message.includes(phrase.toLowerCase()));
	const lines = [
		[error.name, getErrorCode(error), getHttpStatus(error), ...phrases].filter(Boolean).join(", "),
	];
	if (!(error instanceof GatewayError)) lines.push(...listFrames(error));
	if (error.cause !== undefined && depth < MAX_CAUSE_DEPTH) {
		lines.push(`Caused by ${summarizeError(error.cause, depth + 1)}`);
	}
	return lines.join("\n");
}
