import { useWatch } from "react-hook-form";

import { useAppDispatch } from "@/app/adapters/primary/react/hooks/storeHooks";
import { useAsyncAction } from "@/app/adapters/primary/react/hooks/useAsyncAction";
import { PhotoAccessDeniedError, type PhotoSource } from "@/app/core/photos/photoCapture.gateway";
import { deleteDraftPhoto, openAppSettings, pickDraftPhoto } from "@/app/core/shots/usecases/draftPhoto";
import { storeShotDraft } from "@/app/core/shots/usecases/storeShotDraft";

import { useEditedShot } from "./useEditedShot";
import type { ShotEditor } from "./useShotEditor";

export function usePhotoInput(editor: ShotEditor) {
	const dispatch = useAppDispatch();
	const [draftFileName, isSavedPhotoRemoved] = useWatch({
		control: editor.form.control,
		name: ["draftPhotoFileName", "isSavedPhotoRemoved"],
	});
	const savedPhoto = useEditedShot(editor)?.photo ?? null;

	const pick = useAsyncAction(async (source: PhotoSource) => {
		editor.updateValues({ isPickingPhoto: true });
		try {
			// Android can kill the app behind the camera, so the draft must be on disk before it opens.
			await dispatch(storeShotDraft(editor.getDraft()));
			const pickedFileName = await dispatch(pickDraftPhoto(source));
			if (pickedFileName === null) return;
			editor.updateValues({ draftPhotoFileName: pickedFileName });
			await dispatch(deleteDraftPhoto(draftFileName));
		} finally {
			editor.updateValues({ isPickingPhoto: false });
		}
	}, "That photo couldn’t be added. Try again, or save the shot without it.");
	const deniedSource = pick.error instanceof PhotoAccessDeniedError ? pick.error.source : null;

	function removePhoto() {
		editor.updateValues({ draftPhotoFileName: null, isSavedPhotoRemoved: savedPhoto !== null });
		void dispatch(deleteDraftPhoto(draftFileName));
	}

	return {
		hasPhoto: draftFileName !== null || (savedPhoto !== null && !isSavedPhotoRemoved),
		fileName: draftFileName ?? savedPhoto?.fileName ?? savedPhoto?.thumbnailFileName ?? null,
		deniedSource,
		isPicking: pick.isRunning,
		errorMessage: deniedSource ? undefined : pick.errorMessage,
		pickPhoto: pick.runAction,
		removePhoto,
		openSettings: () => dispatch(openAppSettings()),
	};
}
