import { useToastAction } from "@/app/adapters/primary/react/hooks/useToastAction";
import { useStackNavigation } from "@/app/adapters/primary/react/navigation/useStackNavigation";
import type { BagVerdict } from "@/app/core/bags/bags.gateway";
import { saveBagVerdict } from "@/app/core/bags/usecases/saveBagVerdict";

export function useBagVerdict(bagId: string) {
	const navigation = useStackNavigation();
	const runWithToast = useToastAction();
	return {
		saveVerdict: (changes: Partial<BagVerdict>) => runWithToast(saveBagVerdict(bagId, changes)),
		buyAgainAction: {
			label: "Buy again",
			icon: "bag-add-outline",
			onPress: () => navigation.navigate("BagForm", { copyFromBagId: bagId }),
		} as const,
	};
}
