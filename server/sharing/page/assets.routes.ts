import { readdir, readFile } from "node:fs/promises";
import path from "node:path";

import { z } from "zod";

import type { RoutePlugin } from "@/server/dependencies";
import { ApiError } from "@/server/http/apiError";

import { STYLESHEET } from "./stylesheet";

const MARK_SVG = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 84 84">
<circle cx="42" cy="42" r="42" fill="#DB7C45"/>
<circle cx="42" cy="42" r="27" fill="#1A0D05"/>
<path d="M42 21v42M21 42h42" stroke="#DB7C45" stroke-width="2" stroke-linecap="round"/>
<circle cx="52" cy="32" r="5.5" fill="#EDB873"/>
</svg>`;

interface Asset {
	contentType: string;
	content: string | Buffer;
}

/** Returns the assets by their path under `/assets/`. The font's CSS refers to its files as `./files/<name>`. */
async function loadAssets(): Promise<Map<string, Asset>> {
	const fontCssPath = require.resolve("@fontsource-variable/manrope/wght.css");
	const fontDirectory = path.join(path.dirname(fontCssPath), "files");
	const fontCss = await readFile(fontCssPath, "utf8");
	const assets = new Map<string, Asset>([
		["page.css", { contentType: "text/css; charset=utf-8", content: fontCss + STYLESHEET }],
		["mark.svg", { contentType: "image/svg+xml", content: MARK_SVG }],
	]);
	for (const fileName of await readdir(fontDirectory)) {
		const content = await readFile(path.join(fontDirectory, fileName));
		assets.set(`files/${fileName}`, { contentType: "font/woff2", content });
	}
	return assets;
}

/** The public page loads everything from this server, so a viewer contacts no third party. */
export const assetRoutes: RoutePlugin = async (app) => {
	const assets = await loadAssets();

	app.get(
		"/assets/*",
		{
			schema: {
				summary: "Get the public page's stylesheet, font or logo",
				produces: ["text/css", "font/woff2", "image/svg+xml"],
				params: z.object({ "*": z.string() }),
			},
		},
		async ({ params }, reply) => {
			const asset = assets.get(params["*"]);
			if (!asset) throw new ApiError("not_found", "There is no such asset.");
			return reply
				.type(asset.contentType)
				.header("cache-control", "public, max-age=3600")
				.send(asset.content);
		},
	);
};
