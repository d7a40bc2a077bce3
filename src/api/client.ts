import { type AxiosRequestConfig, create as createAxios, isAxiosError } from 'axios';
import * as v from 'valibot';

export type ApiErrorKind =
  'offline' | 'timeout' | 'notFound' | 'rateLimited' | 'server' | 'malformed';

export class ApiError extends Error {
  constructor(
    readonly kind: ApiErrorKind,
    message: string,
  ) {
    super(message);
    this.name = 'ApiError';
  }
}

const DEFAULT_TIMEOUT_MS = 8000;

export const httpClient = createAxios({
  timeout: DEFAULT_TIMEOUT_MS,
  transitional: { clarifyTimeoutError: true },
});

export function setApiUrl(apiUrl: string): void {
  httpClient.defaults.baseURL = apiUrl;
}

export function getErrorKind(error: unknown): ApiErrorKind {
  return error instanceof ApiError ? error.kind : 'server';
}

function classifyFailure(error: unknown, elapsedMs: number): ApiErrorKind {
  if (!isAxiosError(error)) {
    return 'server';
  }
  if (!error.response) {
    // React Native on Android reports an expired `timeout` as a network error.
    const hasExpired = elapsedMs >= (error.config?.timeout ?? DEFAULT_TIMEOUT_MS);
    return error.code === 'ETIMEDOUT' || hasExpired ? 'timeout' : 'offline';
  }
  switch (error.response.status) {
    case 404:
      return 'notFound';
    case 429:
      return 'rateLimited';
    default:
      return 'server';
  }
}

/** Sends a request and validates the response body. Every failure rejects with an ApiError. */
export async function requestJson<Body>(
  schema: v.GenericSchema<unknown, Body>,
  config: AxiosRequestConfig,
): Promise<Body> {
  const startTime = performance.now();
  const response = await httpClient.request<unknown>(config).catch((error: unknown) => {
    const kind = classifyFailure(error, performance.now() - startTime);
    throw new ApiError(kind, `Request to ${config.url} failed: ${error}`);
  });
  const result = v.safeParse(schema, response.data, { abortEarly: true });
  if (!result.success) {
    const summary = v.summarize(result.issues);
    throw new ApiError('malformed', `Response from ${config.url} is malformed: ${summary}`);
  }
  return result.output;
}
