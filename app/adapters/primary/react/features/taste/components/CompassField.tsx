import { StyleSheet, View } from "react-native";

import { sizes, spacing } from "@/app/adapters/primary/react/theme/layout";
import { Button } from "@/app/adapters/primary/react/ui/Button";
import { Text } from "@/app/adapters/primary/react/ui/Text";
import { type CompassPoint, formatCompassLabel } from "@/contract/compass";

import { CompassPad } from "./CompassPad";

interface CompassFieldProps {
	point: CompassPoint | null;
	onChange: (point: CompassPoint | null) => void;
}

/** The pad with its quadrant label and Clear. */
export function CompassField({ point, onChange }: CompassFieldProps) {
	return (
		<View>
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
				{point && <Button variant="link" label="Clear" onPress={() => onChange(null)} />}
			</View>
			<CompassPad point={point} onChange={onChange} />
		</View>
	);
}

const styles = StyleSheet.create({
	header: { minHeight: sizes.touchTarget, flexDirection: "row", alignItems: "center", gap: spacing.sm },
	label: { flex: 1 },
});
