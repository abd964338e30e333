import type { FastifyInstance, InjectOptions, LightMyRequestResponse } from 'fastify';
import { buildDeviceHeaders, createEditorHeaders } from './fixtures';

type SendRequest = (url: string, payload?: InjectOptions['payload']) => Promise<LightMyRequestResponse>;

/** Sends requests with the same headers. */
export interface TestClient extends Record<'get' | 'post' | 'put' | 'patch' | 'delete', SendRequest> {
  headers: Record<string, string>;
}

export function createClient(app: FastifyInstance, headers: Record<string, string> = {}): TestClient {
  function createSender(method: InjectOptions['method']): SendRequest {
    return (url, payload) => app.inject({ method, url, headers, payload });
  }
  return {
    headers,
    get: createSender('GET'),
    post: createSender('POST'),
    put: createSender('PUT'),
    patch: createSender('PATCH'),
    delete: createSender('DELETE'),
  };
}

/** A client with a new device id. */
export function createDinerClient(app: FastifyInstance): TestClient {
  return createClient(app, buildDeviceHeaders());
}

/** A client that is signed in as a new editor. */
export async function createEditorClient(app: FastifyInstance): Promise<TestClient> {
  return createClient(app, await createEditorHeaders(app));
}

export function sendConcurrently<Response>(
  count: number,
  send: (index: number) => Promise<Response>,
): Promise<Response[]> {
  return Promise.all(Array.from({ length: count }, (_, index) => send(index)));
}

export function listSortedStatusCodes(responses: LightMyRequestResponse[]): number[] {
  return responses.map(response => response.statusCode).sort();
}

/** The status and error code of a response, as `'404 notFound'`. */
export function getFailure(response: LightMyRequestResponse): string {
  return `${response.statusCode} ${response.json().code}`;
}
