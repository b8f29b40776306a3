/** @import { GuestRequest, PublicTable } from './api.js' */
import { direction, formatRelativeTime, language, messages } from './locale.js';

/**
 * @typedef {object} PageState
 * @property {PublicTable | null} table
 * @property {number} receivedAt The time at which `table` arrived.
 * @property {'call' | GuestRequest | null} pendingWrite
 * @property {boolean} isUnknownCode
 * @property {boolean} isOffline The last request failed.
 * @property {boolean} hasCallFailed
 * @property {boolean} isRepeatRefused This guest called again during the cooldown.
 */

/**
 * @typedef {object} View
 * @property {string} name The class of its icon in call.html.
 * @property {string} [title]
 * @property {string} [detail]
 * @property {string} [timer] Changes each second, so it is outside the live region.
 * @property {string} [action]
 * @property {string} [hint]
 * @property {boolean} [hasRequests]
 */

/** @type {GuestRequest[]} */
export const GUEST_REQUESTS = ['check', 'water', 'menu'];

document.documentElement.lang = language;
document.documentElement.dir = direction;
document.title = messages.ready.action;

/** @type {(id: string) => HTMLElement} */
export function getElement(id) {
  const element = document.getElementById(id);
  if (!element) throw new Error(`no element has the id ${id}`);
  return element;
}

/** @type {(state: PageState) => void} */
export function renderPage(state) {
  const view = selectView(state);
  const table = state.isUnknownCode ? null : state.table;
  document.body.dataset.view = view.name;
  setText('restaurant-name', table?.restaurantName);
  // U+2068 and U+2069 isolate the label's direction from the sentence's.
  setText('table-label', table && messages.formatTable(`\u2068${table.tableLabel}\u2069`));
  setText('title', view.title);
  setText('detail', view.detail);
  setText('timer', view.timer);
  setText('hint', view.hint);
  setText('notice', state.isOffline && view.name !== 'offline' ? messages.offline.title : '');

  const illustration = getElement('illustration');
  illustration.style.setProperty('--cooldown-seconds', String(getCooldownSeconds(state)));
  for (const icon of Array.from(illustration.children)) {
    icon.classList.toggle('current', icon.classList.contains(view.name));
  }
  renderButtons(view, state);
}

/** @type {(view: View, state: PageState) => void} */
function renderButtons(view, { table, pendingWrite }) {
  getElement('action').hidden = !view.action;
  getElement('action').setAttribute('aria-busy', String(pendingWrite === 'call'));
  setText('action-label', pendingWrite === 'call' ? messages.sending : view.action);

  getElement('requests').hidden = !view.hasRequests;
  setText('request-prompt', messages.requests.prompt);
  for (const request of GUEST_REQUESTS) {
    getElement(request).setAttribute('aria-pressed', String(table?.call?.request === request));
    getElement(request).setAttribute('aria-busy', String(pendingWrite === request));
    setText(request, messages.requests[request]);
  }
}

/** @type {(state: PageState) => View} */
function selectView(state) {
  const { table } = state;
  const offlineView = { name: 'offline', ...messages.offline };
  if (state.isUnknownCode) return { name: 'unknownCode', ...messages.unknownCode };
  if (state.hasCallFailed) return { ...offlineView, detail: messages.callFailed };
  if (!table) return state.isOffline ? offlineView : { name: 'loading', detail: messages.loading };
  if (!table.isOpen) return { name: 'notOpen', ...messages.notOpen };

  const { call } = table;
  const buttons = { action: messages.ready.action, hasRequests: call?.status === 'open' };
  const cooldownSeconds = Math.ceil(getCooldownSeconds(state));
  if (state.isRepeatRefused && cooldownSeconds > 0) {
    const timer = messages.formatNextCall(formatRelativeTime(cooldownSeconds));
    return { name: 'alreadyCalled', title: messages.alreadyCalled, timer, ...buttons };
  }
  if (!call) return { name: 'ready', ...messages.ready };
  if (call.status === 'attended') return { name: 'attended', ...messages.attended, ...buttons };

  const elapsedSeconds = Math.max(1, Math.floor(call.elapsedSeconds + getTableAgeSeconds(state)));
  const timer = messages.formatLastCall(formatRelativeTime(-elapsedSeconds));
  return { name: 'called', title: messages.called, timer, ...buttons };
}

/** @type {(state: PageState) => number} */
function getCooldownSeconds(state) {
  return Math.max(0, (state.table?.remainingCooldownSeconds ?? 0) - getTableAgeSeconds(state));
}

/** @type {(state: PageState) => number} */
function getTableAgeSeconds({ receivedAt }) {
  return (Date.now() - receivedAt) / 1000;
}

/** @type {(id: string, text?: string | null) => void} */
function setText(id, text) {
  const element = getElement(id);
  const content = text ?? '';
  // A screen reader announces each write to a live region, even of the same text.
  if (element.textContent !== content) element.textContent = content;
}
