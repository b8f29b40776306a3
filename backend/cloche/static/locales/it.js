/** @type {import('./en.js').Messages} */
export const messages = {
  loading: 'Caricamento…',
  ready: { action: 'Chiama il cameriere', hint: 'Un tocco e arriviamo al tuo tavolo.' },
  sending: 'Chiamata…',
  called: 'Un cameriere sta arrivando',
  alreadyCalled: 'Cameriere già chiamato',
  attended: {
    title: 'Chiamata presa in carico',
    detail: 'Un cameriere sta venendo al tuo tavolo.',
  },
  requests: {
    prompt: 'Possiamo portarti qualcosa?',
    check: 'Il conto',
    water: 'Acqua',
    menu: 'Il menù',
  },
  notOpen: {
    title: 'Questo tavolo non è aperto',
    detail: 'Chiedi al personale di farti accomodare.',
    hint: 'Questa pagina si aggiorna da sola.',
  },
  unknownCode: {
    title: 'Questo codice non è attivo',
    detail: 'Scansiona di nuovo il codice sul tavolo o chiedi al personale.',
  },
  offline: {
    title: 'Nessuna connessione',
    detail: 'Controlla il Wi-Fi o i dati mobili.',
    action: 'Riprova',
  },
  callFailed: 'La chiamata non è stata inviata. Controlla il Wi-Fi o i dati mobili.',
  formatTable: (label) => `Tavolo ${label}`,
  formatLastCall: (time) => `Chiamato ${time}`,
  formatNextCall: (time) => `Potrai richiamare ${time}.`,
};
