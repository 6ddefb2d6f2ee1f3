import { View } from "react-native";

import { Button } from "@/app/adapters/primary/react/ui/Button";
import { PickerOptionRow } from "@/app/adapters/primary/react/ui/picker/PickerOptionRow";
import { SectionHeading } from "@/app/adapters/primary/react/ui/SectionHeading";
import { Text } from "@/app/adapters/primary/react/ui/Text";
import { formatInteger } from "@/contract/decimal";
import { formatRecordKey } from "@/contract/records";

import { describeRecord } from "../transferText";
import type { PreviewProps } from "../viewModels/useRowFix";
import { useVisibleItems } from "../viewModels/useVisibleItems";

export function DeletedRecordsSection({
	preview: { plan },
	options: { restoredKeys },
	onChange,
}: PreviewProps) {
	const { visibleItems, hiddenCount, showMore } = useVisibleItems(plan.deletedRecords);
	if (visibleItems.length === 0) return null;

	const deletedKeys = plan.deletedRecords.map(formatRecordKey);
	const selectedKeys = new Set(restoredKeys);
	const isAllSelected = deletedKeys.every((key) => selectedKeys.has(key));

	function toggleKey(key: string) {
		const otherKeys = restoredKeys.filter((restoredKey) => restoredKey !== key);
		onChange({ restoredKeys: selectedKeys.has(key) ? otherKeys : [...otherKeys, key] });
	}

	const selectAllButton = deletedKeys.length > 1 && (
		<Button
			variant="link"
			label={isAllSelected ? "Select none" : "Select all"}
			onPress={() => onChange({ restoredKeys: isAllSelected ? [] : deletedKeys })}
		/>
	);
	return (
		<>
			<SectionHeading title="Deleted earlier" trailing={selectAllButton} />
			<Text variant="detail" tone="soft">
				Tick what you want back. It returns as the file has it.
			</Text>
			<View>
				{visibleItems.map((record) => {
					const key = formatRecordKey(record);
					return (
						<PickerOptionRow
							key={key}
							value={key}
							{...describeRecord(record, plan)}
							isMultiple
							isSelected={selectedKeys.has(key)}
							onSelect={() => toggleKey(key)}
						/>
					);
				})}
				{hiddenCount > 0 && (
					<Button variant="link" label={`Show more (${formatInteger(hiddenCount)})`} onPress={showMore} />
				)}
			</View>
		</>
	);
}
