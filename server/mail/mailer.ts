import { createTransport } from "nodemailer";

import { ApiError } from "@/server/http/apiError";
import type { Logger } from "@/server/logger";
import type { Settings } from "@/server/settings";

/** Below the app's request timeout, so that the app receives the cause of the failure. */
const SMTP_TIMEOUT_MS = 10_000;

export interface MailContent {
	subject: string;
	text: string;
	html: string;
}

export interface Mailer {
	/** Resolves when the SMTP server has accepted the mail. Otherwise throws `mail_unavailable`. */
	sendMail(recipient: string, content: MailContent): Promise<void>;
	/** For a notice of a change that has been committed. Returns at once, and only logs a failure. */
	sendInBackground(recipient: string, content: MailContent): void;
	/** Resolves when every mail in progress has been delivered or has failed. */
	flush(): Promise<void>;
}

export function createSmtpMailer({ smtpUrl, mailFrom }: Settings, logger: Logger): Mailer {
	const transport = createTransport({
		url: smtpUrl,
		dnsTimeout: SMTP_TIMEOUT_MS,
		connectionTimeout: SMTP_TIMEOUT_MS,
		greetingTimeout: SMTP_TIMEOUT_MS,
		socketTimeout: SMTP_TIMEOUT_MS,
	});
	const deliveries = new Set<Promise<void>>();

	async function sendMail(recipient: string, content: MailContent): Promise<void> {
		try {
			await transport.sendMail({
				from: mailFrom,
				to: recipient,
				headers: { "Auto-Submitted": "auto-generated" },
				...content,
			});
		} catch (error) {
			logger.error({ err: error }, "mail delivery failed");
			throw new ApiError(
				"mail_unavailable",
				"The e-mail couldn’t be sent. Check the address, or try again later.",
			);
		}
	}

	return {
		sendMail,
		sendInBackground(recipient, content) {
			const delivery = sendMail(recipient, content)
				.catch(() => undefined)
				.finally(() => deliveries.delete(delivery));
			deliveries.add(delivery);
		},
		async flush() {
			await Promise.all(deliveries);
		},
	};
}
