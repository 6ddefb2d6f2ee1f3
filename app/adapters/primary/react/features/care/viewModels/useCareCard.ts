import { useToastAction } from "@/app/adapters/primary/react/hooks/useToastAction";
import { useStackNavigation } from "@/app/adapters/primary/react/navigation/useStackNavigation";
import { type CarePreset, listUnusedPresets } from "@/app/core/care/carePresets";
import { addPresetTask } from "@/app/core/care/usecases/addPresetTask";
import type { Equipment } from "@/app/core/equipment/equipment.gateway";

import { useCareStatuses } from "./useCareStatuses";

export function useCareCard(item: Equipment) {
	const navigation = useStackNavigation();
	const runWithToast = useToastAction();
	const query = useCareStatuses(item.id);
	return {
		query,
		presets: listUnusedPresets(item.kind, query.data?.map(({ task }) => task) ?? []),
		addPreset: (preset: CarePreset) => runWithToast(addPresetTask(item.id, preset)),
		openNewTaskForm: () => navigation.navigate("CareTaskForm", { equipmentId: item.id }),
	};
}
