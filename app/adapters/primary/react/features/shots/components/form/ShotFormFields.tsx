import { memo } from "react";

import { DraftSuggestionCard } from "@/app/adapters/primary/react/features/dialIn/components/DraftSuggestionCard";
import { FormSuggestionCard } from "@/app/adapters/primary/react/features/dialIn/components/FormSuggestionCard";
import { useFormSuggestion } from "@/app/adapters/primary/react/features/dialIn/viewModels/useFormSuggestion";
import { DeferredContent } from "@/app/adapters/primary/react/ui/DeferredContent";
import { FormTextField } from "@/app/adapters/primary/react/ui/FormTextField";
import { SectionHeading } from "@/app/adapters/primary/react/ui/SectionHeading";
import type { FormSuggestionParams } from "@/app/core/dialIn/formSuggestionRequest";

import type { ShotEditor } from "../../viewModels/useShotEditor";
import { BagAndSetupSection } from "./BagAndSetupSection";
import { CompassInput } from "./CompassInput";
import { DescriptorInput } from "./DescriptorInput";
import { DrinkInput } from "./DrinkInput";
import { PulledAtInput } from "./PulledAtInput";
import { RatingInput } from "./RatingInput";
import { RecipeSection } from "./RecipeSection";
import { ShotPhotoInput } from "./ShotPhotoInput";
import { TdsInput } from "./TdsInput";

type ShotFormFieldsProps = { editor: ShotEditor; params: FormSuggestionParams };

export const ShotFormFields = memo(function ShotFormFields({ editor, params }: ShotFormFieldsProps) {
	return (
		<>
			<BagAndSetupSection editor={editor} />
			<RecipeWithSuggestion editor={editor} params={params} />
			<SectionHeading title="Taste" />
			<DeferredContent>
				<CompassInput editor={editor} />
				<DescriptorInput editor={editor} />
				<RatingInput editor={editor} />
				{/* Below the taste inputs, so that a change in its height moves none of them. */}
				<DraftSuggestionCard editor={editor} />
				<TdsInput editor={editor} />
				<DrinkInput editor={editor} />
				<FormTextField control={editor.form.control} name="notes" label="Notes" multiline />
				<ShotPhotoInput editor={editor} />
				<PulledAtInput editor={editor} />
			</DeferredContent>
		</>
	);
});

function RecipeWithSuggestion({ editor, params }: ShotFormFieldsProps) {
	const formSuggestion = useFormSuggestion(editor, params);
	return (
		<>
			<FormSuggestionCard {...formSuggestion} />
			<RecipeSection editor={editor} inputNotes={formSuggestion.inputNotes} />
		</>
	);
}
