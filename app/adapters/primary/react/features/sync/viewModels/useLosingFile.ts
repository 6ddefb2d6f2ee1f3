import { useAppSelector } from "@/app/adapters/primary/react/hooks/storeHooks";
import { selectIsOnline } from "@/app/core/device/device.reducer";
import { reviewQueries } from "@/app/core/sync/review/review.queries";
import type { AttachmentVersion } from "@/contract/api/attachments";

export function useLosingFile(file: AttachmentVersion, editId: string) {
	const { data, isError, refetch } = reviewQueries.useGetLosingFileNameQuery({ file, editId });
	const failureText = useAppSelector(selectIsOnline)
		? `This ${file.slot} couldn’t be downloaded.`
		: `Connect to see or restore this ${file.slot}.`;
	return {
		fileName: data ?? null,
		errorMessage: isError ? failureText : null,
		retryDownload: () => void refetch(),
	};
}
