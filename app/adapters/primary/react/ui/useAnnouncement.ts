import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";

/** Speaks `message` when it appears. VoiceOver and TalkBack do not announce a view for its alert role. */
export function useAnnouncement(message: string | null | undefined) {
	useEffect(() => {
		if (message) AccessibilityInfo.announceForAccessibility(message);
	}, [message]);
}
