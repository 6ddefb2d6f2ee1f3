import { setImmediate } from "node:timers/promises";

import { createTransport } from "nodemailer";

import type { Logger } from "@/server/logger";
import type { Settings } from "@/server/settings";

const SMTP_TIMEOUT_MS = 15_000;

export interface MailContent {
	subject: string;
	text: string;
	html: string;
}

export interface Mailer {
	/** Returns at once and only logs a failure, so no response reveals whether a mail was sent. */
	sendInBackground(recipient: string, content: MailContent): void;
	/** Resolves when every mail in progress has been delivered or has failed. */
	flush(): Promise<void>;
}

export function createSmtpMailer({ smtpUrl, mailFrom }: Settings, logger: Logger): Mailer {
	const transport = createTransport({
		url: smtpUrl,
		connectionTimeout: SMTP_TIMEOUT_MS,
		greetingTimeout: SMTP_TIMEOUT_MS,
		socketTimeout: SMTP_TIMEOUT_MS,
	});
	const deliveries = new Set<Promise<void>>();

	async function deliverMail(recipient: string, content: MailContent): Promise<void> {
		// Yields first, so that the response is written before the message is encoded.
		await setImmediate();
		try {
			await transport.sendMail({
				from: mailFrom,
				to: recipient,
				headers: { "Auto-Submitted": "auto-generated" },
				...content,
			});
		} catch (error) {
			logger.error({ err: error }, "mail delivery failed");
		}
	}

	return {
		sendInBackground(recipient, content) {
			const delivery = deliverMail(recipient, content).finally(() => deliveries.delete(delivery));
			deliveries.add(delivery);
		},
		async flush() {
			await Promise.all(deliveries);
		},
	};
}
