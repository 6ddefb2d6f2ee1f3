import { SheetModal } from "../SheetModal";
import type { Picker } from "./picker.model";
import { PickerHeader } from "./PickerHeader";
import { PickerList } from "./PickerList";
import { SearchSheetPortal } from "./SearchSheetProvider";

type PickerSheetProps<Value extends string | null> = Picker<Value> & { isOpen: boolean };

export function PickerSheet<Value extends string | null>({ isOpen, ...picker }: PickerSheetProps<Value>) {
	if (!isOpen) return null;
	if (picker.search) return <SearchSheetPortal picker={picker} />;
	return (
		<SheetModal onClose={picker.onClose}>
			<PickerList
				picker={picker}
				role="dialog"
				aria-label={picker.title}
				onAccessibilityEscape={picker.onClose}
				// The sheet is as tall as the list's content, which must therefore include the header.
				ListHeaderComponent={<PickerHeader picker={picker} />}
				stickyHeaderIndices={[0]}
			/>
		</SheetModal>
	);
}
