import { createRuleGrammar } from './createRuleGrammar.js';

const SURU = '(?:する|します)?$';

export const ja = createRuleGrammar({
  language: 'ja',
  pronounRewrites: [
    [/先方|御社|相手の会社|彼ら/g, '貴社'],
    [/うちの|自社の|当社の/g, '弊社の'],
    [/^(?:彼女|彼)[にへはが]/, ''],
  ],
  topic: {
    leadIn: /(?:について(?:話した|話しました)?|の件|の話)$/,
    rules: [
      ['recipientStatement', /(?:[てで]いる|たい|がある|あり|検討中|予定|(?<!の)課題)$/],
      ['note', /(?:[るたいだうくす]|なし|済み?)$/],
    ],
  },
  step: {
    rewrites: [
      [/(?:こと|予定)$/, ''],
      // "資料送付" omits the object particle.
      [
        /^([^を]*[^をにでへの日週])の?(?=(?:送る|送ります|送付|共有|紹介|提出|作成|調整)(?:する|します)?$)/,
        '$1を',
      ],
    ],
    rules: [
      [
        'recipientAction',
        /^貴社(?:が|から|より)ご?(連絡|返信|回答)(?:待ち|あり|をもらう|する)?$/,
        'ご$1',
      ],
      ['note', /^貴社(?:が|から|より|で)/],
      ['promise', new RegExp(`(?:送る|送ります|送付|送信)${SURU}`), 'お送りいたします'],
      ['promise', new RegExp(`ご?(紹介|連絡|案内|提案|報告|説明|用意)${SURU}`), 'ご$1いたします'],
      ['promise', new RegExp(`お?電話${SURU}`), 'お電話いたします'],
      ['proposal', new RegExp(`(調整|設定|実施|訪問)${SURU}`), '$1'],
      ['promise', new RegExp(`(共有|確認|提出|作成|検討|準備)${SURU}`), '$1いたします'],
      ['sentence', /ます$/],
    ],
  },
  terms: {
    meeting: 'デモ, 打ち?合わ?せ, 面談, 会議, ミーティング, 訪問, 商談, 面接, ランチ',
    delivery: '送, 共有',
    jobApplication: '履歴書, 職務経歴書, エントリーシート',
    day: '(?:明日|今日|本日)(?:までに|中に|[にの、])?',
    week: '[来今]週の?(?:.曜日?)?(?:までに|中に|[にの、])?',
  },
  eventPhrases: [[/./, '$&にて']],
});
