/** @type {import('./en.js').Messages} */
export const messages = {
  loading: 'Laden…',
  ready: { action: 'Roep de bediening', hint: 'Eén tik en we komen naar uw tafel.' },
  sending: 'Oproepen…',
  called: 'De bediening komt eraan',
  alreadyCalled: 'De bediening is al geroepen',
  attended: { title: 'Uw oproep is aangenomen', detail: 'Er komt iemand naar uw tafel.' },
  requests: {
    prompt: 'Kunnen we iets brengen?',
    check: 'De rekening',
    water: 'Water',
    menu: 'De kaart',
  },
  notOpen: {
    title: 'Deze tafel is niet geopend',
    detail: 'Vraag een medewerker om een plaats.',
    hint: 'Deze pagina wordt vanzelf bijgewerkt.',
  },
  unknownCode: {
    title: 'Deze code is niet in gebruik',
    detail: 'Scan de code op uw tafel opnieuw of vraag het een medewerker.',
  },
  offline: {
    title: 'Geen verbinding',
    detail: 'Controleer uw wifi of mobiele data.',
    action: 'Opnieuw proberen',
  },
  callFailed: 'Uw oproep is niet verstuurd. Controleer uw wifi of mobiele data.',
  formatTable: (label) => `Tafel ${label}`,
  formatLastCall: (time) => `${time} geroepen`,
  formatNextCall: (time) => `U kunt ${time} opnieuw roepen.`,
};
