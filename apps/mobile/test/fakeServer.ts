import type { EditorRestaurant, Restaurant } from '@kerasma/shared';
import { CanceledError, type AxiosAdapter } from 'axios';
import {
  createNetworkError,
  parseRequest,
  reportUploadProgress,
  settleResponse,
} from './fakeServer/axiosTransport';
import { FaultRegistry, type Fault } from './fakeServer/faults';
import { HttpError, requireById } from './fakeServer/http';
import { handleRequest, type FakeRequest, type RouteName } from './fakeServer/router';
import {
  createEditorToken,
  createState,
  reviseRestaurant,
  type FakeServerFixtures,
} from './fakeServer/state';
import { waitForDelay } from './waitForDelay';

export type { FakeServerFixtures };
export type FakeServer = ReturnType<typeof createFakeServer>;

const CAPTIVE_PORTAL_PAGE = '<!doctype html><title>Hotel Wi-Fi</title><h1>Sign in to continue</h1>';

/** Creates an in-memory API behind an axios adapter. dev/contract compares it with the real API. */
export function createFakeServer(fixtures: FakeServerFixtures = {}) {
  const state = createState(fixtures);
  const faults = new FaultRegistry();
  const requests: FakeRequest[] = [];
  let isReachable = true;

  const adapter: AxiosAdapter = async config => {
    const request = parseRequest(config);
    requests.push(request);
    const { delayMs = 0, processingDelayMs, failure, fieldErrors } = faults.takeFault(request.route);

    reportUploadProgress(config, 0.5);
    await waitForDelay(delayMs, config.signal);
    if (config.signal?.aborted) throw new CanceledError();
    if (!isReachable || failure === 'network') throw createNetworkError(config);
    reportUploadProgress(config, 1);
    if (processingDelayMs) await waitForDelay(processingDelayMs, config.signal);
    if (config.signal?.aborted) throw new CanceledError();

    if (failure === 'captivePortal')
      return settleResponse(config, { status: 200, body: CAPTIVE_PORTAL_PAGE });
    if (failure && failure !== 'lostResponse') {
      return settleResponse(config, new HttpError(failure, fieldErrors).response);
    }
    const response = handleRequest(state, request);
    if (failure === 'lostResponse') throw createNetworkError(config);
    return settleResponse(config, response);
  };

  return {
    adapter,
    state,
    /** Every request that the client attempted, in order, including those that failed. */
    requests,
    editorCredentials: state.editorCredentials,

    getRequests: (route: RouteName) => requests.filter(request => request.route === route),
    setFault: (route: RouteName | '*', fault: Fault) => faults.setFault(route, fault),
    /** Applies `fault` to the next request only. Several calls form a queue. */
    setFaultOnce: (route: RouteName | '*', fault: Fault) => faults.queueFault(route, fault),
    clearFaults: () => faults.clearFaults(),
    setReachable(value: boolean) {
      isReachable = value;
    },

    createEditorToken: () => createEditorToken(state),
    revokeEditorTokens: () => state.editorTokens.clear(),

    getRestaurant: (id: string) => requireById(state.restaurants, id),
    addRestaurant(restaurant: Restaurant | EditorRestaurant) {
      state.restaurants.push({ rowVersion: 1, ...restaurant });
    },
    /** Edits a restaurant as another editor would: `updatedAt` and `rowVersion` advance. */
    updateRestaurant(id: string, changes: Partial<EditorRestaurant>) {
      reviseRestaurant(state, requireById(state.restaurants, id), changes);
    },
  };
}
