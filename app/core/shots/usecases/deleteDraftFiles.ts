import { deleteDraftPhoto } from "@/app/core/photos/usecases/draftPhoto";
import type { AppThunk } from "@/app/store/types";

import type { ShotFormValues } from "../shotFormValues";

export function deleteDraftFiles({
	draftPhotoFileName,
	draftCurveFileName,
}: ShotFormValues): AppThunk<Promise<void>> {
	return async (dispatch) => {
		for (const fileName of [draftPhotoFileName, draftCurveFileName])
			await dispatch(deleteDraftPhoto(fileName));
	};
}
