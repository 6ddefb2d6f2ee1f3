import { KIND_PRESENTATION } from "@/app/adapters/primary/react/features/equipment/equipmentKinds";
import { useStackNavigation } from "@/app/adapters/primary/react/navigation/useStackNavigation";
import { ListGroup } from "@/app/adapters/primary/react/ui/ListGroup";
import { ListRow } from "@/app/adapters/primary/react/ui/ListRow";
import { Pill } from "@/app/adapters/primary/react/ui/Pill";
import { SectionHeading } from "@/app/adapters/primary/react/ui/SectionHeading";
import type { Shot } from "@/app/core/shots/shots.gateway";
import { formatEquipmentName } from "@/contract/equipment";

import { useBagAndSetup } from "../../viewModels/useBagAndSetup";

/** The shot's bag, and its equipment as it was when the shot was pulled. */
export function ShotLinks({ shot }: { shot: Shot }) {
	const navigation = useStackNavigation();
	const { bag, equipment } = useBagAndSetup(shot);
	if (!bag) return null;
	return (
		<>
			<SectionHeading title="Pulled with" />
			<ListGroup>
				<ListRow
					icon="bag-outline"
					title={bag.name}
					maxSubtitleLineCount={2}
					subtitle={[bag.roaster, bag.origin, bag.process].filter(Boolean).join(" · ")}
					onPress={() => navigation.navigate("BagDetail", { bagId: bag.id }, { pop: true })}
				/>
				{equipment.map((item) => (
					<ListRow
						key={item.id}
						icon={KIND_PRESENTATION[item.kind].icon}
						title={formatEquipmentName(item)}
						subtitle={KIND_PRESENTATION[item.kind].label}
						trailing={item.retired_at !== null && <Pill label="Retired" />}
					/>
				))}
			</ListGroup>
		</>
	);
}
