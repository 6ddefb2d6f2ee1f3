import { StyleSheet } from "react-native";

import { spacing } from "@/app/adapters/primary/react/theme/layout";

import { Field, type FieldProps } from "./Field";
import { FieldBox } from "./FieldBox";
import { Icon, type IconName } from "./Icon";
import { IconButton } from "./IconButton";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

export type SelectFieldProps = FieldProps & {
	value: string | null | undefined;
	onPress: () => void;
	onClear?: () => void;
	placeholder?: string;
	icon?: IconName;
};

export function SelectField({
	value,
	onPress,
	onClear,
	placeholder = "Choose",
	icon = "chevron-down",
	...fieldProps
}: SelectFieldProps) {
	const { label, error } = fieldProps;
	const text = value || placeholder;
	const isClearable = Boolean(value) && onClear !== undefined;
	return (
		<Field {...fieldProps}>
			<FieldBox hasError={Boolean(error)}>
				<Touchable aria-label={`${label}: ${text}`} onPress={() => onPress()} style={styles.button}>
					<Text tone={value ? "ink" : "faint"} numberOfLines={2} style={styles.value}>
						{text}
					</Text>
					{!isClearable && <Icon name={icon} size={18} tone="faint" />}
				</Touchable>
				{isClearable && (
					<IconButton
						variant="plain"
						tone="faint"
						icon="close-circle"
						label={`Clear ${label}`}
						onPress={onClear}
					/>
				)}
			</FieldBox>
		</Field>
	);
}

const styles = StyleSheet.create({
	button: { flex: 1, flexDirection: "row", alignItems: "center", gap: spacing.sm, padding: spacing.card },
	value: { flex: 1 },
});
