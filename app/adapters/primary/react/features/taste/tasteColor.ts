import { colors } from "@/app/adapters/primary/react/theme/colors";
import type { CompassPoint } from "@/contract/compass";

export function getTasteColor({ extraction, strength }: CompassPoint): string {
	if (extraction < 0) return colors.underExtracted;
	if (extraction > 0) return colors.overExtracted;
	return strength === 0 ? colors.balanced : colors.crema;
}
