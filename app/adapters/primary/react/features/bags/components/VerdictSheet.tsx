import { Button } from "@/app/adapters/primary/react/ui/Button";
import { Sheet } from "@/app/adapters/primary/react/ui/Sheet";
import type { Bag } from "@/app/core/bags/bags.gateway";

import { useVerdictSheet } from "../viewModels/useVerdictSheet";
import { VerdictInput } from "./VerdictInput";

/** Completes `bag`, with an optional verdict. It is open while it is mounted. */
export function VerdictSheet({ bag, onClose }: { bag: Bag; onClose: () => void }) {
	const { message, verdict, changeVerdict, completeBag } = useVerdictSheet(bag, onClose);
	return (
		<Sheet isOpen onClose={onClose} title={`How was ${bag.name}?`} message={message}>
			<VerdictInput verdict={verdict} onChange={changeVerdict} />
			<Button label="Mark completed" onPress={completeBag} />
		</Sheet>
	);
}
