import { NameForm } from "@/app/adapters/primary/react/features/team/components/NameForm";
import { RefreshStatus } from "@/app/adapters/primary/react/features/team/components/RefreshStatus";
import { useTeamRefresh } from "@/app/adapters/primary/react/features/team/viewModels/useTeamRefresh";
import { FormScreen } from "@/app/adapters/primary/react/ui/FormScreen";
import { getShortName } from "@/contract/people";

import { useDisplayNameForm } from "../viewModels/useDisplayNameForm";
import { useProfile } from "../viewModels/useProfile";

export function DisplayNameScreen() {
	const { email, display_name } = useProfile();
	const nameForm = useDisplayNameForm(display_name);
	const refresh = useTeamRefresh();
	return (
		<FormScreen title="Your name" subtitle={null}>
			<RefreshStatus refresh={refresh} offlineMessage="Account changes need a connection" />
			<NameForm
				fieldProps={{
					label: "Name",
					hint: "Optional. Your team and the people you invite see it. Share links never show it.",
					placeholder: getShortName({ email, display_name: null }),
					autoCapitalize: "words",
					autoComplete: "given-name",
				}}
				form={nameForm}
				disabled={!refresh.canSendRequests}
			/>
		</FormScreen>
	);
}
