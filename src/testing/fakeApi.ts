import { AxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';

import { httpClient } from '@/api/client';

type Reply = { status?: number; body?: unknown } | 'offline' | 'timeout';
export type ApiRoutes = Record<
  string,
  Reply | ((request: InternalAxiosRequestConfig) => Reply | Promise<Reply>)
>;

/**
 * Answers requests from `routes`, keyed as 'GET /events'. Any other request fails as offline.
 * Returns the list of requests, which grows as they arrive.
 */
export function stubApi(routes: ApiRoutes) {
  const requests: InternalAxiosRequestConfig[] = [];
  httpClient.defaults.adapter = async (request) => {
    requests.push(request);
    const route = routes[`${request.method?.toUpperCase()} ${request.url}`] ?? 'offline';
    const reply = typeof route === 'function' ? await route(request) : route;
    if (typeof reply === 'string') {
      throw new AxiosError(reply, reply === 'timeout' ? 'ETIMEDOUT' : 'ERR_NETWORK', request);
    }
    const response = { status: reply.status ?? 200, data: reply.body } as AxiosResponse;
    if (response.status >= 400) {
      throw new AxiosError('Request failed', 'ERR_BAD_RESPONSE', request, undefined, response);
    }
    return response;
  };
  return requests;
}
