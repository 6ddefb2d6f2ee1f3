import { useStackNavigation } from "@/app/adapters/primary/react/navigation/useStackNavigation";
import { ListRow } from "@/app/adapters/primary/react/ui/ListRow";

import { formatScaleName, SCALE_BRANDS } from "../scaleText";
import { usePairedScale } from "../viewModels/usePairedScale";

export function ScaleSettingRow() {
	const navigation = useStackNavigation();
	const scale = usePairedScale().query.data;
	return (
		<ListRow
			icon="bluetooth"
			title="Bluetooth scale"
			subtitle={scale ? formatScaleName(scale) : SCALE_BRANDS}
			onPress={() => navigation.navigate("Scale")}
		/>
	);
}
