import type { ShotEditor } from "@/app/adapters/primary/react/features/shots/viewModels/useShotEditor";

import { useDraftSuggestion } from "../viewModels/useDraftSuggestion";
import { SuggestionCard } from "./SuggestionCard";

export function DraftSuggestionCard({ editor }: { editor: ShotEditor }) {
	const suggestion = useDraftSuggestion(editor);
	return suggestion && <SuggestionCard title="After this shot" suggestion={suggestion} />;
}
