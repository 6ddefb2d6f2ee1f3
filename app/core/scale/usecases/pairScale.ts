import { selectJournalScope } from "@/app/core/account/account.selector";
import { sleep } from "@/app/core/device/sleep";
import type { AppThunk } from "@/app/store/types";

import type { BluetoothProblem, Peripheral } from "../bluetooth.gateway";
import { PAIRED_SCALE_KEY, pairedScaleQueries } from "../pairedScale.queries";
import { findProtocols } from "../protocols/findProtocols";

const SCAN_DURATION_MS = 20_000;

/** The only request for the Bluetooth permission. Scans for `SCAN_DURATION_MS`, or until `controller` aborts. */
export function scanForScales(
	onScalesChange: (scales: Peripheral[]) => void,
	controller: AbortController,
): AppThunk<Promise<BluetoothProblem | null>> {
	return async (_dispatch, _getState, { bluetooth, clock }) => {
		const status = await bluetooth.requestAccess();
		if (status !== "ready") return status;

		const scalesById = new Map<string, Peripheral>();
		function addScale(peripheral: Peripheral) {
			if (scalesById.has(peripheral.id) || findProtocols(peripheral.name).length === 0) return;
			scalesById.set(peripheral.id, peripheral);
			onScalesChange([...scalesById.values()]);
		}

		try {
			await bluetooth.startScan(addScale, controller.signal);
			await sleep(clock, SCAN_DURATION_MS);
			return null;
		} finally {
			controller.abort();
		}
	};
}

/** A null `scale` forgets the paired one. */
export function savePairedScale(scale: Peripheral | null): AppThunk<Promise<void>> {
	return async (dispatch, getState, { keyValues }) => {
		const { accountId } = selectJournalScope(getState());
		if (scale) await keyValues.writeValue({ accountId }, PAIRED_SCALE_KEY, scale);
		else await keyValues.deleteValue({ accountId }, PAIRED_SCALE_KEY);
		dispatch(
			pairedScaleQueries.util.upsertQueryEntries([
				{ endpointName: "readPairedScale", arg: undefined, value: scale },
			]),
		);
	};
}
