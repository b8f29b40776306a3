/** @type {import('./en.js').Messages} */
export const messages = {
  loading: 'Carregando…',
  ready: { action: 'Chamar garçom', hint: 'Um toque e vamos até a sua mesa.' },
  sending: 'Chamando…',
  called: 'Um garçom está a caminho',
  alreadyCalled: 'O garçom já foi chamado',
  attended: { title: 'Seu chamado foi atendido', detail: 'Um garçom está indo até a sua mesa.' },
  requests: { prompt: 'Podemos levar algo?', check: 'A conta', water: 'Água', menu: 'O cardápio' },
  notOpen: {
    title: 'Esta mesa não está aberta',
    detail: 'Peça à equipe para acomodar você.',
    hint: 'Esta página se atualiza sozinha.',
  },
  unknownCode: {
    title: 'Este código não está em uso',
    detail: 'Escaneie de novo o código da sua mesa ou fale com a equipe.',
  },
  offline: {
    title: 'Sem conexão',
    detail: 'Verifique o Wi-Fi ou os dados móveis.',
    action: 'Tentar de novo',
  },
  callFailed: 'Seu chamado não foi enviado. Verifique o Wi-Fi ou os dados móveis.',
  formatTable: (label) => `Mesa ${label}`,
  formatLastCall: (time) => `Chamado ${time}`,
  formatNextCall: (time) => `Você poderá chamar de novo ${time}.`,
};
