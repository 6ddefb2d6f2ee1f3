import { useAppSelector } from "@/app/adapters/primary/react/hooks/storeHooks";
import { selectSession } from "@/app/core/account/account.selector";
import { EVERYONE } from "@/app/core/insights/insights.model";
import { selectAuthorName } from "@/app/core/team/author.selector";

/** Returns null for the user and for `EVERYONE`, which a finding both addresses as "you". */
export function useTeammateName(personId: string): string | null {
	return useAppSelector((state) =>
		personId === EVERYONE || personId === selectSession(state)?.user.id
			? null
			: selectAuthorName(state, personId),
	);
}
