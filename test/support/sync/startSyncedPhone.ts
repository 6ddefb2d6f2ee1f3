import { createFakeDevice } from "@/test/fakes/createFakeDevice";
import { FakeClock } from "@/test/fakes/FakeClock";

import { startTestApp } from "../app/startTestApp";
import { syncInOrder } from "../app/syncActions";
import type { TestAccount } from "../server/accounts";
import { createInjectFetch } from "../server/injectFetch";
import type { TestServer } from "../server/testServer";

/** Starts the app's core against the real `server`, and resolves after its first sync. */
export async function startSyncedPhone(
	server: TestServer,
	{ session }: TestAccount,
	fetch = createInjectFetch(server.app),
) {
	const phone = await startTestApp({
		session,
		apiUrl: server.url,
		fetch,
		device: { ...createFakeDevice(), clock: new FakeClock(Date.now()) },
	});
	await syncInOrder(phone);
	return phone;
}
