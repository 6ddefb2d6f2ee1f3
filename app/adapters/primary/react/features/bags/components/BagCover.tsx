import { StyleSheet, View } from "react-native";

import { PhotoImage } from "@/app/adapters/primary/react/features/photos/components/PhotoImage";
import { coverColors } from "@/app/adapters/primary/react/theme/colors";
import { radii } from "@/app/adapters/primary/react/theme/layout";
import { Text } from "@/app/adapters/primary/react/ui/Text";
import type { Bag } from "@/app/core/bags/bags.gateway";

/** Returns the same colour for all of a roaster's bags. */
function getCoverColor(roaster: string) {
	const checksum = [...roaster.toLowerCase()].reduce((sum, character) => sum + character.charCodeAt(0), 0);
	return coverColors[checksum % coverColors.length];
}

function formatInitials(roaster: string): string {
	const words = roaster
		.toUpperCase()
		.split(/[\s&]+/)
		.filter(Boolean);
	return words
		.slice(0, 2)
		.map(([initial]) => initial)
		.join("");
}

/** The bag's photo, or its roaster's initials. */
export function BagCover({ bag: { photo, roaster } }: { bag: Bag }) {
	const fileName = photo?.thumbnailFileName ?? photo?.fileName;
	if (fileName) return <PhotoImage label="" fileName={fileName} style={styles.cover} />;
	return (
		<View aria-hidden style={[styles.cover, { backgroundColor: getCoverColor(roaster) }]}>
			<Text variant="button" tone="onCopper" allowFontScaling={false}>
				{formatInitials(roaster)}
			</Text>
		</View>
	);
}

const styles = StyleSheet.create({
	cover: { width: 56, height: 68, alignItems: "center", justifyContent: "center", borderRadius: radii.small },
});
