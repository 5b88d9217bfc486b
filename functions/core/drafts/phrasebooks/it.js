// Addresses the recipient as "Lei". No participle or adjective agrees with a person.
export const it = {
  sentenceSeparator: ' ',
  listSeparator: ', ',
  greeting: { warm: 'Buongiorno {name},', formal: 'Gentile {formalName},' },
  anonymousGreeting: 'Buongiorno,',
  closing: { warm: [], formal: 'Resto a sua disposizione.' },
  signOff: {
    warm: ['Un cordiale saluto,', 'Cordialmente,'],
    formal: 'Cordiali saluti,',
    brief: 'A presto,',
  },
  when: {
    today: 'oggi',
    yesterday: 'ieri',
    weekday: '{weekday}',
    lastWeek: 'la settimana scorsa',
    recent: 'di recente',
    month: 'lo scorso {month}',
    distant: 'tempo fa',
  },
  subject: {
    eventTopic: '{event}: {topic}',
    topic: 'La nostra conversazione: {topic}',
    first: ['Il nostro incontro[ {atEvent}]', 'Dopo la nostra conversazione[ {atEvent}]'],
    repeat: 'Un piacere rivederla[ {atEvent}]',
    unmet: 'Un saluto[ da {senderName}]',
  },
  opening: {
    first: [
      'è stato un piacere conoscerla[ {when}][ {atEvent}].',
      'mi ha fatto molto piacere incontrarla[ {when}][ {atEvent}].',
    ],
    repeat: [
      'è stato un piacere rivederla[ {when}][ {atEvent}].',
      'mi ha fatto molto piacere incontrarla di nuovo[ {when}][ {atEvent}].',
    ],
    unmet: 'spero che vada tutto bene[ in {company}].',
  },
  delay: 'Mi scuso se le scrivo solo ora.',
  reminder: { warm: 'Sono {senderName}, di {senderCompany}.', brief: [] },
  eventRemark: {
    careerFair: 'La ringrazio per il tempo che mi ha dedicato in una giornata così intensa.',
    pitch: 'La ringrazio per aver trovato un momento per parlare.',
    social: "Spero che il resto dell'evento sia stato piacevole.",
    tradeShow: 'Spero che la fiera sia stata proficua.',
    conference: "Spero che l'evento le abbia offerto spunti utili.",
  },
  topic: {
    phrase: [
      'Ho apprezzato molto la nostra conversazione {topic}.',
      'La ringrazio per il confronto {topic}.',
    ],
    recipientStatement: 'Mi accennava che {topic}.',
    question: 'Continuo a pensare alla domanda che è emersa: {topic}?',
    note: 'Della nostra conversazione mi è rimasto questo punto: «{topic}».',
  },
  step: {
    promise: ["Come d'accordo, sarà mia cura {step}.", 'Come promesso, mi occuperò di {step}.'],
    proposal: 'Come dicevamo, mi farebbe piacere {step}.',
    sentence: "Come d'accordo, {step}.",
    recipientAction: 'Come mi diceva, {step}.',
    note: 'Come prossimo passo ho annotato: «{step}».',
    datedNote: "In quell'occasione avevo annotato come prossimo passo: «{step}».",
  },
  ask: {
    schedule: 'Quando le sarebbe più comodo?',
    confirm: 'Mi conferma che le va ancora bene?',
    review: "Quando avrà avuto modo di dare un'occhiata, sentirò volentieri il suo parere.",
    awaitReply: 'Se nel frattempo le serve qualcosa da parte mia, mi scriva pure.',
    stayInTouch: "Se in futuro potrò esserle d'aiuto, mi scriva pure.",
    continue: [
      'Vorrei sapere di più del suo lavoro[ in {company}]. Avrebbe tempo per una breve chiamata?',
      'Resterei volentieri in contatto. Possiamo sentirci nelle prossime settimane?',
    ],
    catchUp: 'Le va di riprendere il discorso con una chiamata nelle prossime settimane?',
    demo: 'Se può esserle utile, organizzo volentieri una breve demo. Quando le sarebbe comodo?',
    pricing:
      'Se può esserle utile, preparo volentieri una proposta economica. Può indicarmi le sue esigenze?',
    customer:
      'Grazie per la fiducia. Troviamo un momento per fare il punto e parlare delle prossime esigenze?',
    partnership: 'Vorrei capire come potremmo collaborare. Avrebbe tempo per una breve chiamata?',
    hiring:
      'Se avete posizioni aperte[ in {company}], mi interesserebbe sapere quali profili cercate.',
    jobSearch:
      'Mi interessano molto le opportunità[ in {company}]. Avrebbe 15 minuti per parlare di dove potrei contribuire?',
    candidate:
      'Se desidera conoscere le opportunità[ in {senderCompany}], gliele illustro volentieri in una breve chiamata.',
    pitch:
      'Vorrei mostrarle ciò che stiamo costruendo[ in {senderCompany}] e capire se rientra nel vostro ambito di investimento. Avrebbe 20 minuti?',
    market:
      'Mi interesserebbe la sua visione del mercato dal lato degli investimenti. Avrebbe tempo per una chiamata?',
    dealFlow:
      "Vorrei conoscere meglio ciò che state costruendo[ in {company}]. Avrebbe mezz'ora per raccontarmelo?",
    press: 'Se le servono informazioni o un commento per un articolo, conti pure su di me.',
    interview:
      'Vorrei approfondire il suo punto di vista. Sarebbe disponibile per una breve intervista?',
    research:
      'Vorrei sapere di più della sua ricerca. Che cosa mi consiglia di leggere per iniziare?',
    prospect:
      'Vorrei capire le vostre esigenze[ in {company}] e se possiamo essere utili. Le andrebbe una chiamata di 20 minuti?',
    supplier: 'Potrebbe inviarmi una panoramica della vostra offerta?',
    advice:
      'Un suo consiglio sui miei prossimi passi sarebbe prezioso. Potrebbe dedicarmi 15 minuti?',
    mentoring: 'Se ha domande sui suoi prossimi passi, mi scriva quando vuole.',
    technical:
      'Approfondirei volentieri gli aspetti tecnici. Avrebbe tempo per una breve chiamata?',
    policy:
      'Se un punto di vista operativo può essere utile al suo lavoro, contribuirò volentieri.',
  },
  remark: {
    customer: 'Grazie, come sempre, per la fiducia.',
    jobSearch: 'Le opportunità di lavoro[ in {company}] mi interessano molto.',
    candidate: 'Le racconto volentieri di più sulle nostre posizioni[ in {senderCompany}].',
    pitch:
      'Il punto di vista di chi investe è prezioso per noi, e la aggiornerò volentieri sui nostri progressi.',
    dealFlow: 'Seguirò con interesse i vostri progressi[ in {company}].',
  },
  reconnect: {
    subject: ['Riprendiamo i contatti', 'Come vanno le cose[ in {company}]?'],
    opening: [
      "è da un po' che non ci sentiamo e volevo sapere come vanno le cose[ in {company}].",
      'è passato del tempo e spero che vada tutto bene[ in {company}].',
    ],
    meeting: 'Avevamo parlato {atEvent}[ {when}].',
    topic: 'Ricordo la nostra conversazione {topic} e mi piacerebbe conoscere le novità.',
    ask: 'Avrebbe un momento nelle prossime settimane per aggiornarci?',
  },
  introduction: {
    subject: 'Presentazione[: {fullName} e {otherFullName}]',
    greeting: {
      warm: 'Buongiorno {name} e {otherName},',
      formal: 'Gentili {formalName} e {otherFormalName},',
    },
    opening: [
      'vi metto in contatto perché credo che abbiate molto di cui parlare.',
      'penso che possa farvi piacere conoscervi, quindi faccio le presentazioni.',
    ],
    person: '{fullName}[, {title}][, {company}].',
    meeting: 'Abbiamo fatto conoscenza {atEvent}.',
    ask: 'Lascio a voi proseguire direttamente la conversazione.',
  },
};
