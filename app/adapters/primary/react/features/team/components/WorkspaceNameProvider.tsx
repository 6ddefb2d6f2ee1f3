import type { ReactNode } from "react";

import { WorkspaceNameContext } from "@/app/adapters/primary/react/ui/WorkspaceNameContext";

import { useWorkspaceLabel } from "../viewModels/useWorkspaceLabel";

export function WorkspaceNameProvider({ children }: { children: ReactNode }) {
	return <WorkspaceNameContext value={useWorkspaceLabel()}>{children}</WorkspaceNameContext>;
}
