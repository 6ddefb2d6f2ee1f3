import { useToastAction } from "@/app/adapters/primary/react/hooks/useToastAction";
import { preferenceQueries } from "@/app/core/preferences/preferences.queries";
import { saveTdsSetting } from "@/app/core/preferences/usecases/saveTdsSetting";

export function useTdsSetting() {
	const runWithToast = useToastAction();
	return {
		isTdsEnabled: preferenceQueries.useReadTdsSettingQuery().data ?? false,
		setIsTdsEnabled: (isEnabled: boolean) => runWithToast(saveTdsSetting(isEnabled)),
	};
}
