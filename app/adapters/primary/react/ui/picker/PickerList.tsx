import { BottomSheetFlatList } from "@gorhom/bottom-sheet";
import { memo, useCallback } from "react";
import { type FlatListProps, StyleSheet } from "react-native";

import { spacing } from "@/app/adapters/primary/react/theme/layout";

import { Text } from "../Text";
import { useSheetBottomPadding } from "../useSheetBottomPadding";
import type { Picker, PickerOption } from "./picker.model";
import { PickerOptionRow } from "./PickerOptionRow";

type ListProps = Pick<
	FlatListProps<PickerOption<string | null>>,
	| "role"
	| "aria-label"
	| "onAccessibilityEscape"
	| "ListHeaderComponent"
	| "stickyHeaderIndices"
	| "windowSize"
>;

/** Without a `picker`, the list is blank. */
export const PickerList = memo(function PickerList({
	picker,
	windowSize = 5,
	...listProps
}: ListProps & { picker: Picker | null }) {
	const paddingBottom = useSheetBottomPadding();

	const selectOption = useCallback(
		(value: string | null) => {
			if (!picker?.isMultiple) picker?.onClose();
			picker?.onSelect(value);
		},
		[picker],
	);

	return (
		<BottomSheetFlatList
			{...listProps}
			data={picker?.options}
			keyExtractor={(option) => String(option.value)}
			renderItem={({ item }) => (
				<PickerOptionRow
					{...item}
					isMultiple={picker?.isMultiple}
					onTouch={picker?.onOptionTouch}
					onSelect={selectOption}
				/>
			)}
			onEndReached={picker?.onEndReached}
			windowSize={windowSize}
			keyboardShouldPersistTaps="handled"
			contentContainerStyle={{ paddingHorizontal: spacing.margin, paddingBottom }}
			// A ListEmptyComponent would report its layout as the list's, from which a sheet takes its height.
			ListFooterComponent={
				picker?.options.length === 0 ? (
					<Text tone="soft" align="center" style={styles.empty}>
						{picker.emptyMessage ?? "Nothing to choose from."}
					</Text>
				) : null
			}
		/>
	);
});

const styles = StyleSheet.create({
	empty: { paddingVertical: spacing.lg },
});
