import { type ReactNode, useRef, useState } from "react";
import {
	AccessibilityInfo,
	type KeyboardTypeOptions,
	Pressable,
	StyleSheet,
	TextInput,
	useWindowDimensions,
	View,
} from "react-native";

import { colors } from "@/app/adapters/primary/react/theme/colors";
import { radii, sizes, spacing } from "@/app/adapters/primary/react/theme/layout";
import { typography } from "@/app/adapters/primary/react/theme/typography";
import { FieldError } from "@/app/adapters/primary/react/ui/FieldError";
import { IconButton } from "@/app/adapters/primary/react/ui/IconButton";
import { Text } from "@/app/adapters/primary/react/ui/Text";
import { useHasLargeText } from "@/app/adapters/primary/react/ui/useHasLargeText";

const MAX_FONT_SCALE = 1.2;
/** The width of a tabular digit in `typography.figure`. */
const DIGIT_WIDTH = 17;
const SEPARATOR_WIDTH = 8;
const MAX_LETTER_WIDTH = 27;
const FIELD_WIDTH = 100;
const MAX_FIGURE_LENGTH = 4;
/** In a narrower window, the longer labels do not fit beside the controls, so every label goes above them. */
const MIN_INLINE_WINDOW_WIDTH = 360;

function estimateFigureWidth(text: string, fontSize: number): number {
	const digitCount = text.match(/\d/g)?.length ?? 0;
	const separatorCount = text.match(/[.,]/g)?.length ?? 0;
	const letterCount = text.length - digitCount - separatorCount;
	const width = digitCount * DIGIT_WIDTH + separatorCount * SEPARATOR_WIDTH + letterCount * MAX_LETTER_WIDTH;
	return (width * fontSize) / typography.figure.fontSize;
}

interface StepperProps {
	label: string;
	/** Explains the label, unless `note` or `caveat` takes its line. */
	hint: string;
	/** Shown under the label, such as "go finer". It also highlights the field. */
	note?: string;
	/** Shown under the label when the value is not a measurement. It also dims the value. */
	caveat?: string;
	text: string;
	/** Without a unit, the field takes free text. */
	unit?: string;
	placeholder?: string;
	autoFocus?: boolean;
	error: string | undefined;
	onChangeText: (text: string) => void;
	/** Returns the text after one step. Without it, or while free text is being typed, − and + are hidden. */
	computeStep?: (direction: 1 | -1) => string;
	/** Receives the result of `computeStep`. Defaults to `onChangeText`. */
	onStep?: (text: string) => void;
	keyboardType?: KeyboardTypeOptions;
	/** A control beside the field while it has the focus. */
	focusAccessory?: ReactNode;
}

