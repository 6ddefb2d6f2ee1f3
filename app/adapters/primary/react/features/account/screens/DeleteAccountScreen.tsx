import { RefreshStatus } from "@/app/adapters/primary/react/features/team/components/RefreshStatus";
import type { ScreenProps } from "@/app/adapters/primary/react/navigation/routes";
import { Banner } from "@/app/adapters/primary/react/ui/Banner";
import { Button } from "@/app/adapters/primary/react/ui/Button";
import { FormError } from "@/app/adapters/primary/react/ui/FormError";
import { FormScreen } from "@/app/adapters/primary/react/ui/FormScreen";
import { FormTextField } from "@/app/adapters/primary/react/ui/FormTextField";
import { ListGroup } from "@/app/adapters/primary/react/ui/ListGroup";
import { ListRow } from "@/app/adapters/primary/react/ui/ListRow";
import { Text } from "@/app/adapters/primary/react/ui/Text";

import { CURRENT_PASSWORD_INPUT_PROPS } from "../components/inputProps";
import { useDeleteAccountForm } from "../viewModels/useDeleteAccountForm";

export function DeleteAccountScreen({ navigation }: ScreenProps<"DeleteAccount">) {
	const { form, refresh, outcomes, workspacesToExport, canDelete, isDeleting, errorMessage, submitForm } =
		useDeleteAccountForm();
	return (
		<FormScreen
			title="Delete account"
			subtitle={null}
			submitCount={form.formState.submitCount}
			footer={
				<Button
					variant="danger"
					label="Delete my account"
					isBusy={isDeleting}
					disabled={!canDelete}
					onPress={submitForm}
				/>
			}
		>
			<RefreshStatus refresh={refresh} offlineMessage="Connect to delete your account" />
			<Text tone="soft">
				This can’t be undone. Your account is erased. Links that you created, and links to your shots, stop
				working.
			</Text>
			{outcomes.length > 0 && (
				<ListGroup>
					{outcomes.map(({ id, name, description }) => (
						<ListRow key={id} icon="home-outline" title={name} subtitle={description} />
					))}
				</ListGroup>
			)}
			{workspacesToExport.map(({ id, name }) => (
				<Banner
					key={id}
					icon="share-outline"
					text={`Want a copy of “${name}” first?`}
					action={{ label: "Export", onPress: () => navigation.navigate("Export", { teamId: id }) }}
				/>
			))}
			<FormTextField
				control={form.control}
				name="password"
				label="Password"
				hint="Forgotten it? Go back and choose Change password."
				{...CURRENT_PASSWORD_INPUT_PROPS}
				returnKeyType="done"
			/>
			<FormError message={errorMessage} />
			{refresh.isRefreshing && (
				<Text role="status" variant="detail" tone="faint">
					Checking your workspaces…
				</Text>
			)}
		</FormScreen>
	);
}
