import { KIND_PRESENTATION } from "@/app/adapters/primary/react/features/equipment/equipmentKinds";
import { useOpenScreen } from "@/app/adapters/primary/react/hooks/useOpenScreen";
import { ListGroup } from "@/app/adapters/primary/react/ui/ListGroup";
import { ListRow } from "@/app/adapters/primary/react/ui/ListRow";
import { Pill } from "@/app/adapters/primary/react/ui/Pill";
import { SectionHeading } from "@/app/adapters/primary/react/ui/SectionHeading";
import type { Shot } from "@/app/core/shots/shots.gateway";
import { formatEquipmentName } from "@/contract/equipment";

import { useBagAndSetup } from "../../viewModels/useBagAndSetup";

/** The shot's bag, and its equipment as it was when the shot was pulled. */
export function ShotLinks({ shot }: { shot: Shot }) {
	const { openBag } = useOpenScreen();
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
					onPress={() => openBag(bag.id)}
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
