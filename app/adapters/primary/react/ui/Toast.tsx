import { createContext, use, useEffect, useMemo, useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { colors, shadows } from "@/app/adapters/primary/react/theme/colors";
import { radii, spacing } from "@/app/adapters/primary/react/theme/layout";

import { Icon } from "./Icon";
import { Text } from "./Text";
import { useAnnouncement } from "./useAnnouncement";

const CONFIRMATION_DURATION_MS = 2500;
const ERROR_DURATION_MS = 6000;

type ToastContent = { message: string; isError: boolean };
type ToastApi = { showToast: (message: string) => void; showErrorToast: (message: string) => void };

const ToastContext = createContext<ToastApi | null>(null);

export function useToast() {
	const toastApi = use(ToastContext);
	if (!toastApi) throw new Error("useToast requires a ToastProvider ancestor.");
	return toastApi;
}

export function ToastProvider({ children }: { children: ReactNode }) {
	const [toast, setToast] = useState<ToastContent | null>(null);
	const toastApi = useMemo<ToastApi>(
		() => ({
			showToast: (message) => setToast({ message, isError: false }),
			showErrorToast: (message) => setToast({ message, isError: true }),
		}),
		[],
	);

	useEffect(() => {
		if (!toast) return;
		const timer = setTimeout(
			() => setToast(null),
			toast.isError ? ERROR_DURATION_MS : CONFIRMATION_DURATION_MS,
		);
		return () => clearTimeout(timer);
	}, [toast]);

	return (
		<ToastContext value={toastApi}>
			{children}
			{toast && <Toast {...toast} />}
		</ToastContext>
	);
}

function Toast({ message, isError }: ToastContent) {
	const { top } = useSafeAreaInsets();
	useAnnouncement(message);
	return (
		<View style={[styles.overlay, { top: Math.max(top + spacing.xs, spacing.margin) }]}>
			<View role={isError ? "alert" : "status"} style={styles.toast}>
				<Icon name={isError ? "alert-circle" : "checkmark-circle"} tone={isError ? "danger" : "balanced"} />
				<Text variant="label" style={styles.message}>
					{message}
				</Text>
			</View>
		</View>
	);
}

const styles = StyleSheet.create({
	overlay: {
		position: "absolute",
		left: spacing.margin,
		right: spacing.margin,
		alignItems: "center",
		pointerEvents: "none",
	},
	toast: {
		maxWidth: "100%",
		flexDirection: "row",
		alignItems: "center",
		gap: spacing.sm,
		paddingHorizontal: spacing.margin,
		paddingVertical: spacing.gap,
		borderRadius: radii.card,
		borderWidth: 1,
		borderColor: colors.fieldEdge,
		backgroundColor: colors.raised,
		boxShadow: shadows.floating,
	},
	message: { flexShrink: 1 },
});
