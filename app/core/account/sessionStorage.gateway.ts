/** Encrypted storage for the serialized session, tokens included. It is empty on a first launch. */
export interface SessionStorageGateway {
	readSession(): Promise<string | null>;
	writeSession(serializedSession: string): Promise<void>;
	clearSession(): Promise<void>;
}
