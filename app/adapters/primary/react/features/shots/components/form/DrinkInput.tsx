import { useState } from "react";
import { useController } from "react-hook-form";

import { Chip } from "@/app/adapters/primary/react/ui/Chip";
import { SectionHeading } from "@/app/adapters/primary/react/ui/SectionHeading";
import { TextField } from "@/app/adapters/primary/react/ui/TextField";
import { WrapRow } from "@/app/adapters/primary/react/ui/WrapRow";

import type { ShotEditor } from "../../viewModels/useShotEditor";

const COMMON_DRINKS = ["espresso", "americano", "flat white", "cappuccino", "latte"];

export function DrinkInput({ editor: { form } }: { editor: ShotEditor }) {
	const { field, fieldState } = useController({ control: form.control, name: "drink" });
	const [isTyping, setIsTyping] = useState(false);
	const isFieldVisible = isTyping || (field.value !== "" && !COMMON_DRINKS.includes(field.value));

	function setDrink(drink: string, isTyped: boolean) {
		field.onChange(drink);
		setIsTyping(isTyped);
		if (!form.getValues("isDrinkChosen")) form.setValue("isDrinkChosen", true);
	}

	return (
		<>
			<SectionHeading title="What it became" />
			<WrapRow variant="chips">
				{COMMON_DRINKS.map((drink) => (
					<Chip
						key={drink}
						label={drink}
						isSelected={drink === field.value}
						onPress={() => setDrink(drink === field.value ? "" : drink, false)}
					/>
				))}
				{!isFieldVisible && (
					<Chip variant="action" icon="add" label="Other drink" onPress={() => setDrink("", true)} />
				)}
			</WrapRow>
			{isFieldVisible && (
				<TextField
					label="Drink"
					placeholder="oat cortado"
					value={field.value}
					error={fieldState.error?.message}
					onChangeText={(text) => setDrink(text, true)}
					autoFocus={isTyping}
					autoCapitalize="none"
					enterKeyHint="done"
				/>
			)}
		</>
	);
}
