import type { FastifyReply } from "fastify";
import { z } from "zod";

import {
	attachmentReadQuerySchema,
	attachmentWriteQuerySchema,
	buildAttachmentRoute,
	BYTE_COUNTS_HEADER,
	thumbnailRequestSchema,
	uploadResponseSchema,
} from "@/contract/api/attachments";
import { ATTACHMENT_SLOTS, type AttachmentSlot, listSlots } from "@/contract/attachments";
import { TABLE_NAMES, type TableName } from "@/contract/records";
import type { RoutePlugin } from "@/server/dependencies";
import { ApiError } from "@/server/http/apiError";
import { idParamsSchema, noContentResponses } from "@/server/http/schemas";

import { readConflictFile } from "./conflictFiles";
import { readAttachment, readAttachments } from "./readAttachments";
import { removeAttachment, storeAttachment } from "./writeAttachment";

function sendFiles(reply: FastifyReply, contentType: string, files: Buffer[]): FastifyReply {
	const byteCounts = files.map((file) => file.length);
	return reply.type(contentType).header(BYTE_COUNTS_HEADER, byteCounts.join()).send(Buffer.concat(files));
}

function createSlotRoutes(table: TableName, slot: AttachmentSlot): RoutePlugin {
	const { contentType, maxBytes } = ATTACHMENT_SLOTS[slot];
	const route = buildAttachmentRoute({ table, id: ":id", slot });
	const responseSchema = uploadResponseSchema.catchall(z.string().nullable());

	return async (app, dependencies) => {
		app.removeContentTypeParser(contentType);
		app.addContentTypeParser(contentType, { parseAs: "buffer" }, (_request, body, done) => done(null, body));

		app.put(
			route,
			{
				bodyLimit: maxBytes,
				schema: {
					summary: `Set the ${slot} of a record in ${table} to the request body`,
					description: `The response also has the record's ${slot}_path and ${slot}_updated_at.`,
					consumes: [contentType],
					params: idParamsSchema,
					querystring: attachmentWriteQuerySchema,
					response: { 200: responseSchema },
				},
			},
			({ caller, params: { id }, query: { at, base_path: basePath, path }, body }) => {
				if (!Buffer.isBuffer(body)) {
					throw new ApiError("unsupported_media_type", `The ${slot} must be sent as ${contentType}.`);
				}
				return storeAttachment(dependencies, { caller, key: { table, id, slot }, at, basePath, path }, body);
			},
		);

		app.get(
			route,
			{
				schema: {
					summary: `Get the ${slot} of a record in ${table}`,
					produces: [contentType],
					params: idParamsSchema,
					querystring: attachmentReadQuerySchema,
				},
			},
			async ({ caller, params: { id }, query: { path, size } }, reply) => {
				const { database } = dependencies;
				let bytes = await readAttachment(database, caller.teamId, { table, id, slot, path }, size);
				if (path && !size) bytes ??= await readConflictFile(database, caller.teamId, { table, id }, path);
				if (!bytes) throw new ApiError("not_found", `This ${slot} is not in the journal.`);
				return sendFiles(reply, contentType, [bytes]);
			},
		);

		app.delete(
			route,
			{
				schema: {
					summary: `Remove the ${slot} of a record in ${table}`,
					params: idParamsSchema,
					querystring: attachmentWriteQuerySchema.omit({ path: true }),
					response: noContentResponses,
				},
			},
			async ({ caller, params: { id }, query: { at, base_path: basePath } }, reply) => {
				await removeAttachment(dependencies, { caller, key: { table, id, slot }, at, basePath });
				return reply.status(204).send();
			},
		);
	};
}

export const attachmentRoutes: RoutePlugin = async (app, dependencies) => {
	for (const table of TABLE_NAMES) {
		for (const slot of listSlots(table)) await app.register(createSlotRoutes(table, slot), dependencies);
	}

	app.post(
		"/thumbnails",
		{
			schema: {
				summary: "Get several thumbnails",
				description: `The JPEGs follow each other in the request's order. ${BYTE_COUNTS_HEADER} lists their lengths, with 0 for one that does not exist.`,
				produces: ["application/octet-stream"],
				querystring: attachmentReadQuerySchema.pick({ team: true }),
				body: thumbnailRequestSchema,
			},
			// JPEG is compressed already.
			compress: false,
		},
		async ({ caller, body }, reply) => {
			const thumbnails = await readAttachments(dependencies.database, caller.teamId, body, "thumb");
			const files = thumbnails.map((thumbnail) => thumbnail ?? Buffer.alloc(0));
			return sendFiles(reply, "application/octet-stream", files);
		},
	);
};
