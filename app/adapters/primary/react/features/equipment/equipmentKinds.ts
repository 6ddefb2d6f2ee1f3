import type { IconName } from "@/app/adapters/primary/react/ui/Icon";
import type { EquipmentKind } from "@/contract/equipment";

export const KIND_PRESENTATION: Record<
	EquipmentKind,
	{ label: string; pluralLabel: string; icon: IconName }
> = {
	grinder: { label: "Grinder", pluralLabel: "Grinders", icon: "cog-outline" },
	basket: { label: "Basket", pluralLabel: "Baskets", icon: "disc-outline" },
	machine: { label: "Machine", pluralLabel: "Machines", icon: "speedometer-outline" },
	accessory: { label: "Accessory", pluralLabel: "Accessories", icon: "hammer-outline" },
};
