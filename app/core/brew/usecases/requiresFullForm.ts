import type { ShotDraft } from "@/app/core/shots/shotDraft";
import { createShotFormSchema } from "@/app/core/shots/shotFormSchema";
import type { AppThunk } from "@/app/store/types";

const RESULT_INPUT_NAMES = ["yield_g", "time_s", "dose_g", "grind", "drink"];

/** True if an input that the timer's result does not show is invalid, such as a missing bag. */
export function requiresFullForm(draft: ShotDraft): AppThunk<boolean> {
	return (_dispatch, _getState, { clock }) => {
		const { error } = createShotFormSchema(draft, () => clock.getTime()).safeParse(draft.values);
		return error?.issues.some(({ path }) => !RESULT_INPUT_NAMES.includes(String(path[0]))) ?? false;
	};
}
