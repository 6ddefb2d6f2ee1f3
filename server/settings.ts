import ipaddr from "ipaddr.js";
import addressparser from "nodemailer/lib/addressparser";
import { z } from "zod";

import { MEGABYTE } from "@/contract/byteCounts";

import type { QuotaName } from "./db/storageUsageTriggers";

const MIN_SECRET_LENGTH = 32;
const PROXY_RANGE_NAMES = ["loopback", "linklocal", "uniquelocal"];

export interface Settings {
	databaseUrl: string;
	smtpUrl: string;
	mailFrom: string;
	/** The base of share links, without a trailing slash. */
	publicUrl: string;
	authSecret: string;
	host: string;
	port: number;
	/** The addresses and ranges whose `X-Forwarded-For` header is trusted. */
	trustedProxies: string[];
	/** What each team can store. */
	quotaBytes: Record<QuotaName, number>;
}

/** `message` has one line for each invalid setting, and never includes a setting's value. */
export class SettingsError extends Error {}

function isSingleMailbox(text: string): boolean {
	const mailboxes = addressparser(text, { flatten: true });
	return mailboxes.length === 1 && mailboxes.every(({ address }) => /^[^@\s]+@[^@\s]+$/.test(address));
}

function isProxyRange(text: string): boolean {
	return (
		PROXY_RANGE_NAMES.includes(text) ||
		(/[.:]/.test(text) && (ipaddr.isValid(text) || ipaddr.isValidCIDR(text)))
	);
}

function createUrlSchema(protocols: string[], error: string) {
	return z.string().refine((text) => URL.canParse(text) && protocols.includes(new URL(text).protocol), {
		error,
		abort: true,
	});
}

const megabytesSchema = z
	.string()
	.regex(/^[1-9]\d{0,8}$/, "must be a whole number of megabytes, such as 250")
	.transform(Number);

const environmentSchema = z.object({
	DATABASE_URL: createUrlSchema(
		["postgres:", "postgresql:"],
		"must be a URL such as postgres://user:password@host:5432/database",
	),
	SMTP_URL: createUrlSchema(["smtp:", "smtps:"], "must be a URL such as smtps://user:password@host:465"),
	MAIL_FROM: z.string().refine(isSingleMailbox, "must be one mailbox, such as Pucknote <mail@example.com>"),
	PUBLIC_URL: createUrlSchema(
		["http:", "https:"],
		"must be a URL such as https://pucknote.example.com",
	).refine((text) => !/[?#]/.test(text), "must have no query or fragment"),
	AUTH_SECRET: z.string().min(MIN_SECRET_LENGTH, `must be at least ${MIN_SECRET_LENGTH} characters`),
	HOST: z.string().default("0.0.0.0"),
	PORT: z
		.string()
		.refine((text) => /^\d+$/.test(text) && Number(text) <= 65535, "must be an integer from 0 to 65535")
		.transform(Number)
		.default(3000),
	TRUST_PROXY: z
		.string()
		.transform((text) => text.split(",").map((range) => range.trim()))
		.refine(
			(ranges) => ranges.every(isProxyRange),
			"must be a comma-separated list of IP addresses or CIDR ranges, such as 127.0.0.1,10.0.0.0/8",
		)
		.default([]),
	RECORD_QUOTA_MB: megabytesSchema.default(250),
	ATTACHMENT_QUOTA_MB: megabytesSchema.default(10_000),
});

export function parseSettings(environment: Record<string, string | undefined>): Settings {
	const nonEmptyVariables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
	const { data, error } = environmentSchema.safeParse(nonEmptyVariables, { error: () => "is required" });
	if (error) {
		throw new SettingsError(
			error.issues.map(({ path, message }) => `${path.join(".")} ${message}`).join("\n"),
		);
	}
	return {
		databaseUrl: data.DATABASE_URL,
		smtpUrl: data.SMTP_URL,
		mailFrom: data.MAIL_FROM,
		publicUrl: data.PUBLIC_URL.replace(/\/+$/, ""),
		authSecret: data.AUTH_SECRET,
		host: data.HOST,
		port: data.PORT,
		trustedProxies: data.TRUST_PROXY,
		quotaBytes: {
			records: data.RECORD_QUOTA_MB * MEGABYTE,
			attachments: data.ATTACHMENT_QUOTA_MB * MEGABYTE,
		},
	};
}
