import { createTransport } from "nodemailer";

import { type MailCatcher, startMailCatcher } from "@/dev/mail/mailCatcher";

describe("the mail catcher", () => {
	let catcher: MailCatcher;

	beforeEach(async () => {
		catcher = await startMailCatcher();
	});
	afterEach(() => catcher.close());

	function sendMail(to: string, subject: string) {
		return createTransport(catcher.url).sendMail({ from: "sender@example.com", to, subject, text: "Hello" });
	}

	it("returns each mail to an address once, oldest first", async () => {
		await sendMail("owner@example.com", "First");
		await sendMail("member@example.com", "Unrelated");
		await sendMail("owner@example.com", "Second");

		expect((await catcher.waitForMail("owner@example.com")).subject).toBe("First");
		expect((await catcher.waitForMail("owner@example.com")).subject).toBe("Second");
	});

	it("names the address when no mail arrives", async () => {
		await expect(catcher.waitForMail("owner@example.com", 1)).rejects.toThrow("No mail to owner@example.com");
	});

	it("rejects when its port is in use", async () => {
		await expect(startMailCatcher({ port: catcher.port })).rejects.toMatchObject({ code: "EADDRINUSE" });
	});
});
