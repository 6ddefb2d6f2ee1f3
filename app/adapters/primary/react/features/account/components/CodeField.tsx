import { useRef, useState } from "react";
import { StyleSheet } from "react-native";
import OtpTextInput from "react-native-otp-textinput";

import { colors } from "@/app/adapters/primary/react/theme/colors";
import { radii } from "@/app/adapters/primary/react/theme/layout";
import { typography } from "@/app/adapters/primary/react/theme/typography";
import { Field } from "@/app/adapters/primary/react/ui/Field";
import { CODE_LENGTH } from "@/contract/api/accounts";

const LABEL = `${CODE_LENGTH}-digit code`;

// A paste or an autofill delivers the whole code, possibly with spaces, to one cell.
const CELL_MAX_LENGTH = CODE_LENGTH * 2;

const extractDigits = (text: string) => text.replace(/\D/g, "");

type CodeFieldProps = { onChange: (code: string) => void; error?: string };

export function CodeField({ onChange, error }: CodeFieldProps) {
	const inputRef = useRef<OtpTextInput>(null);
	// A ref, because the library moves the focus before the next render.
	const codeRef = useRef("");
	const [digitCount, setDigitCount] = useState(0);

	function handleTextChange(text: string) {
		const hasOverfilledCell = inputRef.current?.state.otpText.some((cellText) => cellText.length > 1);
		if (hasOverfilledCell || text === codeRef.current || /\D/.test(text)) return;
		codeRef.current = text;
		setDigitCount(text.length);
		onChange(text);
	}

	/**
	 * Writes the digits of `cellText` over the cells from `cellIndex` on, or over all cells if they are a whole
	 * code. iOS autofill types into one cell faster than the focus moves: "4", "48", "482" and so on.
	 */
	function distributeDigits(cellText: string, cellIndex: number) {
		const digits = extractDigits(cellText);
		const code = codeRef.current;
		const editedCode = code.slice(0, cellIndex) + digits + code.slice(cellIndex + digits.length);
		inputRef.current?.setValue(
			digits.length >= CODE_LENGTH ? digits.slice(-CODE_LENGTH) : editedCode.slice(0, CODE_LENGTH),
		);
	}

	/** The library throws on Backspace in a cell whose predecessor was never filled. */
	function clampFocus() {
		const cells = inputRef.current?.inputs ?? [];
		const firstEmptyIndex = codeRef.current.length;
		if (cells.findIndex((cell) => cell.isFocused()) > firstEmptyIndex) cells[firstEmptyIndex]?.focus();
	}

	return (
		<Field label={LABEL} error={error}>
			<OtpTextInput
				ref={inputRef}
				aria-label={LABEL}
				// The library passes the same props to every cell, so the hint gives the progress and not an index.
				accessibilityHint={`${digitCount} of ${CODE_LENGTH} digits entered`}
				autoFocus
				autoComplete="one-time-code"
				keyboardType="number-pad"
				keyboardAppearance="dark"
				maxFontSizeMultiplier={1.4}
				inputCount={CODE_LENGTH}
				maxLength={CELL_MAX_LENGTH}
				handleTextChange={handleTextChange}
				handleCellTextChange={(text, cellIndex) => {
					if (!/^\d?$/.test(text)) distributeDigits(text, cellIndex);
				}}
				// The library discards text that contains a space or punctuation.
				onChange={({ nativeEvent: { text } }) => {
					if (/\W/.test(text) && extractDigits(text).length >= CODE_LENGTH) distributeDigits(text, 0);
				}}
				// Deferred until the library's own focus handler has run.
				onFocus={() => queueMicrotask(clampFocus)}
				tintColor={colors.copper}
				offTintColor={error ? colors.danger : colors.fieldEdge}
				containerStyle={styles.cells}
				textInputStyle={styles.cell}
			/>
		</Field>
	);
}

const styles = StyleSheet.create({
	cells: { gap: 4 },
	cell: {
		flex: 1,
		minWidth: 0,
		maxWidth: 52,
		height: 60,
		margin: 0,
		borderWidth: 1,
		borderBottomWidth: 1,
		borderRadius: radii.control,
		backgroundColor: colors.card,
		color: colors.ink,
		fontFamily: typography.title.fontFamily,
		fontSize: typography.title.fontSize,
		// Resets the library's weight: the font family carries its own.
		fontWeight: "normal",
	},
});
