import { RecordLoader } from "@/app/adapters/primary/react/features/records/components/RecordLoader";
import type { ScreenProps } from "@/app/adapters/primary/react/navigation/routes";

import { PortionBatchForm } from "../components/PortionBatchForm";
import { usePortionBatchQuery } from "../viewModels/usePortionBatchQuery";

export function PortionBatchFormScreen({ route }: ScreenProps<"PortionBatchForm">) {
	const query = usePortionBatchQuery(route.params.bagId, route.params.batchId ?? null);
	return (
		<RecordLoader noun="batch" query={query}>
			{(props, isDeleted) => <PortionBatchForm {...props} isDeleted={isDeleted} />}
		</RecordLoader>
	);
}
