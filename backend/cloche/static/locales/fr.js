/** @type {import('./en.js').Messages} */
export const messages = {
  loading: 'Chargement…',
  ready: { action: 'Appeler un serveur', hint: 'Un geste et nous venons à votre table.' },
  sending: 'Appel…',
  called: 'Un serveur arrive',
  alreadyCalled: 'Serveur déjà appelé',
  attended: { title: 'Votre appel a été pris', detail: 'Un serveur vient à votre table.' },
  requests: {
    prompt: 'Que pouvons-nous apporter ?',
    check: 'L’addition',
    water: 'De l’eau',
    menu: 'La carte',
  },
  notOpen: {
    title: 'Cette table n’est pas ouverte',
    detail: 'Demandez au personnel de vous installer.',
    hint: 'Cette page s’actualise toute seule.',
  },
  unknownCode: {
    title: 'Ce code n’est pas en service',
    detail: 'Scannez à nouveau le code de votre table ou adressez-vous au personnel.',
  },
  offline: {
    title: 'Pas de connexion',
    detail: 'Vérifiez le Wi-Fi ou les données mobiles.',
    action: 'Réessayer',
  },
  callFailed: 'Votre appel n’a pas abouti. Vérifiez le Wi-Fi ou les données mobiles.',
  formatTable: (label) => `Table ${label}`,
  formatLastCall: (time) => `Appelé ${time}`,
  formatNextCall: (time) => `Vous pourrez rappeler ${time}.`,
};
