import { ACAIA_CLASSIC_PROTOCOL, ACAIA_PROTOCOL } from "./acaia";
import { BOOKOO_PROTOCOL } from "./bookoo";
import { DECENT_PROTOCOL } from "./decent";
import { FELICITA_PROTOCOL } from "./felicita";
import type { ScaleProtocol } from "./protocol.model";

const PROTOCOLS = [
	ACAIA_PROTOCOL,
	ACAIA_CLASSIC_PROTOCOL,
	BOOKOO_PROTOCOL,
	DECENT_PROTOCOL,
	FELICITA_PROTOCOL,
];

/** In order of preference. The peripheral's characteristics decide between them. */
export function findProtocols(advertisedName: string): ScaleProtocol[] {
	return PROTOCOLS.filter(({ namePattern }) => namePattern.test(advertisedName));
}
