import { useState } from "react";

import { Chip } from "@/app/adapters/primary/react/ui/Chip";
import { PickerSheet } from "@/app/adapters/primary/react/ui/picker/PickerSheet";

import { useAuthorOptions } from "../viewModels/useAuthorOptions";

interface PersonFilterChipProps {
	authorId: string | undefined;
	onChange: (authorId: string | undefined) => void;
}

/** Hidden in a journal with one author, unless there is a selection to clear. */
export function PersonFilterChip({ authorId, onChange }: PersonFilterChipProps) {
	const authorOptions = useAuthorOptions();
	const [isPickerOpen, setIsPickerOpen] = useState(false);
	if (authorOptions.length < 2 && authorId === undefined) return null;

	const options = [{ value: null, title: "Everyone" }, ...authorOptions].map((option) => ({
		...option,
		isSelected: option.value === (authorId ?? null),
	}));
	const label = options.find(({ isSelected }) => isSelected)?.title ?? "One person";
	return (
		<>
			<Chip
				variant="dropdown"
				label={label}
				aria-label={`Filter by person: ${label}`}
				isSelected={authorId !== undefined}
				onPress={() => setIsPickerOpen(true)}
			/>
			<PickerSheet
				title="Filter by person"
				isOpen={isPickerOpen}
				onClose={() => setIsPickerOpen(false)}
				options={options}
				onSelect={(value) => onChange(value ?? undefined)}
			/>
		</>
	);
}
