import { formatRating } from "@/app/adapters/primary/react/features/shots/formatRating";
import { getBagName } from "@/app/adapters/primary/react/features/shots/getBagName";
import { hasSameGrinder } from "@/app/core/dialIn/comparability";
import type { Equipment, Setup } from "@/app/core/equipment/equipment.gateway";
import { findGrinder } from "@/app/core/equipment/equipmentLists";
import type { Shot } from "@/app/core/shots/shots.gateway";
import { formatCompassLabel, getCompassPoint } from "@/contract/compass";
import { formatDecimal } from "@/contract/decimal";
import { formatEquipmentName } from "@/contract/equipment";
import { describeTds } from "@/contract/extractionYield";
import { formatRatio } from "@/contract/ratio";
import { formatShotTime } from "@/contract/shot";
import { formatTemperature, type TemperatureUnit } from "@/contract/temperature";

import { formatRecipeDifferences } from "./shotChanges";

export interface ComparisonRow {
	label: string;
	/** Null when the shot has no value. */
	left: string | null;
	right: string | null;
	/** From left to right, such as "+4 g". */
	difference: string | null;
}

export function formatTaste(shot: Shot): string | null {
	const point = getCompassPoint(shot);
	return point && formatCompassLabel(point);
}

/** "22 on Niche Zero" */
function formatGrindWithGrinder({ grind, equipment_ids }: Shot, equipment: readonly Equipment[]): string {
	const grinder = findGrinder(equipment_ids, equipment);
	return `${grind} on ${grinder ? formatEquipmentName(grinder) : "an unnamed grinder"}`;
}

/** Omits the rows that are empty for both shots. */
export function buildComparisonRows(
	left: Shot,
	right: Shot,
	{ setups, equipment }: { setups: readonly Setup[]; equipment: readonly Equipment[] },
	unit: TemperatureUnit,
): ComparisonRow[] {
	const differences = formatRecipeDifferences(left, right, unit);
	const buildRow = (
		label: string,
		formatValue: (shot: Shot) => string | null,
		difference: string | null = null,
	) => ({
		label,
		left: formatValue(left) || null,
		right: formatValue(right) || null,
		difference,
	});
	return [
		buildRow("Taste", formatTaste),
		buildRow("Dose", (shot) => `${formatDecimal(shot.dose_g)} g`, differences.dose),
		buildRow("Yield", (shot) => `${formatDecimal(shot.yield_g)} g`, differences.yield),
		buildRow("Ratio", formatRatio),
		buildRow("Time", formatShotTime, differences.time),
		hasSameGrinder(left, right, equipment)
			? buildRow("Grind", (shot) => shot.grind)
			: buildRow("Grind (different grinders)", (shot) => formatGrindWithGrinder(shot, equipment)),
		buildRow(
			"Temperature",
			({ temp_c }) => (temp_c === null ? null : formatTemperature(temp_c, unit)),
			differences.temperature,
		),
		buildRow("TDS", describeTds),
		buildRow("Rating", ({ rating }) => (rating === null ? null : formatRating(rating))),
		buildRow("Bag", getBagName),
		buildRow("Setup", (shot) => setups.find(({ id }) => id === shot.setup_id)?.name ?? null),
		buildRow("Descriptors", (shot) => shot.descriptors.join(", ")),
		buildRow("Notes", (shot) => shot.notes),
	].filter((row) => row.left !== null || row.right !== null);
}
