const limits = jest.requireActual("@/contract/limits");

/** A mock of `contract/limits` with which a few records reach the byte limits of sync. */
export const LARGE_NOTE_LIMITS = { ...limits, TEXT_LIMITS: { ...limits.TEXT_LIMITS, notes: 400_000 } };
