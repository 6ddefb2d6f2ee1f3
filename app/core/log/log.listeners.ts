import { sessionClosed } from "@/app/core/account/account.reducer";
import type { StartListening } from "@/app/store/types";

export function registerLogListeners(startListening: StartListening): void {
	startListening({
		actionCreator: sessionClosed,
		effect: (_action, { extra: { log } }) => log.discardUnstoredFailures(),
	});
}
