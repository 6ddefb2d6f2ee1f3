import { StyleSheet, View } from "react-native";

import { colors, type Tone } from "@/app/adapters/primary/react/theme/colors";
import { radii } from "@/app/adapters/primary/react/theme/layout";

import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";
import { useHasLargeText } from "./useHasLargeText";

export type ActionTile = {
	label: string;
	icon: IconName;
	onPress: () => void;
	tone?: Tone;
	disabled?: boolean;
	"aria-label"?: string;
};

export function ActionTiles({ actions }: { actions: readonly ActionTile[] }) {
	const actionStyle = [styles.action, useHasLargeText() && styles.halfWidth];
	return (
		<View style={styles.row}>
			{actions.map(({ label, icon, tone, onPress, ...props }) => (
				<Touchable key={label} aria-label={label} onPress={() => onPress()} style={actionStyle} {...props}>
					<View style={styles.tile}>
						<Icon name={icon} tone={tone} />
					</View>
					<Text variant="captionStrong" tone="soft" align="center">
						{label}
					</Text>
				</Touchable>
			))}
		</View>
	);
}

const styles = StyleSheet.create({
	row: { flexDirection: "row", flexWrap: "wrap", gap: 10 },
	action: { flex: 1, gap: 6 },
	halfWidth: { minWidth: "40%" },
	tile: {
		height: 46,
		alignItems: "center",
		justifyContent: "center",
		borderRadius: radii.card,
		borderWidth: 1,
		borderColor: colors.line,
		backgroundColor: colors.raised,
	},
});
