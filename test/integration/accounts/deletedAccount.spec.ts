import { selectIsAccountDeleted, selectIsSessionExpired } from "@/app/core/account/account.selector";
import {
	detectAccountDeletion,
	eraseDeletedSuspendedAccounts,
} from "@/app/core/account/usecases/deletedAccounts";
import { appForegrounded } from "@/app/core/device/device.reducer";
import { waitForCall } from "@/test/support/app/waitForCall";
import { waitForState } from "@/test/support/app/waitForState";
import {
	createTestAccount,
	signIn,
	TEST_PASSWORD,
	type TestAccount,
	toTestAccount,
} from "@/test/support/server/accounts";
import { startTestServer, type TestServer } from "@/test/support/server/testServer";

import { startPhone } from "./startPhone";

let server: TestServer;
beforeAll(async () => (server = await startTestServer()));
afterAll(() => server.stop());

let account: TestAccount;
beforeEach(async () => (account = await createTestAccount(server)));

async function deleteOnOtherDevice() {
	const otherDevice = toTestAccount(server, (await signIn(server, account.email)).json());
	await otherDevice.request("DELETE", "/account", { password: TEST_PASSWORD });
}

async function startExpiredPhone() {
	await account.request("POST", "/auth/sign-out");
	const phone = await startPhone(server, account.session);
	await waitForState(phone.store, selectIsSessionExpired);
	return phone;
}

test("a phone learns of its account's deletion, and still knows after an offline restart", async () => {
	await deleteOnOtherDevice();
	const { store, device, sqliteDriver } = await startPhone(server, account.session);
	await waitForState(store, selectIsAccountDeleted);

	const fetch = () => Promise.reject(new TypeError("Network request failed"));
	const restartedPhone = await startPhone(server, null, { device, sqliteDriver, fetch });

	expect(selectIsAccountDeleted(restartedPhone.getState())).toBe(true);
});

test("an ended session is not taken for a deletion", async () => {
	const phone = await startExpiredPhone();
	await phone.dispatch(detectAccountDeletion());
	expect(selectIsAccountDeleted(phone.getState())).toBe(false);
});

describe("the files of an expired account that another has replaced", () => {
	async function startSharedPhone() {
		const phone = await startExpiredPhone();
		await phone.device.attachmentFiles.writeFile(account.userId, "cup.jpg", new Uint8Array(1));
		await phone.signIn((await createTestAccount(server)).email);
		const inspectFiles = async () => ({
			hasDatabase: phone.sqliteDriver.files.has(`${account.userId}.db`),
			photoFileNames: await phone.device.attachmentFiles.listFileNames(account.userId),
		});
		return { phone, inspectFiles };
	}

	test("are kept while the account exists", async () => {
		const { phone, inspectFiles } = await startSharedPhone();
		await phone.dispatch(eraseDeletedSuspendedAccounts());
		expect(await inspectFiles()).toEqual({ hasDatabase: true, photoFileNames: ["cup.jpg"] });
	});

	test("are erased once the account is deleted", async () => {
		const { phone, inspectFiles } = await startSharedPhone();
		const accountRemoved = waitForCall(phone.gateways.session, "removeSuspendedAccount");
		await deleteOnOtherDevice();
		phone.dispatch(appForegrounded());
		await accountRemoved;
		expect(await inspectFiles()).toEqual({ hasDatabase: false, photoFileNames: [] });
	});
});
