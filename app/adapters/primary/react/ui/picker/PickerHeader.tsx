import { memo } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { colors } from "@/app/adapters/primary/react/theme/colors";
import { spacing } from "@/app/adapters/primary/react/theme/layout";

import { Button } from "../Button";
import { SearchField } from "../SearchField";
import { Text } from "../Text";
import { useAnnouncement } from "../useAnnouncement";
import type { Picker } from "./picker.model";

const MIN_TITLE_WIDTH = 130;

export const PickerHeader = memo(function PickerHeader({
	picker: { title, isMultiple, addAction, search, onClose },
}: {
	picker: Picker;
}) {
	const { fontScale } = useWindowDimensions();
	useAnnouncement(title);

	function addOption() {
		onClose();
		addAction?.onPress();
	}

	const addButton = addAction && (
		<Button variant="accent" size="pill" icon="add" {...addAction} onPress={addOption} />
	);

	return (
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
			{search && <SearchField {...search} />}
			{isMultiple && addButton}
		</View>
	);
});

const styles = StyleSheet.create({
	header: { gap: spacing.gap, paddingBottom: spacing.gap, backgroundColor: colors.card },
	titleRow: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: spacing.sm },
	title: { flexGrow: 1, maxWidth: "100%" },
});
