import { StyleSheet, View } from "react-native";

import { colors, type Tone } from "@/app/adapters/primary/react/theme/colors";
import { radii } from "@/app/adapters/primary/react/theme/layout";

import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

export type ActionTile = {
	label: string;
	icon: IconName;
	onPress: () => void;
	tone?: Tone;
	disabled?: boolean;
	"aria-label"?: string;
};

export function ActionTiles({ actions }: { actions: readonly ActionTile[] }) {
	return (
		<View style={styles.row}>
			{actions.map(({ label, icon, tone, onPress, ...props }) => (
				<Touchable key={label} aria-label={label} onPress={() => onPress()} style={styles.action} {...props}>
					<View style={styles.tile}>
						<Icon name={icon} tone={tone} />
					</View>
					<Text variant="captionStrong" tone="soft" align="center" maxFontSizeMultiplier={1.2}>
						{label}
					</Text>
				</Touchable>
			))}
		</View>
	);
}

const styles = StyleSheet.create({
	row: { flexDirection: "row", gap: 10 },
	action: { flex: 1, gap: 6 },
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
