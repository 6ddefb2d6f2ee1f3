import { RecordLoader } from "@/app/adapters/primary/react/features/records/components/RecordLoader";
import type { ScreenProps } from "@/app/adapters/primary/react/navigation/routes";

import { SetupForm } from "../components/SetupForm";
import { useInventory } from "../viewModels/useInventory";

export function SetupFormScreen({ route }: ScreenProps<"SetupForm">) {
	const { setupId, createdEquipmentId, returnTo } = route.params;
	const query = useInventory();
	const formProps = { equipment: query.data?.equipment ?? [], createdEquipmentId, returnTo };

	if (!setupId) {
		return (
			<RecordLoader noun="setup" query={query}>
				{() => <SetupForm {...formProps} setup={null} />}
			</RecordLoader>
		);
	}

	const currentSetup = query.data && (query.data.setups.find(({ id }) => id === setupId) ?? null);
	return (
		<RecordLoader noun="setup" query={{ ...query, data: currentSetup }}>
			{(setup, isDeleted) => <SetupForm {...formProps} setup={setup} isDeleted={isDeleted} />}
		</RecordLoader>
	);
}
