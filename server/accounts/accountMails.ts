import type { ChallengePurpose } from "@/server/db/tables";
import type { MailContent } from "@/server/mail/mailer";
import { renderMail } from "@/server/mail/renderMail";

import { CODE_LIFETIME_MINUTES } from "./limits";

const CODE_MAIL_TEXTS = {
	sign_up: {
		subject: "Your code to create a Pucknote account",
		heading: "Welcome to Pucknote",
		introduction: "To finish creating your account, enter this code in the app:",
		footnote: "If you didn’t sign up, ignore this message. No account is created without the code.",
	},
	sign_in: {
		subject: "Your Pucknote sign-in code",
		heading: "Sign in to Pucknote",
		introduction: "To sign in, enter this code in the app:",
		footnote: "If you didn’t ask for a code, ignore this message. Your journal stays private.",
	},
	reset: {
		subject: "Your code to reset your Pucknote password",
		heading: "Reset your password",
		introduction: "To choose a new password, enter this code in the app:",
		footnote: "If you didn’t ask for a reset, ignore this message. Your password stays the same.",
	},
};

export function renderCodeMail(purpose: ChallengePurpose, code: string): MailContent {
	return renderMail({
		...CODE_MAIL_TEXTS[purpose],
		code,
		instructions: `It works once, for the next ${CODE_LIFETIME_MINUTES} minutes. Don’t share it with anyone.`,
	});
}

export function renderAccountExistsMail(): MailContent {
	return renderMail({
		subject: "You already have a Pucknote account",
		heading: "You already have an account",
		introduction:
			"Someone, probably you, tried to create a Pucknote account with this address. It already has one.",
		instructions:
			"Go back to the app and sign in. If you’ve forgotten your password, you can reset it there.",
		footnote: "If this wasn’t you, ignore this message. Nothing about your account has changed.",
	});
}

export function renderNoAccountMail(): MailContent {
	return renderMail({
		subject: "This address has no Pucknote account",
		heading: "There’s no account for this address",
		introduction: "Someone, probably you, asked for a Pucknote code for this address. It has no account.",
		instructions: "Go back to the app and try the address that you signed up with, or create an account.",
		footnote: "If this wasn’t you, ignore this message.",
	});
}

export function renderAccountDeletedMail(): MailContent {
	return renderMail({
		subject: "Your Pucknote account has been deleted",
		heading: "Your account has been deleted",
		introduction:
			"We’ve erased your account and every workspace that only you used. Links that you created, and links to your shots, no longer work. A shared workspace stays with its team.",
		instructions: "Your other phones still have their copy. Open Pucknote on each to export or erase it.",
		footnote: "You can create a new account with this address at any time.",
	});
}
