import { useState } from "react";

import { useRecordForm } from "@/app/adapters/primary/react/features/records/viewModels/useRecordForm";
import { useOpenAttachment } from "@/app/adapters/primary/react/features/photos/viewModels/useOpenAttachment";
import { useAppDispatch } from "@/app/adapters/primary/react/hooks/storeHooks";
import { useStackNavigation } from "@/app/adapters/primary/react/navigation/useStackNavigation";
import { bagFormSchema, type BagFormValues } from "@/app/core/bags/bagForm";
import type { Bag } from "@/app/core/bags/bags.gateway";
import { bagQueries } from "@/app/core/bags/bags.queries";
import { saveBag } from "@/app/core/bags/usecases/saveBag";
import { getDefaultCurrency } from "@/app/core/money/usecases/getDefaultCurrency";

import { useBagPhoto } from "./useBagPhoto";

export interface BagFormOptions {
	/** Null for a new bag. */
	bag: Bag | null;
	/** The bag that a new one copies. */
	sourceBag?: Bag;
	defaultValues: BagFormValues;
	returnTo?: "ShotForm" | "Shots";
}

export function useBagQuery(bagId: string) {
	return bagQueries.useFindBagQuery(bagId);
}

export function useBagForm({ bag, sourceBag, defaultValues, returnTo }: BagFormOptions) {
	const dispatch = useAppDispatch();
	const navigation = useStackNavigation();
	const [currency] = useState(() => defaultValues.currency ?? dispatch(getDefaultCurrency()));
	const inheritedPhoto = sourceBag?.photo ?? null;
	useOpenAttachment(inheritedPhoto);

	function leaveForm(bagId: string) {
		if (returnTo === "ShotForm") navigation.popTo(returnTo, { createdBagId: bagId }, { merge: true });
		else if (bag || returnTo === "Shots") navigation.goBack();
		else navigation.popTo("Tabs", { screen: "Bags", params: { status: "unopened" } });
	}

	const { form, submission } = useRecordForm({
		record: bag,
		schema: bagFormSchema,
		defaultValues: { ...defaultValues, currency },
		saveRecord: (bagId, originalBag, output) => saveBag(bagId, originalBag, output, inheritedPhoto),
		onSaved: leaveForm,
	});
	const formId = bag ? `edit/${bag.id}` : `new/${sourceBag?.id ?? ""}`;
	const photo = useBagPhoto(form, formId, bag?.photo ?? inheritedPhoto);
	return { form, submission, photo };
}
