import { useAppDispatch, useAppSelector } from "@/app/adapters/primary/react/hooks/storeHooks";
import { useConfirmation } from "@/app/adapters/primary/react/hooks/useConfirmation";
import { useStackNavigation } from "@/app/adapters/primary/react/navigation/useStackNavigation";
import { selectUserEmail } from "@/app/core/account/account.selector";
import { requestCode } from "@/app/core/account/usecases/requestCode";
import { selectIsOnline } from "@/app/core/device/device.reducer";

export function useAccountDetails() {
	const dispatch = useAppDispatch();
	const navigation = useStackNavigation();
	const userEmail = useAppSelector(selectUserEmail);
	const isOnline = useAppSelector(selectIsOnline);

	const passwordChange = useConfirmation(async (email: string) => {
		const challengeId = await dispatch(requestCode({ purpose: "reset", email }));
		navigation.navigate("EnterCode", { purpose: "reset", email, challengeId, returnTo: "Account" });
	});

	return { email: userEmail, isOnline, passwordChange };
}
