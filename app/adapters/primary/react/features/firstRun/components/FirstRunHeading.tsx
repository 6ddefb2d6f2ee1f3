import { StyleSheet, useWindowDimensions, View } from "react-native";

import { spacing } from "@/app/adapters/primary/react/theme/layout";
import { IconBadge } from "@/app/adapters/primary/react/ui/IconBadge";
import { Text } from "@/app/adapters/primary/react/ui/Text";

/** On a shorter window, the badge would push the main button out of view. */
const MIN_BADGE_WINDOW_HEIGHT = 780;

export function FirstRunHeading() {
	const { height, fontScale } = useWindowDimensions();
	return (
		<View style={styles.heading}>
			{height / fontScale >= MIN_BADGE_WINDOW_HEIGHT && <IconBadge icon="cafe-outline" />}
			<Text role="heading" variant="heading" align="center">
				No shots yet — add a bag, then pull your first shot.
			</Text>
		</View>
	);
}

const styles = StyleSheet.create({
	heading: { alignItems: "center", paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
});
