import { requireConnection } from "@/app/core/device/usecases/requireConnection";
import type { AppThunk } from "@/app/store/types";

import type { CodeRequest } from "../session.gateway";
import { SIGN_IN_OFFLINE_MESSAGE } from "./signIn";

/** Resolves to the `challengeId` that `signIn` needs with the mailed code. */
export function requestCode(request: CodeRequest): AppThunk<Promise<string>> {
	return async (dispatch, _getState, { session }) => {
		dispatch(requireConnection(SIGN_IN_OFFLINE_MESSAGE));
		return session.requestCode(request);
	};
}
