import type { ReactNode } from "react";

import { Button } from "@/app/adapters/primary/react/ui/Button";
import { DiscardSheet } from "@/app/adapters/primary/react/ui/DiscardSheet";
import { FormError } from "@/app/adapters/primary/react/ui/FormError";
import { FormScreen } from "@/app/adapters/primary/react/ui/FormScreen";

import type { FormSubmission } from "../viewModels/useRecordForm";
import { DeletedRecordBanner } from "./DeletedRecordBanner";

interface RecordFormScreenProps {
	noun: string;
	newTitle?: string;
	isNew: boolean;
	isDeleted?: boolean;
	submission: FormSubmission;
	children: ReactNode;
}

export function RecordFormScreen({
	noun,
	newTitle = `New ${noun}`,
	isNew,
	isDeleted,
	submission,
	children,
}: RecordFormScreenProps) {
	return (
		<FormScreen
			title={isNew ? newTitle : `Edit ${noun}`}
			leading="close"
			submitCount={submission.submitCount}
			footer={
				<>
					{isDeleted && <DeletedRecordBanner noun={noun} />}
					<Button label={`Save ${noun}`} isBusy={submission.isSaving} onPress={submission.submitForm} />
				</>
			}
		>
			<FormError message={submission.errorMessage} />
			{children}
			<DiscardSheet {...submission.guard.sheetProps} />
		</FormScreen>
	);
}
