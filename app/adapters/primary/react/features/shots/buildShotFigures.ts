import type { Figure } from "@/app/adapters/primary/react/ui/FigureRow";
import type { Shot } from "@/app/core/shots/shots.gateway";
import { formatDecimal } from "@/contract/decimal";
import { getTimeLabel } from "@/contract/shot";

export function buildShotFigures(shot: Shot): Figure[] {
	return [
		{ label: "Dose", value: formatDecimal(shot.dose_g), unit: "g" },
		{ label: "Yield", value: formatDecimal(shot.yield_g), unit: "g" },
		{ label: getTimeLabel(shot), value: formatDecimal(shot.time_s), unit: "s" },
		{ label: "Grind", value: shot.grind },
	];
}
