import { format } from "date-fns/format";

import type { Shot } from "@/app/core/shots/shots.gateway";
import { formatCompassLabel, getCompassPoint } from "@/contract/compass";
import { formatRatio } from "@/contract/ratio";
import { SHOT_RANGES } from "@/contract/shot";
import { formatTemperature, type TemperatureUnit } from "@/contract/temperature";

function formatShot(shot: Shot, unit: TemperatureUnit): string {
	const compassPoint = getCompassPoint(shot);
	const lines = [
		`${shot.bagName ?? "Unknown bag"}, ${format(shot.pulled_at, "d MMM yyyy, H:mm")}`,
		`${shot.dose_g} → ${shot.yield_g} g (${formatRatio(shot)}) in ${shot.time_s} s`,
		`Grind: ${shot.grind}`,
		shot.temp_c !== null && `Temperature: ${formatTemperature(shot.temp_c, unit)}`,
		compassPoint && `Taste: ${formatCompassLabel(compassPoint)}`,
		shot.descriptors.length > 0 && `Descriptors: ${shot.descriptors.join(", ")}`,
		shot.rating !== null && `Rating: ${shot.rating} of ${SHOT_RANGES.rating.max}`,
		shot.notes && `Notes: ${shot.notes}`,
	];
	return lines.filter(Boolean).join("\n");
}

export function formatShotsAsText(teamName: string, shots: Shot[], unit: TemperatureUnit): string {
	return [`Unsynced shots from “${teamName}”`, ...shots.map((shot) => formatShot(shot, unit))].join("\n\n");
}
