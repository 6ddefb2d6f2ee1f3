import { randomUUID } from "node:crypto";

import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import { ScriptedApi } from "@/test/fakes/ScriptedApi";
import { fillField, pressButton } from "@/test/support/app/screenActions";
import { renderApp } from "@/test/support/app/renderApp";
import { setConnection } from "@/test/support/app/setConnection";
import { buildSession, createTestGateways } from "@/test/support/app/startTestApp";

const CHALLENGE = { challenge_id: randomUUID() };
const EMAIL = "barista@example.com";
const PASSWORD = "eighteen grams in";

async function renderSignIn() {
	const api = new ScriptedApi();
	for (const path of ["sign-up", "code/request", "reset"]) api.setResponse(`POST /auth/${path}`, CHALLENGE);
	for (const path of ["sign-in", "code/verify", "reset/confirm"])
		api.setResponse(`POST /auth/${path}`, buildSession());
	const app = createTestGateways({ session: null, fetch: api.fetch });
	await renderApp(app);
	return { api, clock: app.device.clock };
}

async function fillCredentials(password = PASSWORD) {
	await fillField("E-mail", EMAIL);
	await fillField("Password", password);
}

async function submitCredentials(buttonName = "Sign in", password = PASSWORD) {
	await fillCredentials(password);
	await pressButton(buttonName);
}

async function findCodeCell(index: number) {
	return (await screen.findAllByLabelText("6-digit code"))[index]!;
}

// Not `userEvent.paste`, which blurs the cell after a complete code has already unmounted it.
async function pasteCode(text: string, cellIndex = 0) {
	const cell = await findCodeCell(cellIndex);
	fireEvent(cell, "change", { nativeEvent: { text } });
	fireEvent.changeText(cell, text);
}

async function renderCodeScreen() {
	const { api } = await renderSignIn();
	await fillField("E-mail", EMAIL);
	await pressButton("E-mail me a code");
	await screen.findByRole("heading", { name: "Check your e-mail" });
	return api;
}

const findShotsTab = () => screen.findByRole("tab", { name: "Shots" });

describe("Sign-in", () => {
	test("the right password opens the journal", async () => {
		await renderSignIn();
		await submitCredentials();
		expect(await findShotsTab()).toBeSelected();
	});

	test("an empty form shows an error for each field", async () => {
		await renderSignIn();
		await pressButton("Sign in");
		expect(await screen.findByText("Enter a valid e-mail address")).toBeOnTheScreen();
		expect(screen.getByText("Enter your password")).toBeOnTheScreen();
	});

	test("wrong credentials show the server's message", async () => {
		const { api } = await renderSignIn();
		api.setError("POST /auth/sign-in", "wrong_credentials", "That e-mail and password don’t match.");
		await submitCredentials();
		expect(await screen.findByText("That e-mail and password don’t match.")).toBeOnTheScreen();
	});

	test("offline, it says to connect", async () => {
		await renderApp(createTestGateways({ session: null }));
		await setConnection("offline");
		await submitCredentials();
		expect(screen.getByText("Connect to sign in")).toBeOnTheScreen();
	});

	test("a false offline report does not prevent a sign-in", async () => {
		await renderSignIn();
		await setConnection("offline");
		await submitCredentials();
		expect(await findShotsTab()).toBeSelected();
	});

	test("a false offline report does not hide the server's message", async () => {
		const { api } = await renderSignIn();
		api.setError("POST /auth/sign-in", "wrong_credentials", "That e-mail and password don’t match.");
		await setConnection("offline");
		await submitCredentials();
		expect(await screen.findByText("That e-mail and password don’t match.")).toBeOnTheScreen();
	});

	test("a request that times out after 15 s can be retried", async () => {
		const { api, clock } = await renderSignIn();
		api.deferResponse("POST /auth/sign-in");
		await fillCredentials();
		// Not `pressButton`, which would wait for the response.
		fireEvent.press(screen.getByRole("button", { name: "Sign in" }));
		await waitFor(() => expect(api.requests).toHaveLength(1));
		await act(async () => clock.advanceTime(15_000));
		api.setResponse("POST /auth/sign-in", buildSession());
		await pressButton("Retry");
		expect(await findShotsTab()).toBeOnTheScreen();
	});

	test("the fields carry password manager hints", async () => {
		await renderSignIn();
		expect(screen.getByLabelText("E-mail")).toHaveProp("autoComplete", "username");
		expect(screen.getByLabelText("Password")).toHaveProp("autoComplete", "current-password");
	});
});

