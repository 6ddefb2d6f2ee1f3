import type { Fetch } from "@/app/adapters/secondary/http/HttpClient";
import type { User } from "@/contract/api/accounts";
import { buildAttachmentRoute } from "@/contract/api/attachments";
import type { PushRecord } from "@/contract/api/sync";
import type { AttachmentKey } from "@/contract/attachments";
import { buildAttachmentPath } from "@/server/attachments/paths";
import { createSession } from "@/server/accounts/sessions";
import { createInjectFetch } from "@/test/support/server/injectFetch";
import type { TestServer } from "@/test/support/server/testServer";

import { INVALID_MARKER_YEAR } from "./SimulatedUser";
import { getMarker, PHOTO_TABLES, type WriteLog } from "./WriteLog";

interface ConnectionOptions {
	server: TestServer;
	user: User;
	deviceIndex: number;
	logsByTeamId: Map<string, WriteLog>;
	onResponse(url: string, response: Response): void;
}

/** The app saves no invalid record, so this imitates a server whose rules are stricter than the app's. */
function invalidateMarkedRecord(record: PushRecord): PushRecord {
	const isMarked = record.deleted_at === null && getMarker(record).startsWith(String(INVALID_MARKER_YEAR));
	return isMarked ? { ...record, fields: { ...record.fields, created_at: null } } : record;
}

function parsePhotoKey(pathname: string): AttachmentKey | undefined {
	const id = pathname.split("/")[2] ?? "";
	const keys = PHOTO_TABLES.map((table): AttachmentKey => ({ table, id, slot: "photo" }));
	return keys.find((key) => buildAttachmentRoute(key) === pathname);
}

/** Connects a device to the real server, and logs the timestamps with which its writes are sent. */
export function connectToServer({
	server,
	user,
	deviceIndex,
	logsByTeamId,
	onResponse,
}: ConnectionOptions): Fetch {
	const injectRequest = createInjectFetch(server.app);
	return async (url, init) => {
		const { pathname, searchParams } = new URL(url);
		// Verifying the password would take most of a history's time.
		if (pathname === "/auth/sign-in")
			return Response.json(await createSession(server.dependencies, server.database, user));

		const log = logsByTeamId.get(searchParams.get("team") ?? "");
		const photoKey = parsePhotoKey(pathname);
		if (photoKey) {
			const photoTimestamp = searchParams.get("at");
			if (photoTimestamp) log?.addSentPhoto(deviceIndex, photoKey.id, photoTimestamp);
			if (init.method === "PUT")
				log?.sentPhotoPaths.add(buildAttachmentPath(photoKey, init.body as Uint8Array));
		}

		let { body } = init;
		if (pathname === "/sync/push") {
			const records: PushRecord[] = JSON.parse(String(body));
			for (const record of records) log?.addSentRecord(record);
			body = JSON.stringify(records.map(invalidateMarkedRecord));
		}
		const response = await injectRequest(url, { ...init, body });
		onResponse(url, response);
		return response;
	};
}
