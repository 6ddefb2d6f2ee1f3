import { useWatch } from "react-hook-form";
import { StyleSheet } from "react-native";

import { CompassField } from "@/app/adapters/primary/react/features/taste/components/CompassField";
import { spacing } from "@/app/adapters/primary/react/theme/layout";
import { Card } from "@/app/adapters/primary/react/ui/Card";
import { EMPTY_COMPASS, getCompassPoint } from "@/contract/compass";

import type { ShotEditor } from "../../viewModels/useShotEditor";

export function CompassInput({ editor: { form, updateValues } }: { editor: ShotEditor }) {
	const [extraction, strength] = useWatch({ control: form.control, name: ["extraction", "strength"] });
	return (
		<Card style={styles.card}>
			<CompassField
				point={getCompassPoint({ extraction, strength })}
				onChange={(point) => updateValues(point ?? EMPTY_COMPASS)}
			/>
		</Card>
	);
}

const styles = StyleSheet.create({
	card: { paddingTop: spacing.xs },
});
