import { BrewResult } from "@/app/adapters/primary/react/features/brew/components/BrewResult";
import { BrewTimer } from "@/app/adapters/primary/react/features/brew/components/BrewTimer";
import type { ShotDraft } from "@/app/core/shots/shotDraft";

import { useDialSources } from "../../viewModels/useGrindInput";
import { useShotEntry } from "../../viewModels/useShotEntry";
import { ShotForm, type ShotFormProps } from "./ShotForm";

export function OpenedShot({ draft, ...formProps }: Omit<ShotFormProps, "entry"> & { draft: ShotDraft }) {
	const entry = useShotEntry(draft, formProps.params.opensTimer);
	// Keeps the recent settings cached while the timer runs, so that they are in the next view's first render.
	useDialSources(entry.draft.values.equipment_ids);
	if (entry.view === "timer") return <BrewTimer entry={entry} params={formProps.params} />;
	if (entry.view === "result") return <BrewResult entry={entry} />;
	return <ShotForm entry={entry} {...formProps} />;
}
