import { useNavigation } from "@react-navigation/native";

import type { StackNavigation } from "./routes";

export function useStackNavigation() {
	return useNavigation<StackNavigation>();
}
