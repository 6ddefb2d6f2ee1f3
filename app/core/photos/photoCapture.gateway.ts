export type PhotoSource = "camera" | "library";

/** The system refused to open the camera or the photo picker for lack of a permission. */
export class PhotoAccessDeniedError extends Error {
	override readonly name = "PhotoAccessDeniedError";

	constructor(readonly source: PhotoSource) {
		super(`Access to source "${source}" is denied`);
	}
}

/** A photo is returned as the URI of a temporary JPEG within `PHOTO_LIMITS`. */
export interface PhotoPickerGateway {
	/** Resolves to null when the user cancels. Rejects with `PhotoAccessDeniedError` when access is denied. */
	pickPhoto(source: PhotoSource): Promise<string | null>;
	/** Returns the photo that was being picked when the system killed the app, if any. */
	recoverInterruptedPhoto(): Promise<string | null>;
	/** Deletes every temporary JPEG, and the picker's copies of the originals, which keep their EXIF data. */
	deleteTemporaryFiles(): Promise<void>;
}
