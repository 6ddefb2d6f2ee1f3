import assert from "node:assert/strict";
import { readdir, readFile } from "node:fs/promises";
import path from "node:path";

import { ROOT_DIRECTORY, runExpo } from "../expoCli";

/** Hermes ships no compiler for Linux on Arm. */
const BYTECODE_ARGS = process.platform === "linux" && process.arch === "arm64" ? ["--no-bytecode"] : [];

/** Lists a bundle's modules as paths from the repository root, such as `/app/store/state.ts`. */
async function listBundleSources(bundleDirectory: string): Promise<string[]> {
	const mapFileNames = (await readdir(bundleDirectory)).filter((fileName) => fileName.endsWith(".map"));
	const maps = await Promise.all(
		mapFileNames.map((fileName) => readFile(path.join(bundleDirectory, fileName), "utf8")),
	);
	return maps.flatMap((map) => JSON.parse(map).sources);
}

/** Exports both release bundles and asserts that they contain no module from dev/ or test/. */
export async function checkBundles(outputDirectory: string): Promise<void> {
	await runExpo(["export", "--source-maps", "--output-dir", outputDirectory, ...BYTECODE_ARGS], {
		projectDirectory: ROOT_DIRECTORY,
		environment: { API_URL: "https://pucknote.example.com" },
	});

	for (const platform of ["ios", "android"]) {
		const sources = await listBundleSources(path.join(outputDirectory, "_expo/static/js", platform));
		assert(sources.includes("/index.ts"), `The ${platform} bundle lacks the production entry`);
		const forbiddenSources = sources.filter((source) => /^\/(dev|test)\//.test(source));
		assert.deepEqual(forbiddenSources, [], `The ${platform} bundle contains ${forbiddenSources.join(", ")}`);
		console.log(`The ${platform} bundle has ${sources.length} modules, none from dev/ or test/.`);
	}
}
