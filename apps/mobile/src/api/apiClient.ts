import type { ApiErrorBody } from '@kerasma/shared';
import axios, { type AxiosResponse } from 'axios';
import type { ApiFailure } from './ApiFailure';

const REQUEST_TIMEOUT_MS = 10_000;
const NO_CONTENT = 204;
const NETWORK_AUTHENTICATION_REQUIRED = 511;

export interface ApiRequest {
  url: string;
  method?: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  params?: Record<string, unknown>;
  body?: unknown;
  headers?: Record<string, string>;
  /** Receives the uploaded fraction of `body`, from 0 to 1. */
  onUploadProgress?: (fraction: number) => void;
  /** Replaces the timeout once `body` is uploaded, for a request that the server takes long to process. */
  processingTimeoutMs?: number;
}

type ApiResult<T> = { data: T; error?: undefined } | { data?: undefined; error: ApiFailure };

export interface ApiClient {
  baseUrl: string;
  send<T>(request: ApiRequest): Promise<ApiResult<T>>;
}

export function createApiClient(baseUrl: string): ApiClient {
  const http = axios.create({ baseURL: baseUrl, paramsSerializer: { indexes: null }, validateStatus: null });

  async function send<T>({
    body,
    onUploadProgress,
    processingTimeoutMs = REQUEST_TIMEOUT_MS,
    ...request
  }: ApiRequest): Promise<ApiResult<T>> {
    // axios's own timeout covers the whole request. This one restarts on upload progress.
    const timeout = new AbortController();
    let timer = setTimeout(() => timeout.abort(), REQUEST_TIMEOUT_MS);

    function reportProgress({ progress = 0 }: { progress?: number }): void {
      clearTimeout(timer);
      timer = setTimeout(() => timeout.abort(), progress < 1 ? REQUEST_TIMEOUT_MS : processingTimeoutMs);
      onUploadProgress?.(progress);
    }

    try {
      const response = await http.request({
        ...request,
        data: body,
        headers: { ...request.headers, 'Content-Type': getContentType(body) },
        signal: timeout.signal,
        onUploadProgress: body instanceof FormData ? reportProgress : undefined,
      });
      return toApiResult<T>(response);
    } catch {
      return { error: { kind: timeout.signal.aborted ? 'timeout' : 'offline' } };
    } finally {
      clearTimeout(timer);
    }
  }

  return { baseUrl, send };
}

/** On React Native, axios would label a FormData as URL-encoded. `false` omits the header. */
function getContentType(body: unknown): string | false {
  if (body === undefined) return false;
  return body instanceof FormData ? 'multipart/form-data' : 'application/json';
}

function toApiResult<T>({ status, data }: AxiosResponse<unknown>): ApiResult<T> {
  if (status === NO_CONTENT) return { data: null as T };
  if (status >= 500 && status !== NETWORK_AUTHENTICATION_REQUIRED) return { error: { kind: 'server' } };
  // The API always sends JSON, so any other body comes from a captive portal such as a hotel's Wi-Fi page.
  if (typeof data !== 'object' || data === null) return { error: { kind: 'offline' } };
  if (status < 300) return { data: data as T };
  if (!('code' in data)) return { error: { kind: 'offline' } };

  const { code, fieldErrors } = data as ApiErrorBody;
  return { error: { kind: 'refused', code, fieldErrors } };
}
