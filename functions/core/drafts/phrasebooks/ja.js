// Business order: company and name with 様, the sender's introduction, thanks, request, set closing.
export const ja = {
  sentenceSeparator: '\n',
  listSeparator: '｜',
  greeting: '[{legalCompany}\n]{fullName} 様',
  anonymousGreeting: '[{legalCompany}\n]ご担当者様',
  preamble: {
    warm: 'お世話になっております。[{senderCompany}の]{senderName}です。',
    formal: '大変お世話になっております。[{senderCompany}の]{senderName}でございます。',
  },
  closing: {
    warm: ['今後ともどうぞよろしくお願いいたします。', '引き続きどうぞよろしくお願いいたします。'],
    formal: '今後とも何卒よろしくお願い申し上げます。',
    brief: 'よろしくお願いいたします。',
  },
  when: {
    today: '本日は',
    yesterday: '昨日は',
    weekday: '先日は',
    lastWeek: '先週は',
    recent: '先日は',
    month: '去る{month}には',
    distant: 'その節は',
  },
  subject: {
    eventTopic: '{event}での御礼（{topic}の件）',
    topic: '{topic}の件[（{senderCompany}）]',
    first: ['[{event}での]ご挨拶の御礼', '[{event}では]ありがとうございました'],
    repeat: '[{event}での]ご面談の御礼',
    unmet: 'ご挨拶[（{senderCompany}）]',
  },
  opening: {
    first: [
      '[{when}][{atEvent}]お時間をいただき、誠にありがとうございました。',
      '[{when}][{atEvent}]ご挨拶の機会をいただき、ありがとうございました。',
    ],
    repeat: [
      '[{when}][{atEvent}]再びお目にかかれて、大変うれしく存じます。',
      '[{when}][{atEvent}]改めてお時間をいただき、ありがとうございました。',
    ],
    unmet: '突然のご連絡失礼いたします。',
  },
  delay: 'ご連絡が遅くなり、申し訳ございません。',
  eventRemark: {
    careerFair: 'お忙しい中ご対応いただき、感謝しております。',
    pitch: '限られたお時間の中でお話しでき、光栄に存じます。',
    social: 'ご一緒できましたこと、うれしく存じます。',
    tradeShow: '実りある展示会となりましたら幸いです。',
    conference: '会場で直接お話しでき、光栄に存じます。',
  },
  topic: {
    phrase: [
      '{topic}についてお話しでき、大変有意義でした。',
      '{topic}についてのお話は、大変勉強になりました。',
    ],
    recipientStatement: '{topic}とのお話が印象に残っております。',
    question: '「{topic}」という問いについて、その後も考えております。',
    note: '「{topic}」というお話が印象に残っております。',
  },
  step: {
    promise: ['お約束のとおり、{step}。', 'お話しいたしましたとおり、{step}。'],
    proposal: 'つきましては、{step}させていただければと存じます。',
    sentence: 'お話しいたしましたとおり、{step}。',
    recipientAction: '{step}をお待ちしております。',
    note: '今後につきましては、「{step}」と承知しております。',
    datedNote: 'その際、今後につきましては「{step}」と控えておりました。',
  },
  ask: {
    schedule: 'ご都合のよい日時をいくつかお知らせいただけますでしょうか。',
    confirm: 'ご都合に変更がございましたら、お知らせくださいませ。',
    review: 'ご覧いただき、ご不明な点がございましたらお気軽にお知らせください。',
    awaitReply: '私どもで必要な対応がございましたら、お気軽にお申し付けください。',
    stayInTouch: 'お役に立てることがございましたら、いつでもお声がけください。',
    continue: [
      'よろしければ、改めてお仕事について詳しくお聞かせいただけますと幸いです。',
      'よろしければ、近いうちに改めて情報交換のお時間をいただけますでしょうか。',
    ],
    catchUp: 'よろしければ、近いうちにお話の続きをさせていただけますでしょうか。',
    demo: 'ご希望でしたら、簡単なデモをご用意いたします。ご都合のよい日時をお知らせください。',
    pricing:
      'ご希望でしたら、お見積もりをご用意いたします。想定されている規模をお聞かせいただけますでしょうか。',
    customer:
      '日頃のご愛顧に感謝申し上げます。現在のご状況や今後のご要望を伺うお時間をいただけますと幸いです。',
    partnership: '協業の可能性について、一度ご相談のお時間をいただけますでしょうか。',
    hiring: '募集中の職種がございましたら、求める人物像をお聞かせいただけますと幸いです。',
    jobSearch:
      '貴社でのお仕事に大変関心がございます。15分ほどお話を伺う機会をいただけますでしょうか。',
    candidate:
      '弊社でのお仕事にご関心がございましたら、改めてご説明のお時間を設けさせていただきます。',
    pitch:
      '弊社の事業をご紹介し、ご意見を伺えればと存じます。20分ほどお時間をいただけますでしょうか。',
    market: '投資のお立場から見た市場の動向について、改めてお聞かせいただけますと幸いです。',
    dealFlow: '貴社の事業について詳しく伺いたく、30分ほどお時間をいただけますでしょうか。',
    press: '取材で背景情報やコメントがご入用の際は、お気軽にお声がけください。',
    interview: 'お考えを詳しく伺いたく、短い取材のお時間をいただけますでしょうか。',
    research: 'ご研究についてさらに学びたく、おすすめの文献をご教示いただけますと幸いです。',
    prospect:
      '貴社の課題を伺い、お役に立てる点を検討できればと存じます。20分ほどお時間をいただけますでしょうか。',
    supplier: '貴社の製品・サービスの概要資料をお送りいただけますでしょうか。',
    advice: '今後の進路についてご助言をいただきたく、15分ほどお時間を頂戴できますと幸いです。',
    mentoring: '今後の進路についてご質問がございましたら、いつでもご連絡ください。',
    technical: '技術的な点について、改めて意見交換のお時間をいただけますと幸いです。',
    policy: '現場の視点がお役に立つようでしたら、喜んでご協力いたします。',
  },
  remark: {
    customer: '日頃のご愛顧に、改めて感謝申し上げます。',
    jobSearch: '貴社でのお仕事に大変関心を持っております。',
    candidate: '弊社の募集職種につきましても、喜んでご説明いたします。',
    pitch: '投資家としてのご意見は大変貴重です。弊社の進捗も折に触れてご報告できれば幸いです。',
    dealFlow: '貴社の今後のご発展を楽しみにしております。',
  },
  reconnect: {
    subject: ['ご無沙汰しております[（{senderCompany}）]', '近況のお伺い[（{senderCompany}）]'],
    opening: [
      'ご無沙汰しておりますが、お変わりなくお過ごしでしょうか。',
      'しばらくご連絡できずにおりましたが、いかがお過ごしでしょうか。',
    ],
    meeting: '[{when}]{atEvent}お時間をいただき、ありがとうございました。',
    topic: '以前お話しした{topic}について、その後のご状況はいかがでしょうか。',
    ask: 'よろしければ、近いうちに情報交換のお時間をいただけますと幸いです。',
  },
  introduction: {
    subject: 'ご紹介[：{fullName} 様・{otherFullName} 様]',
    greeting: '{fullName} 様\n{otherFullName} 様',
    opening: [
      'お二方には共通の話題が多いかと存じ、お引き合わせしたくご連絡いたしました。',
      'お二方にとって有意義なご縁になればと存じ、ご紹介申し上げます。',
    ],
    person: '[{legalCompany} ][{title} ]{fullName} 様',
    meeting: '{atEvent}ご縁をいただきました。',
    ask: '以降は、お二方で直接ご連絡いただけますと幸いです。',
  },
};
