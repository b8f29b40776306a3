/** @import { ApiResult, GuestRequest } from './api.js' */
import { createCall, fetchTable, updateCall } from './api.js';
import { getElement, GUEST_REQUESTS, renderPage } from './view.js';

const POLL_INTERVAL_MS = 3000;
const RENDER_INTERVAL_MS = 250;
const CONFLICT_CODES = ['already_called', 'not_open', 'table_changed'];

/** @type {import('./view.js').PageState} */
const state = {
  table: null,
  receivedAt: 0,
  pendingWrite: null,
  isUnknownCode: false,
  isOffline: false,
  hasCallFailed: false,
  isRepeatRefused: history.state?.isRepeatRefused ?? false,
};
let writeCount = 0;
let isRefreshing = false;

/** @returns {Promise<void>} */
async function refreshTable() {
  if (document.hidden || isRefreshing || state.pendingWrite || state.isUnknownCode) return;
  const initialWriteCount = writeCount;
  isRefreshing = true;
  const result = await fetchTable();
  isRefreshing = false;
  // A write that started meanwhile returns a newer table.
  if (writeCount === initialWriteCount) applyResult(result);
}

/** @returns {Promise<void>} */
async function retryLoad() {
  state.isOffline = false;
  renderPage(state);
  await refreshTable();
}

/** @returns {Promise<void>} */
async function callWaiter() {
  if (state.pendingWrite) return;
  startWrite('call');
  const result = await createCall();
  state.hasCallFailed = !result.table && !isConflict(result);
  setRepeatRefused(result.errorCode === 'already_called');
  await finishWrite(result);
}

/** @type {(request: GuestRequest) => Promise<void>} */
async function toggleRequest(request) {
  if (state.pendingWrite) return;
  startWrite(request);
  await finishWrite(await updateCall(state.table?.call?.request === request ? null : request));
}

/** @type {(write: 'call' | GuestRequest) => void} */
function startWrite(write) {
  writeCount += 1;
  state.pendingWrite = write;
  renderPage(state);
}

/** @type {(result: ApiResult) => Promise<void>} */
async function finishWrite(result) {
  const currentResult = isConflict(result) ? await fetchTable() : result;
  state.pendingWrite = null;
  applyResult(currentResult);
}

/** @type {(result: ApiResult) => boolean} */
function isConflict({ errorCode }) {
  return CONFLICT_CODES.some((code) => code === errorCode);
}

/** @type {(result: ApiResult) => void} */
function applyResult({ table, errorCode }) {
  state.isUnknownCode = errorCode === 'not_found';
  state.isOffline = !table && !state.isUnknownCode;
  if (table) {
    state.table = table;
    state.receivedAt = Date.now();
    const isInCooldown = table.remainingCooldownSeconds > 0;
    // A cooldown shows that the call arrived and only its response was lost.
    if (isInCooldown || !table.isOpen) state.hasCallFailed = false;
    if (!isInCooldown && state.isRepeatRefused) setRepeatRefused(false);
  }
  renderPage(state);
}

/** @type {(isRepeatRefused: boolean) => void} */
function setRepeatRefused(isRepeatRefused) {
  state.isRepeatRefused = isRepeatRefused;
  // The history entry survives a reload without a cookie or web storage.
  history.replaceState({ isRepeatRefused }, '');
}

getElement('action').addEventListener('click', () => (state.table ? callWaiter() : retryLoad()));
for (const request of GUEST_REQUESTS) {
  getElement(request).addEventListener('click', () => toggleRequest(request));
}
document.addEventListener('visibilitychange', refreshTable);
setInterval(refreshTable, POLL_INTERVAL_MS);
setInterval(() => renderPage(state), RENDER_INTERVAL_MS);
refreshTable();
