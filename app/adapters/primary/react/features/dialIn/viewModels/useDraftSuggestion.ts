import { usePortionInput } from "@/app/adapters/primary/react/features/stock/viewModels/usePortionInput";
import { skipToken } from "@reduxjs/toolkit/query/react";
import { useDeferredValue, useMemo } from "react";
import { useWatch } from "react-hook-form";

import type { ShotEditor } from "@/app/adapters/primary/react/features/shots/viewModels/useShotEditor";
import type { HistoryShot, Suggestion } from "@/app/core/dialIn/dialIn.model";
import { dialInQueries } from "@/app/core/dialIn/dialIn.queries";
import { suggestNextShot } from "@/app/core/dialIn/suggestNextShot";
import { getVerdict } from "@/app/core/dialIn/verdict";
import type { ShotFormValues } from "@/app/core/shots/shotFormValues";

/** Null while `values` are invalid, or hold neither a measured time nor a taste. */
function parsePulledShot(editor: ShotEditor, values: ShotFormValues): HistoryShot | null {
	// Advice ignores notes and TDS, so typing them must not refit the model.
	const fields = editor.schema.safeParse({ ...values, notes: "", tds_percent: "" }).data;
	if (!fields) return null;
	const pulled_at = fields.pulled_at ?? editor.getDraft().updatedAt;
	const shot = {
		...fields,
		id: editor.shotId,
		pulled_at,
		created_at: pulled_at,
		author_id: null,
		portion_batch_id: null,
	};
	return shot.time_source === "carried_over" && getVerdict(shot) === "unknown" ? null : shot;
}

/** The advice that would follow the shot in the form, if it were saved as it stands. */
export function useDraftSuggestion(editor: ShotEditor): Suggestion | null {
	const currentShot = useWatch({
		control: editor.form.control,
		compute: (values: ShotFormValues) => parsePulledShot(editor, values),
	});
	// Deferred, so that fitting the model never delays a drag on the compass.
	const shot = useDeferredValue(currentShot);
	const portion_batch_id = usePortionInput(editor)?.selectedBatch?.id ?? null;
	const { currentData: history } = dialInQueries.useGetGrinderHistoryQuery(
		shot
			? { equipmentIds: shot.equipment_ids, cursor: { sortValue: shot.pulled_at, id: shot.id } }
			: skipToken,
	);
	const suggestion = useMemo(() => {
		if (!shot || !history) return null;
		// An edit that dates the shot later puts its stored version into its own history.
		return suggestNextShot(
			{ ...shot, portion_batch_id },
			{ ...history, shots: history.shots.filter(({ id }) => id !== shot.id) },
		);
	}, [shot, portion_batch_id, history]);
	return suggestion?.kind === "recordTaste" ? null : suggestion;
}
