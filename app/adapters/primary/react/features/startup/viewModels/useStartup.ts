import { useAppDispatch, useAppSelector } from "@/app/adapters/primary/react/hooks/storeHooks";
import { selectIsAccountDeleted, selectJournalKey } from "@/app/core/account/account.selector";
import { startApp } from "@/app/core/account/usecases/startApp";

export function useStartup() {
	const dispatch = useAppDispatch();
	const failureMessage = useAppSelector(({ account }) =>
		account.status === "startFailed" ? account.message : null,
	);
	const journalKey = useAppSelector(selectJournalKey);
	const isAccountDeleted = useAppSelector(selectIsAccountDeleted);
	return { failureMessage, journalKey, isAccountDeleted, retryStart: () => dispatch(startApp()) };
}
