import { TabBadge } from "@/app/adapters/primary/react/ui/TabBadge";
import { formatCount } from "@/contract/counts";

import { useDueTaskCount } from "../viewModels/useDueTaskCount";

export function CareDueBadge() {
	const dueCount = useDueTaskCount();
	return <TabBadge count={dueCount} label={`${formatCount(dueCount, "task")} due`} />;
}
