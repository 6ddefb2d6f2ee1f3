import { useAuthorLabel } from "@/app/adapters/primary/react/features/team/viewModels/useAuthorLabel";
import { useAppSelector } from "@/app/adapters/primary/react/hooks/storeHooks";
import { selectSession } from "@/app/core/account/account.selector";
import type { Conflict } from "@/app/core/sync/review/review.model";
import { selectAuthorName } from "@/app/core/team/author.selector";
import { selectTeamDetails } from "@/app/core/team/team.selector";
import type { AppState } from "@/app/store/types";
import { listEditorIds } from "@/contract/conflicts";

function selectNames(state: AppState, userIds: string[]): string {
	return userIds.map((id) => selectAuthorName(state, id)).join(" and ");
}

function selectIsTeammate(state: AppState, userId: string): boolean {
	const members = selectTeamDetails(state)?.members ?? [];
	return userId !== selectSession(state)?.user.id && members.some(({ id }) => id === userId);
}

/** Each text is empty if it names no one. The teammates still see the conflict after the user dismisses it. */
export function useConflictEditors({ record, loser }: Conflict) {
	const editorIds = listEditorIds(record, loser);
	const bylineIds = loser.replacement ? [loser.replacement.user_id] : editorIds;
	// Refreshes the team if the editor joined since it was cached.
	useAuthorLabel(bylineIds.at(-1) ?? null);
	return {
		editorNames: useAppSelector((state) => selectNames(state, bylineIds)),
		teammateNames: useAppSelector((state) =>
			selectNames(
				state,
				editorIds.filter((id) => selectIsTeammate(state, id)),
			),
		),
	};
}
