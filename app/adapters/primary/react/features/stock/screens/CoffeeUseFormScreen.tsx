import { RecordLoader } from "@/app/adapters/primary/react/features/records/components/RecordLoader";
import type { ScreenProps } from "@/app/adapters/primary/react/navigation/routes";

import { CoffeeUseForm } from "../components/CoffeeUseForm";
import { useCoffeeUseQueries } from "../viewModels/useCoffeeUseQueries";

export function CoffeeUseFormScreen({ route }: ScreenProps<"CoffeeUseForm">) {
	const { bagId, coffeeUseId } = route.params;
	const { bagQuery, coffeeUseQuery } = useCoffeeUseQueries(bagId, coffeeUseId);
	return (
		<RecordLoader noun="bag" query={bagQuery}>
			{(bag) =>
				coffeeUseId === undefined ? (
					<CoffeeUseForm bag={bag} coffeeUse={null} />
				) : (
					<RecordLoader noun="use" query={coffeeUseQuery}>
						{(coffeeUse, isDeleted) => (
							<CoffeeUseForm bag={bag} coffeeUse={coffeeUse} isDeleted={isDeleted} />
						)}
					</RecordLoader>
				)
			}
		</RecordLoader>
	);
}
