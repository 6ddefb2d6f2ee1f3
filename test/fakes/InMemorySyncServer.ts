import { GatewayError, type GatewayErrorCode } from "@/app/core/errors/GatewayError";
import type { JournalScope } from "@/app/core/journal/journal.model";
import type { AttachmentWrite, SyncGateway, SyncPosition } from "@/app/core/sync/sync.gateway";
import { type AttachmentVersion, buildAttachmentRoute } from "@/contract/api/attachments";
import type { PushRecord, PushResponse, Rejection, ServerRecord } from "@/contract/api/sync";
import { type AttachmentKey, buildAttachmentFields, readAttachmentState } from "@/contract/attachments";
import { resolveRecord } from "@/server/sync/resolveRecord";

import { FakeClock } from "./FakeClock";

type RequestName =
	"push" | "pull" | "uploadAttachment" | "deleteAttachment" | "downloadThumbnails" | "downloadAttachment";

/** One team's journal in memory. It can be set to fail, delay or reject, and it does not check references. */
export class InMemorySyncServer implements SyncGateway {
	readonly clock = new FakeClock();
	/** By id, in the order of their last change. */
	readonly records = new Map<string, ServerRecord>();
	readonly requestNames: RequestName[] = [];
	/** Each request of a listed name fails with its code, before it has any effect. */
	failures: Partial<Record<RequestName, GatewayErrorCode>> = {};
	/** By record id. */
	readonly rejections = new Map<string, Omit<Rejection, "id" | "table">>();
	/** Uploads and downloads of these records' attachments fail. */
	readonly failingAttachmentIds = new Set<string>();
	/** A push of more records times out, as on a slow connection. */
	maxPushRecordCount = Infinity;
	pageSize = 1000;
	private changeCount = 0;
	private readonly changeNumbers = new Map<string, number>();
	private readonly filesByPath = new Map<string, Uint8Array<ArrayBuffer>>();
	private readonly delays = new Map<RequestName, (releaseResponse: () => void) => void>();

	/** Resolves once the next request of `name` has taken effect, to a function that delivers its response. */
	delayResponse(name: RequestName): Promise<() => void> {
		return new Promise((resolve) => this.delays.set(name, resolve));
	}

	pushRecords({ accountId }: JournalScope, records: PushRecord[]) {
		return this.handleRequest("push", () => {
			if (records.length > this.maxPushRecordCount) {
				throw new GatewayError("timeout", `A push of ${records.length} records is set to time out`);
			}
			const response: PushResponse = { accepted: [], rejected: [], ...this.getPosition() };
			const context = { userId: accountId, memberIds: [], serverTimeMs: this.clock.getTime() };
			for (const pushed of records) {
				const { id, table } = pushed;
				const stored = this.records.get(id);
				const rejection = this.rejections.get(id);
				const resolution = rejection
					? { rejection: { id, table, ...rejection } }
					: resolveRecord(pushed, stored, context);
				if ("rejection" in resolution) {
					response.rejected.push(resolution.rejection);
					continue;
				}
				const { record } = resolution;
				if (record !== stored) this.putRecord(record);
				response.accepted.push({
					id,
					table,
					winner: record.updated_at === stored?.updated_at ? record : undefined,
				});
			}
			return response;
		});
	}

	pullRecords(_scope: JournalScope, { cursor }: SyncPosition) {
		return this.handleRequest("pull", () => {
			const changedRecords = [...this.records.values()].filter(
				({ id }) => this.changeNumbers.get(id)! > Number(cursor),
			);
			const rows = changedRecords.slice(0, this.pageSize);
			const nextCursor = String(this.changeNumbers.get(rows.at(-1)?.id ?? "") ?? this.changeCount);
			return {
				rows,
				cursor: nextCursor,
				has_more: rows.length < changedRecords.length,
				...this.getPosition(),
			};
		});
	}

	uploadAttachment(_scope: JournalScope, write: AttachmentWrite, bytes: Uint8Array<ArrayBuffer>) {
		return this.handleRequest("uploadAttachment", () => {
			this.assertAvailable(write);
			const path = `${buildAttachmentRoute(write)}?v=${bytes.join("-")}`;
			this.filesByPath.set(path, bytes);
			this.setAttachmentPath(write, path);
			return path;
		});
	}

	deleteAttachment(_scope: JournalScope, write: AttachmentWrite) {
		return this.handleRequest("deleteAttachment", () => this.setAttachmentPath(write, null));
	}

	downloadAttachment(_scope: JournalScope, version: AttachmentVersion) {
		return this.handleRequest("downloadAttachment", () => this.readFile(version));
	}

	/** A thumbnail is the first byte of its file. */
	downloadThumbnails(_scope: JournalScope, versions: AttachmentVersion[]) {
		return this.handleRequest("downloadThumbnails", () =>
			versions.map((version) => this.readFile(version).slice(0, 1)),
		);
	}

	private readFile(version: AttachmentVersion) {
		this.assertAvailable(version);
		return this.filesByPath.get(version.path)!;
	}

	private assertAvailable({ id }: AttachmentKey): void {
		if (this.failingAttachmentIds.has(id)) {
			throw new GatewayError("internal_error", `The attachments of record ${id} are set to fail`);
		}
	}

	private async handleRequest<Response>(
		name: RequestName,
		createResponse: () => Response,
	): Promise<Response> {
		this.requestNames.push(name);
		const failureCode = this.failures[name];
		if (failureCode) throw new GatewayError(failureCode, `Request ${name} is set to fail`);
		const response = createResponse();
		const onDelay = this.delays.get(name);
		this.delays.delete(name);
		if (onDelay) await new Promise<void>((releaseResponse) => onDelay(releaseResponse));
		return response;
	}

	private getPosition() {
		return {
			checkpoint: String(this.changeCount),
			server_time: new Date(this.clock.getTime()).toISOString(),
		};
	}

	private putRecord(record: ServerRecord): void {
		this.records.delete(record.id);
		this.records.set(record.id, record);
		this.changeNumbers.set(record.id, ++this.changeCount);
	}

	private setAttachmentPath({ id, slot, updatedAt }: AttachmentWrite, path: string | null): void {
		const record = this.records.get(id);
		if (record?.deleted_at !== null) throw new GatewayError("not_found", `No live record has id ${id}`);
		const isLater = updatedAt > (readAttachmentState(record.fields, slot).updatedAt ?? "");
		const fields = { ...record.fields, ...buildAttachmentFields(slot, { path, updatedAt }) };
		this.putRecord(isLater ? { ...record, fields } : record);
	}
}
