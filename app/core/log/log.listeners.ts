import { sessionClosed, sessionOpened } from "@/app/core/account/account.reducer";
import type { StartListening } from "@/app/store/types";

export function registerLogListeners(startListening: StartListening): void {
	startListening({
		actionCreator: sessionOpened,
		effect: ({ payload: session }, { extra: { log } }) => log.storeFailures(session.user.id),
	});
	startListening({
		actionCreator: sessionClosed,
		effect: (_action, { extra: { log } }) => log.discardUnstoredFailures(),
	});
}
