import { Banner } from "@/app/adapters/primary/react/ui/Banner";

export function DeletedRecordBanner({ noun }: { noun: string }) {
	return (
		<Banner icon="trash-outline" text={`This ${noun} was deleted on another phone. Saving adds it back.`} />
	);
}
