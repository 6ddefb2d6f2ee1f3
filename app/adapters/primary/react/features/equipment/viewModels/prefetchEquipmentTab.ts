import { equipmentQueries } from "@/app/core/equipment/equipment.queries";
import type { AppThunk } from "@/app/store/types";

/** `useDueTaskCount` keeps the tab's care statuses cached. */
export function prefetchEquipmentTab(): AppThunk {
	return (dispatch) => {
		void dispatch(equipmentQueries.endpoints.listEquipment.initiate(undefined, { subscribe: false }));
		void dispatch(equipmentQueries.endpoints.listSetups.initiate(undefined, { subscribe: false }));
	};
}
