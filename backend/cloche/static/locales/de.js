/** @type {import('./en.js').Messages} */
export const messages = {
  loading: 'Wird geladen…',
  ready: { action: 'Bedienung rufen', hint: 'Einmal tippen, und wir kommen an Ihren Tisch.' },
  sending: 'Wird gerufen…',
  called: 'Die Bedienung ist unterwegs',
  alreadyCalled: 'Bedienung bereits gerufen',
  attended: { title: 'Ihr Ruf wurde angenommen', detail: 'Die Bedienung kommt an Ihren Tisch.' },
  requests: {
    prompt: 'Dürfen wir etwas bringen?',
    check: 'Rechnung',
    water: 'Wasser',
    menu: 'Karte',
  },
  notOpen: {
    title: 'Dieser Tisch ist nicht geöffnet',
    detail: 'Bitte wenden Sie sich an unser Personal.',
    hint: 'Diese Seite aktualisiert sich von selbst.',
  },
  unknownCode: {
    title: 'Dieser Code ist nicht gültig',
    detail: 'Scannen Sie den Code auf Ihrem Tisch erneut oder fragen Sie unser Personal.',
  },
  offline: {
    title: 'Keine Verbindung',
    detail: 'Prüfen Sie WLAN oder mobile Daten.',
    action: 'Erneut versuchen',
  },
  callFailed: 'Ihr Ruf ist nicht angekommen. Prüfen Sie WLAN oder mobile Daten.',
  formatTable: (label) => `Tisch ${label}`,
  formatLastCall: (time) => `Gerufen ${time}`,
  formatNextCall: (time) => `Sie können ${time} erneut rufen.`,
};
