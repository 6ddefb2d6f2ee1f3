import type { JournalScope, Page, PageRequest, RecordView } from "@/app/core/journal/journal.model";

export type CoffeeUse = RecordView<"coffee_uses">;

export interface Consumption {
	/** The doses and uses of the period. Gifts are left out, since they say nothing about the pace. */
	consumedGrams: number;
	/** Of the whole journal. */
	firstPulledAt: string | null;
}

export interface StockGateway {
	/** Newest `created_at` first. It leaves out the uses that deduct nothing. */
	listCoffeeUses(scope: JournalScope, bagId: string, page: PageRequest): Promise<Page<CoffeeUse>>;
	findCoffeeUse(scope: JournalScope, id: string): Promise<CoffeeUse | null>;
	/** The remaining grams of every bag that is not completed. */
	sumGramsAtHome(scope: JournalScope): Promise<number>;
	readConsumption(scope: JournalScope, period: { start: Date; end: Date }): Promise<Consumption>;
}
