import type { ComponentType, ReactNode } from "react";
import { StyleSheet } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";

import { colors } from "@/app/adapters/primary/react/theme/colors";

import { DatePickerContext, type DatePickerProps } from "./datePicker/DatePickerContext";
import { DoubleTapGuard } from "./DoubleTapGuard";
import { ToastProvider } from "./Toast";

type UiProvidersProps = { DatePicker: ComponentType<DatePickerProps>; children: ReactNode };

export function UiProviders({ DatePicker, children }: UiProvidersProps) {
	return (
		<GestureHandlerRootView style={styles.root}>
			<SafeAreaProvider initialMetrics={initialWindowMetrics}>
				{/* Preloading flashes the iOS keyboard at launch (kirillzyusko/react-native-keyboard-controller#1077). */}
				<KeyboardProvider preload={false}>
					<ToastProvider>
						<DoubleTapGuard>
							<DatePickerContext value={DatePicker}>{children}</DatePickerContext>
						</DoubleTapGuard>
					</ToastProvider>
				</KeyboardProvider>
			</SafeAreaProvider>
		</GestureHandlerRootView>
	);
}

const styles = StyleSheet.create({
	root: { flex: 1, backgroundColor: colors.ground },
});
