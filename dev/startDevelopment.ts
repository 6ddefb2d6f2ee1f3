import { DEFAULT_API_URL } from "./backend/defaultApiUrl";
import { isPortInUse } from "./backend/ports";
import { startApi } from "./backend/startApi";
import { createDatabase, DATABASE_URL } from "./database/databases";
import { type CaughtMail, startMailCatcher } from "./mail/mailCatcher";
import { createSampleAccount, SAMPLE_CREDENTIALS } from "./sample/sampleAccount";
import { runMetro, waitForBundle } from "./web/metro";

const DEFAULT_APP_PORT = "8081";
const DEFAULT_DATABASE_NAME = "pucknote_dev";

/** Parses an address to listen on. `settingName` is the environment variable that changes it. */
async function parseFreeAddress(address: string, settingName: string): Promise<URL> {
	const url = URL.canParse(address) ? new URL(address) : null;
	if (url?.protocol !== "http:" || !url.port) {
		throw new Error(`${address} is not an http:// address with a port. Check ${settingName}.`);
	}
	if (await isPortInUse(Number(url.port))) {
		throw new Error(
			`Port ${url.port} is in use. Stop the process that listens on it, or set ${settingName}.`,
		);
	}
	return url;
}

async function createDevelopmentDatabase(): Promise<string> {
	if (!URL.canParse(DATABASE_URL)) {
		throw new Error("DATABASE_URL must be a URL such as postgres://user:password@host:5432/database.");
	}
	const { host, pathname } = new URL(DATABASE_URL);
	const name = decodeURIComponent(pathname.slice(1)) || DEFAULT_DATABASE_NAME;
	return createDatabase(name).catch((error: NodeJS.ErrnoException) => {
		throw new Error(
			`PostgreSQL at ${host} is unavailable (${error.message || error.code}). Start it, or set DATABASE_URL.`,
		);
	});
}

function printMail({ to, subject, text }: CaughtMail) {
	console.log(`\nMail to ${to}: ${subject}\n${text.trim().replace(/^/gm, "  | ")}\n`);
}

function exitWithError(message: string): never {
	console.error(message);
	process.exit(1);
}

async function startDevelopment() {
	const appUrl = await parseFreeAddress(
		`http://localhost:${process.env.APP_PORT || DEFAULT_APP_PORT}`,
		"APP_PORT",
	);
	const apiUrl = (await parseFreeAddress(process.env.API_URL || DEFAULT_API_URL, "API_URL")).origin;
	const databaseUrl = await createDevelopmentDatabase();

	// The sample account's own sign-up code is not printed, because it is already used.
	let isSeeded = false;
	const mail = await startMailCatcher({ onMail: (caughtMail) => isSeeded && printMail(caughtMail) });
	const api = await startApi({ apiUrl, databaseUrl, smtpUrl: mail.url });
	await createSampleAccount(api, mail);
	isSeeded = true;

	void runMetro(appUrl, apiUrl).then(() => exitWithError("Metro has exited."));
	await waitForBundle(appUrl);

	console.log(`
Pucknote is running at ${appUrl.origin}

  E-mail    ${SAMPLE_CREDENTIALS.email}
  Password  ${SAMPLE_CREDENTIALS.password}
  API       ${apiUrl}

Mail is printed here. Press Ctrl-C to stop.
`);
}

// The API and the mail catcher run in this process, and `runMetro` stops Metro when this process exits.
for (const signal of ["SIGINT", "SIGTERM", "SIGHUP"]) process.on(signal, () => process.exit(0));

startDevelopment().catch((error: Error) => exitWithError(error.message));
