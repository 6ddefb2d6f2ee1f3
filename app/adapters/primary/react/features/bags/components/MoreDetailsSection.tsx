import { useState } from "react";
import { useWatch } from "react-hook-form";

import { PhotoInput } from "@/app/adapters/primary/react/features/photos/components/PhotoInput";
import type { PhotoInputOptions } from "@/app/adapters/primary/react/features/photos/viewModels/usePhotoInput";
import { FormTextField } from "@/app/adapters/primary/react/ui/FormTextField";
import { ListGroup } from "@/app/adapters/primary/react/ui/ListGroup";
import { ListRow } from "@/app/adapters/primary/react/ui/ListRow";
import { SectionHeading } from "@/app/adapters/primary/react/ui/SectionHeading";

import type { BagFieldProps } from "../viewModels/bagFormApi";
import { DecafField } from "./BagFormFields";
import { PriceFields } from "./PriceFields";
import { SuggestionChips } from "./SuggestionChips";

/** Collapsed until the user opens it or one of its fields has a value, so it never hides a value or an error. */
export function MoreDetailsSection({ control, photo }: BagFieldProps & { photo: PhotoInputOptions }) {
	const values = useWatch({
		control,
		name: ["price", "variety", "tasting_notes", "is_decaf", "draftPhotoFileName"],
	});
	const hasValue = photo.savedPhoto !== null || values.some(Boolean);
	const [isExpanded, setIsExpanded] = useState(hasValue);
	if (!isExpanded && hasValue) setIsExpanded(true);

	if (!isExpanded) {
		return (
			<ListGroup>
				<ListRow
					title="More details"
					subtitle="Price, photo, variety, tasting notes, decaf"
					aria-label="More details"
					chevron="down"
					onPress={() => setIsExpanded(true)}
				/>
			</ListGroup>
		);
	}
	return (
		<>
			<SectionHeading title="More details" />
			<PriceFields control={control} />
			<FormTextField
				control={control}
				name="variety"
				label="Variety"
				placeholder="Optional"
				autoCapitalize="words"
				autoCorrect={false}
			/>
			<SuggestionChips control={control} name="variety" />
			<FormTextField
				control={control}
				name="tasting_notes"
				label="Tasting notes"
				placeholder="As on the label"
			/>
			<DecafField control={control} />
			<SectionHeading title="Photo" />
			<PhotoInput {...photo} />
		</>
	);
}
