import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";

import { useTeamRefresh } from "@/app/adapters/primary/react/features/team/viewModels/useTeamRefresh";
import { useWorkspaces } from "@/app/adapters/primary/react/features/team/viewModels/useWorkspaces";
import { useAppDispatch } from "@/app/adapters/primary/react/hooks/storeHooks";
import { useAsyncAction } from "@/app/adapters/primary/react/hooks/useAsyncAction";
import { useToast } from "@/app/adapters/primary/react/ui/Toast";
import { deleteAccount } from "@/app/core/account/usecases/deleteAccount";
import { describeError } from "@/app/core/errors/describeError";
import { hasErrorCode } from "@/app/core/errors/GatewayError";
import type { Workspace } from "@/app/core/team/team.model";
import { deleteAccountRequestSchema } from "@/contract/api/accounts";

function describeOutcome({ role, successor_email }: Workspace, unsyncedWork: string | null): string {
	if (role === "owner" && successor_email === null)
		return "Erased, with all its bags, equipment, shots and photos.";
	const membership =
		role === "owner" ? `Passes to ${successor_email}, its longest-standing member.` : "You leave this team.";
	const loss = unsyncedWork ? ` ${unsyncedWork} waiting to sync will be lost.` : "";
	return `${membership} The shots you logged stay in it.${loss}`;
}

export function useDeleteAccountForm() {
	const dispatch = useAppDispatch();
	const { showToast } = useToast();
	const refresh = useTeamRefresh();
	const workspaces = useWorkspaces();
	const form = useForm({
		resolver: zodResolver(deleteAccountRequestSchema),
		defaultValues: { password: "" },
	});

	const { runAction, isRunning, errorMessage } = useAsyncAction(
		async ({ password }: { password: string }) => {
			try {
				await dispatch(deleteAccount(password));
				showToast("Your account has been deleted");
			} catch (error) {
				if (!hasErrorCode(error, "wrong_credentials")) throw error;
				form.setError("password", { message: describeError(error) });
			}
		},
	);

	return {
		form,
		refresh,
		outcomes: workspaces.map((workspace) => ({
			id: workspace.id,
			name: workspace.name,
			description: describeOutcome(workspace, workspace.unsyncedWork),
		})),
		// The user confirms `outcomes`, so they must be current.
		canDelete: refresh.canSendRequests && !refresh.isRefreshing && refresh.errorMessage === undefined,
		isDeleting: isRunning,
		errorMessage,
		submitForm: () => form.handleSubmit(runAction)(),
	};
}
