import { useState } from "react";

import { Button } from "@/app/adapters/primary/react/ui/Button";
import { DiscardSheet } from "@/app/adapters/primary/react/ui/DiscardSheet";
import { FormError } from "@/app/adapters/primary/react/ui/FormError";
import { FormScreen } from "@/app/adapters/primary/react/ui/FormScreen";
import { LoadingState } from "@/app/adapters/primary/react/ui/LoadingState";
import { useDiscardGuard } from "@/app/adapters/primary/react/ui/useDiscardGuard";
import { hasRequiredColumns } from "@/app/core/transfer/log/logColumns";
import { hasPins, type ImportPlan } from "@/app/core/transfer/planImport";
import type { PickedSource } from "@/app/core/transfer/usecases/pickImportSource";
import { formatCount } from "@/contract/counts";

import { type OnImported, useImportPreview } from "../viewModels/useImportPreview";
import { ColumnsSection } from "./ColumnsSection";
import { DeletedRecordsSection } from "./DeletedRecordsSection";
import { FallbacksSection } from "./FallbacksSection";
import { NoticesSection } from "./NoticesSection";
import { PreviewSummary } from "./PreviewSummary";
import { QuestionsSection } from "./QuestionsSection";
import { RejectedRowsSection } from "./RejectedRowsSection";
import { SampleShotsSection } from "./SampleShotsSection";
import { TaskButton } from "./TaskButton";
import { TaskProgress } from "./TaskProgress";

interface PreviewStepProps {
	source: PickedSource;
	onImported: OnImported;
	onReset: () => void;
}

const DISCARD_TEXTS = { title: "Discard this import?", message: "Nothing will be added to your journal." };

function hasAdditions({ newRecords, newAttachments }: ImportPlan): boolean {
	return newRecords.length > 0 || newAttachments.length > 0;
}

function isEmptyPlan(plan: ImportPlan): boolean {
	return !hasAdditions(plan) && !hasPins(plan);
}

function formatImportLabel(plan: ImportPlan): string {
	if (isEmptyPlan(plan)) return "Nothing to import";
	if (!hasAdditions(plan)) return "Keep what’s already here";
	return plan.newCounts.shots > 0 ? `Import ${formatCount(plan.newCounts.shots, "shot")}` : "Import";
}

export function PreviewStep({ source, onImported, onReset }: PreviewStepProps) {
	const model = useImportPreview(source, onImported);
	const { preview, previewProgress, previewError, importTask } = model;
	const guard = useDiscardGuard(model.hasChangedOptions || importTask.isRunning);
	const [isResetSheetOpen, setIsResetSheetOpen] = useState(false);
	const requestReset = model.hasChangedOptions ? () => setIsResetSheetOpen(true) : onReset;
	const optionProps = { options: model.options, onChange: model.changeOptions };

	// The columns then come first, so that an unrecognized dose column is not taken for a missing dose.
	const needsColumnMapping = !hasRequiredColumns(source.defaultOptions.columns);
	const columnsSection = source.columnExamples && (
		<ColumnsSection headers={source.headers} examples={source.columnExamples} {...optionProps} />
	);
	const isChecking = !model.isPreviewCurrent && !previewError;

	const footer = preview ? (
		<TaskButton
			task={importTask}
			label={isChecking ? "Checking…" : formatImportLabel(preview.plan)}
			isBusy={isChecking}
			disabled={!model.isPreviewCurrent || isEmptyPlan(preview.plan)}
		/>
	) : (
		previewProgress && !previewError && <TaskProgress progress={previewProgress} onCancel={onReset} />
	);

	return (
		<FormScreen title="Import" footer={footer} submitCount={model.submitCount}>
			<FormError message={previewError} action={{ label: "Retry", onPress: model.retryPreview }} />
			{!preview && !previewError && <LoadingState message="Checking your file…" />}
			{preview && <PreviewSummary source={source} plan={preview.plan} />}
			{preview && !importTask.progress && (
				<>
					{needsColumnMapping && columnsSection}
					<DeletedRecordsSection preview={preview} {...optionProps} />
					<QuestionsSection batch={preview.batch} isSubmitted={model.submitCount > 0} {...optionProps} />
					<FallbacksSection
						missingCounts={preview.batch.missingCounts}
						errors={model.fallbackErrors}
						{...optionProps}
					/>
					<RejectedRowsSection preview={preview} {...optionProps} />
					{!needsColumnMapping && columnsSection}
					<SampleShotsSection plan={preview.plan} />
					<NoticesSection notices={preview.plan.notices} />
				</>
			)}
			{!importTask.isRunning && <Button variant="link" label="Start over" onPress={requestReset} />}
			<DiscardSheet {...DISCARD_TEXTS} {...guard.sheetProps} />
			<DiscardSheet
				{...DISCARD_TEXTS}
				isOpen={isResetSheetOpen}
				onClose={() => setIsResetSheetOpen(false)}
				onConfirm={onReset}
			/>
		</FormScreen>
	);
}
