import type { EditorRestaurant, RestaurantContent } from '@kerasma/shared';
import { dequal } from 'dequal';
import { v4 as createUuid } from 'uuid';
import { hasErrorCode } from '../../api/ApiFailure';
import { restaurantFormApi } from '../../api/restaurantForm.api';
import { syncCatalog } from '../catalog/syncCatalog';
import {
  editorDraftOpened,
  editorDraftRemoved,
  editorDraftUpdated,
  selectEditorDraft,
  selectUnsavedDrafts,
  type EditorDraft,
  type SavedVersion,
} from '../editorDrafts.slice';
import type { AppThunk, RootState } from '../store';
import { findRemoteChanges, type RemoteChange } from './findRemoteChanges';
import { EMPTY_FORM_VALUES, toFormValues } from './formValues';

// Each thunk rejects with the ApiFailure of its request.

const { endpoints } = restaurantFormApi;
const UNTRACKED = { track: false };
/** The answers to a save that mean that the server's version is not the draft's `savedVersion`. */
const OUTDATED_VERSION_CODES = ['staleRowVersion', 'conflict', 'notFound'] as const;

export interface OpenedDraft {
  draft: EditorDraft;
  isRestored: boolean;
}

export interface EditConflict {
  draft: EditorDraft;
  remoteVersion: SavedVersion;
  changes: RemoteChange[];
}

function toSavedVersion(restaurant: EditorRestaurant): SavedVersion {
  return { status: restaurant.status, rowVersion: restaurant.rowVersion, values: toFormValues(restaurant) };
}

function getDraft(state: RootState, restaurantId: string): EditorDraft {
  const draft = selectEditorDraft(state, restaurantId);
  if (!draft) throw new Error(`No draft is open for restaurantId ${restaurantId}`);
  return draft;
}

function ignoreNotFound(error: unknown): undefined {
  if (!hasErrorCode(error, 'notFound')) throw error;
}

function fetchSavedVersion(restaurantId: string): AppThunk<Promise<SavedVersion>> {
  return async dispatch => {
    const options = { subscribe: false, forceRefetch: true };
    return toSavedVersion(
      await dispatch(endpoints.getEditorRestaurant.initiate(restaurantId, options)).unwrap(),
    );
  };
}

/** Restores unsaved work without a request. Without `restaurantId`, opens a new restaurant. */
export function openDraft(
  restaurantId: string | undefined,
  dinerNote?: string,
): AppThunk<Promise<OpenedDraft>> {
  return async (dispatch, getState) => {
    const storedDraft = selectUnsavedDrafts(getState()).find(draft =>
      restaurantId ? draft.restaurantId === restaurantId : !draft.savedVersion,
    );
    if (storedDraft) {
      const draft = { ...storedDraft, dinerNote: dinerNote ?? storedDraft.dinerNote };
      dispatch(editorDraftOpened(draft));
      return { draft, isRestored: true };
    }

    const savedVersion = restaurantId ? await dispatch(fetchSavedVersion(restaurantId)) : undefined;
    const draft = {
      restaurantId: restaurantId ?? createUuid(),
      values: savedVersion?.values ?? EMPTY_FORM_VALUES,
      savedVersion,
      dinerNote,
    };
    dispatch(editorDraftOpened(draft));
    return { draft, isRestored: false };
  };
}

/** Records `savedVersion` as the version that the draft's values start from. */
export function rebaseDraft(restaurantId: string, savedVersion: SavedVersion | undefined): AppThunk {
  return dispatch => {
    dispatch(editorDraftUpdated({ restaurantId, savedVersion, unconfirmedValues: undefined }));
  };
}

/** Rebases the draft on the server's version, unless another editor changed a field. */
function reconcileDraft(restaurantId: string): AppThunk<Promise<EditConflict | undefined>> {
  return async (dispatch, getState) => {
    // Without a version on the server, the next save creates the restaurant, also after a deletion.
    const remoteVersion = await dispatch(fetchSavedVersion(restaurantId)).catch(ignoreNotFound);
    const draft = getDraft(getState(), restaurantId);
    const changes = remoteVersion ? findRemoteChanges(draft, remoteVersion.values) : [];
    if (remoteVersion && changes.length > 0) return { draft, remoteVersion, changes };

    dispatch(rebaseDraft(restaurantId, remoteVersion));
    return undefined;
  };
}

function sendContent(restaurantId: string, content: RestaurantContent): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const { savedVersion, values: sentValues } = getDraft(getState(), restaurantId);
    const body = { ...content, id: restaurantId };
    dispatch(editorDraftUpdated({ restaurantId, unconfirmedValues: toFormValues(content) }));

    const request = savedVersion
      ? dispatch(
          endpoints.updateRestaurant.initiate({ ...body, rowVersion: savedVersion.rowVersion }, UNTRACKED),
        )
      : dispatch(endpoints.createRestaurant.initiate(body, UNTRACKED));
    const storedVersion = toSavedVersion(await request.unwrap());

    // If the form closed during the request, a typed `1200` would stay as an unsaved change to the stored `12:00`.
    if (dequal(selectEditorDraft(getState(), restaurantId)?.values, sentValues)) {
      dispatch(editorDraftUpdated({ restaurantId, values: storedVersion.values }));
    }
    dispatch(rebaseDraft(restaurantId, storedVersion));
    if (storedVersion.status === 'published') void dispatch(syncCatalog());
  };
}

/** Resolves to the other editor's changes, without saving, when there are any. */
export function saveDraft(
  restaurantId: string,
  content: RestaurantContent,
): AppThunk<Promise<EditConflict | undefined>> {
  return async (dispatch, getState) => {
    if (!getDraft(getState(), restaurantId).unconfirmedValues) {
      try {
        await dispatch(sendContent(restaurantId, content));
        return undefined;
      } catch (error) {
        if (!OUTDATED_VERSION_CODES.some(code => hasErrorCode(error, code))) throw error;
      }
    }
    const conflict = await dispatch(reconcileDraft(restaurantId));
    if (!conflict) await dispatch(sendContent(restaurantId, content));
    return conflict;
  };
}

export function changeStatus(
  restaurantId: string,
  status: 'published' | 'unpublished',
): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const endpoint = status === 'published' ? endpoints.publishRestaurant : endpoints.unpublishRestaurant;
    const remoteVersion = toSavedVersion(await dispatch(endpoint.initiate(restaurantId, UNTRACKED)).unwrap());
    void dispatch(syncCatalog());

    // After another editor's save the stale rowVersion stays, so that the next save shows their changes.
    const { savedVersion = remoteVersion } = getDraft(getState(), restaurantId);
    const { rowVersion } = dequal(savedVersion.values, remoteVersion.values) ? remoteVersion : savedVersion;
    dispatch(editorDraftUpdated({ restaurantId, savedVersion: { ...savedVersion, status, rowVersion } }));
  };
}

export function deleteRestaurant(restaurantId: string): AppThunk<Promise<void>> {
  return async dispatch => {
    await dispatch(endpoints.deleteRestaurant.initiate(restaurantId, UNTRACKED))
      .unwrap()
      .catch(ignoreNotFound);
    dispatch(editorDraftRemoved(restaurantId));
  };
}
