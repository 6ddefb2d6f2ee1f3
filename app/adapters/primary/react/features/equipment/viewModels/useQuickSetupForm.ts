import { useWatch } from "react-hook-form";

import { useRecordForm } from "@/app/adapters/primary/react/features/records/viewModels/useRecordForm";
import { useStackNavigation } from "@/app/adapters/primary/react/navigation/useStackNavigation";
import { BLANK_QUICK_SETUP_VALUES, quickSetupFormSchema } from "@/app/core/equipment/quickSetupForm";
import { saveQuickSetup } from "@/app/core/equipment/usecases/saveQuickSetup";

export function useQuickSetupForm() {
	const navigation = useStackNavigation();
	const { form, submission } = useRecordForm({
		record: null,
		schema: quickSetupFormSchema,
		defaultValues: BLANK_QUICK_SETUP_VALUES,
		saveRecord: (setupId, _originalRecord, values) => saveQuickSetup(setupId, values),
		onSaved: () => navigation.goBack(),
	});
	const hasBuiltInGrinder = useWatch({ control: form.control, name: "hasBuiltInGrinder" });
	return {
		form,
		submission,
		hasBuiltInGrinder,
		toggleBuiltInGrinder: () => form.setValue("hasBuiltInGrinder", !hasBuiltInGrinder),
	};
}
