import { Manrope_500Medium } from "@expo-google-fonts/manrope/500Medium";
import { Manrope_700Bold } from "@expo-google-fonts/manrope/700Bold";
import { Manrope_800ExtraBold } from "@expo-google-fonts/manrope/800ExtraBold";
import Ionicons from "@expo/vector-icons/Ionicons";

export const fontAssets = { Manrope_500Medium, Manrope_700Bold, Manrope_800ExtraBold, ...Ionicons.font };
