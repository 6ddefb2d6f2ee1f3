import { QueryState } from "@/app/adapters/primary/react/ui/QueryState";
import { StackScreen } from "@/app/adapters/primary/react/ui/StackScreen";

import { PairedScale } from "../components/PairedScale";
import { ScalePairing } from "../components/ScalePairing";
import { usePairedScale } from "../viewModels/usePairedScale";
import { useScaleConnection } from "../viewModels/useScaleConnection";

export function ScaleScreen() {
	const { query, pairScale, forgetScale } = usePairedScale();
	const connection = useScaleConnection();
	if (connection) return <PairedScale connection={connection} onForget={forgetScale} />;
	if (query.data === null) return <ScalePairing onPair={pairScale} />;
	return (
		<StackScreen title="Bluetooth scale">
			<QueryState query={query}>{() => null}</QueryState>
		</StackScreen>
	);
}
