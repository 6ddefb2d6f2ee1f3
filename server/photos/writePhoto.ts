import { createHash } from "node:crypto";

import { type PhotoState, photoStateSchema, type PhotoUploadResponse } from "@/contract/api/photos";
import { computeEditTimestamp, isClockAhead } from "@/contract/versions";
import type { Dependencies } from "@/server/dependencies";
import { ApiError } from "@/server/http/apiError";
import { getLiveShot } from "@/server/sync/liveShot";
import { writeTeam } from "@/server/sync/writeTeam";
import type { MembershipKey } from "@/server/teams/membership";

import { type EncodedPhoto, encodePhoto } from "./encodePhoto";

interface PhotoWrite {
	caller: MembershipKey;
	shotId: string;
	/** The photo's own timestamp. Without it, the write is later than the stored one. */
	at?: string;
}

function writePhoto(
	dependencies: Dependencies,
	{ caller, shotId, at }: PhotoWrite,
	photo: (EncodedPhoto & { path: string }) | null,
): Promise<PhotoState> {
	return writeTeam(dependencies, caller, async (writer) => {
		const { transaction, teamId, now } = writer;
		const shot = await getLiveShot(transaction, teamId, shotId);
		if (at && isClockAhead(at, now.getTime())) {
			throw new ApiError("clock_ahead", "This phone’s clock is ahead.");
		}

		let state = photoStateSchema.parse(shot.fields);
		const updatedAt = at ?? computeEditTimestamp(now.getTime(), state.photo_updated_at);
		if (state.photo_updated_at === null || updatedAt > state.photo_updated_at) {
			state = { photo_path: photo?.path ?? null, photo_updated_at: updatedAt };
			await transaction
				.deleteFrom("photos")
				.where("team_id", "=", teamId)
				.where("shot_id", "=", shotId)
				.execute();
			if (photo) {
				const { image, thumbnail } = photo;
				await transaction
					.insertInto("photos")
					.values({ team_id: teamId, shot_id: shotId, image, thumbnail })
					.execute();
			}
		}
		// Also when the write lost: its sender learns the outcome from the next pull, under a checkpoint.
		await writer.putRecords([{ ...shot, fields: { ...shot.fields, ...state } }]);
		return state;
	});
}

export async function storePhoto(
	dependencies: Dependencies,
	write: PhotoWrite,
	upload: Buffer,
): Promise<PhotoUploadResponse> {
	// Refuses an unknown shot before the cost of decoding.
	await getLiveShot(dependencies.database, write.caller.teamId, write.shotId);
	const contentHash = createHash("sha256").update(upload).digest("hex").slice(0, 32);
	const path = `/photos/${write.shotId}?v=${contentHash}`;
	const state = await writePhoto(dependencies, write, { ...(await encodePhoto(upload)), path });
	return { ...state, upload_path: path };
}

export async function removePhoto(dependencies: Dependencies, write: PhotoWrite): Promise<void> {
	await writePhoto(dependencies, write, null);
}
