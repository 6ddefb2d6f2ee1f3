import { StyleSheet, View } from "react-native";
import Svg, { Circle } from "react-native-svg";

import { colors } from "@/app/adapters/primary/react/theme/colors";

import { Text } from "./Text";

const STROKE_WIDTH = 5;

type ProgressRingProps = {
	/** From 0 to 1. */
	progress: number;
	label: string;
	size?: number;
};

export function ProgressRing({ progress, label, size = 64 }: ProgressRingProps) {
	const center = size / 2;
	const radius = center - STROKE_WIDTH / 2;
	const circumference = 2 * Math.PI * radius;
	const circle = { cx: center, cy: center, r: radius, fill: "none", strokeWidth: STROKE_WIDTH };
	return (
		<View style={[styles.ring, { width: size, height: size }]}>
			<Svg aria-hidden width={size} height={size} style={StyleSheet.absoluteFill}>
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
	ring: { alignItems: "center", justifyContent: "center" },
});
