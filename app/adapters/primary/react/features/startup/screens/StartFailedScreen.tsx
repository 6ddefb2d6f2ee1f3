import { ErrorState } from "@/app/adapters/primary/react/ui/ErrorState";
import { StackScreen } from "@/app/adapters/primary/react/ui/StackScreen";

export function StartFailedScreen({ message, onRetry }: { message: string; onRetry: () => void }) {
	return (
		<StackScreen leading="none">
			<ErrorState title="Your journal couldn't be opened" message={message} onRetry={onRetry} />
		</StackScreen>
	);
}
