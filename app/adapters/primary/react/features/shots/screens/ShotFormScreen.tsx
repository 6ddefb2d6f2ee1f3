import { DeletedRecordState } from "@/app/adapters/primary/react/features/records/components/DeletedRecordState";
import type { ScreenProps } from "@/app/adapters/primary/react/navigation/routes";
import { QueryState } from "@/app/adapters/primary/react/ui/QueryState";
import { StackScreen } from "@/app/adapters/primary/react/ui/StackScreen";

import { OpenedShot } from "../components/form/OpenedShot";
import { useOpenedShotForm } from "../viewModels/useOpenedShotForm";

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
