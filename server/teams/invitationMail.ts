import type { MailContent } from "@/server/mail/mailer";
import { renderMail } from "@/server/mail/renderMail";

import { INVITATION_LIFETIME_DAYS } from "./limits";

export function renderInvitationMail(ownerEmail: string, teamName: string): MailContent {
	// On one line, so that a name cannot pose as further paragraphs of the mail.
	const singleLineName = teamName.replace(/[\s\p{Cc}]+/gu, " ");
	return renderMail({
		subject: `${ownerEmail} invited you to Pucknote`,
		heading: "You’re invited",
		introduction: `${ownerEmail} invited you to join “${singleLineName}” on Pucknote, the espresso shot journal. You’ll share its bags, equipment and shots, and keep your own journal too.`,
		instructions:
			"Open the Pucknote app and sign in with this address, or create an account with it. You’ll find the invitation in Settings.",
		footnote: `The invitation lasts ${INVITATION_LIFETIME_DAYS} days. If you don’t know the sender, ignore this message.`,
	});
}
