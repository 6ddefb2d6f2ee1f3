import { useToastAction } from "@/app/adapters/primary/react/hooks/useToastAction";
import {
	restoreRecord,
	type RetirableRecordKey,
	retireRecord,
} from "@/app/core/equipment/usecases/retireRecord";

export interface RetirementTarget {
	recordKey: RetirableRecordKey;
	recordName: string;
}

export function useRetirement({ recordKey, recordName }: RetirementTarget) {
	const runWithToast = useToastAction();
	return {
		retireRecord: () => runWithToast(retireRecord(recordKey), `${recordName} retired`),
		restoreRecord: () => runWithToast(restoreRecord(recordKey), `${recordName} restored`),
	};
}
