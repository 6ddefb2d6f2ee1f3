import { equipmentQueries } from "@/app/core/equipment/equipment.queries";
import { PREFETCH_OPTIONS } from "@/app/store/queryApi";
import type { AppThunk } from "@/app/store/types";

/** `useDueTaskCount` keeps the tab's care statuses cached. */
export function prefetchEquipmentTab(): AppThunk {
	return (dispatch) => {
		void dispatch(equipmentQueries.endpoints.listEquipment.initiate(undefined, PREFETCH_OPTIONS));
		void dispatch(equipmentQueries.endpoints.listSetups.initiate(undefined, PREFETCH_OPTIONS));
	};
}
