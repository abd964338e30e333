import axios, { type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';
import { createApiClient } from './apiClient';

function createClientAnswering(status: number, data: unknown) {
  axios.defaults.adapter = async config => ({ status, data, config, headers: {} }) as AxiosResponse;
  return createApiClient('https://api.example');
}

it.each([
  ['a gateway error page', 502, '<html>', 'server'],
  ['a captive portal page', 200, '<html>', 'offline'],
  ['a captive portal refusal', 403, '<html>', 'offline'],
  ['a network sign-in demand', 511, '<html>', 'offline'],
  ['an API error', 429, { code: 'rateLimited' }, 'refused'],
])('classifies %s', async (_name, status, data, expectedKind) => {
  const { error } = await createClientAnswering(status, data).send({ url: '/catalog' });

  expect(error?.kind).toBe(expectedKind);
});

it('times an upload out 10 seconds after its last progress', async () => {
  jest.useFakeTimers();
  let request: InternalAxiosRequestConfig | undefined;
  axios.defaults.adapter = config => {
    request = config;
    return new Promise((_resolve, reject) => config.signal?.addEventListener?.('abort', reject));
  };
  const result = createApiClient('https://api.example').send({
    url: '/upload',
    method: 'POST',
    body: new FormData(),
  });

  await jest.advanceTimersByTimeAsync(9000);
  request?.onUploadProgress?.({ loaded: 1, bytes: 1, lengthComputable: true, progress: 0.5 });
  await jest.advanceTimersByTimeAsync(9000);
  expect(request?.signal?.aborted).toBe(false);
  await jest.advanceTimersByTimeAsync(1000);

  expect(await result).toEqual({ error: { kind: 'timeout' } });
});
