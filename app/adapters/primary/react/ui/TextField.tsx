import { useState, type ReactNode, type Ref } from "react";
import { StyleSheet, TextInput, View, type TextInputProps } from "react-native";

import { colors } from "@/app/adapters/primary/react/theme/colors";
import { spacing } from "@/app/adapters/primary/react/theme/layout";
import { typography } from "@/app/adapters/primary/react/theme/typography";

import { Field, type FieldProps } from "./Field";
import { FieldBox } from "./FieldBox";
import { Icon, type IconName } from "./Icon";
import { IconButton } from "./IconButton";
import { Text } from "./Text";

export type TextFieldProps = TextInputProps &
	FieldProps & { ref?: Ref<TextInput>; icon?: IconName; unit?: string; trailing?: ReactNode };

export function TextField({
	label,
	isLabelHidden,
	hint,
	error,
	icon,
	unit,
	trailing,
	secureTextEntry,
	onFocus,
	onBlur,
	style,
	...inputProps
}: TextFieldProps) {
	const [isFocused, setIsFocused] = useState(false);
	const [isRevealed, setIsRevealed] = useState(false);
	return (
		<Field label={label} isLabelHidden={isLabelHidden} hint={hint} error={error}>
			<FieldBox hasError={Boolean(error)} isFocused={isFocused}>
				{icon && (
					<View style={styles.icon}>
						<Icon name={icon} size={18} tone="faint" />
					</View>
				)}
				<TextInput
					aria-label={label}
					accessibilityHint={error ?? hint}
					secureTextEntry={secureTextEntry && !isRevealed}
					// The iOS decimal pad has no return key. With this hint, React Native adds a Done button above it.
					enterKeyHint={inputProps.inputMode === "decimal" ? "done" : undefined}
					keyboardAppearance="dark"
					placeholderTextColor={colors.faint}
					selectionColor={colors.copper}
					maxFontSizeMultiplier={2}
					onFocus={(event) => {
						setIsFocused(true);
						onFocus?.(event);
					}}
					onBlur={(event) => {
						setIsFocused(false);
						onBlur?.(event);
					}}
					style={[styles.input, inputProps.multiline && styles.multiline, style]}
					{...inputProps}
				/>
				{unit ? (
					<Text variant="detailStrong" tone="faint" style={styles.unit}>
						{unit}
					</Text>
				) : null}
				{secureTextEntry && (
					<IconButton
						variant="plain"
						tone="faint"
						icon={isRevealed ? "eye-off-outline" : "eye-outline"}
						label={isRevealed ? "Hide password" : "Show password"}
						onPress={() => setIsRevealed(!isRevealed)}
					/>
				)}
				{trailing}
			</FieldBox>
		</Field>
	);
}

const styles = StyleSheet.create({
	input: {
		flex: 1,
		minWidth: 0,
		minHeight: 50,
		paddingLeft: spacing.card,
		paddingRight: 10,
		paddingVertical: spacing.gap,
		// No lineHeight: it misaligns the text of a single-line input on iOS.
		fontFamily: typography.body.fontFamily,
		fontSize: typography.body.fontSize,
		color: colors.ink,
	},
	multiline: { minHeight: 88, maxHeight: 200, textAlignVertical: "top" },
	icon: { marginLeft: spacing.card, marginRight: -spacing.xs },
	unit: { paddingRight: 10 },
});
