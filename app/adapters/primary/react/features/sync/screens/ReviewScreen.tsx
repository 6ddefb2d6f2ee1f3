import { Button } from "@/app/adapters/primary/react/ui/Button";
import { ConfirmSheet } from "@/app/adapters/primary/react/ui/ConfirmSheet";
import { EmptyState } from "@/app/adapters/primary/react/ui/EmptyState";
import { QueryState } from "@/app/adapters/primary/react/ui/QueryState";
import { SectionHeading } from "@/app/adapters/primary/react/ui/SectionHeading";
import { StackScreen } from "@/app/adapters/primary/react/ui/StackScreen";
import { Text } from "@/app/adapters/primary/react/ui/Text";
import { formatCount } from "@/contract/counts";

import { ConflictCard } from "../components/ConflictCard";
import { DiscardRejectionSheet } from "../components/DiscardRejectionSheet";
import { RejectionCard } from "../components/RejectionCard";
import { useReview } from "../viewModels/useReview";

export function ReviewScreen() {
	const { query, hiddenCount, context, openForm, retry, discard, deletion, restoreLoser, dismissLoser } =
		useReview();
	return (
		<StackScreen title="Review">
			<QueryState query={query}>
				{({ rejections, conflicts }) => (
					<>
						{rejections.length + conflicts.length === 0 && !retry.isRunning && (
							<EmptyState
								icon="checkmark"
								iconTone="balanced"
								title="Nothing to review"
								message="A change that can’t sync, or that clashes with another phone’s, will wait for you here."
							/>
						)}
						{(rejections.length > 0 || retry.isRunning) && (
							<>
								<SectionHeading title="Couldn’t sync" />
								<Button
									variant="secondary"
									size="compact"
									icon="refresh"
									label="Try again"
									isBusy={retry.isRunning}
									onPress={retry.runAction}
								/>
							</>
						)}
						{rejections.map((item) => (
							<RejectionCard
								key={item.record.id + (item.attachment?.slot ?? "")}
								item={item}
								context={context}
								onFix={() => openForm(item)}
								onDiscard={() => discard.requestConfirmation(item)}
							/>
						))}
						{conflicts.length > 0 && <SectionHeading title="Changed on two phones" />}
						{conflicts.map((item) => (
							<ConflictCard
								key={item.record.id + item.loser.edit_id}
								item={item}
								context={context}
								onRestore={() => restoreLoser(item)}
								onDismiss={() => dismissLoser(item)}
							/>
						))}
						{hiddenCount > 0 && (
							<Text variant="detail" tone="faint" align="center">
								{formatCount(hiddenCount, "more change")} will appear as you settle these.
							</Text>
						)}
					</>
				)}
			</QueryState>
			<DiscardRejectionSheet {...discard.sheetProps} item={discard.target} context={context} />
			<ConfirmSheet
				{...deletion.sheetProps}
				title="Delete it again?"
				message="It goes from every phone, together with the later edit. You can undo that here."
				confirmLabel="Delete"
				isDestructive
			/>
		</StackScreen>
	);
}
