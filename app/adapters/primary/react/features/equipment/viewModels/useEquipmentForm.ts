import { useRecordForm } from "@/app/adapters/primary/react/features/records/viewModels/useRecordForm";
import { useStackNavigation } from "@/app/adapters/primary/react/navigation/useStackNavigation";
import type { Equipment, Setup } from "@/app/core/equipment/equipment.gateway";
import { equipmentQueries } from "@/app/core/equipment/equipment.queries";
import { buildEquipmentValues, equipmentFormSchema } from "@/app/core/equipment/equipmentForms";
import {
	describeKindRestriction,
	formatSetupNames,
	listSetupsContaining,
} from "@/app/core/equipment/equipmentLists";
import { saveEquipment } from "@/app/core/equipment/usecases/saveEquipment";
import { formatCount } from "@/contract/counts";
import type { EquipmentKind } from "@/contract/equipment";

export interface EquipmentFormOptions {
	/** Null for a new item. */
	item: Equipment | null;
	defaultKind?: EquipmentKind;
	returnTo?: "SetupForm";
}

function describeDeleteRestriction(item: Equipment, containingSetups: Setup[]): string | null {
	if (item.shotCount > 0) return `Used in ${formatCount(item.shotCount, "shot")}, so it can only be retired.`;
	return containingSetups.length > 0 ? `Remove it from ${formatSetupNames(containingSetups)} first.` : null;
}

export function useEquipmentForm({ item, defaultKind = "grinder", returnTo }: EquipmentFormOptions) {
	const navigation = useStackNavigation();
	const { data: setups = [] } = equipmentQueries.useListSetupsQuery();
	const containingSetups = item ? listSetupsContaining(item.id, setups) : [];

	/** Also leaves the item's screen under the form, unless it suits `kind`, which is null for a deleted item. */
	function leaveForm(kind: EquipmentKind | null) {
		const previousRoute = navigation.getState().routes.at(-2)?.name;
		const isAboveItemScreen = previousRoute === "Grinder" || previousRoute === "EquipmentDetail";
		const expectedRoute = kind === "grinder" ? "Grinder" : "EquipmentDetail";
		navigation.pop(isAboveItemScreen && (kind === null || previousRoute !== expectedRoute) ? 2 : 1);
	}

	const recordForm = useRecordForm({
		record: item,
		schema: equipmentFormSchema,
		defaultValues: buildEquipmentValues(item, defaultKind),
		saveRecord: saveEquipment,
		onSaved(equipmentId) {
			if (returnTo) navigation.popTo(returnTo, { createdEquipmentId: equipmentId }, { merge: true });
			else leaveForm(recordForm.form.getValues("kind"));
		},
	});

	// An unsaved change of kind stays editable, so that it can be undone if sync adds the item to a setup.
	const isKindEdited = recordForm.form.formState.dirtyFields.kind;
	return {
		...recordForm,
		closeForm() {
			recordForm.submission.guard.allowLeave();
			leaveForm(null);
		},
		kindRestriction: item && !isKindEdited ? describeKindRestriction(item, setups) : null,
		deleteRestriction: item && describeDeleteRestriction(item, containingSetups),
	};
}
