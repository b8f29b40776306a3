/** @import { Schemas } from '../../../frontend/src/api/types' */

/** @typedef {Schemas['PublicTableResponse']} PublicTable */
/** @typedef {Schemas['GuestRequest']} GuestRequest */
/** @typedef {{ table?: PublicTable, errorCode?: Schemas['ErrorCode'] }} ApiResult */

const REQUEST_TIMEOUT_MS = 15_000;

const token = location.pathname.split('/').pop();

/** @returns {Promise<ApiResult>} */
export function fetchTable() {
  return sendRequest('GET', `tables/${token}`);
}

/** @returns {Promise<ApiResult>} */
export function createCall() {
  return sendRequest('POST', 'call', { token });
}

/** @type {(request: GuestRequest | null) => Promise<ApiResult>} */
export function updateCall(request) {
  return sendRequest('PATCH', 'call', { token, request });
}

/** @type {(method: string, path: string, body?: object) => Promise<ApiResult>} */
async function sendRequest(method, path, body) {
  const controller = new AbortController();
  setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  try {
    const response = await fetch(`../public/${path}`, {
      method,
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify(body),
      signal: controller.signal,
    });
    const json = await response.json();
    return response.ok ? { table: json } : { errorCode: json.code };
  } catch {
    // A network failure, the timeout, or the HTML of a proxy or a captive portal.
    return { errorCode: 'unavailable' };
  }
}
