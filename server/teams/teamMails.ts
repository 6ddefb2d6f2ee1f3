import type { Profile } from "@/contract/api/accounts";
import { formatNameAndAddress } from "@/contract/people";
import { toSingleLine } from "@/contract/text";
import type { MailContent } from "@/server/mail/mailer";
import { renderMail } from "@/server/mail/renderMail";

import { INVITATION_LIFETIME_DAYS } from "./limits";

export function renderInvitationMail(owner: Profile, teamName: string): MailContent {
	// On one line, so that a name cannot pose as further paragraphs of the mail.
	const singleLineName = toSingleLine(teamName);
	const sender = formatNameAndAddress(owner);
	return renderMail({
		subject: `${sender} invited you to Pucknote`,
		heading: "You’re invited",
		introduction: `${sender} invited you to join “${singleLineName}” on Pucknote, the espresso shot journal. You’ll share its bags, equipment and shots, and keep your own workspace too.`,
		instructions:
			"Open the Pucknote app and sign in with this address, or create an account with it. You’ll find the invitation in Settings.",
		footnote: `The invitation lasts ${INVITATION_LIFETIME_DAYS} days. If you don’t know the sender, ignore this message.`,
	});
}

export function renderOwnershipMail(teamName: string): MailContent {
	return renderMail({
		subject: "You’re now the owner of a Pucknote team",
		heading: "A team has passed to you",
		introduction: `The owner of “${toSingleLine(teamName)}” has left, and you’re its longest-standing member. Its bags, equipment and shots are all still there.`,
		instructions:
			"You can now invite and remove members. To leave the team or delete its workspace, open it in the app and tap its name in Settings.",
		footnote: "Your own workspace isn’t affected.",
	});
}
