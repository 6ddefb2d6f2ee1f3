import type { AppThunk } from "@/app/store/types";

import type { CodeRequest } from "../session.gateway";

/** Resolves to the `challengeId` that `signIn` needs with the mailed code. */
export function requestCode(request: CodeRequest): AppThunk<Promise<string>> {
	return (_dispatch, _getState, { session }) => session.requestCode(request);
}
