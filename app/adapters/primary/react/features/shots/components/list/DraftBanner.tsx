import { memo } from "react";

import { formatDayAndTime } from "@/app/adapters/primary/react/format/dates";
import { useOpenScreen } from "@/app/adapters/primary/react/hooks/useOpenScreen";
import { useToday } from "@/app/adapters/primary/react/hooks/useToday";
import { Banner } from "@/app/adapters/primary/react/ui/Banner";
import { getDraftTimestamp } from "@/app/core/shots/shotDraft";

import { useLatestShotDraft } from "../../viewModels/useShotList";

export const DraftBanner = memo(function DraftBanner() {
	const { openShotForm } = useOpenScreen();
	const today = useToday();
	const draft = useLatestShotDraft();
	if (!draft) return null;

	const { shotId, isNewShot, updatedAt, brewSession } = draft;
	const resumeDraft = () => openShotForm(isNewShot ? { draftShotId: shotId } : { shotId });
	const label = brewSession ? "Timer started" : `Unfinished ${isNewShot ? "shot" : "edit"}`;
	const timestamp = brewSession ? updatedAt : getDraftTimestamp(draft);
	return (
		<Banner
			icon={brewSession ? "stopwatch-outline" : "create-outline"}
			text={`${label} · ${formatDayAndTime(timestamp, today)}`}
			action={{ label: "Resume", onPress: resumeDraft }}
		/>
	);
});
