import { ChooseFileStep } from "../components/ChooseFileStep";
import { ImportedStep } from "../components/ImportedStep";
import { PreviewStep } from "../components/PreviewStep";
import { UndoImportSheet } from "../components/UndoImportSheet";
import { UndoneStep } from "../components/UndoneStep";
import { useImportFlow } from "../viewModels/useImportFlow";

export function ImportScreen() {
	const { source, result, undoResult, pickTask, undo, finishImport, reopenPreview, resetFlow } =
		useImportFlow();

	function renderStep() {
		if (undoResult) return <UndoneStep result={undoResult} onReset={resetFlow} />;
		if (!source) return <ChooseFileStep pickTask={pickTask} onUndo={undo.requestUndo} />;
		if (!result) return <PreviewStep source={source} onImported={finishImport} onReset={resetFlow} />;
		return (
			<ImportedStep result={result} onFixRows={reopenPreview} onUndo={undo.requestUndo} onReset={resetFlow} />
		);
	}

	return (
		<>
			{renderStep()}
			<UndoImportSheet {...undo} />
		</>
	);
}
