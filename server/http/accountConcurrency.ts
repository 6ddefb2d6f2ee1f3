import { finished } from "node:stream";

import type { FastifyInstance, FastifyRequest, onRequestAsyncHookHandler } from "fastify";

import { ApiError } from "./apiError";
import { BoundedQueue, type QueueLimits } from "./BoundedQueue";

/** `concurrency` is well below the pool's size, so that one account cannot hold every database connection. */
export const ACCOUNT_QUEUE_LIMITS: QueueLimits = { concurrency: 2, maxWaitingCount: 100 };
export const MAX_UPLOADS_PER_ACCOUNT = 12;

function createOverflowError(): ApiError {
	return new ApiError("rate_limited", "Too many requests at once. Try again shortly.", {
		"retry-after": "5",
	});
}

/** Refuses a request before its body is read into memory. */
function createUploadLimitHook(): onRequestAsyncHookHandler {
	const uploadCounts = new Map<string, number>();
	function addUploads(userId: string, difference: number): number {
		const uploadCount = (uploadCounts.get(userId) ?? 0) + difference;
		if (uploadCount === 0) uploadCounts.delete(userId);
		else uploadCounts.set(userId, uploadCount);
		return uploadCount;
	}
	return async ({ method, caller }, reply) => {
		if (method !== "POST" && method !== "PUT") return;
		finished(reply.raw, () => addUploads(caller.userId, -1));
		if (addUploads(caller.userId, 1) > MAX_UPLOADS_PER_ACCOUNT) throw createOverflowError();
	};
}

/** Queues only the handlers, so that a stalled upload or download delays none of the account's other requests. */
function queueHandlers(scope: FastifyInstance): void {
	const queues = new Map<string, BoundedQueue>();
	const sendListeners = new WeakMap<FastifyRequest, () => void>();

	function runAccountTask(userId: string, task: () => Promise<void>): Promise<void> {
		const queue = queues.get(userId) ?? new BoundedQueue(ACCOUNT_QUEUE_LIMITS, createOverflowError);
		queues.set(userId, queue);
		return queue.runTask(task).finally(() => {
			if (queue.isIdle) queues.delete(userId);
		});
	}

	scope.addHook("onSend", (request, _reply, _payload, done) => {
		sendListeners.get(request)?.();
		done();
	});
	scope.addHook("onRoute", (route) => {
		const { handler } = route;
		route.handler = async function (request, reply) {
			const sendStart = new Promise<void>((resolve) => sendListeners.set(request, resolve));
			let result: unknown;
			await runAccountTask(request.caller.userId, async () => {
				result = handler.call(this, request, reply);
				// A handler that returns `reply` settles only when the client has received the whole response.
				await Promise.race([result, sendStart]);
			});
			return result;
		};
	});
}

/** Bounds the memory and the database connections that one account uses in this process. */
export function limitAccountConcurrency(scope: FastifyInstance): void {
	scope.addHook("onRequest", createUploadLimitHook());
	queueHandlers(scope);
}
