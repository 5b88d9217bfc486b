// Uses "vous". Avoids "ravi(e)", "cher/chère" and participles that agree with a person.
export const fr = {
  sentenceSeparator: ' ',
  listSeparator: ', ',
  greeting: { warm: 'Bonjour {name},', formal: 'Bonjour {formalName},' },
  anonymousGreeting: 'Bonjour,',
  closing: { warm: [], formal: 'Je reste à votre entière disposition.' },
  signOff: {
    warm: ['Bien cordialement,', 'Bien à vous,'],
    formal: 'Sincères salutations,',
    brief: 'Cordialement,',
  },
  when: {
    today: "aujourd'hui",
    yesterday: 'hier',
    weekday: '{weekday}',
    lastWeek: 'la semaine dernière',
    recent: 'récemment',
    month: 'en {month}',
    distant: 'il y a quelque temps',
  },
  subject: {
    eventTopic: '{event} : {topic}',
    topic: 'Suite à notre échange : {topic}',
    first: ['Notre rencontre[ {atEvent}]', 'Suite à notre échange[ {atEvent}]'],
    repeat: 'Un plaisir de vous revoir[ {atEvent}]',
    unmet: 'Prise de contact',
  },
  opening: {
    first: [
      "C'était un plaisir de faire votre connaissance[ {when}][ {atEvent}].",
      "J'ai eu grand plaisir à vous rencontrer[ {when}][ {atEvent}].",
    ],
    repeat: [
      "C'était un plaisir de vous revoir[ {when}][ {atEvent}].",
      "J'ai eu grand plaisir à vous retrouver[ {when}][ {atEvent}].",
    ],
    unmet: "J'espère que tout va bien[ chez {company}].",
  },
  delay: "Veuillez m'excuser de ne vous écrire que maintenant.",
  reminder: { warm: 'Pour mémoire, je travaille chez {senderCompany}.', brief: [] },
  eventRemark: {
    careerFair: "Merci de m'avoir accordé du temps au cours d'une journée si chargée.",
    pitch: "Merci d'avoir pris un moment pour échanger.",
    social: "J'espère que vous avez bien profité de la suite de l'événement.",
    tradeShow: "J'espère que le salon a été fructueux pour vous.",
    conference: "J'espère que l'événement a répondu à vos attentes.",
  },
  topic: {
    phrase: [
      "J'ai beaucoup apprécié notre échange sur {topic}.",
      "Merci d'avoir pris le temps d'échanger sur {topic}.",
    ],
    recipientStatement: "J'ai bien noté que {topic}.",
    question: 'Je repense à la question que nous avons abordée : {topic} ?',
    note: 'Je retiens ce point de notre échange : « {topic} ».',
  },
  step: {
    promise: ['Comme convenu, je vais {step}.', 'Comme promis, je vais {step}.'],
    proposal: "Comme évoqué, j'aimerais {step}.",
    sentence: 'Comme convenu, {step}.',
    recipientAction: "Pour la suite, j'ai retenu que {step}.",
    note: "Pour la suite, j'ai noté : « {step} ».",
    datedNote: "Lors de notre échange, j'avais noté pour la suite : « {step} ».",
  },
  ask: {
    schedule: 'Quelles seraient vos disponibilités ?',
    confirm: 'Cela vous convient-il toujours ?',
    review: 'Lorsque vous en aurez pris connaissance, votre avis me sera précieux.',
    awaitReply: "D'ici là, n'hésitez pas à me dire si vous avez besoin de quoi que ce soit.",
    stayInTouch: "Si je peux un jour vous être utile, n'hésitez pas à m'écrire.",
    continue: [
      "J'aimerais en savoir plus sur votre activité[ chez {company}]. Auriez-vous un moment pour un court appel ?",
      'Je poursuivrais volontiers la discussion. Seriez-vous disponible dans les prochaines semaines ?',
    ],
    catchUp: 'Que diriez-vous de poursuivre par téléphone dans les prochaines semaines ?',
    demo: 'Si cela peut vous être utile, je vous propose une courte démonstration. Quelles seraient vos disponibilités ?',
    pricing:
      'Si vous le souhaitez, je peux préparer une proposition chiffrée. Pourriez-vous me préciser votre besoin ?',
    customer:
      'Merci de votre confiance. Pourrions-nous prévoir un point sur la situation et vos prochains besoins ?',
    partnership:
      "J'aimerais voir comment nous pourrions collaborer. Auriez-vous un moment pour un court appel ?",
    hiring:
      "Si vous avez des postes à pourvoir[ chez {company}], j'aimerais connaître les profils recherchés.",
    jobSearch:
      "Les opportunités[ chez {company}] m'intéressent vivement. Auriez-vous 15 minutes pour parler des postes qui pourraient me correspondre ?",
    candidate:
      "Si les opportunités[ chez {senderCompany}] vous intéressent, je vous les présenterai volontiers lors d'un court appel.",
    pitch:
      "J'aimerais vous présenter ce que nous construisons[ chez {senderCompany}] et voir si cela correspond à votre thèse d'investissement. Auriez-vous 20 minutes ?",
    market:
      "Votre regard sur le marché, côté investissement, m'intéresserait beaucoup. Auriez-vous un moment pour un appel ?",
    dealFlow:
      "J'aimerais mieux comprendre ce que vous construisez[ chez {company}]. Auriez-vous une demi-heure pour me le présenter ?",
    press:
      "Si un éclairage ou un commentaire peut vous servir pour un article, n'hésitez pas à me solliciter.",
    interview: "J'aimerais approfondir votre point de vue. Accepteriez-vous un court entretien ?",
    research:
      "J'aimerais en savoir plus sur vos travaux. Que me conseillez-vous de lire en premier ?",
    prospect:
      "J'aimerais comprendre vos besoins[ chez {company}] et voir si nous pouvons vous aider. Un appel de 20 minutes vous conviendrait-il ?",
    supplier: "Pourriez-vous m'envoyer une présentation de votre offre ?",
    advice:
      "Vos conseils me seraient précieux pour la suite de mon parcours. Auriez-vous 15 minutes à m'accorder ?",
    mentoring:
      "Si vous avez des questions sur la suite de votre parcours, n'hésitez pas à m'écrire.",
    technical:
      "J'approfondirais volontiers les aspects techniques. Auriez-vous un moment pour un court appel ?",
    policy: "Si un retour de terrain peut être utile à vos travaux, j'y contribuerai volontiers.",
  },
  remark: {
    customer: 'Merci encore pour votre confiance.',
    jobSearch: "Les opportunités[ chez {company}] m'intéressent vivement.",
    candidate: 'Je vous en dirai volontiers plus sur nos postes[ chez {senderCompany}].',
    pitch:
      "Votre expérience de l'investissement compte beaucoup pour nous, et je vous tiendrai volontiers au courant de nos avancées.",
    dealFlow: 'Je suivrai vos avancées[ chez {company}] avec intérêt.',
  },
  reconnect: {
    subject: ['Reprise de contact', 'Quoi de neuf[ chez {company}] ?'],
    opening: [
      "Cela fait un moment que nous n'avons pas échangé, et je voulais prendre de vos nouvelles.",
      "Le temps a passé depuis notre dernier échange, et j'espère que tout va bien[ chez {company}].",
    ],
    meeting: 'Nous avions discuté {atEvent}[ {when}].',
    topic:
      "Je me souviens de notre conversation sur {topic} et j'aimerais savoir où en sont les choses.",
    ask: 'Auriez-vous un moment dans les prochaines semaines pour faire le point ?',
  },
  introduction: {
    subject: 'Mise en relation[ : {fullName} et {otherFullName}]',
    greeting: {
      warm: 'Bonjour {name}, bonjour {otherName},',
      formal: 'Bonjour {formalName}, bonjour {otherFormalName},',
    },
    opening: [
      'Je me permets de vous mettre en relation, car je pense que vous aurez beaucoup à vous dire.',
      'Je pense que vous gagneriez à vous connaître, je fais donc les présentations.',
    ],
    person: '{fullName}[, {title}][, {company}].',
    meeting: 'Nous avons fait connaissance {atEvent}.',
    ask: "Je vous laisse poursuivre l'échange directement.",
  },
};
