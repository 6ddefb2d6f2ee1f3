import { useAppDispatch } from "@/app/adapters/primary/react/hooks/storeHooks";
import { useToast } from "@/app/adapters/primary/react/ui/Toast";
import { logFailure } from "@/app/core/log/usecases/logFailure";
import type { ShotDraft } from "@/app/core/shots/shotDraft";
import { discardShotDraft } from "@/app/core/shots/usecases/storeShotDraft";

/** Returns a function that deletes a draft and reports a failure in a toast. */
export function useDiscardDraft() {
	const dispatch = useAppDispatch();
	const { showErrorToast } = useToast();
	return (draft: ShotDraft) =>
		dispatch(discardShotDraft(draft)).catch((error: unknown) => {
			dispatch(logFailure("draft deletion", error));
			showErrorToast("The unfinished shot couldn’t be discarded.");
		});
}
