import { useStackNavigation } from "@/app/adapters/primary/react/navigation/useStackNavigation";
import { EmptyState } from "@/app/adapters/primary/react/ui/EmptyState";

export function DeletedRecordState({ noun }: { noun: string }) {
	const navigation = useStackNavigation();
	return (
		<EmptyState
			icon="trash-outline"
			title={`This ${noun} was deleted`}
			message="It was removed from your journal, here or on another phone."
			action={{ label: "Go back", onPress: navigation.goBack }}
		/>
	);
}
