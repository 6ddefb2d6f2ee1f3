import { runInThisContext } from "node:vm";

// A spec gets a copy of `process.env`, and only an assignment to the original changes the time zone of `Date`.
const environment = runInThisContext("process.env") as NodeJS.ProcessEnv;
const originalTimeZone = environment.TZ;

/** Applies until the end of the test. */
export function setTimeZone(timeZone: string): void {
	environment.TZ = timeZone;
}

export function restoreTimeZone(): void {
	if (environment.TZ === originalTimeZone) return;
	if (originalTimeZone === undefined) delete environment.TZ;
	else environment.TZ = originalTimeZone;
}
