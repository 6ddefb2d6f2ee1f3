import { randomUUID } from "node:crypto";

import { createGateways } from "@/app/adapters/primary/wiring/createGateways";
import type { Fetch } from "@/app/adapters/secondary/http/HttpClient";
import { startApp } from "@/app/core/account/usecases/startApp";
import { createStore } from "@/app/store/createStore";
import type { Gateways } from "@/app/store/gateways";
import type { SessionResponse } from "@/contract/api/accounts";
import { createFakeDevice } from "@/test/fakes/createFakeDevice";
import { InMemorySqliteDriver } from "@/test/fakes/InMemorySqliteDriver";

export interface TestAppOptions {
	/** Stored unless the device already holds a session. Null starts signed out. */
	session?: SessionResponse | null;
	/** Pass the `device` and `sqliteDriver` of an earlier app to restart it. */
	device?: ReturnType<typeof createFakeDevice>;
	sqliteDriver?: InMemorySqliteDriver;
	apiUrl?: string;
	/** By default every request fails, as it does offline. */
	fetch?: Fetch;
	gatewayOverrides?: Partial<Gateways>;
}

export function buildSession(): SessionResponse {
	return {
		access_token: "access-token",
		refresh_token: "refresh-token",
		expires_in: 900,
		user: { id: randomUUID(), email: "owner@example.com" },
		team: { id: randomUUID(), name: "Kitchen counter", role: "owner" },
	};
}

/** The production gateways over real SQLite and a fake device. */
export function createTestGateways({
	session = buildSession(),
	device = createFakeDevice(),
	sqliteDriver = new InMemorySqliteDriver(),
	apiUrl = "https://api.example.com",
	fetch = () => Promise.reject(new TypeError("Network request failed")),
	gatewayOverrides,
}: TestAppOptions = {}) {
	if (session) device.sessionStorage.serializedSession ??= JSON.stringify(session);
	const storedSession = JSON.parse(device.sessionStorage.serializedSession ?? "null");
	const scope = { accountId: storedSession?.user?.id as string, teamId: storedSession?.team?.id as string };
	const gateways = { ...createGateways({ apiUrl, fetch, sqliteDriver, device }), ...gatewayOverrides };
	return { gateways, device, sqliteDriver, scope };
}

/** Starts the app's core without any screens. */
export async function startTestApp(options?: TestAppOptions) {
	const environment = createTestGateways(options);
	const store = createStore(environment.gateways);
	await store.dispatch(startApp());
	return { ...environment, store };
}

export type TestApp = Awaited<ReturnType<typeof startTestApp>>;
