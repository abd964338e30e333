import type { Credentials } from '@kerasma/shared';
import axios, { type AxiosInstance, type AxiosRequestConfig, type CreateAxiosDefaults } from 'axios';
import type { RouteName } from '../../apps/mobile/test/fakeServer/router';

export interface Exchange {
  route: RouteName;
  status: number;
  body: unknown;
}

interface RequestOptions extends Pick<AxiosRequestConfig, 'data' | 'params' | 'headers'> {
  /** The value of the route's path parameter. */
  id?: string;
}

/** Sends the requests of a scenario to one server, and records every response. */
export class ContractClient {
  readonly exchanges: Exchange[] = [];
  private readonly http: AxiosInstance;

  constructor(
    transport: CreateAxiosDefaults,
    readonly editorCredentials: Credentials,
  ) {
    this.http = axios.create({ ...transport, validateStatus: null, paramsSerializer: { indexes: null } });
  }

  async sendRequest<Body>(route: RouteName, { id = '', ...options }: RequestOptions = {}): Promise<Body> {
    const [method, url] = route.replace(/:\w+/, id).split(' ');
    // Without a body, axios in Node.js would still declare a form content type. A phone declares none.
    const headers = { ...(options.data === undefined && { 'Content-Type': false }), ...options.headers };
    const response = await this.http.request<Body>({ ...options, method, url, headers });
    this.exchanges.push({ route, status: response.status, body: response.data });
    return response.data;
  }
}

export type Scenario = (client: ContractClient) => Promise<void>;
