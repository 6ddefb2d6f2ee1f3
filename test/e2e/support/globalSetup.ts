import { serveWebExport } from "@/dev/web/serveWebExport";

/** Serves one web export to all workers, unless `APP_URL` names an app that is already running. */
export default async function setUpApp() {
	if (process.env.APP_URL) return;
	const app = await serveWebExport();
	process.env.APP_URL = app.url;
	return app.stop;
}
