import { useAppDispatch } from "@/app/adapters/primary/react/hooks/storeHooks";
import { useOpenAppSettings } from "@/app/adapters/primary/react/hooks/useOpenAppSettings";
import { useAsyncAction } from "@/app/adapters/primary/react/hooks/useAsyncAction";
import type { AttachmentView } from "@/app/core/attachments/attachment.model";
import type { PhotoFormValues } from "@/app/core/photos/photo.model";
import { PhotoAccessDeniedError, type PhotoSource } from "@/app/core/photos/photoCapture.gateway";
import { deleteDraftPhoto, pickDraftPhoto } from "@/app/core/photos/usecases/draftPhoto";

export interface PhotoInputOptions {
	/** The kind of record, such as "Shot". */
	recordLabel: string;
	values: PhotoFormValues;
	savedPhoto: AttachmentView | null;
	onChange: (changes: Partial<PhotoFormValues>) => void;
	/** Must store the form's values, because Android can kill the app behind the camera. */
	onPickStart: () => Promise<void>;
	onPickEnd: () => Promise<void> | void;
}

export function usePhotoInput({
	recordLabel,
	values: { draftPhotoFileName, isSavedPhotoRemoved },
	savedPhoto,
	onChange,
	onPickStart,
	onPickEnd,
}: PhotoInputOptions) {
	const dispatch = useAppDispatch();

	const pick = useAsyncAction(async (source: PhotoSource) => {
		try {
			await onPickStart();
			const pickedFileName = await dispatch(pickDraftPhoto(source));
			if (pickedFileName === null) return;
			onChange({ draftPhotoFileName: pickedFileName });
			await dispatch(deleteDraftPhoto(draftPhotoFileName));
		} finally {
			await onPickEnd();
		}
	}, `That photo couldn’t be added. Try again, or save the ${recordLabel.toLowerCase()} without it.`);
	const deniedSource = pick.error instanceof PhotoAccessDeniedError ? pick.error.source : null;

	function removePhoto() {
		onChange({ draftPhotoFileName: null, isSavedPhotoRemoved: savedPhoto !== null });
		void dispatch(deleteDraftPhoto(draftPhotoFileName));
	}

	return {
		hasPhoto: draftPhotoFileName !== null || (savedPhoto !== null && !isSavedPhotoRemoved),
		fileName: draftPhotoFileName ?? savedPhoto?.fileName ?? savedPhoto?.thumbnailFileName ?? null,
		deniedSource,
		isPicking: pick.isRunning,
		errorMessage: deniedSource ? undefined : pick.errorMessage,
		pickPhoto: pick.runAction,
		removePhoto,
		openSettings: useOpenAppSettings(),
	};
}
