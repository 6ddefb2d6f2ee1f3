import { once } from "node:events";
import { type AddressInfo, connect, createServer } from "node:net";

export async function findFreePort(): Promise<number> {
	const server = createServer().listen(0, "127.0.0.1");
	await once(server, "listening");
	const { port } = server.address() as AddressInfo;
	await once(server.close(), "close");
	return port;
}

export async function isPortInUse(port: number): Promise<boolean> {
	const socket = connect(port, "localhost");
	try {
		await once(socket, "connect");
		return true;
	} catch {
		return false;
	} finally {
		socket.destroy();
	}
}
