import { useToastAction } from "@/app/adapters/primary/react/hooks/useToastAction";
import type { Peripheral } from "@/app/core/scale/bluetooth.gateway";
import { pairedScaleQueries } from "@/app/core/scale/pairedScale.queries";
import { savePairedScale } from "@/app/core/scale/usecases/pairScale";

export function usePairedScale() {
	const runWithToast = useToastAction();
	return {
		query: pairedScaleQueries.useReadPairedScaleQuery(),
		pairScale: (scale: Peripheral) => runWithToast(savePairedScale(scale)),
		forgetScale: () => runWithToast(savePairedScale(null), "Scale forgotten"),
	};
}
