import { endOfDay } from "date-fns/endOfDay";
import { parseISO } from "date-fns/parseISO";
import { useFormState, useWatch } from "react-hook-form";

import { useToday } from "@/app/adapters/primary/react/hooks/useToday";
import { DateField } from "@/app/adapters/primary/react/ui/datePicker/DateField";

import type { ShotEditor } from "../../viewModels/useShotEditor";

export function PulledAtInput({ editor: { form, isNewShot, updateValues } }: { editor: ShotEditor }) {
	const today = useToday();
	const [pulledAt, interruptedAt] = useWatch({ control: form.control, name: ["pulled_at", "interruptedAt"] });
	const timestamp = pulledAt ?? interruptedAt;
	const { errors } = useFormState({ control: form.control, name: "pulled_at" });

	function setPulledAt(pulled_at: string | null) {
		updateValues({ pulled_at, interruptedAt: null });
		void form.trigger("pulled_at");
	}

	return (
		<DateField
			label="Date and time"
			mode="datetime"
			placeholder="Now"
			value={timestamp === null ? null : new Date(timestamp)}
			maximumDate={endOfDay(parseISO(today))}
			error={errors.pulled_at?.message}
			onChange={(date) => setPulledAt(date.toISOString())}
			onClear={isNewShot ? () => setPulledAt(null) : undefined}
		/>
	);
}
