import Constants from "expo-constants";
import { Platform } from "react-native";

import { useToastAction } from "@/app/adapters/primary/react/hooks/useToastAction";
import { copyLog } from "@/app/core/log/usecases/copyLog";

export function useCopyLog() {
	const runWithToast = useToastAction();
	const heading = `Pucknote ${Constants.expoConfig?.version} on ${Platform.OS} ${Platform.Version}`;
	return () => runWithToast(copyLog(heading), "Error log copied", "The log couldn’t be copied. Try again.");
}
