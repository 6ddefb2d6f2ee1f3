import { createQueryFn, queryApi } from "@/app/store/queryApi";
import { decodeWeightCurve, type WeightCurve } from "@/contract/weightCurve";

export const curveQueries = queryApi.injectEndpoints({
	endpoints: (build) => ({
		// Untagged, because an attachment's file never changes. Null for a missing or damaged file.
		readCurveFile: build.query<WeightCurve | null, string>({
			queryFn: createQueryFn(async ({ attachmentFiles }, { accountId }, fileName) => {
				const bytes = await attachmentFiles.readFile(accountId, fileName);
				return bytes && decodeWeightCurve(bytes);
			}),
		}),
	}),
});
