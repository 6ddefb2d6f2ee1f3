import { BottomSheetFlatList } from "@gorhom/bottom-sheet";
import { useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { colors } from "@/app/adapters/primary/react/theme/colors";
import { spacing } from "@/app/adapters/primary/react/theme/layout";

import { Button, type Action } from "./Button";
import { PickerOptionRow } from "./PickerOptionRow";
import { SearchField } from "./SearchField";
import { SheetModal } from "./SheetModal";
import { Text } from "./Text";
import { useAnnouncement } from "./useAnnouncement";
import { useSheetBottomPadding } from "./useSheetBottomPadding";

export type PickerOption<Value extends string | null = string> = {
	value: Value;
	title: string;
	subtitle?: string;
	isSelected?: boolean;
};

type PickerSearch = { label: string; value: string; onChangeText: (text: string) => void };

type PickerSheetProps<Value extends string | null> = {
	isOpen: boolean;
	onClose: () => void;
	title: string;
	options: readonly PickerOption<Value>[];
	onSelect: (value: Value) => void;
	isMultiple?: boolean;
	addAction?: Action;
	search?: PickerSearch;
	onEndReached?: () => void;
	emptyMessage?: string;
};

/** A fixed height keeps the search field still while the results change. */
const SEARCH_SNAP_POINTS = ["100%"];
const MIN_TITLE_WIDTH = 130;

export function PickerSheet<Value extends string | null>({ isOpen, ...props }: PickerSheetProps<Value>) {
	if (!isOpen) return null;
	return (
		<SheetModal onClose={props.onClose} snapPoints={props.search && SEARCH_SNAP_POINTS}>
			<PickerList {...props} />
		</SheetModal>
	);
}

function PickerList<Value extends string | null>({
	onClose,
	title,
	options,
	onSelect,
	isMultiple,
	addAction,
	search,
	onEndReached,
	emptyMessage = "Nothing to choose from.",
}: Omit<PickerSheetProps<Value>, "isOpen">) {
	const { fontScale } = useWindowDimensions();
	const paddingBottom = useSheetBottomPadding();
	useAnnouncement(title);

	function selectOption(value: Value) {
		if (!isMultiple) onClose();
		onSelect(value);
	}

	function addOption() {
		onClose();
		addAction?.onPress();
	}

	const addButton = addAction && (
		<Button variant="accent" size="pill" icon="add" {...addAction} onPress={addOption} />
	);

	return (
		<BottomSheetFlatList
			role="dialog"
			aria-label={title}
			onAccessibilityEscape={onClose}
			data={options}
			keyExtractor={(option) => String(option.value)}
			renderItem={({ item }) => (
				<PickerOptionRow {...item} isMultiple={isMultiple} onPress={() => selectOption(item.value)} />
			)}
			onEndReached={onEndReached}
			windowSize={7}
			keyboardShouldPersistTaps="handled"
			stickyHeaderIndices={[0]}
			contentContainerStyle={{ paddingHorizontal: spacing.margin, paddingBottom }}
			ListHeaderComponent={
				<View style={styles.header}>
					<View style={styles.titleRow}>
						<Text
							role="heading"
							variant="title"
							style={[styles.title, { flexBasis: MIN_TITLE_WIDTH * fontScale }]}
						>
							{title}
						</Text>
						{isMultiple ? <Button size="compact" label="Done" onPress={onClose} /> : addButton}
					</View>
					{search && <PickerSearchField {...search} />}
					{isMultiple && addButton}
				</View>
			}
			// A ListEmptyComponent would report its layout as the list's, from which the sheet takes its height.
			ListFooterComponent={
				options.length > 0 ? null : (
					<Text tone="soft" align="center" style={styles.empty}>
						{emptyMessage}
					</Text>
				)
			}
		/>
	);
}

/** Holds its own text: props cross the sheet's portal one render late, which would move the caret. */
function PickerSearchField({ label, value, onChangeText }: PickerSearch) {
	const [text, setText] = useState(value);

	function changeText(nextText: string) {
		setText(nextText);
		onChangeText(nextText);
	}

	return <SearchField label={label} value={text} onChangeText={changeText} />;
}

const styles = StyleSheet.create({
	header: { gap: spacing.gap, paddingBottom: spacing.gap, backgroundColor: colors.card },
	titleRow: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: spacing.sm },
	title: { flexGrow: 1, maxWidth: "100%" },
	empty: { paddingVertical: spacing.lg },
});
