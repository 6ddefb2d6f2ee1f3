import { StyleSheet, View } from "react-native";

import { colors } from "@/app/adapters/primary/react/theme/colors";
import { spacing } from "@/app/adapters/primary/react/theme/layout";
import { Card } from "@/app/adapters/primary/react/ui/Card";
import { Chip } from "@/app/adapters/primary/react/ui/Chip";
import { Eyebrow } from "@/app/adapters/primary/react/ui/Eyebrow";
import { Icon } from "@/app/adapters/primary/react/ui/Icon";
import { Text } from "@/app/adapters/primary/react/ui/Text";
import { Touchable } from "@/app/adapters/primary/react/ui/Touchable";
import { WrapRow } from "@/app/adapters/primary/react/ui/WrapRow";
import type { GrinderCurve } from "@/app/core/dialIn/grinderCurve";
import type { Dial, DialNotation } from "@/app/core/grinders/dial.model";
import { DIAL_NOTATION } from "@/contract/dial";

import { listDialProperties } from "../grinderText";

interface DialCardProps {
	dial: Dial;
	curve: GrinderCurve | null;
	onSelectNotation: (notation: DialNotation) => void;
	onEdit: () => void;
}

export function DialCard({ dial, curve, onSelectNotation, onEdit }: DialCardProps) {
	const properties = listDialProperties(dial, curve);
	return (
		<Card aria-label="Dial">
			<Eyebrow role="heading">Dial</Eyebrow>
			<View role="radiogroup" aria-label="Settings are written like">
				<WrapRow variant="chips">
					{DIAL_NOTATION.values.map((notation) => (
						<Chip
							key={notation}
							variant="option"
							label={DIAL_NOTATION.labels[notation]}
							isSelected={notation === dial.notation}
							onPress={() => onSelectNotation(notation)}
						/>
					))}
				</WrapRow>
			</View>
			{properties.length > 0 && (
				<View style={styles.rows}>
					{properties.map(({ label, value }, index) => (
						<Touchable
							key={label}
							aria-label={`${label}: ${value}`}
							onPress={onEdit}
							style={[styles.row, index > 0 && styles.divided]}
						>
							<Text tone="soft">{label}</Text>
							<Text variant="bodyStrong" align="right" style={styles.value}>
								{value}
							</Text>
							<Icon name="chevron-forward" size={17} tone="faint" />
						</Touchable>
					))}
				</View>
			)}
		</Card>
	);
}

const styles = StyleSheet.create({
	rows: { marginBottom: -spacing.sm },
	row: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
	divided: { borderTopWidth: 1, borderTopColor: colors.line },
	value: { flex: 1 },
});
