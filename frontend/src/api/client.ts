import createClient, { type Client } from 'openapi-fetch';
import type { Network } from '../adapters/network';
import { ApiError, NetworkError } from './errors';
import type { paths } from './schema';
import type { Schemas } from './types';

export const REQUEST_TIMEOUT_MS = 15_000;

export type ApiClient = Client<paths>;

interface ApiClientOptions {
  network: Network;
  getToken(): string | null;
  onResponse(response: Response): void;
  onNetworkFailure(): void;
  onTokenRefused(): void;
}

interface ApiResult<Data> {
  data?: Data;
  error?: unknown;
  response: Response;
}

export function createApiClient(options: ApiClientOptions): ApiClient {
  async function sendRequest(request: Request): Promise<Response> {
    const token = options.getToken();
    if (token) request.headers.set('Authorization', `Bearer ${token}`);

    const response = await fetchWithTimeout(options.network, request).catch((cause: unknown) => {
      options.onNetworkFailure();
      throw new NetworkError(`${request.method} ${request.url} got no response`, { cause });
    });
    options.onResponse(response);
    // A late response to an earlier session must not end the current one.
    if (response.status === 401 && token && token === options.getToken()) options.onTokenRefused();
    return response;
  }

  return createClient<paths>({ baseUrl: options.network.apiUrl, fetch: sendRequest });
}

/** Returns the body of a successful response, or throws ApiError or NetworkError. */
export async function unwrapResponse<Data>(
  request: ApiResult<Data> | Promise<ApiResult<Data>>,
): Promise<Data> {
  const { data, error, response } = await request;
  if (data !== undefined) return data;
  if (isErrorResponse(error)) throw new ApiError(response.status, error);
  // A proxy or a captive portal responded instead of the server.
  throw new NetworkError(`status ${response.status} has no API error body`);
}

function isErrorResponse(body: unknown): body is Schemas['ErrorResponse'] {
  return typeof body === 'object' && body !== null && 'code' in body;
}

async function fetchWithTimeout(network: Network, request: Request): Promise<Response> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  try {
    const response = await network.fetch(request, { signal: controller.signal });
    // Reads the body here, so that the timeout also covers a connection that stalls in it.
    const body = await response.text();
    // On Android, text() resolves with a partial body after an abort or a lost connection.
    if (controller.signal.aborted) throw new Error(`no complete body in ${REQUEST_TIMEOUT_MS} ms`);
    if (body && response.headers.get('Content-Type') === 'application/json') JSON.parse(body);
    return new Response(body || null, { status: response.status, headers: response.headers });
  } finally {
    clearTimeout(timer);
  }
}
