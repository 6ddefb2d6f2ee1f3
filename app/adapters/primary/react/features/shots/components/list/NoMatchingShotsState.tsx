import { FirstSyncGate } from "@/app/adapters/primary/react/features/sync/components/FirstSyncGate";
import { EmptyState } from "@/app/adapters/primary/react/ui/EmptyState";
import type { ShotFilter } from "@/app/core/shots/shots.gateway";

function describeEmptyResult({ searchQuery, setupId, authorId }: ShotFilter) {
	if (searchQuery) return { title: "No shots match", message: "Try another word, bag or setup." };
	if (setupId ?? authorId) return { title: "No shots match", message: "Try another bag or setup." };
	return { title: "No shots of this bag", message: "Its shots will be listed here." };
}

export function NoMatchingShotsState({ filter, onShowAll }: { filter: ShotFilter; onShowAll: () => void }) {
	const action = { label: "Show all shots", onPress: onShowAll };
	return (
		<FirstSyncGate action={action}>
			<EmptyState icon="search" {...describeEmptyResult(filter)} action={action} />
		</FirstSyncGate>
	);
}
