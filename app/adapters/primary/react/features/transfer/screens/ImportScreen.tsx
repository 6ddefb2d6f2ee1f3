import { ChooseFileStep } from "../components/ChooseFileStep";
import { ImportedStep } from "../components/ImportedStep";
import { PreviewStep } from "../components/PreviewStep";
import { useImportFlow } from "../viewModels/useImportFlow";

export function ImportScreen() {
	const { source, result, pickTask, setResult, resetFlow } = useImportFlow();
	if (!source) return <ChooseFileStep pickTask={pickTask} />;
	if (!result) return <PreviewStep source={source} onImported={setResult} onReset={resetFlow} />;
	return <ImportedStep result={result} headers={source.headers} onReset={resetFlow} />;
}
