/** @typedef {typeof messages} Messages */

export const messages = {
  loading: 'Loading…',
  ready: { action: 'Call waiter', hint: 'One tap and we will come to your table.' },
  sending: 'Calling…',
  called: 'A waiter is on the way',
  alreadyCalled: 'Waiter already called',
  attended: { title: 'Your call was answered', detail: 'A waiter is coming to your table.' },
  requests: {
    prompt: 'Shall we bring anything?',
    check: 'The check',
    water: 'Water',
    menu: 'The menu',
  },
  notOpen: {
    title: 'This table is not open',
    detail: 'Please ask a member of staff to seat you.',
    hint: 'This page updates by itself.',
  },
  unknownCode: {
    title: 'This code is not in use',
    detail: 'Scan the code on your table again, or ask a member of staff.',
  },
  offline: {
    title: 'No connection',
    detail: 'Check your Wi-Fi or mobile data.',
    action: 'Try again',
  },
  callFailed: 'Your call did not go through. Check your Wi-Fi or mobile data.',
  formatTable: (/** @type {string} */ label) => `Table ${label}`,
  formatLastCall: (/** @type {string} */ time) => `Called ${time}`,
  formatNextCall: (/** @type {string} */ time) => `You can call again ${time}.`,
};
