// Uses 님 and the formal 합니다 style. No particle after a value depends on its final consonant.
export const ko = {
  sentenceSeparator: ' ',
  listSeparator: ' | ',
  greeting: { warm: '{fullName} 님, 안녕하세요.', formal: '{fullName} 님, 안녕하십니까.' },
  anonymousGreeting: '안녕하세요.',
  preamble: '[{senderCompany} ]{senderName}입니다.',
  closing: { warm: [], formal: '앞으로도 잘 부탁드립니다.' },
  signOff: '감사합니다.',
  when: {
    today: '오늘',
    yesterday: '어제',
    weekday: '지난 {weekday}',
    lastWeek: '지난주',
    recent: '얼마 전',
    month: '지난 {month}',
    distant: '예전에',
  },
  subject: {
    topic: ['{topic} 관련하여 연락드립니다', '{event}: {topic} 관련'],
    first: ['[{atEvent} ]만나 뵙게 되어 반가웠습니다', '[{atEvent} ]인사드린 {senderName}입니다'],
    repeat: '[{atEvent} ]다시 뵙게 되어 반가웠습니다',
    unmet: '인사드립니다',
  },
  opening: {
    first: [
      '[{when} ][{atEvent} ]만나 뵙게 되어 반가웠습니다.',
      '[{when} ][{atEvent} ]귀한 시간 내주셔서 감사했습니다.',
    ],
    repeat: [
      '[{when} ][{atEvent} ]다시 뵙게 되어 반가웠습니다.',
      '[{when} ][{atEvent} ]다시 말씀 나눌 수 있어 기뻤습니다.',
    ],
    unmet: '인사드리고자 메일 드립니다.',
  },
  delay: '연락이 늦어져 죄송합니다.',
  eventRemark: {
    careerFair: '바쁜 현장에서도 이야기 나눌 수 있어 뜻깊었습니다.',
    pitch: '짧게나마 이야기 나눌 수 있어 뜻깊었습니다.',
    social: '남은 시간도 즐겁게 보내셨기를 바랍니다.',
    tradeShow: '이번 전시회에서 좋은 성과 거두셨기를 바랍니다.',
    conference: '유익한 행사가 되셨기를 바랍니다.',
  },
  topic: {
    phrase: [
      '{topic}에 대해 나눈 이야기가 매우 유익했습니다.',
      '{topic}에 관한 말씀이 인상 깊었습니다.',
    ],
    question: '함께 이야기한 질문(“{topic}?”)을 계속 생각하고 있습니다.',
    note: '말씀 나눈 내용(“{topic}”)이 기억에 남습니다.',
  },
  step: {
    promise: ['약속드린 대로 {step}.', '말씀드린 대로 {step}.'],
    proposal: '말씀 나눈 대로 {step}.',
    sentence: '말씀드린 대로 {step}.',
    note: '다음 단계는 “{step}” 건으로 메모해 두었습니다.',
  },
  ask: {
    schedule: '편하신 일정을 알려 주시겠습니까?',
    confirm: '일정에 변동이 있으시면 편하게 말씀해 주십시오.',
    review: '살펴보시고 궁금하신 점이 있으면 편하게 말씀해 주십시오.',
    awaitReply: '그사이 필요하신 것이 있으면 언제든 말씀해 주십시오.',
    stayInTouch: '제가 도움이 될 일이 있으면 언제든 연락 주십시오.',
    continue: [
      '[{company}에서 ]하시는 일에 대해 더 듣고 싶습니다. 잠시 통화 가능하실까요?',
      '앞으로도 교류를 이어 가고 싶습니다. 조만간 다시 말씀 나눌 수 있을까요?',
    ],
    catchUp: '조만간 통화로 이야기를 이어 갈 수 있을까요?',
    demo: '도움이 되신다면 간단한 시연을 준비하겠습니다. 언제가 편하실까요?',
    pricing: '필요하시면 견적을 준비해 드리겠습니다. 생각하시는 범위를 알려 주시겠습니까?',
    customer:
      '늘 믿고 함께해 주셔서 고맙습니다. 현재 상황과 앞으로 필요하신 점을 여쭙는 자리를 마련해도 될까요?',
    partnership: '협업 가능성을 함께 논의하고 싶습니다. 잠시 통화 가능하실까요?',
    hiring: '[{company}에서 ]채용 중인 직무가 있다면 어떤 인재를 찾으시는지 듣고 싶습니다.',
    jobSearch:
      '[{company}의 ]채용 기회에 관심이 많습니다. 제게 맞는 직무에 대해 15분 정도 여쭐 수 있을까요?',
    candidate: '[{senderCompany}의 ]채용 기회에 관심이 있으시면 통화로 자세히 안내해 드리겠습니다.',
    pitch:
      '저희 사업을 소개해 드리고 투자 방향에 맞을지 의견을 듣고 싶습니다. 20분 정도 시간 내주실 수 있을까요?',
    market: '투자 관점에서 보시는 시장 전망을 듣고 싶습니다. 잠시 통화 가능하실까요?',
    dealFlow: '귀사의 사업에 대해 더 자세히 듣고 싶습니다. 30분 정도 시간 내주실 수 있을까요?',
    press: '취재에 배경 설명이나 의견이 필요하시면 언제든 연락 주십시오.',
    interview: '견해를 더 자세히 듣고 싶습니다. 짧은 인터뷰가 가능하실까요?',
    research: '연구 내용을 더 알고 싶습니다. 먼저 읽어 볼 자료를 추천해 주시겠습니까?',
    prospect:
      '귀사에 필요한 부분을 듣고 저희가 도울 방법을 찾고 싶습니다. 20분 정도 통화 가능하실까요?',
    supplier: '귀사의 제품 및 서비스 소개 자료를 보내 주실 수 있을까요?',
    advice: '진로에 대해 조언을 구하고 싶습니다. 15분 정도 시간 내주실 수 있을까요?',
    mentoring: '진로와 관련해 궁금한 점이 생기면 언제든 연락 주십시오.',
    technical: '기술적인 부분을 더 깊이 논의하고 싶습니다. 잠시 통화 가능하실까요?',
    policy: '현장의 의견이 업무에 도움이 된다면 기꺼이 협조하겠습니다.',
  },
  reconnect: {
    subject: ['오랜만에 인사드립니다', '안부 여쭙니다'],
    opening: [
      '오랜만에 연락드립니다. 그동안 잘 지내셨는지요?',
      '한동안 연락을 드리지 못했습니다. 평안하신지요?',
    ],
    meeting: '[{when} ]{atEvent} 뵌 적이 있습니다.',
    topic: '지난번에 {topic}에 대해 말씀 나누었는데, 이후 소식이 궁금합니다.',
    ask: '조만간 잠시 근황을 나눌 시간이 있으실까요?',
  },
  introduction: {
    subject: '소개드립니다[: {fullName} 님, {otherFullName} 님]',
    greeting: '{fullName} 님, {otherFullName} 님, 안녕하세요.',
    opening: [
      '두 분이 나누실 이야기가 많을 것 같아 서로 소개해 드립니다.',
      '두 분께 좋은 인연이 될 것 같아 소개 메일을 드립니다.',
    ],
    person: '[{company} ][{title} ]{fullName} 님입니다.',
    meeting: '{atEvent} 처음 뵈었습니다.',
    ask: '이후에는 두 분이 편하게 직접 연락 나누시면 좋겠습니다.',
  },
};
