import { PortionInput } from "@/app/adapters/primary/react/features/stock/components/PortionInput";
import { useState } from "react";

import { BagPickerSheet } from "@/app/adapters/primary/react/features/bags/components/BagPickerSheet";
import { SetupPickerSheet } from "@/app/adapters/primary/react/features/equipment/components/SetupPickerSheet";
import { useStackNavigation } from "@/app/adapters/primary/react/navigation/useStackNavigation";
import { FieldError } from "@/app/adapters/primary/react/ui/FieldError";
import { ListGroup } from "@/app/adapters/primary/react/ui/ListGroup";
import { ListRow } from "@/app/adapters/primary/react/ui/ListRow";

import { useBagAndSetupInputs } from "../../viewModels/useBagAndSetupInputs";
import type { ShotEditor } from "../../viewModels/useShotEditor";

export function BagAndSetupSection({ editor }: { editor: ShotEditor }) {
	const navigation = useStackNavigation();
	const inputs = useBagAndSetupInputs(editor);
	const [openPicker, setOpenPicker] = useState<"bag" | "setup" | null>(null);
	const closePicker = () => setOpenPicker(null);

	return (
		<>
			<ListGroup>
				<ListRow
					icon="bag-outline"
					chevron="down"
					title={inputs.bagTitle}
					subtitle={inputs.bagSubtitle}
					aria-label={`Bag: ${inputs.bagTitle}, ${inputs.bagSubtitle}`}
					tone={inputs.bagError ? "danger" : undefined}
					onPress={() => setOpenPicker("bag")}
				/>
				<ListRow
					icon="construct-outline"
					chevron="down"
					title={inputs.setupTitle}
					subtitle={inputs.setupSubtitle}
					maxSubtitleLineCount={1}
					aria-label={`Setup: ${inputs.setupTitle}, ${inputs.setupSubtitle}`}
					onPress={() => setOpenPicker("setup")}
				/>
			</ListGroup>
			<FieldError message={inputs.bagError} />
			<PortionInput editor={editor} />
			<BagPickerSheet
				purpose="shot"
				isOpen={openPicker === "bag"}
				onClose={closePicker}
				selectedId={inputs.bagId}
				onSelect={(bagId) => bagId && editor.selectBag(bagId)}
				onAdd={() => navigation.navigate("BagForm", { returnTo: "ShotForm" })}
			/>
			<SetupPickerSheet
				purpose="shot"
				isOpen={openPicker === "setup"}
				onClose={closePicker}
				selectedId={inputs.setupId}
				onSelect={editor.selectSetup}
				onAdd={() => navigation.navigate("SetupForm", { returnTo: "ShotForm" })}
			/>
		</>
	);
}
