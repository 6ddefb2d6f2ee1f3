import type { AppThunk } from "@/app/store/types";

import type { Credentials } from "../session.gateway";
import { openSession } from "./openSession";

export function signIn(credentials: Credentials): AppThunk<Promise<void>> {
	return async (dispatch, _getState, gateways) => {
		await dispatch(openSession(await gateways.session.signIn(credentials)));
	};
}
