import { useEffect } from "react";

import { useAppDispatch, useAppSelector } from "@/app/adapters/primary/react/hooks/storeHooks";
import { selectAuthorLabel, selectIsAuthorLookupDue } from "@/app/core/team/team.selector";
import { lookUpAuthor } from "@/app/core/team/usecases/refreshTeams";

/** Returns "you", a member's name or "a teammate", to follow "by". Null in a team of one. */
export function useAuthorLabel(authorId: string | null): string | null {
	const dispatch = useAppDispatch();
	const isLookupDue = useAppSelector((state) => selectIsAuthorLookupDue(state, authorId));

	useEffect(() => {
		if (authorId && isLookupDue) void dispatch(lookUpAuthor(authorId));
	}, [authorId, isLookupDue, dispatch]);

	return useAppSelector((state) => selectAuthorLabel(state, authorId));
}
