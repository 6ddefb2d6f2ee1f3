import { selectSession } from "@/app/core/account/account.selector";
import type { AppState } from "@/app/store/types";
import { formatNameAndAddress, getShortName } from "@/contract/people";

import type { Member } from "./team.model";
import { selectTeamDetails } from "./team.selector";

const OWN_NAME = "you";

function getUniqueName(member: Member, members: Member[]): string {
	const name = getShortName(member);
	const otherNames = [OWN_NAME, ...members.filter(({ id }) => id !== member.id).map(getShortName)];
	const isAmbiguous = otherNames.some((otherName) => otherName.toLowerCase() === name.toLowerCase());
	return isAmbiguous ? formatNameAndAddress(member) : name;
}

/** Names any user of the open workspace from the cached team, in a form that can follow "by". */
export function selectAuthorName(state: AppState, authorId: string): string {
	if (authorId === selectSession(state)?.user.id) return OWN_NAME;
	const { members = [], former_members = [] } = selectTeamDetails(state) ?? {};
	const member = members.find(({ id }) => id === authorId);
	if (member) return getUniqueName(member, members);
	const formerMember = former_members.find(({ id }) => id === authorId);
	if (!formerMember) return "a teammate";
	return formerMember.name ? `${formerMember.name} (former member)` : "a former member";
}

/** As `selectAuthorName`, but null for no author, and for the user in a team of one. */
export function selectAuthorLabel(state: AppState, authorId: string | null): string | null {
	const hasTeammates = (selectTeamDetails(state)?.members.length ?? 1) > 1;
	const isImplied = authorId === selectSession(state)?.user.id && !hasTeammates;
	return authorId === null || isImplied ? null : selectAuthorName(state, authorId);
}

export function selectIsAuthorLookupDue({ team }: AppState, authorId: string | null): boolean {
	if (authorId === null || team.details === null || team.lookedUpAuthorIds.includes(authorId)) return false;
	return [...team.details.members, ...team.details.former_members].every(({ id }) => id !== authorId);
}
