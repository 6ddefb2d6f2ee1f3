import { useState } from "react";
import { useWatch } from "react-hook-form";

import { parseDecimal } from "@/contract/decimal";
import { formatExtractionYield } from "@/contract/extractionYield";

import type { ShotEditor } from "./useShotEditor";
import { useTdsSetting } from "./useTdsSetting";

export function useTdsInput({ form: { control } }: ShotEditor) {
	const [doseText, yieldText, tdsText] = useWatch({ control, name: ["dose_g", "yield_g", "tds_percent"] });
	const { isTdsEnabled } = useTdsSetting();
	// A value from another phone or an import can be edited whatever the setting.
	const [hasInitialValue] = useState(tdsText !== "");
	const dose_g = parseDecimal(doseText, "g");
	const yield_g = parseDecimal(yieldText, "g");
	const tdsPercent = parseDecimal(tdsText, "%");
	return {
		isVisible: isTdsEnabled || hasInitialValue,
		hint:
			dose_g && yield_g && tdsPercent ? formatExtractionYield({ dose_g, yield_g }, tdsPercent) : undefined,
	};
}
