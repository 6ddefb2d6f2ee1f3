import { sql } from "kysely";
import { z } from "zod";

import type { RoutePlugin } from "@/server/dependencies";

export const healthRoutes: RoutePlugin = async (app, { database }) => {
	app.get(
		"/health",
		{
			schema: {
				summary: "Check that the server and its database answer",
				response: { 200: z.object({ status: z.string() }) },
			},
		},
		async () => {
			await sql`select 1`.execute(database);
			return { status: "ok" };
		},
	);
};
