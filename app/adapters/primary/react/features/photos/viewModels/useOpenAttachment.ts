import { useEffect, useEffectEvent } from "react";

import { useAppDispatch, useAppSelector } from "@/app/adapters/primary/react/hooks/storeHooks";
import { useAsyncAction } from "@/app/adapters/primary/react/hooks/useAsyncAction";
import type { AttachmentView } from "@/app/core/attachments/attachment.model";
import { openAttachment } from "@/app/core/attachments/usecases/downloadAttachments";
import { selectIsOnline } from "@/app/core/device/device.reducer";

/** Call it where an attachment is shown in full. It keeps the file in the cache, and downloads it if needed. */
export function useOpenAttachment(attachment: AttachmentView | null) {
	const { table, id, slot, fileName } = attachment ?? {};
	const dispatch = useAppDispatch();
	const isOnline = useAppSelector(selectIsOnline);
	const { runAction, error } = useAsyncAction(async () => {
		if (table && id && slot) await dispatch(openAttachment({ table, id, slot }));
	});
	const startAction = useEffectEvent(runAction);

	useEffect(() => {
		void startAction();
	}, [table, id, slot, fileName, isOnline]);

	return { isOnline, hasFailed: error !== null, retryDownload: runAction };
}
