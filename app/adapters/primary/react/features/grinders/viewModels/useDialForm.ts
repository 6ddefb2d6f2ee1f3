import { useRecordForm } from "@/app/adapters/primary/react/features/records/viewModels/useRecordForm";
import { useStackNavigation } from "@/app/adapters/primary/react/navigation/useStackNavigation";
import { buildDialValues, createDialFormSchema } from "@/app/core/grinders/dialForm";
import { formatPosition } from "@/app/core/grinders/dialPositions";
import type { GrinderDetail } from "@/app/core/grinders/grinders.queries";
import { inferDial } from "@/app/core/grinders/inferDial";
import { correctDial } from "@/app/core/grinders/usecases/correctDial";

import { getLastLetter } from "../grinderText";

export function useDialForm({ grinder, dial: { notation }, usedSettings }: GrinderDetail) {
	const navigation = useStackNavigation();
	const inferredDial = inferDial(usedSettings, { dial_notation: notation });
	const recordForm = useRecordForm({
		record: grinder,
		schema: createDialFormSchema(notation, usedSettings),
		defaultValues: buildDialValues(grinder),
		saveRecord: (_id, originalGrinder, fields) => correctDial(originalGrinder ?? grinder, fields),
		onSaved: () => navigation.goBack(),
	});

	return {
		...recordForm,
		/** What applies while an input is blank. */
		placeholders: {
			dial_min: formatPosition(inferredDial, inferredDial.min),
			dial_max: "No limit",
			dial_step: String(inferredDial.step),
			dial_numbers_per_turn: String(inferredDial.ringSizes[0]),
			dial_clicks_per_number: String(inferredDial.ringSizes[1]),
			dial_last_letter: getLastLetter(inferredDial),
		},
	};
}
