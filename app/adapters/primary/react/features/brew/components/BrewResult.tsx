import { StyleSheet } from "react-native";

import { useShotEditor } from "@/app/adapters/primary/react/features/shots/viewModels/useShotEditor";
import { PortionInput } from "@/app/adapters/primary/react/features/stock/components/PortionInput";
import { DrinkInput } from "@/app/adapters/primary/react/features/shots/components/form/DrinkInput";
import { GrindInput } from "@/app/adapters/primary/react/features/shots/components/form/GrindInput";
import {
	MeasurementInput,
	TimeInput,
} from "@/app/adapters/primary/react/features/shots/components/form/MeasurementInput";
import { RatioPill } from "@/app/adapters/primary/react/features/shots/components/form/RatioPill";
import { ShotFormFooter } from "@/app/adapters/primary/react/features/shots/components/form/ShotFormFooter";
import { useBagAndSetup } from "@/app/adapters/primary/react/features/shots/viewModels/useBagAndSetup";
import type { ShotEntry } from "@/app/adapters/primary/react/features/shots/viewModels/useShotEntry";
import { Card } from "@/app/adapters/primary/react/ui/Card";
import { DiscardSheet } from "@/app/adapters/primary/react/ui/DiscardSheet";
import { FormScreen } from "@/app/adapters/primary/react/ui/FormScreen";
import { SectionHeading } from "@/app/adapters/primary/react/ui/SectionHeading";
import { useShotForm } from "@/app/adapters/primary/react/features/shots/viewModels/useShotForm";

import { EstimatedYieldBanner } from "./EstimatedYieldBanner";

/** The figures of a shot that has just been timed, ready to correct and save. */
export function BrewResult({ entry: { draft, showView } }: { entry: ShotEntry }) {
	const editor = useShotEditor(draft);
	const form = useShotForm(editor);
	const { bag } = useBagAndSetup(draft.values);
	const allFieldsAction = { label: "Details", onPress: () => showView("form", editor.getDraft()) };
	return (
		<FormScreen
			title={bag?.name}
			leading="close"
			submitCount={editor.form.formState.submitCount}
			footer={<ShotFormFooter form={form} secondaryAction={allFieldsAction} />}
		>
			<SectionHeading
				title="What came out"
				style={styles.firstHeading}
				trailing={<RatioPill editor={editor} />}
			/>
			<EstimatedYieldBanner editor={editor} />
			<Card>
				<MeasurementInput editor={editor} name="yield_g" />
				<TimeInput editor={editor} />
			</Card>
			<SectionHeading title="What went in" />
			<Card>
				<MeasurementInput editor={editor} name="dose_g" />
				<GrindInput editor={editor} autoFocus={draft.values.grind === ""} />
				<PortionInput editor={editor} />
			</Card>
			<DrinkInput editor={editor} />
			<DiscardSheet title="Discard this shot?" {...form.discardSheetProps} />
		</FormScreen>
	);
}

const styles = StyleSheet.create({
	firstHeading: { marginTop: 0 },
});
