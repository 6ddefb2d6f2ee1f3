/** The values with which the record builders fill each table's required fields. */
export const DEFAULT_FIELDS = {
	equipment: { kind: "grinder", brand: "Niche", model: "Zero" },
	care_tasks: { name: "Clean the burrs", interval_unit: "grams", interval_amount: 3000 },
	care_completions: {},
	setups: { name: "Morning bar" },
	bags: { roaster: "Harbour Lane", name: "Guji Hambela", weight_g: 250 },
	portion_batches: { portion_count: 10, portion_g: 18, freeze_date: "2026-03-01" },
	coffee_uses: { purpose: "filter", amount_g: 16 },
	shots: { dose_g: 18, yield_g: 36, time_s: 28, grind: "12" },
};
