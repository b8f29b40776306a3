/** @type {import('./en.js').Messages} */
export const messages = {
  loading: '読み込み中…',
  ready: { action: '店員を呼ぶ', hint: 'タップするとお席に伺います。' },
  sending: '呼び出し中…',
  called: '店員がまもなく伺います',
  alreadyCalled: 'すでに呼び出し済みです',
  attended: { title: '呼び出しを承りました', detail: '店員がお席に向かっています。' },
  requests: {
    prompt: '何かお持ちしましょうか？',
    check: 'お会計',
    water: 'お水',
    menu: 'メニュー',
  },
  notOpen: {
    title: 'このテーブルはご案内前です',
    detail: 'スタッフにお声がけください。',
    hint: 'このページは自動で更新されます。',
  },
  unknownCode: {
    title: 'このコードは使用できません',
    detail: 'テーブルのコードをもう一度読み取るか、スタッフにお声がけください。',
  },
  offline: {
    title: '接続できません',
    detail: 'Wi-Fiまたはモバイル通信をご確認ください。',
    action: '再試行',
  },
  callFailed: '呼び出しを送信できませんでした。Wi-Fiまたはモバイル通信をご確認ください。',
  formatTable: (label) => `テーブル ${label}`,
  formatLastCall: (time) => `${time}に呼び出しました`,
  formatNextCall: (time) => `${time}にもう一度呼び出せます。`,
};
