import { EmptyState } from "@/app/adapters/primary/react/ui/EmptyState";

export function MissingShotState() {
	return (
		<EmptyState
			icon="trash-outline"
			title="This shot was deleted"
			message="It is no longer in your journal."
		/>
	);
}
