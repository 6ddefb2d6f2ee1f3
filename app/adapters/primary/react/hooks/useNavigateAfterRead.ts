import type { StackNavigation } from "@/app/adapters/primary/react/navigation/routes";
import { useStackNavigation } from "@/app/adapters/primary/react/navigation/useStackNavigation";
import { waitWithTimeout } from "@/app/core/device/usecases/clock";

import { useAppDispatch } from "./storeHooks";

/** Bounds the wait while a sync or an import occupies the database. */
export const SCREEN_READ_TIMEOUT_MS = 400;

/** Opens a screen once `read` has cached its data, so that it renders once and nothing moves during its transition. */
export function useNavigateAfterRead() {
	const dispatch = useAppDispatch();
	const navigation = useStackNavigation();
	return async function navigateAfterRead(
		read: Promise<unknown>,
		openScreen: (navigation: StackNavigation) => void,
	) {
		await dispatch(waitWithTimeout(read, SCREEN_READ_TIMEOUT_MS));
		if (navigation.isFocused()) openScreen(navigation);
	};
}
