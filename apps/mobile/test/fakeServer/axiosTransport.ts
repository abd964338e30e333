import axios, { AxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';
import type { RouteResponse } from './http';
import { matchRoute, type FakeRequest } from './router';

/** A multipart body becomes `{ field: value }`, with the name of a file as its value. */
function parseBody(data: unknown): unknown {
  if (!(data instanceof FormData)) return typeof data === 'string' ? JSON.parse(data) : undefined;
  const fields = [...(data as unknown as Iterable<[string, string | File]>)];
  return Object.fromEntries(
    fields.map(([name, value]) => [name, typeof value === 'string' ? value : value.name]),
  );
}

export function parseRequest(config: InternalAxiosRequestConfig): FakeRequest {
  const url = new URL(axios.getUri(config));
  return {
    ...matchRoute(String(config.method).toUpperCase(), url.pathname),
    query: url.searchParams,
    body: parseBody(config.data),
    deviceId: config.headers.get('X-Device-Id')?.toString(),
    editorToken: config.headers.get('Authorization')?.toString().replace('Bearer ', ''),
  };
}

export function reportUploadProgress(config: InternalAxiosRequestConfig, progress: number): void {
  const total = 1000;
  const loaded = total * progress;
  config.onUploadProgress?.({ loaded, total, progress, bytes: loaded, lengthComputable: true, upload: true });
}

export function createNetworkError(config: InternalAxiosRequestConfig): AxiosError {
  return new AxiosError('Network Error', AxiosError.ERR_NETWORK, config, {});
}

/** Serializes the body as a real transport does, so that the client shares no object with the state. */
export function settleResponse(
  config: InternalAxiosRequestConfig,
  { status, body }: RouteResponse,
): AxiosResponse {
  const isHtml = typeof body === 'string';
  const response = {
    status,
    statusText: '',
    headers: body === undefined ? {} : { 'content-type': isHtml ? 'text/html' : 'application/json' },
    data: isHtml ? body : (JSON.stringify(body) ?? ''),
    config,
  };
  if (!config.validateStatus || config.validateStatus(status)) return response;
  const code = status < 500 ? AxiosError.ERR_BAD_REQUEST : AxiosError.ERR_BAD_RESPONSE;
  throw new AxiosError(`Request failed with status code ${status}`, code, config, {}, response);
}
