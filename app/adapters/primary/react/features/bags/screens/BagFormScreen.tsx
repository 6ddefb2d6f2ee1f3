import { RecordLoader } from "@/app/adapters/primary/react/features/records/components/RecordLoader";
import type { ScreenProps } from "@/app/adapters/primary/react/navigation/routes";
import { buildBagCopyValues, buildBagEditValues, NEW_BAG_VALUES } from "@/app/core/bags/bagForm";

import { BagForm } from "../components/BagForm";
import { useBagQuery } from "../viewModels/useBagForm";

export function BagFormScreen({ route }: ScreenProps<"BagForm">) {
	const { bagId, copyFromBagId, returnTo } = route.params;
	if (bagId) return <EditBagForm bagId={bagId} />;
	if (copyFromBagId) return <CopyBagForm sourceBagId={copyFromBagId} returnTo={returnTo} />;
	return <BagForm bag={null} defaultValues={NEW_BAG_VALUES} returnTo={returnTo} />;
}

function EditBagForm({ bagId }: { bagId: string }) {
	const query = useBagQuery(bagId);
	return (
		<RecordLoader noun="bag" query={query}>
			{(bag, isDeleted) => (
				<BagForm bag={bag} defaultValues={buildBagEditValues(bag)} isDeleted={isDeleted} />
			)}
		</RecordLoader>
	);
}

function CopyBagForm({ sourceBagId, returnTo }: { sourceBagId: string; returnTo?: "ShotForm" | "Shots" }) {
	const query = useBagQuery(sourceBagId);
	return (
		<RecordLoader noun="bag" query={query}>
			{(sourceBag) => (
				<BagForm
					bag={null}
					sourceBag={sourceBag}
					defaultValues={buildBagCopyValues(sourceBag)}
					returnTo={returnTo}
				/>
			)}
		</RecordLoader>
	);
}
