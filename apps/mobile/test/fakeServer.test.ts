import { buildRestaurant } from '@kerasma/shared/test';
import axios from 'axios';
import { v4 as createUuid } from 'uuid';
import { createFakeServer } from './fakeServer';

const VOTE_ROUTE = 'PUT /restaurants/:id/vote';

function createVotingClient() {
  jest.useFakeTimers();
  const restaurant = buildRestaurant();
  const server = createFakeServer({ restaurants: [restaurant] });
  const client = axios.create({
    adapter: server.adapter,
    baseURL: 'https://api.guide.example',
    headers: { 'X-Device-Id': createUuid() },
  });
  return {
    server,
    sendLike: (signal?: AbortSignal) =>
      client.put(`/restaurants/${restaurant.id}/vote`, { value: 'like' }, { signal }),
    getLikeCount: () => server.getRestaurant(restaurant.id).likeCount,
  };
}

describe('fake server faults', () => {
  it('applies a delayed request when the delay ends', async () => {
    const { server, sendLike, getLikeCount } = createVotingClient();
    server.setFault(VOTE_ROUTE, { delayMs: 500 });

    void sendLike();
    await jest.advanceTimersByTimeAsync(499);
    expect(getLikeCount()).toBe(0);
    await jest.advanceTimersByTimeAsync(1);
    expect(getLikeCount()).toBe(1);
  });

  it('rejects a hanging request when its signal aborts', async () => {
    const { server, sendLike } = createVotingClient();
    const controller = new AbortController();
    server.setFault('*', { delayMs: Infinity });

    const response = sendLike(controller.signal);
    await jest.advanceTimersByTimeAsync(60_000);
    controller.abort();

    await expect(response).rejects.toMatchObject({ code: 'ERR_CANCELED' });
  });

  it('responds with the status of an error code', async () => {
    const { server, sendLike } = createVotingClient();
    server.setFault(VOTE_ROUTE, { failure: 'rateLimited' });

    await expect(sendLike()).rejects.toMatchObject({
      response: { status: 429, data: { code: 'rateLimited' } },
    });
  });

  it('applies a queued fault to one request', async () => {
    const { server, sendLike } = createVotingClient();
    server.setFaultOnce(VOTE_ROUTE, { failure: 'network' });

    await expect(sendLike()).rejects.toMatchObject({ code: 'ERR_NETWORK' });
    await expect(sendLike()).resolves.toMatchObject({ data: { likeCount: 1 } });
  });

  it('applies a request whose response is lost', async () => {
    const { server, sendLike, getLikeCount } = createVotingClient();
    server.setFault(VOTE_ROUTE, { failure: 'lostResponse' });

    await expect(sendLike()).rejects.toMatchObject({ code: 'ERR_NETWORK' });
    expect(getLikeCount()).toBe(1);
  });

  it('responds with 200 and HTML behind a captive portal', async () => {
    const { server, sendLike } = createVotingClient();
    server.setFault('*', { failure: 'captivePortal' });

    await expect(sendLike()).resolves.toMatchObject({ status: 200, data: expect.stringContaining('<h1>') });
  });
});
