import { RecordFormScreen } from "@/app/adapters/primary/react/features/records/components/RecordFormScreen";
import { FormTextField } from "@/app/adapters/primary/react/ui/FormTextField";
import { Text } from "@/app/adapters/primary/react/ui/Text";
import { formatCount } from "@/contract/counts";

import { type SetupFormOptions, useSetupForm } from "../viewModels/useSetupForm";
import { RetirementSection } from "./RetirementSection";
import { AccessoriesField, SingleItemField } from "./SetupFormFields";

export function SetupForm({ isDeleted, ...options }: SetupFormOptions & { isDeleted?: boolean }) {
	const { setup, equipment } = options;
	const { form, submission, closeForm } = useSetupForm(options);
	const fieldProps = { control: form.control, equipment };
	const hasShots = setup !== null && setup.shotCount > 0;

	return (
		<RecordFormScreen noun="setup" isNew={!setup} isDeleted={isDeleted} submission={submission}>
			<FormTextField control={form.control} name="name" label="Name" placeholder="e.g. Morning bar" />
			<SingleItemField {...fieldProps} kind="grinder" />
			<SingleItemField {...fieldProps} kind="basket" />
			<SingleItemField {...fieldProps} kind="machine" />
			<AccessoriesField {...fieldProps} />
			{hasShots && (
				<Text variant="caption" tone="faint">
					Past shots keep the equipment they were pulled with.
				</Text>
			)}
			{setup && !isDeleted && (
				<RetirementSection
					recordKey={{ table: "setups", id: setup.id }}
					recordName={setup.name}
					isRetired={setup.retired_at !== null}
					deleteRestriction={
						hasShots ? `Used in ${formatCount(setup.shotCount, "shot")}, so it can only be retired.` : null
					}
					onDeleted={closeForm}
				/>
			)}
		</RecordFormScreen>
	);
}
