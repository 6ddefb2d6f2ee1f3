/** The values with which the record builders fill each table's required fields. */
export const DEFAULT_FIELDS = {
	equipment: { kind: "grinder", brand: "Niche", model: "Zero" },
	setups: { name: "Morning bar" },
	bags: { roaster: "Harbour Lane", name: "Guji Hambela", weight_g: 250 },
	shots: { dose_g: 18, yield_g: 36, time_s: 28, grind: "12" },
};
