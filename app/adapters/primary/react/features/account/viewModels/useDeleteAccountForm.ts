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

function isErasedWithAccount({ role, successor_email }: Workspace): boolean {
	return role === "owner" && successor_email === null;
}

function describeOutcome(workspace: Workspace, unsyncedWork: string | null): string {
	const { role, successor_email } = workspace;
	if (isErasedWithAccount(workspace)) return "Erased, with all its bags, equipment, shots and photos.";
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

	const atRiskWorkspaces = workspaces.filter(
		(workspace) =>
			isErasedWithAccount(workspace) || workspace.hasLostAccess || workspace.unsyncedWork !== null,
	);

	return {
		form,
		refresh,
		outcomes: workspaces.map((workspace) => ({
			id: workspace.id,
			name: workspace.name,
			description: describeOutcome(workspace, workspace.unsyncedWork),
		})),
		workspacesToExport: atRiskWorkspaces.length > 0 ? atRiskWorkspaces : workspaces.slice(0, 1),
		// The user confirms `outcomes`, so they must be current.
		canDelete: refresh.canSendRequests && !refresh.isRefreshing && refresh.errorMessage === undefined,
		isDeleting: isRunning,
		errorMessage,
		submitForm: () => form.handleSubmit(runAction)(),
	};
}
