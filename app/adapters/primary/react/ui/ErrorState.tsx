import { EmptyState } from "./EmptyState";

type ErrorStateProps = { title?: string; message?: string; onRetry?: () => void };

export function ErrorState({
	title = "Couldn’t load this",
	message = "Something went wrong. Please try again.",
	onRetry,
}: ErrorStateProps) {
	return (
		<EmptyState
			icon="alert-circle-outline"
			iconTone="danger"
			title={title}
			message={message}
			action={onRetry && { label: "Retry", onPress: onRetry }}
		/>
	);
}
