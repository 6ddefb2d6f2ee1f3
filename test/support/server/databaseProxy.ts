import { once } from "node:events";
import { type AddressInfo, connect, createServer, type Socket } from "node:net";

const DEFAULT_POSTGRES_PORT = 5432;

export interface DatabaseProxy {
	url: string;
	/** Silences every open connection for good, and every connection that opens before `resumeForwarding`. */
	stopForwarding(): void;
	resumeForwarding(): void;
	close(): Promise<void>;
}

/** Starts a TCP proxy to `databaseUrl` on a free loopback port. */
export async function startDatabaseProxy(databaseUrl: string): Promise<DatabaseProxy> {
	const { hostname, port } = new URL(databaseUrl);
	const sockets: Socket[] = [];
	let isForwarding = true;

	function trackSocket(socket: Socket): Socket {
		sockets.push(socket);
		return socket.on("error", () => socket.destroy());
	}

	const server = createServer((client) => {
		trackSocket(client);
		if (!isForwarding) return;
		const upstream = trackSocket(connect(Number(port) || DEFAULT_POSTGRES_PORT, hostname));
		client.pipe(upstream).pipe(client);
	}).listen(0, "127.0.0.1");
	await once(server, "listening");

	const url = new URL(databaseUrl);
	url.host = `127.0.0.1:${(server.address() as AddressInfo).port}`;
	return {
		url: url.href,
		stopForwarding() {
			isForwarding = false;
			for (const socket of sockets) socket.unpipe();
		},
		resumeForwarding() {
			isForwarding = true;
		},
		async close() {
			for (const socket of sockets) socket.destroy();
			await once(server.close(), "close");
		},
	};
}
