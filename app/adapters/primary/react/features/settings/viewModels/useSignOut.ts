import { describeLocalWork } from "@/app/adapters/primary/react/features/team/teamLabels";
import { useAppDispatch } from "@/app/adapters/primary/react/hooks/storeHooks";
import { useConfirmation } from "@/app/adapters/primary/react/hooks/useConfirmation";
import { signOut } from "@/app/core/account/usecases/signOut";
import { countLocalWork } from "@/app/core/team/usecases/localWork";

export function useSignOut() {
	const dispatch = useAppDispatch();
	const { target, requestConfirmation, sheetProps } = useConfirmation<{ localWork: string | null }>(() =>
		dispatch(signOut()),
	);

	async function requestSignOut() {
		// A count that cannot be read must not be presented as zero.
		const localWork = await dispatch(countLocalWork()).then(
			describeLocalWork,
			() => "any changes waiting to sync",
		);
		requestConfirmation({ localWork });
	}

	return { localWork: target?.localWork ?? null, requestSignOut, sheetProps };
}
