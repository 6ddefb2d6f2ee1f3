import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { FieldError } from "./FieldError";
import { Text } from "./Text";

export type FieldProps = {
	label: string;
	isLabelHidden?: boolean;
	hint?: string;
	error?: string | null;
};

/** Puts a label above a control, and its error or hint below. */
export function Field({ label, isLabelHidden, hint, error, children }: FieldProps & { children: ReactNode }) {
	return (
		<View style={styles.field}>
			{!isLabelHidden && (
				<Text variant="detail" tone="soft">
					{label}
				</Text>
			)}
			{children}
			<FieldError message={error} />
			{hint && !error ? (
				<Text variant="caption" tone="faint">
					{hint}
				</Text>
			) : null}
		</View>
	);
}

const styles = StyleSheet.create({
	field: { gap: 6 },
});
