import { useRecordForm } from "@/app/adapters/primary/react/features/records/viewModels/useRecordForm";
import { useStackNavigation } from "@/app/adapters/primary/react/navigation/useStackNavigation";
import { bagFormSchema, type BagFormValues } from "@/app/core/bags/bagForm";
import type { Bag } from "@/app/core/bags/bags.gateway";
import { bagQueries } from "@/app/core/bags/bags.queries";
import { saveBag } from "@/app/core/bags/usecases/saveBag";

export interface BagFormOptions {
	/** Null for a new bag. */
	bag: Bag | null;
	defaultValues: BagFormValues;
	returnTo?: "ShotForm" | "Shots";
}

export function useBagQuery(bagId: string) {
	return bagQueries.useFindBagQuery(bagId);
}

export function useBagForm({ bag, defaultValues, returnTo }: BagFormOptions) {
	const navigation = useStackNavigation();

	function leaveForm(bagId: string) {
		if (returnTo === "ShotForm") navigation.popTo(returnTo, { createdBagId: bagId }, { merge: true });
		else if (bag || returnTo === "Shots") navigation.goBack();
		else navigation.popTo("Tabs", { screen: "Bags", params: { status: "unopened" } });
	}

	return useRecordForm({
		record: bag,
		schema: bagFormSchema,
		defaultValues,
		saveRecord: saveBag,
		onSaved: leaveForm,
	});
}
