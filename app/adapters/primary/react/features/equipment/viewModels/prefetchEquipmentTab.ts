import { getCalendarDate } from "@/app/adapters/primary/react/format/dates";
import { careQueries } from "@/app/core/care/care.queries";
import { equipmentQueries } from "@/app/core/equipment/equipment.queries";
import type { AppThunk } from "@/app/store/types";

export function prefetchEquipmentTab(): AppThunk {
	return (dispatch, _getState, { clock }) => {
		const today = getCalendarDate(clock.getTime());
		void dispatch(equipmentQueries.endpoints.listEquipment.initiate(undefined, { subscribe: false }));
		void dispatch(equipmentQueries.endpoints.listSetups.initiate(undefined, { subscribe: false }));
		void dispatch(careQueries.endpoints.listCareStatuses.initiate({ today }, { subscribe: false }));
	};
}
