import { GatewayError, type GatewayErrorCode } from "@/app/core/errors/GatewayError";
import type { JournalScope } from "@/app/core/journal/journal.model";
import type { SyncGateway, SyncPosition } from "@/app/core/sync/sync.gateway";
import type { PhotoReadQuery } from "@/contract/api/photos";
import type { PushRecord, PushResponse, Rejection, ServerRecord } from "@/contract/api/sync";
import { resolveRecord } from "@/server/sync/resolveRecord";

import { FakeClock } from "./FakeClock";

type RequestName = "push" | "pull" | "uploadPhoto" | "deletePhoto" | "downloadThumbnail" | "downloadPhoto";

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
	/** Uploads and downloads of these shots' photos fail. */
	readonly failingPhotoShotIds = new Set<string>();
	/** A push of more records times out, as on a slow connection. */
	maxPushRecordCount = Infinity;
	pageSize = 1000;
	private changeCount = 0;
	private readonly changeNumbers = new Map<string, number>();
	private readonly photosByPath = new Map<string, Uint8Array<ArrayBuffer>>();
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

	uploadPhoto(_scope: JournalScope, shotId: string, updatedAt: string, jpeg: Uint8Array<ArrayBuffer>) {
		return this.handleRequest("uploadPhoto", () => {
			this.assertPhotoAvailable(shotId);
			const photoPath = `/photos/${shotId}?v=${jpeg.join("-")}`;
			this.photosByPath.set(photoPath, jpeg);
			this.setPhotoPath(shotId, updatedAt, photoPath);
			return photoPath;
		});
	}

	deletePhoto(_scope: JournalScope, shotId: string, updatedAt: string) {
		return this.handleRequest("deletePhoto", () => this.setPhotoPath(shotId, updatedAt, null));
	}

	downloadPhoto(_scope: JournalScope, shotId: string, { path = "", size }: PhotoReadQuery) {
		return this.handleRequest(size ? "downloadThumbnail" : "downloadPhoto", () => {
			this.assertPhotoAvailable(shotId);
			return this.photosByPath.get(path)!;
		});
	}

	private assertPhotoAvailable(shotId: string): void {
		if (this.failingPhotoShotIds.has(shotId)) {
			throw new GatewayError("internal_error", `The photo of shotId ${shotId} is set to fail`);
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

	private setPhotoPath(shotId: string, photo_updated_at: string, photo_path: string | null): void {
		const shot = this.records.get(shotId);
		if (shot?.deleted_at !== null) throw new GatewayError("not_found", `No live shot has id ${shotId}`);
		const isLater = photo_updated_at > String(shot.fields.photo_updated_at ?? "");
		this.putRecord(isLater ? { ...shot, fields: { ...shot.fields, photo_path, photo_updated_at } } : shot);
	}
}
