import type { ImportReport } from '@kerasma/shared';
import type { PickedFile } from '../device/DeviceServices';
import { DownloadError } from '../device/DownloadError';
import { selectIslandTime } from '../store/deviceStatus.slice';
import { editorSessionExpired } from '../store/session.slice';
import type { AppThunk } from '../store/store';
import { api } from './api';
import { createUploadBody } from './createUploadBody';
import type { ApiFailure } from './ApiFailure';

const IMPORT_PROCESSING_TIMEOUT_MS = 60_000;
const UNAUTHORIZED = 401;
const TOO_MANY_REQUESTS = 429;

export const EXPORT_FORMATS = ['xlsx', 'csv'] as const;
export type ExportFormat = (typeof EXPORT_FORMATS)[number];

interface ImportRequest {
  file: PickedFile;
  dryRun: boolean;
  onUploadProgress: (fraction: number) => void;
}

export const { useImportSpreadsheetMutation } = api.injectEndpoints({
  endpoints: build => ({
    importSpreadsheet: build.mutation<ImportReport, ImportRequest>({
      query({ file, dryRun, onUploadProgress }) {
        const body = createUploadBody(file);
        return {
          url: '/editor/restaurants/import',
          method: 'POST',
          params: { dryRun },
          body,
          onUploadProgress,
          processingTimeoutMs: IMPORT_PROCESSING_TIMEOUT_MS,
        };
      },
      invalidatesTags: (_report, _error, { dryRun }) => (dryRun ? [] : ['EditorRestaurants']),
    }),
  }),
});

/** Downloads the export and opens the share sheet. Rejects as `shareDownload` does. */
export function shareExport(format: ExportFormat): AppThunk<Promise<void>> {
  return async (dispatch, getState, { apiClient, deviceServices }) => {
    const { editorToken } = getState().session;
    try {
      await deviceServices.share.shareDownload({
        url: `${apiClient.baseUrl}/editor/restaurants/export?format=${format}`,
        headers: { Authorization: `Bearer ${editorToken}` },
        fileName: `kerasma-restaurants-${selectIslandTime(getState()).date}.${format}`,
      });
    } catch (error) {
      const isUnauthorized = error instanceof DownloadError && error.status === UNAUTHORIZED;
      if (!isUnauthorized) throw error;
      dispatch(editorSessionExpired(editorToken));
    }
  };
}

/** Returns undefined when `error` comes from the phone's storage or share sheet, not from the request. */
export function getExportFailure(error: unknown): ApiFailure | undefined {
  if (!(error instanceof DownloadError)) return undefined;
  if (error.reason === 'network') return { kind: 'offline' };
  if (error.status === TOO_MANY_REQUESTS) return { kind: 'refused', code: 'rateLimited' };
  return error.reason === 'status' ? { kind: 'server' } : undefined;
}
