import { useWatch } from "react-hook-form";

import { Pill } from "@/app/adapters/primary/react/ui/Pill";
import { parseDecimal } from "@/contract/decimal";
import { formatRatio } from "@/contract/ratio";

import type { ShotEditor } from "../../viewModels/useShotEditor";

export function RatioPill({ editor }: { editor: ShotEditor }) {
	const [doseText, yieldText] = useWatch({ control: editor.form.control, name: ["dose_g", "yield_g"] });
	const dose_g = parseDecimal(doseText, "g");
	const yield_g = parseDecimal(yieldText, "g");
	return <Pill tone="crema" label={dose_g && yield_g ? formatRatio({ dose_g, yield_g }) : "1:–"} />;
}
