import { logFailure } from "@/app/core/log/usecases/logFailure";
import type { AppThunk } from "@/app/store/types";

import type { Peripheral } from "../bluetooth.gateway";
import { ScaleConnection } from "../ScaleConnection";

/** The connection is closed until its `open` is called. */
export function createScaleConnection(scale: Peripheral): AppThunk<ScaleConnection> {
	return (dispatch, _getState, { bluetooth, clock }) =>
		new ScaleConnection(scale, bluetooth, clock, (error) => dispatch(logFailure("scale connection", error)));
}
