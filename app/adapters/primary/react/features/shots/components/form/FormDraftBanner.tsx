import { useState } from "react";

import { formatDayAndTime } from "@/app/adapters/primary/react/format/dates";
import { useToday } from "@/app/adapters/primary/react/hooks/useToday";
import { Banner } from "@/app/adapters/primary/react/ui/Banner";
import { DiscardSheet } from "@/app/adapters/primary/react/ui/DiscardSheet";
import { getDraftTimestamp, type ShotDraft } from "@/app/core/shots/shotDraft";

/** Includes the date of a new shot, because it is saved under that date. */
function describeDraft(draft: ShotDraft, today: string): string {
	if (!draft.isNewShot) return "Your unsaved changes are back.";
	return `Unfinished shot · ${formatDayAndTime(getDraftTimestamp(draft), today)}`;
}

interface FormDraftBannerProps {
	draft: ShotDraft;
	/** The action discards the form's values. */
	actionLabel: string;
	/** Null when the form holds nothing to lose. */
	confirmationTitle: string | null;
	onConfirm: () => void;
}

export function FormDraftBanner({ draft, actionLabel, confirmationTitle, onConfirm }: FormDraftBannerProps) {
	const today = useToday();
	const [isSheetOpen, setIsSheetOpen] = useState(false);

	function confirmAction() {
		setIsSheetOpen(false);
		onConfirm();
	}

	return (
		<>
			<Banner
				icon="time-outline"
				text={describeDraft(draft, today)}
				action={{ label: actionLabel, onPress: confirmationTitle ? () => setIsSheetOpen(true) : onConfirm }}
			/>
			<DiscardSheet
				title={confirmationTitle ?? undefined}
				isOpen={isSheetOpen}
				onClose={() => setIsSheetOpen(false)}
				onConfirm={confirmAction}
			/>
		</>
	);
}
