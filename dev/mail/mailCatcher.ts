import { EventEmitter, once } from "node:events";
import type { AddressInfo } from "node:net";

import { simpleParser } from "mailparser";
import { SMTPServer } from "smtp-server";

const HOST = "127.0.0.1";
const DEFAULT_TIMEOUT_MS = 30_000;

export interface CaughtMail {
	/** The envelope recipient, in lower case. A mail with several recipients is caught once for each. */
	to: string;
	from: string;
	subject: string;
	text: string;
	html: string;
}

export interface MailCatcher {
	/** A value for the server's `SMTP_URL`. */
	url: string;
	port: number;
	/** Every mail caught so far, oldest first. */
	mails: readonly CaughtMail[];
	/** Resolves to the oldest mail to `address` that no earlier call has returned. */
	waitForMail(address: string, timeoutMs?: number): Promise<CaughtMail>;
	close(): Promise<void>;
}

interface MailCatcherOptions {
	/** Defaults to 0, which selects a free port. */
	port?: number;
	onMail?(mail: CaughtMail): void;
}

/** Starts an SMTP server on the loopback interface that accepts every mail and delivers none. */
export async function startMailCatcher({ port = 0, onMail }: MailCatcherOptions = {}): Promise<MailCatcher> {
	const mails: CaughtMail[] = [];
	const returnedMails = new Set<CaughtMail>();
	const events = new EventEmitter().setMaxListeners(0);

	const smtpServer = new SMTPServer({
		disabledCommands: ["AUTH", "STARTTLS"],
		disableReverseLookup: true,
		closeTimeout: 100,
		onData(stream, session, callback) {
			simpleParser(stream).then((parsed) => {
				for (const recipient of session.envelope.rcptTo) {
					const mail = {
						to: recipient.address.toLowerCase(),
						from: parsed.from?.text ?? "",
						subject: parsed.subject ?? "",
						text: parsed.text ?? "",
						html: parsed.html || "",
					};
					mails.push(mail);
					onMail?.(mail);
					events.emit("mail");
				}
				callback();
			}, callback);
		},
	});
	await new Promise<void>((resolve, reject) => {
		// The listener stays attached, because a client that resets its connection also emits "error".
		smtpServer.on("error", reject);
		smtpServer.listen(port, HOST, resolve);
	});

	async function waitForMail(address: string, timeoutMs = DEFAULT_TIMEOUT_MS) {
		const signal = AbortSignal.timeout(timeoutMs);
		for (;;) {
			const mail = mails.find((each) => each.to === address.toLowerCase() && !returnedMails.has(each));
			if (mail) {
				returnedMails.add(mail);
				return mail;
			}
			await once(events, "mail", { signal }).catch(() => {
				throw new Error(`No mail to ${address} arrived within ${timeoutMs} ms`);
			});
		}
	}

	const boundPort = (smtpServer.server.address() as AddressInfo).port;
	return {
		url: `smtp://${HOST}:${boundPort}`,
		port: boundPort,
		mails,
		waitForMail,
		close: () => new Promise((resolve) => smtpServer.close(() => resolve())),
	};
}

export function extractCode(mail: CaughtMail): string {
	const code = /\b\d{6}\b/.exec(mail.text)?.[0];
	if (!code) throw new Error(`The mail "${mail.subject}" to ${mail.to} contains no 6-digit code`);
	return code;
}
