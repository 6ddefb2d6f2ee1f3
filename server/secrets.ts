import { createHmac, randomBytes } from "node:crypto";

/** Returns 32 random bytes in base64url. */
export function generateToken(): string {
	return randomBytes(32).toString("base64url");
}

/** Keyed with `secret`, so a copy of the database is not enough to test guesses of `value`. */
export function computeKeyedHash(secret: string, value: string): string {
	return createHmac("sha256", secret).update(value).digest("base64url");
}
