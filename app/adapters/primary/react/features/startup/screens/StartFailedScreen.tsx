import { spacing } from "@/app/adapters/primary/react/theme/layout";
import { ErrorState } from "@/app/adapters/primary/react/ui/ErrorState";
import { ScreenBody } from "@/app/adapters/primary/react/ui/ScreenBody";
import { ScreenFrame } from "@/app/adapters/primary/react/ui/ScreenFrame";

export function StartFailedScreen({ message, onRetry }: { message: string; onRetry: () => void }) {
	return (
		<ScreenFrame>
			<ScreenBody isScrollable paddingBottom={spacing.xl}>
				<ErrorState title="Your journal couldn’t be opened" message={message} onRetry={onRetry} />
			</ScreenBody>
		</ScreenFrame>
	);
}
