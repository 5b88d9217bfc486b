import { createRuleGrammar } from './createRuleGrammar.js';

const HADA = '(?:하기|한다|하다|함|할 것|하기로 함| 예정)?$';

export const ko = createRuleGrammar({
  language: 'ko',
  pronounRewrites: [
    [/(?:그쪽|상대) ?회사/g, '귀사'],
    [/우리 /g, '저희 '],
    [/^(?:그녀|그분|그)(?:에게|한테|께) /, ''],
  ],
  topic: {
    leadIn: /(?:에 (?:대해|대한|관해)(?: 이야기| 논의)?(?:함|했다)?| 관련(?: 논의)?)$/,
    rules: [['note', /(?:다|[어해예에]요|[있없했았었많높낮좋]음|[^포]함|됨|임| 중|필요)$/]],
  },
  step: {
    rewrites: [],
    rules: [
      ['sentence', /니다$/],
      ['note', /^귀사(?:가|에서)/],
      [
        'promise',
        new RegExp(
          `(?:보내기(?:로 함)?|보낸다|보내다|보내 ?[주드]리?기|보낼 것|발송|송부|전송)${HADA}`,
        ),
        '보내 드리겠습니다',
      ],
      ['promise', new RegExp(`(전달|공유|소개|안내|제안)${HADA}`), '$1해 드리겠습니다'],
      ['promise', new RegExp(`(연락|전화|회신)${HADA}`), '$1드리겠습니다'],
      ['promise', new RegExp(`(확인|검토|준비|제출|작성)${HADA}`), '$1하겠습니다'],
      ['proposal', new RegExp(`(조율|진행|방문)${HADA}`), '$1하고자 합니다'],
      ['proposal', /잡기$/, '잡고자 합니다'],
    ],
  },
  terms: {
    meeting: '데모, 시연, 미팅, 회의, 통화, 방문, 면접, 커피, 식사',
    delivery: '보내, 보낸, 발송, 송부, 전송, 전달, 공유',
    jobApplication: '이력서, 지원서',
    day: '(?:내일|오늘)(?:까지| 중으로)?',
    week: '(?:다음|이번) ?주(?: .요일)?(?:까지|에| 중으로| 중)?',
  },
  eventPhrases: [[/./, '$&에서']],
});
