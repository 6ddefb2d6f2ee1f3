import { selectJournalScope } from "@/app/core/account/account.selector";
import { signIn } from "@/app/core/account/usecases/signIn";
import { connectionChanged } from "@/app/core/device/device.reducer";
import type { SessionResponse } from "@/contract/api/accounts";
import { addBag, addShot, listShots } from "@/test/support/app/journalActions";
import { startTestApp, type TestAppOptions } from "@/test/support/app/startTestApp";
import { TEST_PASSWORD } from "@/test/support/server/accounts";
import type { TestServer } from "@/test/support/server/testServer";

/** The app's core, connected to `server`. Its `scope` follows the open account and workspace. */
export async function startPhone(
	server: TestServer,
	session: SessionResponse | null,
	options?: TestAppOptions,
) {
	const network = { isOnline: true, requestPaths: [] as string[] };
	const app = await startTestApp({
		session,
		apiUrl: server.url,
		fetch(url, init) {
			if (!network.isOnline) return Promise.reject(new TypeError("Network request failed"));
			network.requestPaths.push(new URL(url).pathname);
			return fetch(url, init);
		},
		...options,
	});
	const { dispatch, getState } = app.store;

	return {
		...app,
		dispatch,
		getState,
		requestPaths: network.requestPaths,
		get scope() {
			return selectJournalScope(getState());
		},
		setOnline(isOnline: boolean) {
			network.isOnline = isOnline;
			dispatch(connectionChanged({ isOnline }));
		},
		signIn: (email: string) => dispatch(signIn({ method: "password", email, password: TEST_PASSWORD })),
		async addBagAndShot(): Promise<string> {
			return addShot(this, await addBag(this));
		},
		async countShots(teamId: string): Promise<number> {
			return (await listShots({ ...app, scope: { ...this.scope, teamId } })).length;
		},
	};
}
