import { Component, createContext, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { colors } from "@/app/adapters/primary/react/theme/colors";
import { spacing } from "@/app/adapters/primary/react/theme/layout";

import { Button } from "./Button";
import { EmptyState } from "./EmptyState";

type ErrorBoundaryProps = { children: ReactNode; onError?: (error: Error) => void; onGoBack?: () => void };

/** The `onError` of the enclosing boundary, for a part that recovers from a crash by itself. */
export const ErrorListenerContext = createContext<ErrorBoundaryProps["onError"]>(undefined);

export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasError: boolean }> {
	override state = { hasError: false };

	static getDerivedStateFromError() {
		return { hasError: true };
	}

	override componentDidCatch(error: Error) {
		this.props.onError?.(error);
	}

	override render() {
		const { children, onError, onGoBack } = this.props;
		if (!this.state.hasError) return <ErrorListenerContext value={onError}>{children}</ErrorListenerContext>;
		return (
			<View style={styles.screen}>
				<EmptyState
					icon="alert-circle-outline"
					iconTone="danger"
					title="Something went wrong"
					message="This screen ran into a problem. Everything you saved is still in your journal."
					action={{ label: "Try again", onPress: () => this.setState({ hasError: false }) }}
				>
					{onGoBack && <Button variant="link" label="Go back" onPress={onGoBack} />}
				</EmptyState>
			</View>
		);
	}
}

const styles = StyleSheet.create({
	screen: { flex: 1, padding: spacing.margin, backgroundColor: colors.ground },
});
