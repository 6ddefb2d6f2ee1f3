import type { FastifyError, FastifyReply } from "fastify";
import { z } from "zod";

import type { RoutePlugin } from "@/server/dependencies";
import { prepareErrorReply } from "@/server/http/errorHandler";
import { describeResponse } from "@/server/http/openApi";

import { renderMessagePage } from "./page/messagePage";
import { renderShotPage } from "./page/shotPage";
import { findSharedPhoto, findSharedShot } from "./sharedShot";

const tokenParamsSchema = z.object({ token: z.string() });
const errorResponses = { default: describeResponse("Error page", ["text/html"], z.string()) };

function sendHtml(reply: FastifyReply, html: string): FastifyReply {
	return reply.type("text/html; charset=utf-8").send(html);
}

/** Registered with the prefix `/s`. A person reads these responses in a browser, so errors are pages too. */
export const publicPageRoutes: RoutePlugin = async (app, { database, settings }) => {
	const basePath = new URL(settings.publicUrl).pathname.replace(/\/$/, "");
	const notSharedPage = renderMessagePage(basePath, {
		title: "This shot is no longer shared",
		description: "Ask the person who sent you this link for a new one.",
	});
	const errorPage = renderMessagePage(basePath, {
		title: "This shot can’t be shown right now",
		description: "Reload the page in a minute.",
	});
	const sendNotSharedPage = (reply: FastifyReply) => sendHtml(reply.status(404), notSharedPage);

	app.addHook("onRequest", async (_request, reply) => {
		reply.header("x-robots-tag", "noindex, nofollow");
	});
	app.setNotFoundHandler((_request, reply) => sendNotSharedPage(reply));
	app.setErrorHandler((error: FastifyError, _request, reply) => {
		prepareErrorReply(error, reply);
		return sendHtml(reply, errorPage);
	});

	app.get(
		"/:token",
		{
			schema: {
				summary: "Get a shared shot's page",
				produces: ["text/html"],
				params: tokenParamsSchema,
				response: errorResponses,
			},
		},
		async ({ params }, reply) => {
			const sharedShot = await findSharedShot(database, params.token);
			if (!sharedShot) return sendNotSharedPage(reply);
			return sendHtml(reply, renderShotPage(basePath, params.token, sharedShot));
		},
	);

	app.get(
		"/:token/photo",
		{
			schema: {
				summary: "Get a shared shot's photo",
				produces: ["image/jpeg"],
				params: tokenParamsSchema,
				response: errorResponses,
			},
		},
		async ({ params }, reply) => {
			const jpeg = await findSharedPhoto(database, params.token);
			return jpeg ? reply.type("image/jpeg").send(jpeg) : sendNotSharedPage(reply);
		},
	);
};
