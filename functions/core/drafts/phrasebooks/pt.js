// Avoids "obrigado/obrigada" and "prezado/prezada", which would assume a gender.
export const pt = {
  sentenceSeparator: ' ',
  listSeparator: ', ',
  greeting: { warm: 'Olá, {name},', formal: 'Bom dia, {formalName},' },
  anonymousGreeting: 'Olá,',
  closing: { warm: [], formal: 'Fico à disposição.' },
  signOff: {
    warm: ['Saudações,', 'Cordialmente,'],
    formal: 'Atenciosamente,',
    brief: 'Até breve,',
  },
  when: {
    today: 'hoje',
    yesterday: 'ontem',
    weekday: 'há poucos dias',
    lastWeek: 'na semana passada',
    recent: 'recentemente',
    month: 'em {month}',
    distant: 'há algum tempo',
  },
  subject: {
    eventTopic: '{event}: {topic}',
    topic: 'Nossa conversa: {topic}',
    first: ['Nossa conversa[ {atEvent}]', 'Foi um prazer conhecer você[ {atEvent}]'],
    repeat: 'Foi um prazer rever você[ {atEvent}]',
    unmet: 'Contato[ de {senderName}]',
  },
  opening: {
    first: [
      'Foi um prazer conhecer você[ {when}][ {atEvent}].',
      'Gostei muito de conhecer você[ {when}][ {atEvent}].',
    ],
    repeat: [
      'Foi um prazer rever você[ {when}][ {atEvent}].',
      'Que bom que nos reencontramos[ {when}][ {atEvent}].',
    ],
    unmet: 'Espero que esteja tudo bem[ na {company}].',
  },
  delay: 'Peço desculpas pela demora em escrever.',
  reminder: { warm: 'Sou {senderName}, da {senderCompany}.', brief: [] },
  eventRemark: {
    careerFair: 'Agradeço o seu tempo em um dia tão movimentado.',
    pitch: 'Agradeço por ter reservado um momento para conversar.',
    social: 'Espero que tenha aproveitado o restante do encontro.',
    tradeShow: 'Espero que a feira tenha sido produtiva.',
    conference: 'Espero que a programação tenha valido a pena.',
  },
  topic: {
    phrase: [
      'Foi muito útil a nossa conversa sobre {topic}.',
      'Agradeço pelo tempo que dedicou à nossa conversa sobre {topic}.',
    ],
    recipientStatement: 'Lembro que comentou que {topic}.',
    question: 'Continuo pensando na pergunta que surgiu: {topic}?',
    note: 'Da nossa conversa, guardei este ponto: “{topic}”.',
  },
  step: {
    promise: ['Conforme combinamos, vou {step}.', 'Como prometi, vou {step}.'],
    proposal: 'Como conversamos, gostaria de {step}.',
    sentence: 'Conforme combinamos, {step}.',
    recipientAction: 'Pelo que conversamos, {step}.',
    note: 'Como próximo passo, anotei: “{step}”.',
    datedNote: 'Na ocasião, anotei como próximo passo: “{step}”.',
  },
  ask: {
    schedule: 'Quando seria melhor para você?',
    confirm: 'A data continua boa para você?',
    review: 'Depois que puder dar uma olhada, gostaria de saber a sua opinião.',
    awaitReply: 'Se precisar de algo da minha parte enquanto isso, é só avisar.',
    stayInTouch: 'Se algum dia eu puder ajudar, é só me escrever.',
    continue: [
      'Gostaria de saber mais sobre o seu trabalho[ na {company}]. Teria tempo para uma conversa rápida?',
      'Seria ótimo manter contato. Podemos conversar nas próximas semanas?',
    ],
    catchUp: 'Podemos retomar o assunto em uma ligação nas próximas semanas?',
    demo: 'Se for útil, terei prazer em fazer uma breve demonstração. Quando seria melhor para você?',
    pricing:
      'Se for útil, posso preparar uma proposta comercial. Poderia me dizer qual seria o escopo?',
    customer:
      'Agradeço a confiança. Podemos marcar um horário para ver como vão as coisas e do que vão precisar adiante?',
    partnership:
      'Gostaria de explorar formas de colaboração. Teria tempo para uma conversa rápida?',
    hiring:
      'Se houver vagas em aberto[ na {company}], gostaria de saber quais perfis vocês procuram.',
    jobSearch:
      'Tenho muito interesse em oportunidades[ na {company}]. Teria 15 minutos para conversarmos sobre onde eu poderia contribuir?',
    candidate:
      'Se quiser conhecer as oportunidades[ na {senderCompany}], terei prazer em apresentá-las em uma conversa rápida.',
    pitch:
      'Gostaria de mostrar o que estamos construindo[ na {senderCompany}] e saber se combina com a sua tese de investimento. Teria 20 minutos?',
    market:
      'Gostaria de ouvir a sua visão do mercado pelo lado de quem investe. Teria tempo para uma conversa?',
    dealFlow:
      'Gostaria de conhecer melhor o que vocês estão construindo[ na {company}]. Teria meia hora para me contar?',
    press: 'Se precisar de contexto ou de um comentário para alguma matéria, conte comigo.',
    interview: 'Gostaria de conhecer melhor o seu ponto de vista. Aceitaria uma breve entrevista?',
    research: 'Gostaria de saber mais sobre a sua pesquisa. O que recomenda que eu leia primeiro?',
    prospect:
      'Gostaria de entender do que vocês precisam[ na {company}] e ver se podemos ajudar. Podemos conversar por 20 minutos?',
    supplier: 'Poderia me enviar um resumo do que vocês oferecem[ na {company}]?',
    advice: 'Seus conselhos seriam muito valiosos para os meus próximos passos. Teria 15 minutos?',
    mentoring: 'Se surgirem dúvidas sobre os seus próximos passos, escreva quando quiser.',
    technical: 'Gostaria de aprofundar a parte técnica. Teria tempo para uma conversa rápida?',
    policy: 'Se uma visão prática for útil ao seu trabalho, terei prazer em contribuir.',
  },
  remark: {
    customer: 'Agradeço, como sempre, pela confiança.',
    jobSearch: 'Tenho muito interesse nas oportunidades[ na {company}].',
    candidate: 'Terei prazer em contar mais sobre as nossas vagas[ na {senderCompany}].',
    pitch:
      'Valorizo muito a sua visão de investimento e terei prazer em compartilhar os nossos avanços.',
    dealFlow: 'Vou acompanhar com interesse os seus avanços[ na {company}].',
  },
  reconnect: {
    subject: ['Retomando o contato', 'Como vão as coisas[ na {company}]?'],
    opening: [
      'Faz tempo que não nos falamos, e queria saber como vão as coisas[ na {company}].',
      'Já faz algum tempo, e espero que esteja tudo bem[ na {company}].',
    ],
    meeting: 'Conversamos {atEvent}[ {when}].',
    topic: 'Da última vez falamos sobre {topic}, e gostaria de saber as novidades.',
    ask: 'Teria um tempo nas próximas semanas para colocarmos a conversa em dia?',
  },
  introduction: {
    subject: 'Apresentação[: {fullName} e {otherFullName}]',
    greeting: {
      warm: 'Olá, {name} e {otherName},',
      formal: 'Bom dia, {formalName} e {otherFormalName},',
    },
    opening: [
      'Escrevo para apresentar vocês, pois acho que têm muito o que conversar.',
      'Acho que vocês vão gostar de se conhecer, então faço aqui a ponte.',
    ],
    person: '{fullName}[, {title}][, {company}].',
    meeting: 'Nós nos conhecemos {atEvent}.',
    ask: 'Fiquem à vontade para continuar a conversa diretamente.',
  },
};
