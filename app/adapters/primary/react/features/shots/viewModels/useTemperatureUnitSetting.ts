import { useAppDispatch } from "@/app/adapters/primary/react/hooks/storeHooks";
import { useAsyncAction } from "@/app/adapters/primary/react/hooks/useAsyncAction";
import { saveTemperatureUnit } from "@/app/core/preferences/usecases/saveTemperatureUnit";
import type { TemperatureUnit } from "@/contract/temperature";

import { useTemperatureUnit } from "./useTemperatureUnit";

export function useTemperatureUnitSetting() {
	const dispatch = useAppDispatch();
	const { runAction, errorMessage } = useAsyncAction(
		(unit: TemperatureUnit) => dispatch(saveTemperatureUnit(unit)),
		"This couldn’t be saved. Try again.",
	);
	return { unit: useTemperatureUnit(), selectUnit: runAction, errorMessage };
}
