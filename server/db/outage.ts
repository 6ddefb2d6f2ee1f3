import { DatabaseError } from "pg";

// Connection exception, insufficient resources, operator intervention, deadlock or serialization failure,
// idle transaction timeout, read-only standby, missing database, one that accepts no connections, lock timeout.
const TRANSIENT_SQLSTATE = /^(08|53|57|40|25P03|25006|3D000|55000|55P03)/;

const NETWORK_ERROR_CODE =
	/^(ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|EHOSTUNREACH|ENETUNREACH|ENOTFOUND|EAI_AGAIN)$/;

// pg reports these conditions with no error code.
const CONNECTION_ERROR_MESSAGE =
	/^Connection terminated|^timeout exceeded when trying to connect|is not queryable$/;

/** True when `error` means that PostgreSQL is temporarily unavailable, so the same request can succeed later. */
export function isDatabaseOutage(error: NodeJS.ErrnoException): boolean {
	const code = error.code ?? "";
	if (error instanceof DatabaseError) return TRANSIENT_SQLSTATE.test(code);
	return (
		error.syscall === "connect" ||
		NETWORK_ERROR_CODE.test(code) ||
		CONNECTION_ERROR_MESSAGE.test(error.message)
	);
}