describe("the code screen", () => {
	test.each(["482913", " 482 913 "])("pasting %j submits the code once", async (pastedText) => {
		const api = await renderCodeScreen();
		await pasteCode(pastedText);
		await findShotsTab();
		expect(api.listRequestBodies("POST /auth/code/verify")).toEqual([{ ...CHALLENGE, code: "482913" }]);
	});

	test("a pasted code replaces digits that were already typed", async () => {
		const api = await renderCodeScreen();
		fireEvent.changeText(await findCodeCell(0), "7");
		await pasteCode("482913", 1);
		await findShotsTab();
		expect(api.listRequestBodies("POST /auth/code/verify")).toEqual([{ ...CHALLENGE, code: "482913" }]);
	});

	test("a second digit in one cell moves to the next cell", async () => {
		await renderCodeScreen();
		fireEvent.changeText(await findCodeCell(0), "48");
		expect(await findCodeCell(1)).toHaveDisplayValue("8");
	});

	test("a screen reader is told how many digits are entered", async () => {
		await renderCodeScreen();
		fireEvent.changeText(await findCodeCell(0), "4");
		expect(await findCodeCell(1)).toHaveProp("accessibilityHint", "1 of 6 digits entered");
	});

	test("a letter is discarded", async () => {
		await renderCodeScreen();
		fireEvent.changeText(await findCodeCell(0), "x");
		expect(await findCodeCell(0)).toHaveDisplayValue("");
	});

	test("a wrong code is reported and cleared", async () => {
		const api = await renderCodeScreen();
		api.setError("POST /auth/code/verify", "invalid_code", "That code is wrong or has expired.");
		await pasteCode("000000");
		await screen.findByText("That code is wrong or has expired.");
		expect(await findCodeCell(0)).toHaveDisplayValue("");
	});

	test("a Resend that the server could not mail is reported as a failure", async () => {
		const api = await renderCodeScreen();
		api.setError("POST /auth/code/request", "mail_unavailable", "The e-mail couldn’t be sent.");
		await pressButton("Resend code");
		await screen.findByText("The e-mail couldn’t be sent.");
		expect(screen.queryByText(/Sent again/)).not.toBeOnTheScreen();
	});

	test("after Resend, the code is verified against the new challenge", async () => {
		const api = await renderCodeScreen();
		const newChallenge = { challenge_id: randomUUID() };
		api.setResponse("POST /auth/code/request", newChallenge);
		await pressButton("Resend code");
		await screen.findByText(/Sent again/);
		await pasteCode("482913");
		await findShotsTab();
		expect(api.listRequestBodies("POST /auth/code/verify")).toEqual([{ ...newChallenge, code: "482913" }]);
	});
});

describe("Create account", () => {
	test("a short password is rejected beside its field", async () => {
		await renderSignIn();
		await pressButton("Create account");
		await submitCredentials("Create account", "short");
		expect(await screen.findByText("Use at least 8 characters")).toBeOnTheScreen();
	});

	/** Leaves the code screen at Retry, after a verification with an unknown outcome. */
	async function renderInterruptedSignUp() {
		const { api } = await renderSignIn();
		await pressButton("Create account");
		await submitCredentials("Create account");
		api.setError("POST /auth/code/verify", "unavailable");
		await pasteCode("482913");
		await screen.findByRole("button", { name: "Retry" });
		return api;
	}

	test("Retry signs in with the password if the first attempt created the account", async () => {
		const api = await renderInterruptedSignUp();
		api.setError("POST /auth/code/verify", "invalid_code");
		await pressButton("Retry");
		expect(await findShotsTab()).toBeOnTheScreen();
	});

	test("Retry sends the code again if the first attempt created no account", async () => {
		const api = await renderInterruptedSignUp();
		api.setError("POST /auth/sign-in", "wrong_credentials");
		api.setResponse("POST /auth/code/verify", buildSession());
		await pressButton("Retry");
		expect(await findShotsTab()).toBeOnTheScreen();
	});

	test("the code screen offers to sign in with the same address", async () => {
		await renderSignIn();
		await pressButton("Create account");
		await submitCredentials("Create account");
		await screen.findByText(/Signed up with this address before/);
		await pressButton("Sign in");
		await screen.findByRole("button", { name: "E-mail me a code" });
		expect(screen.getByLabelText("E-mail")).toHaveDisplayValue(EMAIL);
	});

	test("Back from the code returns to the form with its values", async () => {
		await renderSignIn();
		await pressButton("Create account");
		await submitCredentials("Create account");
		await screen.findByRole("heading", { name: "Check your e-mail" });
		await pressButton("Back");
		expect(await screen.findByLabelText("E-mail")).toHaveDisplayValue(EMAIL);
	});
});

test("Forgot password submits the code with the new password", async () => {
	const { api } = await renderSignIn();
	await fillField("E-mail", EMAIL);
	await pressButton("Forgot password?");
	await pressButton("Send code");
	await pasteCode("482913");
	await fillField("New password", PASSWORD);
	await pressButton("Set new password");
	await findShotsTab();
	expect(api.listRequestBodies("POST /auth/reset/confirm")).toEqual([
		{ ...CHALLENGE, code: "482913", password: PASSWORD },
	]);
});

describe("a password reset with an unknown outcome", () => {
	async function renderInterruptedReset() {
		const { api } = await renderSignIn();
		await fillField("E-mail", EMAIL);
		await pressButton("Forgot password?");
		await pressButton("Send code");
		await pasteCode("482913");
		await fillField("New password", PASSWORD);
		api.setError("POST /auth/reset/confirm", "unavailable");
		await pressButton("Set new password");
		await screen.findByText(/your password may already have changed/);
		api.setError("POST /auth/reset/confirm", "invalid_code", "That code is wrong.");
		return api;
	}

	test("succeeds on Retry if the first attempt set the password", async () => {
		await renderInterruptedReset();
		await pressButton("Retry");
		expect(await screen.findByText("Password changed")).toBeOnTheScreen();
	});

	test("reports the wrong code on Retry if it did not", async () => {
		const api = await renderInterruptedReset();
		api.setError("POST /auth/sign-in", "wrong_credentials");
		await pressButton("Retry");
		expect(await screen.findByText("That code is wrong.")).toBeOnTheScreen();
	});
});
