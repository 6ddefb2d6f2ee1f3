import { skipToken } from "@reduxjs/toolkit/query/react";
import { useState } from "react";

import { useTemperatureUnit } from "@/app/adapters/primary/react/features/shots/viewModels/useTemperatureUnit";
import { dialInQueries } from "@/app/core/dialIn/dialIn.queries";
import { equipmentQueries } from "@/app/core/equipment/equipment.queries";
import type { Shot } from "@/app/core/shots/shots.gateway";
import { shotQueries } from "@/app/core/shots/shots.queries";

import { buildComparisonRows, type ComparisonRow } from "../comparisonRows";

interface ShotComparison {
	/** Null when no shot is chosen, or the chosen one has been deleted. */
	left: Shot | null;
	right: Shot | null;
	rows: ComparisonRow[];
}

/** Starts with `shotId` on the right, and the shot before it on the left. */
export function useShotComparison(shotId: string) {
	const temperatureUnit = useTemperatureUnit();
	const [selectedLeftId, selectLeftShot] = useState<string>();
	const [rightId, selectRightShot] = useState(shotId);

	const defaultLeftQuery = dialInQueries.useFindComparisonShotQuery(shotId);
	const leftQuery = shotQueries.useFindShotQuery(selectedLeftId ?? skipToken);
	const rightQuery = shotQueries.useFindShotQuery(rightId);
	const setupsQuery = equipmentQueries.useListSetupsQuery();
	const equipmentQuery = equipmentQueries.useListEquipmentQuery();
	const failedQueries = [defaultLeftQuery, leftQuery, rightQuery, setupsQuery, equipmentQuery].filter(
		(query) => query.isError,
	);

	const left = leftQuery.data === undefined ? defaultLeftQuery.data : leftQuery.data;
	const right = rightQuery.data;
	const setups = setupsQuery.data;
	const equipment = equipmentQuery.data;
	let data: ShotComparison | undefined;
	if (left !== undefined && right !== undefined && setups && equipment && failedQueries.length === 0) {
		data = {
			left,
			right,
			rows: left && right ? buildComparisonRows(left, right, { setups, equipment }, temperatureUnit) : [],
		};
	}

	return {
		query: {
			data,
			error: failedQueries[0]?.error,
			refetch: () => failedQueries.forEach((query) => query.refetch()),
		},
		selectLeftShot,
		selectRightShot,
	};
}
