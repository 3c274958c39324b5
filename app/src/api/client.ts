import { endSession, useSession } from '@/stores/session';
import { type Endpoint, fillPath, type RequestOf, type ResponseOf } from '@fcl/core/protocol/endpoint';
import { refusalSchema } from '@fcl/core/protocol/fields';
import { SECOND } from '@fcl/core/time';
import { type AxiosError, create } from 'axios';
import { ApiError, UNREACHABLE } from './ApiError';
import { probeServer, reportServer } from './reachability';
import { withRetryKey } from './retryKeys';
import { serverUrl } from './serverUrl';

const PATIENCE_MS = 15 * SECOND;
const SLOW = { code: 'slow', message: 'The server is taking too long. Please try again.' };

const http = create({ timeout: PATIENCE_MS, transitional: { clarifyTimeoutError: true } });

function authorization(): string | undefined {
  const { token } = useSession.getState();
  return token ? `Bearer ${token}` : undefined;
}

http.interceptors.request.use((request) => {
  request.baseURL = serverUrl();
  request.headers.Authorization = authorization();
  return request;
});

http.interceptors.response.use(
  (response) => {
    reportServer(true);
    return response;
  },
  (failure: AxiosError) => {
    const error = toApiError(failure);
    if (error.kind === 'slow') void probeServer();
    else reportServer(error.kind !== 'offline');
    // A late answer to an earlier sign-in must not end this one.
    if (failure.status === 401 && failure.config?.headers.Authorization === authorization()) endSession();
    throw error;
  },
);

function toApiError({ code, response }: AxiosError): ApiError {
  if (code === 'ETIMEDOUT') return new ApiError('slow', SLOW);
  // An answer in any other shape came from a proxy in front of a server that is down.
  const refusal = refusalSchema.safeParse(response?.data).data;
  if (!response || !refusal) return new ApiError('offline', UNREACHABLE);
  const isPassing = response.status >= 500 || response.status === 429;
  return new ApiError(isPassing ? 'failed' : 'refused', refusal);
}

export async function call<E extends Endpoint>(endpoint: E, request: RequestOf<E>): Promise<ResponseOf<E>> {
  const { params, query, body } = request as Record<string, Record<string, unknown> | undefined>;
  const config = { method: endpoint.method, url: fillPath(endpoint.path, params), params: query, data: body };
  const send = (key?: string) =>
    http.request<ResponseOf<E>>({ ...config, headers: { 'Idempotency-Key': key } });
  const { data } = await (endpoint.method === 'GET' ? send() : withRetryKey(JSON.stringify(config), send));
  return data;
}
