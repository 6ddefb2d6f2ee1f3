import { useEffect } from "react";

import { useAppDispatch, useAppSelector } from "@/app/adapters/primary/react/hooks/storeHooks";
import { selectAuthorLabel, selectIsAuthorLookupDue } from "@/app/core/team/author.selector";
import { lookUpAuthor } from "@/app/core/team/usecases/refreshTeams";

/** Returns `selectAuthorLabel`, and refreshes the team once for an author that it does not list. */
export function useAuthorLabel(authorId: string | null): string | null {
	const dispatch = useAppDispatch();
	const isLookupDue = useAppSelector((state) => selectIsAuthorLookupDue(state, authorId));

	useEffect(() => {
		if (authorId && isLookupDue) void dispatch(lookUpAuthor(authorId));
	}, [authorId, isLookupDue, dispatch]);

	return useAppSelector((state) => selectAuthorLabel(state, authorId));
}
