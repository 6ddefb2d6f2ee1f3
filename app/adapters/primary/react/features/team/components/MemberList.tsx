import { Avatar } from "@/app/adapters/primary/react/ui/Avatar";
import { Button } from "@/app/adapters/primary/react/ui/Button";
import { ConfirmSheet } from "@/app/adapters/primary/react/ui/ConfirmSheet";
import { ListGroup } from "@/app/adapters/primary/react/ui/ListGroup";
import { ListRow } from "@/app/adapters/primary/react/ui/ListRow";
import type { Member } from "@/app/core/team/team.model";
import { formatNameAndAddress, getShortName } from "@/contract/people";

import { ROLE_LABELS } from "../teamLabels";
import { useMemberList } from "../viewModels/useMemberList";

type MemberListProps = { members: Member[]; isOwner: boolean; disabled: boolean };

export function MemberList({ members, isOwner, disabled }: MemberListProps) {
	const { userId, removal } = useMemberList();
	return (
		<>
			<ListGroup>
				{members.map((member) => (
					<ListRow
						key={member.id}
						leading={<Avatar name={getShortName(member)} size={36} />}
						title={member.display_name ?? member.email}
						subtitle={[
							ROLE_LABELS[member.role],
							member.id === userId && "You",
							member.display_name && member.email,
						]
							.filter(Boolean)
							.join(" · ")}
						action={
							isOwner &&
							member.id !== userId && (
								<Button
									variant="dangerLink"
									label="Remove"
									aria-label={`Remove ${formatNameAndAddress(member)}`}
									disabled={disabled}
									onPress={() => removal.requestConfirmation(member)}
								/>
							)
						}
					/>
				))}
			</ListGroup>
			<ConfirmSheet
				{...removal.sheetProps}
				title="Remove this member?"
				message={`${removal.target && formatNameAndAddress(removal.target)} loses access at once, and the links they created stop working. The shots they logged stay here.`}
				confirmLabel="Remove"
				isDestructive
			/>
		</>
	);
}
