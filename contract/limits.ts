export const TEXT_LIMITS = {
	name: 120,
	displayName: 40,
	grind: 20,
	descriptor: 24,
	tastingNotes: 300,
	drink: 40,
	notes: 2000,
	email: 254,
} as const;

export const LIST_LIMITS = {
	descriptors: 12,
	accessories: 30,
	pastFreezes: 100,
	deductedBrews: 10_000,
} as const;

export const PASSWORD_LIMITS = { minLength: 8, maxLength: 200 } as const;

export const SYNC_LIMITS = {
	pushRecordCount: 1000,
	pushBodyBytes: 2 * 1024 * 1024,
	pullRowCount: 1000,
	priorEditCount: 32,
	recentFieldEditCount: 16,
	/** The conflicts of one record in a response. The server holds the others back until these are resolved. */
	conflictCount: 100,
	conflictBytes: 1024 * 1024,
	clockAheadMs: 5 * 60 * 1000,
	tombstoneRetentionDays: 30,
} as const;

export const PHOTO_LIMITS = {
	longEdgePixels: 1600,
	jpegQuality: 0.7,
	thumbnailEdgePixels: 192,
	uploadBytes: 5 * 1024 * 1024,
	uploadPixelCount: 4096 * 4096,
} as const;
