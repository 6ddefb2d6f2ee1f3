import { TabBadge } from "@/app/adapters/primary/react/ui/TabBadge";

import { useTeamNoticeBadge } from "../viewModels/useTeamNoticeBadge";

export function TeamNoticeBadge() {
	const { noticeCount, label } = useTeamNoticeBadge();
	return <TabBadge count={noticeCount} label={label} />;
}
