import { type Endpoint, fillPath, type RequestOf, type ResponseOf } from '@fcl/core/protocol/endpoint';
import { refusalSchema } from '@fcl/core/protocol/fields';
import { type AxiosError, create } from 'axios';
import { setReachable } from '../stores/connection';
import { endSession, useSession } from '../stores/session';
import { ApiError } from './ApiError';
import { serverUrl } from './serverUrl';

const PATIENCE_MS = 15_000;
const SLOW = { code: 'slow', message: 'The server is taking too long. Please try again.' };
const OFFLINE = {
  code: 'offline',
  message: 'The server cannot be reached. Check your connection and try again.',
};

const http = create({ timeout: PATIENCE_MS, transitional: { clarifyTimeoutError: true } });

http.interceptors.request.use((request) => {
  const { token } = useSession.getState();
  request.baseURL = serverUrl();
  if (token) request.headers.Authorization = `Bearer ${token}`;
  return request;
});

http.interceptors.response.use(
  (response) => {
    setReachable('api', true);
    return response;
  },
  (failure: AxiosError) => {
    const error = toApiError(failure);
    setReachable('api', error.kind === 'refused' || error.kind === 'failed');
    if (failure.response?.status === 401) endSession();
    throw error;
  },
);

function toApiError({ code, response }: AxiosError): ApiError {
  if (code === 'ETIMEDOUT') return new ApiError('slow', SLOW);
  // An answer in any other shape came from a proxy in front of a server that is down.
  const refusal = refusalSchema.safeParse(response?.data).data;
  if (!response || !refusal) return new ApiError('offline', OFFLINE);
  return new ApiError(response.status < 500 ? 'refused' : 'failed', refusal);
}

export async function call<E extends Endpoint>(endpoint: E, request: RequestOf<E>): Promise<ResponseOf<E>> {
  const { params, query, body } = request as Record<string, Record<string, unknown> | undefined>;
  const url = fillPath(endpoint.path, params);
  const { data } = await http.request<ResponseOf<E>>({
    method: endpoint.method,
    url,
    params: query,
    data: body,
  });
  return data;
}
