import { BrewResult } from "@/app/adapters/primary/react/features/brew/components/BrewResult";
import { BrewTimer } from "@/app/adapters/primary/react/features/brew/components/BrewTimer";
import { DeletedRecordState } from "@/app/adapters/primary/react/features/records/components/DeletedRecordState";
import type { ScreenProps } from "@/app/adapters/primary/react/navigation/routes";
import { QueryState } from "@/app/adapters/primary/react/ui/QueryState";
import { StackScreen } from "@/app/adapters/primary/react/ui/StackScreen";
import type { ShotDraft } from "@/app/core/shots/shotDraft";

import { ShotForm, type ShotFormProps } from "../components/form/ShotForm";
import { useDialSources } from "../viewModels/useGrindInput";
import { useOpenedShotForm } from "../viewModels/useOpenedShotForm";
import { useShotEntry } from "../viewModels/useShotEntry";

export function ShotFormScreen({ route: { params } }: ScreenProps<"ShotForm">) {
	const query = useOpenedShotForm(params);
	const title = params.shotId ? "Edit shot" : "New shot";
	if (query.data)
		return <OpenedShot {...query.data} title={title} params={params} onReopen={query.reopenForm} />;
	return (
		<StackScreen title={title} leading="close">
			<QueryState query={query}>{() => <DeletedRecordState noun="shot" />}</QueryState>
		</StackScreen>
	);
}

function OpenedShot({ draft, ...formProps }: Omit<ShotFormProps, "entry"> & { draft: ShotDraft }) {
	const entry = useShotEntry(draft, formProps.params.opensTimer);
	// Keeps the recent settings cached while the timer runs, so that they are in the next view's first render.
	useDialSources(entry.draft.values.equipment_ids);
	if (entry.view === "timer") return <BrewTimer entry={entry} params={formProps.params} />;
	if (entry.view === "result") return <BrewResult entry={entry} />;
	return <ShotForm entry={entry} {...formProps} />;
}
