import { logFailure } from "@/app/core/log/usecases/logFailure";
import { jobSucceeded } from "@/app/core/sync/sync.reducer";
import type { StartListening } from "@/app/store/types";

import { completePhotoCopies } from "./usecases/copyBagPhoto";

export function registerBagListeners(startListening: StartListening): void {
	startListening({
		actionCreator: jobSucceeded,
		effect({ payload: job }, { dispatch }) {
			if (job !== "records") return;
			// A failed copy is still pending after the next sync.
			dispatch(completePhotoCopies()).catch((error) => dispatch(logFailure("photo copy", error)));
		},
	});
}
