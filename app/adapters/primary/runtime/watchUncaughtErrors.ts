import { logUncaughtError } from "@/app/core/log/usecases/logFailure";
import type { AppDispatch } from "@/app/store/types";

/** Logs each error that an event handler or a timer throws. Returns a function that stops watching. */
export function watchUncaughtErrors(dispatch: AppDispatch): () => void {
	const defaultHandler = ErrorUtils.getGlobalHandler();
	ErrorUtils.setGlobalHandler((error: unknown, isFatal) => {
		// In a release build, `defaultHandler` ends the process, so the entry is stored first.
		void dispatch(logUncaughtError(error)).then(() => defaultHandler(error, isFatal));
	});
	return () => ErrorUtils.setGlobalHandler(defaultHandler);
}
