import { StyleSheet } from "react-native";

import { Chip } from "@/app/adapters/primary/react/ui/Chip";
import { Text } from "@/app/adapters/primary/react/ui/Text";
import { WrapRow } from "@/app/adapters/primary/react/ui/WrapRow";
import { parseGrindNumber, stepGrind } from "@/app/core/shots/grindSettings";

import { useRecentGrinds } from "../../viewModels/useRecentGrinds";
import { useRecipeInput } from "../../viewModels/useRecipeInput";
import type { ShotEditor } from "../../viewModels/useShotEditor";
import { Stepper } from "./Stepper";

export function GrindInput({ editor, note }: { editor: ShotEditor; note?: string }) {
	const { text, error, setText } = useRecipeInput(editor, "grind");
	const recentGrinds = useRecentGrinds(editor);
	const isNumeric = parseGrindNumber(text) !== null;
	return (
		<>
			<Stepper
				label="Grind"
				placeholder="e.g. 12.5"
				note={note}
				text={text}
				error={error}
				onChangeText={setText}
				computeStep={isNumeric ? (direction) => stepGrind(text, direction, recentGrinds) : undefined}
			/>
			{recentGrinds.length > 0 && (
				<WrapRow variant="chips">
					<Text variant="caption" tone="faint" style={styles.caption}>
						Recent
					</Text>
					{recentGrinds.map((grind) => (
						<Chip
							key={grind}
							variant="action"
							label={grind}
							aria-label={`Recent setting ${grind}`}
							isSelected={grind === text}
							onPress={() => setText(grind)}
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
