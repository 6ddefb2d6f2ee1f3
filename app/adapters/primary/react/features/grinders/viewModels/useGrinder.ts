import { useToastAction } from "@/app/adapters/primary/react/hooks/useToastAction";
import { useStackNavigation } from "@/app/adapters/primary/react/navigation/useStackNavigation";
import { dialInQueries } from "@/app/core/dialIn/dialIn.queries";
import type { DialNotation } from "@/app/core/grinders/dial.model";
import { correctDial } from "@/app/core/grinders/usecases/correctDial";

import { useGrinderDetail } from "./useGrinderDetail";

export function useGrinder(grinderId: string) {
	const navigation = useStackNavigation();
	const runWithToast = useToastAction();
	const detailQuery = useGrinderDetail(grinderId);
	const curveQuery = dialInQueries.useGetGrinderCurveQuery(grinderId);
	const curve = curveQuery.data;

	return {
		query: {
			data: curve === undefined ? undefined : detailQuery.data && { ...detailQuery.data, curve },
			error: detailQuery.error ?? curveQuery.error,
			refetch: () => Promise.all([detailQuery.refetch(), curveQuery.refetch()]),
		},
		editGrinder: () => navigation.navigate("EquipmentForm", { equipmentId: grinderId }),
		editDial: () => navigation.navigate("DialForm", { grinderId }),
		setNotation: (dial_notation: DialNotation) =>
			detailQuery.data &&
			runWithToast(correctDial(detailQuery.data.grinder, { dial_notation }), "Dial saved"),
	};
}
