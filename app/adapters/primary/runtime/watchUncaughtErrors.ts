import { logFailure, logUncaughtError } from "@/app/core/log/usecases/logFailure";
import type { AppDispatch } from "@/app/store/types";

/** React Native's types declare `HermesInternal` without its members. */
interface HermesGlobal {
	HermesInternal?: {
		enablePromiseRejectionTracker(options: {
			allRejections: boolean;
			onUnhandled: (rejectionId: number, error: unknown) => void;
		}): void;
	};
}

/** React Native enables this tracker only in development, where `console.error` keeps the rejection in LogBox. */
function trackUnhandledRejections(dispatch: AppDispatch): void {
	(globalThis as HermesGlobal).HermesInternal?.enablePromiseRejectionTracker({
		allRejections: true,
		onUnhandled(_rejectionId, error) {
			dispatch(logFailure("unhandled rejection", error));
			console.error(error);
		},
	});
}

/** Logs each error that nothing catches. Returns a function that restores React Native's handler. */
export function watchUncaughtErrors(dispatch: AppDispatch): () => void {
	trackUnhandledRejections(dispatch);
	const defaultHandler = ErrorUtils.getGlobalHandler();
	ErrorUtils.setGlobalHandler((error: unknown, isFatal) => {
		// In a release build, `defaultHandler` ends the process, so the entry is stored first.
		void dispatch(logUncaughtError(error)).then(() => defaultHandler(error, isFatal));
	});
	return () => ErrorUtils.setGlobalHandler(defaultHandler);
}
