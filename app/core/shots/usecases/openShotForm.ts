import { selectJournalScope } from "@/app/core/account/account.selector";
import { readTemperatureUnit } from "@/app/core/preferences/temperatureUnit";
import type { AppThunk } from "@/app/store/types";
import type { Recipe } from "@/contract/shot";
import type { TemperatureUnit } from "@/contract/temperature";

import { readShotDrafts } from "../readShotDrafts";
import { readShotDraft, type ShotDraft } from "../shotDraft";
import { BLANK_SHOT_VALUES, buildShotEditValues, type ShotFormValues } from "../shotFormValues";
import { deleteDraftPhoto, recoverDraftPhoto } from "@/app/core/photos/usecases/draftPhoto";
import { loadBagChanges, loadRecipeChanges } from "./prefillShotForm";
import { storeShotDraft } from "./storeShotDraft";

export interface ShotFormRequest {
	/** The shot to edit. Without it, the form creates a shot. */
	shotId?: string;
	/** Resumes the draft of this new shot. */
	draftShotId?: string;
	/** Starts a new shot even if one was interrupted a moment ago. */
	ignoresDrafts?: boolean;
	bagId?: string;
	/** Replaces the default bag, unless it is completed. Unlike `bagId`, it lets an interrupted shot resume. */
	preferredBagId?: string;
	/** Replaces the pre-fill from the bag's latest shot. */
	recipe?: Recipe;
	/** Names the origin of `recipe` in the form's heading, such as "from your best shot". */
	recipeSource?: string;
	/** Replaces the drink that is remembered with the bag. An empty string means no drink. */
	drink?: string;
}

/** For this long, "New shot" takes an interrupted shot to be the one that is still being pulled. */
const AUTO_RESUME_TIMEOUT_MS = 15 * 60_000;

export interface OpenedShotForm {
	draft: ShotDraft;
	isRestored: boolean;
	/** An unfinished shot that the form offers to resume instead. */
	offeredDraft?: ShotDraft;
}

function findStoredDraft(request: ShotFormRequest): AppThunk<Promise<ShotDraft | null>> {
	return async (_dispatch, getState, gateways) => {
		if (request.ignoresDrafts) return null;
		const scope = selectJournalScope(getState());
		const shotId = request.shotId ?? request.draftShotId;
		if (shotId) return readShotDraft(gateways, scope, shotId);
		// The user asked for a particular shot. Any other draft stays stored.
		if (request.bagId || request.recipe) return null;
		return (await readShotDrafts(gateways, scope)).find((draft) => draft.isNewShot) ?? null;
	};
}

function isShotInProgress({ values, updatedAt }: ShotDraft): AppThunk<Promise<boolean>> {
	return async (_dispatch, getState, { bags, clock }) => {
		const ageMs = clock.getTime() - Date.parse(values.pulled_at ?? values.interruptedAt ?? updatedAt);
		if (ageMs > AUTO_RESUME_TIMEOUT_MS) return false;
		const bag = values.bag_id ? await bags.findBag(selectJournalScope(getState()), values.bag_id) : null;
		return bag?.status !== "completed";
	};
}

function restoreDraft(storedDraft: ShotDraft): AppThunk<Promise<ShotDraft>> {
	return async (dispatch, _getState, { clock }) => {
		const values = { ...storedDraft.values, isPickingPhoto: false };
		if (storedDraft.isNewShot) values.interruptedAt ??= storedDraft.updatedAt;
		const draft = { ...storedDraft, values };
		if (!storedDraft.values.isPickingPhoto) return draft;

		const recoveredFileName = await dispatch(recoverDraftPhoto());
		if (recoveredFileName === null) return draft;
		const draftWithPhoto = { ...draft, values: { ...values, draftPhotoFileName: recoveredFileName } };
		await dispatch(storeShotDraft(draftWithPhoto));
		await dispatch(deleteDraftPhoto(values.draftPhotoFileName));
		return draftWithPhoto;
	};
}

/** Resolves to null when the requested bag is completed or deleted, so that the user chooses another. */
function findInitialBagId({
	bagId,
	preferredBagId,
	recipe,
}: ShotFormRequest): AppThunk<Promise<string | null>> {
	return async (_dispatch, getState, { shots, bags }) => {
		const scope = selectJournalScope(getState());
		const namedBagId = bagId ?? preferredBagId;
		const bag = namedBagId ? await bags.findBag(scope, namedBagId) : null;
		if (bag && bag.status !== "completed") return bag.id;
		if (bagId || recipe) return null;
		const [defaultBag] = await shots.listAvailableBags(scope, 1);
		return defaultBag?.id ?? null;
	};
}

function loadNewShotValues(
	{ recipe, recipeSource, drink }: ShotFormRequest,
	bagId: string | null,
	temperatureUnit: TemperatureUnit,
): AppThunk<Promise<ShotFormValues>> {
	return async (dispatch) => {
		const values = {
			...BLANK_SHOT_VALUES,
			bag_id: bagId,
			drink: drink ?? "",
			isDrinkChosen: drink !== undefined,
		};
		const formState = { values, temperatureUnit };
		if (recipe)
			return { ...values, ...(await dispatch(loadRecipeChanges(recipe, recipeSource ?? null, formState))) };
		return bagId ? { ...values, ...(await dispatch(loadBagChanges(bagId, formState))) } : values;
	};
}

/** Resolves to null when the shot to edit no longer exists. */
export function openShotForm(request: ShotFormRequest): AppThunk<Promise<OpenedShotForm | null>> {
	return async (dispatch, getState, { keyValues, ids, clock, shots }) => {
		const scope = selectJournalScope(getState());
		const [storedDraft, temperatureUnit, bagId] = await Promise.all([
			dispatch(findStoredDraft(request)),
			readTemperatureUnit(keyValues, scope.accountId),
			request.shotId ? null : dispatch(findInitialBagId(request)),
		]);
		const isDraftRequested = Boolean(request.shotId ?? request.draftShotId);
		if (storedDraft && (isDraftRequested || (await dispatch(isShotInProgress(storedDraft))))) {
			return { draft: await dispatch(restoreDraft(storedDraft)), isRestored: true };
		}

		const shot = request.shotId ? await shots.findShot(scope, request.shotId) : null;
		if (request.shotId && !shot) return null;
		const values = shot
			? buildShotEditValues(shot, temperatureUnit)
			: await dispatch(loadNewShotValues(request, bagId, temperatureUnit));
		const draft = {
			shotId: request.shotId ?? ids.createId(),
			isNewShot: !request.shotId,
			temperatureUnit,
			originalFields: { ...shot },
			initialValues: values,
			values,
			brewSession: null,
			updatedAt: new Date(clock.getTime()).toISOString(),
		};
		return { draft, isRestored: false, offeredDraft: storedDraft ?? undefined };
	};
}
