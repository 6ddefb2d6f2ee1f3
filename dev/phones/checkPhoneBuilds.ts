import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";

import { checkBundles } from "./checkBundles";
import { checkNativeProjects } from "./checkNativeProjects";

async function checkPhoneBuilds() {
	const temporaryDirectory = await mkdtemp(path.join(tmpdir(), "pucknote-phones-"));
	try {
		await checkNativeProjects(path.join(temporaryDirectory, "project"));
		await checkBundles(path.join(temporaryDirectory, "bundles"));
	} finally {
		await rm(temporaryDirectory, { recursive: true });
	}
}

void checkPhoneBuilds();
