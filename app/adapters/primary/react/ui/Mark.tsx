import Svg, { Circle, Path } from "react-native-svg";

import { colors } from "@/app/adapters/primary/react/theme/colors";

export function Mark() {
	return (
		<Svg aria-hidden width={84} height={84} viewBox="0 0 84 84">
			<Circle cx={42} cy={42} r={42} fill={colors.copper} />
			<Circle cx={42} cy={42} r={27} fill={colors.onCopper} />
			<Path d="M42 21v42M21 42h42" stroke={colors.copper} strokeWidth={2} strokeLinecap="round" />
			<Circle cx={52} cy={32} r={5.5} fill={colors.crema} />
		</Svg>
	);
}
