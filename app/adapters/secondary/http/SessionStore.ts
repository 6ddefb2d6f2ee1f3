import { z } from "zod";

import type { SessionStorageGateway } from "@/app/core/account/sessionStorage.gateway";
import { TaskQueue } from "@/app/core/concurrency/TaskQueue";
import { parseStoredValue } from "@/app/core/device/parseStoredValue";
import { sessionResponseSchema } from "@/contract/api/accounts";

const storedSessionSchema = sessionResponseSchema.extend({ isAccountDeleted: z.boolean().optional() });

const endedSessionsSchema = z.object({
	/** The account whose sign-out has begun, and whose files have not all been erased. */
	signedOutAccountId: z.guid().nullable().default(null),
	/** The access tokens of sign-outs that the server has not confirmed. */
	unrevokedTokens: z.array(z.string()).default([]),
	/** Accounts that still have files on the device, although another account replaced their session. */
	suspendedAccountIds: z.array(z.guid()).default([]),
});

const EMPTY_VALUE = JSON.stringify(endedSessionsSchema.parse({}));

export type StoredSession = z.output<typeof storedSessionSchema>;

interface StoredState extends z.output<typeof endedSessionsSchema> {
	session: StoredSession | null;
}

/** Keeps the session, and the clean-up that earlier sessions need, in one value, so that each update is atomic. */
export class SessionStore {
	private readonly queue = new TaskQueue();

	constructor(private readonly storage: SessionStorageGateway) {}

	readState(): Promise<StoredState> {
		return this.queue.runTask(() => this.parseState());
	}

	updateState(getChanges: (state: StoredState) => Partial<StoredState>): Promise<void> {
		return this.queue.runTask(async () => {
			const state = await this.parseState();
			const { session, ...endedSessions } = { ...state, ...getChanges(state) };
			const value = JSON.stringify({ ...session, ...endedSessions });
			await (value === EMPTY_VALUE ? this.storage.clearSession() : this.storage.writeSession(value));
		});
	}

	private async parseState(): Promise<StoredState> {
		const value = (await this.storage.readSession()) ?? EMPTY_VALUE;
		const endedSessions = parseStoredValue(endedSessionsSchema, value) ?? endedSessionsSchema.parse({});
		return { session: parseStoredValue(storedSessionSchema, value), ...endedSessions };
	}
}
