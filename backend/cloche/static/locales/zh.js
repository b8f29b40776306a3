/** @type {import('./en.js').Messages} */
export const messages = {
  loading: '加载中…',
  ready: { action: '呼叫服务员', hint: '轻点一下，我们马上过来。' },
  sending: '呼叫中…',
  called: '服务员马上就来',
  alreadyCalled: '已呼叫过服务员',
  attended: { title: '服务员已收到呼叫', detail: '服务员正前往您的餐桌。' },
  requests: { prompt: '需要为您送上什么吗？', check: '账单', water: '水', menu: '菜单' },
  notOpen: {
    title: '此桌尚未开台',
    detail: '请联系工作人员安排入座。',
    hint: '本页面会自动更新。',
  },
  unknownCode: { title: '此二维码无效', detail: '请重新扫描桌上的二维码，或联系工作人员。' },
  offline: { title: '无网络连接', detail: '请检查 Wi-Fi 或移动数据。', action: '重试' },
  callFailed: '呼叫未能发出。请检查 Wi-Fi 或移动数据。',
  formatTable: (label) => `桌号 ${label}`,
  formatLastCall: (time) => `已于${time}呼叫`,
  formatNextCall: (time) => `${time}可再次呼叫。`,
};
