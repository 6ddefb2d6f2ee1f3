import { useEffect } from "react";

import { useRecordForm } from "@/app/adapters/primary/react/features/records/viewModels/useRecordForm";
import { useStackNavigation } from "@/app/adapters/primary/react/navigation/useStackNavigation";
import type { Equipment, Setup } from "@/app/core/equipment/equipment.gateway";
import { buildSetupValues, setupFormSchema } from "@/app/core/equipment/equipmentForms";
import { saveSetup } from "@/app/core/equipment/usecases/saveSetup";

export interface SetupFormOptions {
	/** Null for a new setup. */
	setup: Setup | null;
	equipment: Equipment[];
	/** An item that was just added from one of this form's pickers. */
	createdEquipmentId?: string;
	returnTo?: "ShotForm";
}

export function useSetupForm({ setup, equipment, createdEquipmentId, returnTo }: SetupFormOptions) {
	const navigation = useStackNavigation();
	const recordForm = useRecordForm({
		record: setup,
		schema: setupFormSchema,
		defaultValues: buildSetupValues(setup),
		saveRecord: saveSetup,
		onSaved(setupId) {
			if (returnTo) navigation.popTo(returnTo, { createdSetupId: setupId }, { merge: true });
			else navigation.goBack();
		},
	});

	const { getValues, setValue } = recordForm.form;
	// Undefined until the equipment query has refreshed.
	const createdKind = equipment.find((item) => item.id === createdEquipmentId)?.kind;
	useEffect(() => {
		if (!createdEquipmentId || !createdKind) return;
		if (createdKind === "accessory") {
			setValue("accessory_ids", [...getValues("accessory_ids"), createdEquipmentId], { shouldDirty: true });
		} else {
			setValue(`${createdKind}_id`, createdEquipmentId, { shouldDirty: true });
		}
		navigation.setParams({ createdEquipmentId: undefined });
	}, [createdEquipmentId, createdKind, getValues, setValue, navigation]);

	return recordForm;
}
