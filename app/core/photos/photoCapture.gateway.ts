export type PhotoSource = "camera" | "library";

export interface PhotoPermissionGateway {
	/** Resolves to false when the user has denied access. */
	requestAccess(source: PhotoSource): Promise<boolean>;
}

/** Both methods resolve to the URI of a temporary JPEG within `PHOTO_LIMITS`. */
export interface PhotoPickerGateway {
	/** Resolves to null when the user cancels. */
	pickPhoto(source: PhotoSource): Promise<string | null>;
	/** Returns the photo that was being picked when the system killed the app, if any. */
	recoverInterruptedPhoto(): Promise<string | null>;
}
