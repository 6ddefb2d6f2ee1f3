import { View } from "react-native";

import { Banner } from "./Banner";
import type { Action } from "./Button";
import { useAnnouncement } from "./useAnnouncement";
import { useErrorViewRef } from "./useScrollToFirstError";

/** An error of the whole form, such as a failed save. */
export function FormError({ message, action }: { message?: string | null; action?: Action }) {
	const ref = useErrorViewRef(Boolean(message));
	useAnnouncement(message);
	if (!message) return null;
	return (
		<View ref={ref} collapsable={false}>
			<Banner tone="danger" icon="alert-circle" text={message} action={action} />
		</View>
	);
}
