import { useAppDispatch, useAppSelector } from "@/app/adapters/primary/react/hooks/storeHooks";
import { useConfirmation } from "@/app/adapters/primary/react/hooks/useConfirmation";
import { useStackNavigation } from "@/app/adapters/primary/react/navigation/useStackNavigation";
import { requestCode } from "@/app/core/account/usecases/requestCode";
import { selectIsOnline } from "@/app/core/device/device.reducer";

import { useProfile } from "./useProfile";

export function useAccountDetails() {
	const dispatch = useAppDispatch();
	const navigation = useStackNavigation();
	const profile = useProfile();
	const isOnline = useAppSelector(selectIsOnline);

	const passwordChange = useConfirmation(async (email: string) => {
		const challengeId = await dispatch(requestCode({ purpose: "reset", email }));
		navigation.navigate("ChangePassword", { email, challengeId });
	});

	return { profile, isOnline, passwordChange };
}
