import { useWatch } from "react-hook-form";
import { StyleSheet, View } from "react-native";

import { CompassPad } from "@/app/adapters/primary/react/features/taste/components/CompassPad";
import { sizes, spacing } from "@/app/adapters/primary/react/theme/layout";
import { Button } from "@/app/adapters/primary/react/ui/Button";
import { Card } from "@/app/adapters/primary/react/ui/Card";
import { Text } from "@/app/adapters/primary/react/ui/Text";
import { formatCompassLabel, getCompassPoint } from "@/contract/compass";

import type { ShotEditor } from "../../viewModels/useShotEditor";

export function CompassInput({ editor: { form, updateValues } }: { editor: ShotEditor }) {
	const [extraction, strength] = useWatch({ control: form.control, name: ["extraction", "strength"] });
	const point = getCompassPoint({ extraction, strength });
	return (
		<Card style={styles.card}>
			<View style={styles.header}>
				{/* One line, because a label that wrapped would move the pad during a drag. */}
				<Text
					variant="subheading"
					tone={point ? "ink" : "soft"}
					numberOfLines={1}
					adjustsFontSizeToFit
					style={styles.label}
				>
					{point ? formatCompassLabel(point) : "How did it taste?"}
				</Text>
				{point && (
					<Button
						variant="link"
						label="Clear"
						onPress={() => updateValues({ extraction: null, strength: null })}
					/>
				)}
			</View>
			<CompassPad point={point} onChange={updateValues} />
		</Card>
	);
}

const styles = StyleSheet.create({
	card: { paddingTop: spacing.xs, gap: 0 },
	header: { minHeight: sizes.touchTarget, flexDirection: "row", alignItems: "center", gap: spacing.sm },
	label: { flex: 1 },
});
