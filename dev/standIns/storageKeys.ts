/** The localStorage keys through which a developer or a browser test controls and observes the stand-ins. */
export const STORAGE_KEYS = {
	apiUrl: "pucknote.apiUrl",
	session: "pucknote.session",
	/** The value "denied" denies camera and library access. */
	photoAccess: "pucknote.photoAccess",
	/** A JSON array of `SystemCall`. */
	systemCalls: "pucknote.systemCalls",
} as const;
