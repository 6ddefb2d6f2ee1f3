import { endOfDay } from "date-fns/endOfDay";
import { parseISO } from "date-fns/parseISO";
import { useWatch } from "react-hook-form";

import { useToday } from "@/app/adapters/primary/react/hooks/useToday";
import { DateField } from "@/app/adapters/primary/react/ui/datePicker/DateField";

import type { ShotEditor } from "../../viewModels/useShotEditor";

export function PulledAtInput({ editor: { form, isNewShot, updateValues } }: { editor: ShotEditor }) {
	const today = useToday();
	const [pulledAt, interruptedAt] = useWatch({ control: form.control, name: ["pulled_at", "interruptedAt"] });
	const timestamp = pulledAt ?? interruptedAt;
	return (
		<DateField
			label="Date and time"
			mode="datetime"
			placeholder="Now"
			value={timestamp === null ? null : new Date(timestamp)}
			maximumDate={endOfDay(parseISO(today))}
			onChange={(date) => updateValues({ pulled_at: date.toISOString() })}
			onClear={isNewShot ? () => updateValues({ pulled_at: null, interruptedAt: null }) : undefined}
		/>
	);
}
