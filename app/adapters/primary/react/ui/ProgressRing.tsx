import { StyleSheet, View } from "react-native";
import Svg, { Circle } from "react-native-svg";

import { colors } from "@/app/adapters/primary/react/theme/colors";

import { Text } from "./Text";

const SIZE = 64;
const STROKE_WIDTH = 5;

type ProgressRingProps = {
	/** From 0 to 1. */
	progress: number;
	label: string;
};

export function ProgressRing({ progress, label }: ProgressRingProps) {
	const center = SIZE / 2;
	const radius = center - STROKE_WIDTH / 2;
	const circumference = 2 * Math.PI * radius;
	const circle = { cx: center, cy: center, r: radius, fill: "none", strokeWidth: STROKE_WIDTH };
	return (
		<View style={styles.ring}>
			<Svg aria-hidden width={SIZE} height={SIZE} style={StyleSheet.absoluteFill}>
				<Circle {...circle} stroke={colors.line} />
				{progress > 0 && (
					<Circle
						{...circle}
						stroke={colors.copper}
						strokeLinecap="round"
						strokeDasharray={`${circumference * progress} ${circumference}`}
						transform={`rotate(-90 ${center} ${center})`}
					/>
				)}
			</Svg>
			<Text
				variant={label.length > 5 ? "captionStrong" : "bodyStrong"}
				align="center"
				maxFontSizeMultiplier={1.1}
			>
				{label}
			</Text>
		</View>
	);
}

const styles = StyleSheet.create({
	ring: { width: SIZE, height: SIZE, alignItems: "center", justifyContent: "center" },
});
