import { usePortionInput } from "@/app/adapters/primary/react/features/stock/viewModels/usePortionInput";
import { parseISO } from "date-fns/parseISO";
import { useFormState, useWatch } from "react-hook-form";

import { formatGrams } from "@/app/adapters/primary/react/features/bags/bagText";
import { useToday } from "@/app/adapters/primary/react/hooks/useToday";
import type { Bag } from "@/app/core/bags/bags.gateway";
import type { Equipment } from "@/app/core/equipment/equipment.gateway";
import { formatEquipmentName } from "@/contract/equipment";
import { computeRoastAge } from "@/contract/roastAge";

import { useBagAndSetup } from "./useBagAndSetup";
import type { ShotEditor } from "./useShotEditor";

const LOADING_TITLE = "…";

function describeBag(bag: Bag, pulledOn: Date, portionFreezeDate: string | undefined): string {
	const roastAge = computeRoastAge(bag, pulledOn, portionFreezeDate);
	return [
		bag.status === "completed" ? "Completed" : `${formatGrams(bag.remainingGrams)} left`,
		roastAge && `day ${roastAge.unfrozenDays}`,
		bag.status === "unopened" && "opens when you save",
	]
		.filter(Boolean)
		.join(" · ");
}

function describeShotEquipment(equipment: Equipment[]): string {
	if (equipment.length === 0) return "Grinder, basket and machine";
	const names = equipment.map(formatEquipmentName).join(" · ");
	return equipment.some((item) => item.retired_at !== null) ? `Contains retired item · ${names}` : names;
}

export function useBagAndSetupInputs(editor: ShotEditor) {
	const { control } = editor.form;
	const portionFreezeDate = usePortionInput(editor)?.selectedBatch?.freeze_date;
	const today = useToday();
	const [bag_id, setup_id, equipment_ids, pulledAt, interruptedAt] = useWatch({
		control,
		name: ["bag_id", "setup_id", "equipment_ids", "pulled_at", "interruptedAt"],
	});
	const { errors } = useFormState({ control, name: "bag_id" });
	const { bag, setup, equipment } = useBagAndSetup({ bag_id, setup_id, equipment_ids });
	const missingSetupTitle = setup_id === null ? "No setup" : "Deleted setup";

	return {
		bagId: bag_id,
		bagTitle: bag === null ? "Choose a bag" : (bag?.name ?? LOADING_TITLE),
		bagSubtitle: bag
			? describeBag(bag, parseISO(pulledAt ?? interruptedAt ?? today), portionFreezeDate)
			: "The coffee in this shot",
		bagError: errors.bag_id?.message,
		setupId: setup_id,
		setupTitle: setup === null ? missingSetupTitle : (setup?.name ?? LOADING_TITLE),
		setupSubtitle: describeShotEquipment(equipment),
	};
}
