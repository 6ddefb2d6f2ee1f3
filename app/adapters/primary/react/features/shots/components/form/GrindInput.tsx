import { useState } from "react";
import { Platform, StyleSheet } from "react-native";

import { Chip } from "@/app/adapters/primary/react/ui/Chip";
import { Text } from "@/app/adapters/primary/react/ui/Text";
import { WrapRow } from "@/app/adapters/primary/react/ui/WrapRow";

import { useGrindInput } from "../../viewModels/useGrindInput";
import type { ShotEditor } from "../../viewModels/useShotEditor";
import { Stepper } from "./Stepper";

interface GrindInputProps {
	editor: ShotEditor;
	note?: string;
	autoFocus?: boolean;
}

export function GrindInput({ editor, note, autoFocus }: GrindInputProps) {
	const { text, error, recentSettings, ...input } = useGrindInput(editor);
	const [isTextRequested, setIsTextRequested] = useState(false);
	// Android opens its text keyboard for "numbers-and-punctuation", and its decimal pad has no key for letters.
	const hasKeyboardSwitch = Platform.OS === "android" && input.isDialNumeric;
	return (
		<>
			<Stepper
				label="Grind"
				hint="grinder setting"
				autoFocus={autoFocus}
				placeholder={`e.g. ${recentSettings[0] ?? "12.5"}`}
				note={input.isOutOfRange ? "outside this dial" : note}
				text={text}
				error={error}
				onChangeText={input.typeSetting}
				computeStep={input.computeStep}
				onStep={input.setText}
				keyboardType={hasKeyboardSwitch && !isTextRequested ? "decimal-pad" : "numbers-and-punctuation"}
				focusAccessory={
					hasKeyboardSwitch && (
						<Chip
							label="ABC"
							isSelected={isTextRequested}
							onPress={() => setIsTextRequested(!isTextRequested)}
						/>
					)
				}
			/>
			{recentSettings.length > 0 && (
				<WrapRow variant="chips">
					<Text variant="caption" tone="faint" style={styles.caption}>
						Recent
					</Text>
					{recentSettings.map((grind) => (
						<Chip
							key={grind}
							variant="action"
							label={grind}
							aria-label={`Recent setting ${grind}`}
							isSelected={grind === text}
							onPress={() => input.selectSetting(grind)}
						/>
					))}
				</WrapRow>
			)}
		</>
	);
}

const styles = StyleSheet.create({
	caption: { flexGrow: 1 },
});
