import { useWatch } from "react-hook-form";

import type { PhotoInputOptions } from "@/app/adapters/primary/react/features/photos/viewModels/usePhotoInput";
import { useAppDispatch } from "@/app/adapters/primary/react/hooks/storeHooks";
import { storeShotDraft } from "@/app/core/shots/usecases/storeShotDraft";

import { useEditedShot } from "./useEditedShot";
import type { ShotEditor } from "./useShotEditor";

export function useShotPhoto(editor: ShotEditor): PhotoInputOptions {
	const dispatch = useAppDispatch();
	const [draftPhotoFileName, isSavedPhotoRemoved] = useWatch({
		control: editor.form.control,
		name: ["draftPhotoFileName", "isSavedPhotoRemoved"],
	});
	return {
		recordLabel: "Shot",
		values: { draftPhotoFileName, isSavedPhotoRemoved },
		savedPhoto: useEditedShot(editor)?.photo ?? null,
		onChange: editor.updateValues,
		async onPickStart() {
			editor.updateValues({ isPickingPhoto: true });
			await dispatch(storeShotDraft(editor.getDraft()));
		},
		onPickEnd: () => editor.updateValues({ isPickingPhoto: false }),
	};
}
