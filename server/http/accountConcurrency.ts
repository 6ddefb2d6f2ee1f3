import { finished } from "node:stream";
import { setTimeout as sleep } from "node:timers/promises";

import type { FastifyInstance, FastifyRequest, onRequestAsyncHookHandler } from "fastify";

import { ApiError } from "./apiError";
import { BoundedQueue, type QueueLimits } from "./BoundedQueue";

/** `concurrency` is well below the pool's size, so that one account cannot hold every database connection. */
export const ACCOUNT_QUEUE_LIMITS: QueueLimits = { concurrency: 2, maxWaitingCount: 100 };
export const MAX_UPLOADS_PER_ACCOUNT = 12;
export const MAX_DOWNLOADS_PER_ACCOUNT = 32;

/** With this many requests waiting, the delay after a handler equals the handler's duration. */
const BACKLOG_SCALE = 8;
const MAX_BACKLOG_DELAY_MS = 100;

function createOverflowError(): ApiError {
	return new ApiError("rate_limited", "Too many requests at once. Try again shortly.", {
		"retry-after": "5",
	});
}

/** Refuses a request before its body, or its response, is in memory. */
function createRequestLimitHook(methods: string[], maxCount: number): onRequestAsyncHookHandler {
	const requestCounts = new Map<string, number>();
	function addRequests(userId: string, difference: number): number {
		const requestCount = (requestCounts.get(userId) ?? 0) + difference;
		if (requestCount === 0) requestCounts.delete(userId);
		else requestCounts.set(userId, requestCount);
		return requestCount;
	}
	return async ({ method, caller }, reply) => {
		if (!methods.includes(method)) return;
		finished(reply.raw, () => addRequests(caller.userId, -1));
		if (addRequests(caller.userId, 1) > maxCount) throw createOverflowError();
	};
}

/**
 * Decoding and serializing a large page blocks the event loop. Without a delay between one account's handlers,
 * each query of every other request would wait for one of them.
 */
export function computeBacklogDelayMs(handlerDurationMs: number, waitingCount: number): number {
	return Math.min((handlerDurationMs * waitingCount) / BACKLOG_SCALE, MAX_BACKLOG_DELAY_MS);
}

/** Queues only the handlers, so that a stalled upload or download delays none of the account's other requests. */
function queueHandlers(scope: FastifyInstance): void {
	const queues = new Map<string, BoundedQueue>();
	const sendListeners = new WeakMap<FastifyRequest, () => void>();

	function runAccountTask(userId: string, task: () => Promise<void>): Promise<void> {
		const queue = queues.get(userId) ?? new BoundedQueue(ACCOUNT_QUEUE_LIMITS, createOverflowError);
		queues.set(userId, queue);
		async function runPacedTask() {
			const startMs = performance.now();
			await task();
			const delayMs = computeBacklogDelayMs(performance.now() - startMs, queue.waitingCount);
			if (delayMs > 0) await sleep(delayMs);
		}
		return queue.runTask(runPacedTask).finally(() => {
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

/** Bounds the memory, the event-loop time and the database connections that one account uses in this process. */
export function limitAccountConcurrency(scope: FastifyInstance): void {
	scope.addHook("onRequest", createRequestLimitHook(["POST", "PUT"], MAX_UPLOADS_PER_ACCOUNT));
	scope.addHook("onRequest", createRequestLimitHook(["GET"], MAX_DOWNLOADS_PER_ACCOUNT));
	queueHandlers(scope);
}
