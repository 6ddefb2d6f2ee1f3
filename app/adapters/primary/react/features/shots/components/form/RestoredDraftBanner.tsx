import { useState } from "react";

import { formatDayAndTime } from "@/app/adapters/primary/react/format/dates";
import { useToday } from "@/app/adapters/primary/react/hooks/useToday";
import { Banner } from "@/app/adapters/primary/react/ui/Banner";
import { DiscardSheet } from "@/app/adapters/primary/react/ui/DiscardSheet";
import type { ShotDraft } from "@/app/core/shots/shotDraft";

/** Includes the date of a new shot, because "New shot" can restore a draft from an earlier day. */
function describeDraft({ isNewShot, values, updatedAt }: ShotDraft, today: string): string {
	if (!isNewShot) return "Your unsaved changes are back.";
	const pulledAt = values.pulled_at ?? values.interruptedAt ?? updatedAt;
	return `Unfinished shot · ${formatDayAndTime(pulledAt, today)}`;
}

export function RestoredDraftBanner({ draft, onRestart }: { draft: ShotDraft; onRestart: () => void }) {
	const today = useToday();
	const [isSheetOpen, setIsSheetOpen] = useState(false);

	function confirmRestart() {
		setIsSheetOpen(false);
		onRestart();
	}

	return (
		<>
			<Banner
				icon="time-outline"
				text={describeDraft(draft, today)}
				action={{ label: "Start over", onPress: () => setIsSheetOpen(true) }}
			/>
			<DiscardSheet
				title="Start over?"
				isOpen={isSheetOpen}
				onClose={() => setIsSheetOpen(false)}
				onConfirm={confirmRestart}
			/>
		</>
	);
}
