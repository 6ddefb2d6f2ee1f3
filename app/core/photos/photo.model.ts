/** What a form has done to its record's photo. */
export interface PhotoFormValues {
	draftPhotoFileName: string | null;
	isSavedPhotoRemoved: boolean;
}
