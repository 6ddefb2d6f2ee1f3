import { selectIsSessionExpired } from "@/app/core/account/account.selector";
import { signOut } from "@/app/core/account/usecases/signOut";
import { logFailure } from "@/app/core/log/usecases/logFailure";
import { syncNow } from "@/app/core/sync/usecases/syncNow";
import { refreshTeams } from "@/app/core/team/usecases/refreshTeams";
import { flushBackgroundWork } from "@/test/support/app/syncActions";
import { waitForCall } from "@/test/support/app/waitForCall";
import { waitForState } from "@/test/support/app/waitForState";
import {
	createTestAccount,
	createTestMember,
	refreshAccount,
	signIn,
	toTestAccount,
} from "@/test/support/server/accounts";
import { startTestServer, type TestServer } from "@/test/support/server/testServer";

import { startPhone } from "./startPhone";

let server: TestServer;
beforeAll(async () => (server = await startTestServer()));
afterEach(() => server.clock.resetOffset());
afterAll(() => server.stop());

test("concurrent requests with an expired access token share one refresh", async () => {
	const { session } = await createTestAccount(server);
	server.clock.advanceTime({ hours: 1 });
	const phone = await startPhone(server, session);
	await Promise.all([phone.dispatch(syncNow()), phone.dispatch(refreshTeams())]);
	expect(phone.requestPaths.filter((path) => path === "/auth/refresh")).toHaveLength(1);
});

test("an expired refresh token marks the session as expired", async () => {
	const { session } = await createTestAccount(server);
	server.clock.advanceTime({ days: 91 });
	const phone = await startPhone(server, session);
	await expect(phone.dispatch(syncNow())).rejects.toMatchObject({ code: "unauthorized" });
	expect(selectIsSessionExpired(phone.getState())).toBe(true);
});

test("a refresh that fails on the network does not expire the session", async () => {
	const { session } = await createTestAccount(server);
	server.clock.advanceTime({ hours: 1 });
	const phone = await startPhone(server, session, {
		fetch: (url, init) =>
			url.endsWith("/auth/refresh")
				? Promise.reject(new TypeError("Network request failed"))
				: fetch(url, init),
	});
	await expect(phone.dispatch(syncNow())).rejects.toMatchObject({ code: "network" });
	expect(selectIsSessionExpired(phone.getState())).toBe(false);
});

test("sign-out revokes the session on the server", async () => {
	const account = await createTestAccount(server);
	const phone = await startPhone(server, account.session);
	const keychainCleared = waitForCall(phone.device.sessionStorage, "clearSession");
	await phone.dispatch(signOut());
	await keychainCleared;
	expect((await account.request("GET", "/account")).statusCode).toBe(401);
});

describe("an offline sign-out revokes the session", () => {
	async function signOutOffline() {
		const account = await createTestAccount(server);
		const phone = await startPhone(server, account.session);
		phone.setOnline(false);
		await phone.dispatch(signOut());
		await flushBackgroundWork();
		const getStatus = async () => (await account.request("GET", "/account")).statusCode;
		expect(await getStatus()).toBe(200);
		return { phone, getStatus, keychainCleared: waitForCall(phone.device.sessionStorage, "clearSession") };
	}

	test("when the connection returns", async () => {
		const { phone, getStatus, keychainCleared } = await signOutOffline();
		phone.setOnline(true);
		await keychainCleared;
		expect(await getStatus()).toBe(401);
	});

	test("at the next start", async () => {
		const { phone, getStatus, keychainCleared } = await signOutOffline();
		await startPhone(server, null, { device: phone.device });
		await keychainCleared;
		expect(await getStatus()).toBe(401);
	});
});

describe("with pending work in a team that is no longer the one last used", () => {
	async function startExpiredPhone() {
		const owner = await createTestAccount(server);
		const member = await createTestMember(server, owner);
		const otherDevice = toTestAccount(server, (await signIn(server, member.email)).json());
		const [ownTeam] = (await otherDevice.request("GET", "/account")).json().teams;
		await refreshAccount(server, otherDevice, ownTeam.id);
		await member.request("POST", "/auth/sign-out");

		const phone = await startPhone(server, member.session);
		await waitForState(phone.store, selectIsSessionExpired);
		return { owner, member, phone, shotId: await phone.addBagAndShot() };
	}

	test("the same account resumes that team and pushes the work", async () => {
		const { owner, member, phone, shotId } = await startExpiredPhone();
		await phone.signIn(member.email);
		await phone.dispatch(syncNow());
		expect((await owner.request("GET", `/shots/${shotId}`)).statusCode).toBe(200);
	});

	test("the work is also pushed after another account has signed in and out", async () => {
		const { owner, member, phone, shotId } = await startExpiredPhone();
		await phone.signIn((await createTestAccount(server)).email);
		await phone.dispatch(signOut());
		await phone.signIn(member.email);
		await phone.dispatch(syncNow());
		expect((await owner.request("GET", `/shots/${shotId}`)).statusCode).toBe(200);
	});

	test("a teammate who signs in on that phone does not see the work", async () => {
		const { owner, phone } = await startExpiredPhone();
		await phone.signIn(owner.email);
		await phone.dispatch(syncNow());
		expect(await phone.countShots(owner.teamId)).toBe(0);
	});
});

test("a failure while signed out is stored in the log of the account that signs in", async () => {
	const { session } = await createTestAccount(server);
	const phone = await startPhone(server, null);
	phone.dispatch(logFailure("test operation", new Error("Failed")));
	await phone.signIn(session.user.email);
	await phone.gateways.log.discardUnstoredFailures();
	const entries = await phone.gateways.log.listEntries(session.user.id);
	expect(entries.map(({ operation }) => operation)).toContain("test operation");
});
