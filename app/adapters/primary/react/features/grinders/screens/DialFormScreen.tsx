import { RecordLoader } from "@/app/adapters/primary/react/features/records/components/RecordLoader";
import type { ScreenProps } from "@/app/adapters/primary/react/navigation/routes";

import { DialForm } from "../components/DialForm";
import { useGrinderDetail } from "../viewModels/useGrinderDetail";

export function DialFormScreen({ route }: ScreenProps<"DialForm">) {
	const query = useGrinderDetail(route.params.grinderId);
	return (
		<RecordLoader noun="grinder" query={query}>
			{(detail) => <DialForm detail={detail} />}
		</RecordLoader>
	);
}
