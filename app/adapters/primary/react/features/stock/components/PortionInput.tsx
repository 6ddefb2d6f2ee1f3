import type { ShotEditor } from "@/app/adapters/primary/react/features/shots/viewModels/useShotEditor";

import { usePortionInput } from "../viewModels/usePortionInput";
import { CoffeeSourceChips } from "./CoffeeSourceChips";

export function PortionInput({ editor }: { editor: ShotEditor }) {
	const input = usePortionInput(editor);
	if (!input) return null;
	return (
		<CoffeeSourceChips
			batches={input.batches}
			selectedBatchId={input.selectedBatch?.id ?? null}
			onSelect={input.selectBatch}
		/>
	);
}
