import type { Profile } from "./api/accounts";

type Person = Pick<Profile, "email" | "display_name">;

/** The display name, or else the e-mail address's local part. */
export function getShortName({ email, display_name }: Person): string {
	return display_name ?? email.slice(0, email.lastIndexOf("@"));
}

/** Always includes the address, since anyone can choose any display name. */
export function formatNameAndAddress({ email, display_name }: Person): string {
	return display_name ? `${display_name} (${email})` : email;
}
