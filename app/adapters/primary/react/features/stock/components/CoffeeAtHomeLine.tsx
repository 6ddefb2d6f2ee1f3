import { Text } from "@/app/adapters/primary/react/ui/Text";

import { useCoffeeAtHomeText } from "../viewModels/useCoffeeAtHomeText";

export function CoffeeAtHomeLine() {
	const text = useCoffeeAtHomeText();
	if (text === null) return null;
	return (
		<Text variant="detail" tone="soft">
			{text}
		</Text>
	);
}
