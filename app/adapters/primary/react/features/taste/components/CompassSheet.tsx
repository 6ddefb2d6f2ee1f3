import { useState } from "react";

import { Button } from "@/app/adapters/primary/react/ui/Button";
import { Sheet } from "@/app/adapters/primary/react/ui/Sheet";
import type { CompassPoint } from "@/contract/compass";

import { CompassField } from "./CompassField";

interface CompassSheetProps {
	point: CompassPoint | null;
	onSave: (point: CompassPoint | null) => void;
	onClose: () => void;
}

/** Saves once, however the sheet is closed, so that a drag is a single write. */
export function CompassSheet({ point, onSave, onClose }: CompassSheetProps) {
	const [edit, setEdit] = useState<{ point: CompassPoint | null }>();

	function saveAndClose() {
		if (edit) onSave(edit.point);
		onClose();
	}

	return (
		<Sheet isOpen isContentDraggable={false} title="Taste compass" onClose={saveAndClose}>
			<CompassField
				point={edit ? edit.point : point}
				onChange={(nextPoint) => setEdit({ point: nextPoint })}
			/>
			<Button label="Done" onPress={saveAndClose} />
		</Sheet>
	);
}
