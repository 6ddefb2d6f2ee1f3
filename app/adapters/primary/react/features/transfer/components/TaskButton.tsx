import type { ComponentProps } from "react";

import { Button } from "@/app/adapters/primary/react/ui/Button";
import { FormError } from "@/app/adapters/primary/react/ui/FormError";

import type { CancellableTask } from "../viewModels/useCancellableTask";
import { TaskProgress } from "./TaskProgress";

type TaskButtonProps = Omit<ComponentProps<typeof Button>, "onPress"> & { task: CancellableTask };

/** Starts `task`, and turns into a progress bar once the task reports progress. */
export function TaskButton({ task, isBusy, ...buttonProps }: TaskButtonProps) {
	if (task.progress) return <TaskProgress progress={task.progress} onCancel={task.cancelTask} />;
	return (
		<>
			<FormError message={task.errorMessage} />
			<Button {...buttonProps} isBusy={isBusy || task.isRunning} onPress={task.runTask} />
		</>
	);
}
