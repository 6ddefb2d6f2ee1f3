import { createRangeSchema } from "./primitives";

export const RATING_RANGE = { min: 1, max: 5, unit: "" } as const;

export const ratingSchema = createRangeSchema("Rating", RATING_RANGE).int({
	error: "Rating must be a whole number",
});
