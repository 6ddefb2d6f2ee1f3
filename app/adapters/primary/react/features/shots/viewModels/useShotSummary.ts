import { useAuthorLabel } from "@/app/adapters/primary/react/features/team/viewModels/useAuthorLabel";
import { NO_BREAK_SPACE } from "@/app/adapters/primary/react/format/spaces";
import type { Bag } from "@/app/core/bags/bags.gateway";
import { equipmentQueries } from "@/app/core/equipment/equipment.queries";
import type { Shot } from "@/app/core/shots/shots.gateway";
import { computeShotRoastAge, type RoastAge } from "@/contract/roastAge";
import { formatTemperature } from "@/contract/temperature";

import { useTemperatureUnit } from "./useTemperatureUnit";

function formatRoastDay({ daysSinceRoast, unfrozenDays }: RoastAge): string {
	const roastDay = `day ${daysSinceRoast} off roast`;
	return unfrozenDays === daysSinceRoast
		? roastDay
		: `${roastDay} (${unfrozenDays}${NO_BREAK_SPACE}unfrozen)`;
}

export function useShotSummary(shot: Shot, bag: Bag | null | undefined) {
	const setup = equipmentQueries.useListSetupsQuery().data?.find(({ id }) => id === shot.setup_id);
	const temperatureUnit = useTemperatureUnit();
	const authorLabel = useAuthorLabel(shot.author_id);
	const roastAge = bag && computeShotRoastAge(bag, shot);
	const contextParts = [
		setup?.name,
		roastAge && formatRoastDay(roastAge),
		shot.temp_c !== null && formatTemperature(shot.temp_c, temperatureUnit),
		shot.drink,
		authorLabel && `pulled by ${authorLabel}`,
	];
	return {
		roaster: bag?.roaster,
		context: contextParts.filter(Boolean).join(" · "),
	};
}
