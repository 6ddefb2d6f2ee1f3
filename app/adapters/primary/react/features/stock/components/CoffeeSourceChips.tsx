import { View } from "react-native";

import { formatShortDate } from "@/app/adapters/primary/react/features/bags/bagText";
import { useToday } from "@/app/adapters/primary/react/hooks/useToday";
import { Chip } from "@/app/adapters/primary/react/ui/Chip";
import { WrapRow } from "@/app/adapters/primary/react/ui/WrapRow";
import { countPortionsLeft, type PortionBatch } from "@/contract/portionStock";

interface CoffeeSourceChipsProps {
	batches: PortionBatch[];
	/** Null for the loose coffee in the bag. */
	selectedBatchId: string | null;
	onSelect: (batchId: string | null) => void;
}

/** Chooses between the bag and its frozen portions. It renders nothing without `batches`. */
export function CoffeeSourceChips({ batches, selectedBatchId, onSelect }: CoffeeSourceChipsProps) {
	const today = useToday();
	if (batches.length === 0) return null;

	function formatBatchLabel(batch: PortionBatch): string {
		const name =
			batches.length === 1 ? "Frozen portion" : `Frozen ${formatShortDate(batch.freeze_date, today)}`;
		return `${name} · ${countPortionsLeft([batch])} left`;
	}

	return (
		<View role="radiogroup" aria-label="Taken from">
			<WrapRow variant="chips">
				<Chip
					variant="option"
					label="From the bag"
					isSelected={selectedBatchId === null}
					onPress={() => onSelect(null)}
				/>
				{batches.map((batch) => (
					<Chip
						key={batch.id}
						variant="option"
						icon="snow-outline"
						label={formatBatchLabel(batch)}
						isSelected={batch.id === selectedBatchId}
						onPress={() => onSelect(batch.id)}
					/>
				))}
			</WrapRow>
		</View>
	);
}