/** A figure between − and + that is also a text field. */
export function Stepper({
	label,
	hint,
	note,
	caveat,
	text,
	unit,
	placeholder,
	autoFocus,
	error,
	onChangeText,
	computeStep,
	onStep = onChangeText,
	keyboardType = "decimal-pad",
	focusAccessory,
}: StepperProps) {
	const inputRef = useRef<TextInput>(null);
	const [isFocused, setIsFocused] = useState(false);
	const dimensions = useWindowDimensions();
	const fontScale = Math.min(dimensions.fontScale, MAX_FONT_SCALE);
	const isStacked = useHasLargeText() || dimensions.width < MIN_INLINE_WINDOW_WIDTH;
	const name = label.toLowerCase();

	// Typing must not resize the input: with selectTextOnFocus, Android selects all the text again on the
	// first layout after focus, and the next keystroke would replace it.
	const areButtonsVisible = computeStep !== undefined && (unit !== undefined || !isFocused);
	const isLongText = !areButtonsVisible || text.length > MAX_FIGURE_LENGTH;
	const { fontSize } = isLongText ? typography.heading : typography.figure;
	const isFullWidth = isFocused || !areButtonsVisible || text === "";

	function applyStep(direction: 1 | -1) {
		if (!computeStep) return;
		const nextText = computeStep(direction);
		onStep(nextText);
		// A screen reader's focus stays on the button, so it would not read the new value.
		AccessibilityInfo.announceForAccessibility(unit ? `${nextText} ${unit}` : nextText);
	}

	return (
		<View style={styles.container}>
			<View style={styles.row}>
				<View style={isStacked ? styles.labelLine : styles.label}>
					<Text variant="label">{label}</Text>
					<Text variant={note ? "captionStrong" : "caption"} tone={note ? "crema" : "faint"}>
						{note ?? caveat ?? hint}
					</Text>
				</View>
				<View style={[styles.controls, isStacked && styles.controlsLine]}>
					{areButtonsVisible && (
						<IconButton isRepeatable icon="remove" label={`Decrease ${name}`} onPress={() => applyStep(-1)} />
					)}
					<Pressable
						accessible={false}
						focusable={false}
						onPress={() => inputRef.current?.focus()}
						style={[
							styles.field,
							(text === "" || !areButtonsVisible) && styles.outlined,
							note !== undefined && styles.highlighted,
							isFocused && styles.focused,
							error !== undefined && styles.invalid,
						]}
					>
						<TextInput
							ref={inputRef}
							aria-label={label}
							accessibilityHint={error ?? note ?? caveat ?? hint}
							autoFocus={autoFocus}
							value={text}
							placeholder={placeholder}
							placeholderTextColor={colors.faint}
							onChangeText={onChangeText}
							onFocus={() => setIsFocused(true)}
							onBlur={() => setIsFocused(false)}
							keyboardType={keyboardType}
							enterKeyHint="done"
							autoCapitalize="none"
							autoCorrect={false}
							selectTextOnFocus
							keyboardAppearance="dark"
							selectionColor={colors.copper}
							maxFontSizeMultiplier={MAX_FONT_SCALE}
							style={[
								styles.input,
								{ fontSize },
								isFullWidth ? styles.fullWidth : { width: estimateFigureWidth(text, fontSize * fontScale) },
								caveat !== undefined && styles.dimmed,
							]}
						/>
						{unit && (
							<Text
								variant="detailStrong"
								tone="faint"
								maxFontSizeMultiplier={MAX_FONT_SCALE}
								style={styles.unit}
							>
								{unit}
							</Text>
						)}
					</Pressable>
					{isFocused && focusAccessory}
					{areButtonsVisible && (
						<IconButton isRepeatable icon="add" label={`Increase ${name}`} onPress={() => applyStep(1)} />
					)}
				</View>
			</View>
			<FieldError message={error} />
		</View>
	);
}

const styles = StyleSheet.create({
	container: { gap: spacing.xs },
	row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", justifyContent: "flex-end" },
	label: { flexGrow: 1 },
	labelLine: {
		width: "100%",
		flexDirection: "row",
		flexWrap: "wrap",
		alignItems: "baseline",
		columnGap: spacing.sm,
		marginBottom: spacing.xs,
	},
	controls: {
		width: FIELD_WIDTH + 2 * (sizes.touchTarget + spacing.xs),
		flexDirection: "row",
		gap: spacing.xs,
	},
	controlsLine: { width: "100%" },
	field: {
		flex: 1,
		flexDirection: "row",
		alignItems: "center",
		justifyContent: "center",
		marginVertical: -1,
		borderRadius: radii.control,
		borderWidth: 1,
		borderColor: colors.card,
	},
	outlined: { borderColor: colors.fieldEdge },
	highlighted: { borderColor: colors.accentEdge, backgroundColor: colors.selected },
	focused: { borderColor: colors.crema },
	invalid: { borderColor: colors.danger },
	// No textAlign: on Android, a centred or right-aligned input consumes the drags that scroll the form.
	input: {
		flexShrink: 1,
		minWidth: 0,
		height: sizes.touchTarget,
		padding: 0,
		fontFamily: typography.figure.fontFamily,
		fontVariant: typography.figure.fontVariant,
		color: colors.ink,
	},
	fullWidth: { flex: 1, marginLeft: spacing.sm },
	dimmed: { color: colors.faint },
	unit: { marginTop: 9, marginLeft: 2, marginRight: spacing.sm },
});
