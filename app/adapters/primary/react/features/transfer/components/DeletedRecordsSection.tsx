import { View } from "react-native";

import { Button } from "@/app/adapters/primary/react/ui/Button";
import { PickerOptionRow } from "@/app/adapters/primary/react/ui/picker/PickerOptionRow";
import { SectionHeading } from "@/app/adapters/primary/react/ui/SectionHeading";
import { Text } from "@/app/adapters/primary/react/ui/Text";
import type { ImportPlan } from "@/app/core/transfer/planImport";
import { formatAttachmentKey } from "@/contract/attachments";
import { formatInteger } from "@/contract/decimal";
import { formatRecordKey, getRecordKind } from "@/contract/records";

import { describeRecord } from "../transferText";
import type { PreviewProps } from "../viewModels/useRowFix";
import { useVisibleItems } from "../viewModels/useVisibleItems";

function listDeletedItems(plan: ImportPlan) {
	return [
		...plan.deletedRecords.map((record) => ({ key: formatRecordKey(record), record, titlePrefix: "" })),
		...plan.removedAttachments.map((attachment) => ({
			key: formatAttachmentKey(attachment),
			record: attachment,
			titlePrefix: `${getRecordKind(attachment.table).label} ${attachment.slot}: `,
		})),
	];
}

export function DeletedRecordsSection({
	preview: { plan },
	options: { restoredKeys },
	onChange,
}: PreviewProps) {
	const deletedItems = listDeletedItems(plan);
	const { visibleItems, hiddenCount, showMore } = useVisibleItems(deletedItems);
	if (visibleItems.length === 0) return null;

	const deletedKeys = deletedItems.map(({ key }) => key);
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
				{visibleItems.map(({ key, record, titlePrefix }) => {
					const { title, subtitle } = describeRecord(record, plan);
					return (
						<PickerOptionRow
							key={key}
							value={key}
							title={titlePrefix + title}
							subtitle={subtitle}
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
