import { type Action, Button } from "@/app/adapters/primary/react/ui/Button";
import { Card } from "@/app/adapters/primary/react/ui/Card";
import { Eyebrow } from "@/app/adapters/primary/react/ui/Eyebrow";
import { type Figure, FigureRow } from "@/app/adapters/primary/react/ui/FigureRow";
import { Text } from "@/app/adapters/primary/react/ui/Text";
import { CONVENTIONAL_TARGET } from "@/app/core/dialIn/target";
import { STARTER_RECIPE } from "@/app/core/shots/recipe";

const FIGURES: Figure[] = [
	{ label: "Coffee in", value: STARTER_RECIPE.dose_g, unit: "g" },
	{ label: "Espresso out", value: STARTER_RECIPE.yield_g, unit: "g" },
	{ label: "Aim for", value: `${CONVENTIONAL_TARGET.low_s}–${CONVENTIONAL_TARGET.high_s}`, unit: "s" },
];

export function StarterRecipeCard({ action }: { action: Action }) {
	return (
		<Card variant="accent" aria-label="A good place to start">
			<Eyebrow role="heading">A good place to start</Eyebrow>
			<FigureRow figures={FIGURES} />
			<Text variant="detail" tone="soft">
				Start the timer with the pump, and stop at {STARTER_RECIPE.yield_g} g. Whatever happens, Pucknote says
				what to change.
			</Text>
			<Button {...action} />
		</Card>
	);
}
