import { useState } from "react";

import { Chip } from "@/app/adapters/primary/react/ui/Chip";
import { PickerSheet } from "@/app/adapters/primary/react/ui/picker/PickerSheet";
import { type Period, PERIODS } from "@/app/core/insights/insights.model";

import { PERIOD_LABELS } from "../insightsText";

export function PeriodChip({ period, onChange }: { period: Period; onChange: (period: Period) => void }) {
	const [isOpen, setIsOpen] = useState(false);
	return (
		<>
			<Chip
				variant="dropdown"
				label={PERIOD_LABELS[period]}
				aria-label={`Period: ${PERIOD_LABELS[period]}`}
				onPress={() => setIsOpen(true)}
			/>
			<PickerSheet
				isOpen={isOpen}
				onClose={() => setIsOpen(false)}
				title="Period"
				options={PERIODS.map((value) => ({
					value,
					title: PERIOD_LABELS[value],
					isSelected: value === period,
				}))}
				onSelect={onChange}
			/>
		</>
	);
}
