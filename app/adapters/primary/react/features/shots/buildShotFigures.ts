import type { Figure } from "@/app/adapters/primary/react/ui/FigureRow";
import type { Shot } from "@/app/core/shots/shots.gateway";
import { formatDecimal } from "@/contract/decimal";
import { formatRatio } from "@/contract/ratio";

export function buildShotFigures(shot: Shot) {
	return {
		dose: { label: "Dose", value: formatDecimal(shot.dose_g), unit: "g" },
		yield: { label: "Yield", value: formatDecimal(shot.yield_g), unit: "g" },
		ratio: { label: "Ratio", value: formatRatio(shot) },
		time: { label: "Time", value: formatDecimal(shot.time_s), unit: "s" },
		grind: { label: "Grind", value: shot.grind },
	} satisfies Record<string, Figure>;
}
