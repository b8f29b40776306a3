/** @type {import('./en.js').Messages} */
export const messages = {
  loading: 'Cargando…',
  ready: { action: 'Llamar al camarero', hint: 'Un toque y vamos a tu mesa.' },
  sending: 'Llamando…',
  called: 'Un camarero está en camino',
  alreadyCalled: 'Ya has llamado al camarero',
  attended: { title: 'Hemos atendido tu llamada', detail: 'Un camarero va hacia tu mesa.' },
  requests: { prompt: '¿Te llevamos algo?', check: 'La cuenta', water: 'Agua', menu: 'La carta' },
  notOpen: {
    title: 'Esta mesa no está abierta',
    detail: 'Pide al personal que te acomode.',
    hint: 'Esta página se actualiza sola.',
  },
  unknownCode: {
    title: 'Este código no está en uso',
    detail: 'Vuelve a escanear el código de tu mesa o avisa al personal.',
  },
  offline: {
    title: 'Sin conexión',
    detail: 'Revisa el wifi o los datos móviles.',
    action: 'Reintentar',
  },
  callFailed: 'Tu llamada no se ha enviado. Revisa el wifi o los datos móviles.',
  formatTable: (label) => `Mesa ${label}`,
  formatLastCall: (time) => `Has llamado ${time}`,
  formatNextCall: (time) => `Podrás volver a llamar ${time}.`,
};
