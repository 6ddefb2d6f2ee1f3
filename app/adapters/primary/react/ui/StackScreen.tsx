import type { ReactNode } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { spacing } from "@/app/adapters/primary/react/theme/layout";

import { ScreenBody } from "./ScreenBody";
import { ScreenFooter } from "./ScreenFooter";
import { ScreenFrame } from "./ScreenFrame";
import { ScreenHeader, type ScreenHeaderProps } from "./ScreenHeader";

type StackScreenProps = ScreenHeaderProps & {
	children: ReactNode;
	footer?: ReactNode;
	isScrollable?: boolean;
};

export function StackScreen({ children, footer, isScrollable = true, ...headerProps }: StackScreenProps) {
	const { bottom } = useSafeAreaInsets();
	return (
		<ScreenFrame>
			<ScreenHeader {...headerProps} />
			<ScreenBody isScrollable={isScrollable} paddingBottom={spacing.margin + (footer ? 0 : bottom)}>
				{children}
			</ScreenBody>
			{footer ? <ScreenFooter>{footer}</ScreenFooter> : null}
		</ScreenFrame>
	);
}
