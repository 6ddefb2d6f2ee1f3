import { parseSettings } from "@/server/settings";

const REQUIRED_VARIABLES = {
	DATABASE_URL: "postgres://pucknote:secret@db.example.com/pucknote",
	SMTP_URL: "smtps://pucknote:secret@mail.example.com:465",
	MAIL_FROM: "Pucknote <mail@example.com>",
	PUBLIC_URL: "https://pucknote.example.com",
	AUTH_SECRET: "s".repeat(32),
};

describe("settings", () => {
	it("have defaults for the optional variables, which may be empty", () => {
		expect(parseSettings({ ...REQUIRED_VARIABLES, PORT: "" })).toMatchObject({
			host: "0.0.0.0",
			port: 3000,
			trustedProxies: [],
			quotaBytes: { records: 250_000_000, attachments: 10_000_000_000 },
		});
	});

	it("report each missing variable on its own line", () => {
		const expectedLines = Object.keys(REQUIRED_VARIABLES).map((name) => `${name} is required`);

		expect(() => parseSettings({})).toThrow(new Error(expectedLines.join("\n")));
	});

	it.each([
		["DATABASE_URL", "mysql://db.example.com/pucknote"],
		["SMTP_URL", "mail.example.com:25"],
		["MAIL_FROM", "Pucknote"],
		["PUBLIC_URL", "pucknote.example.com"],
		["PUBLIC_URL", "https://pucknote.example.com/?page=1"],
		["AUTH_SECRET", "short"],
		["PORT", "80a"],
		["PORT", "65536"],
		["TRUST_PROXY", "true"],
		["TRUST_PROXY", "1"],
		["RECORD_QUOTA_MB", "0"],
		["ATTACHMENT_QUOTA_MB", "10GB"],
	])("refuse %s=%s in one line", (name, value) => {
		expect(() => parseSettings({ ...REQUIRED_VARIABLES, [name]: value })).toThrow(
			new RegExp(`^${name} must .+$`),
		);
	});

	it("drop a trailing slash from PUBLIC_URL", () => {
		const { publicUrl } = parseSettings({
			...REQUIRED_VARIABLES,
			PUBLIC_URL: "https://example.com/pucknote/",
		});

		expect(publicUrl).toBe("https://example.com/pucknote");
	});

	it("read TRUST_PROXY as a list", () => {
		const { trustedProxies } = parseSettings({
			...REQUIRED_VARIABLES,
			TRUST_PROXY: "loopback, 10.0.0.0/8,::1",
		});

		expect(trustedProxies).toEqual(["loopback", "10.0.0.0/8", "::1"]);
	});
});
