// Uses "Sie", and the full name in place of "Herr" or "Frau".
export const de = {
  sentenceSeparator: ' ',
  listSeparator: ', ',
  greeting: { warm: 'Guten Tag {formalName},', brief: 'Hallo {formalName},' },
  anonymousGreeting: 'Guten Tag,',
  closing: { warm: [], formal: 'Für Rückfragen stehe ich Ihnen gern zur Verfügung.' },
  signOff: {
    warm: ['Herzliche Grüße', 'Beste Grüße'],
    formal: 'Mit freundlichen Grüßen',
    brief: 'Viele Grüße',
  },
  when: {
    today: 'heute',
    yesterday: 'gestern',
    weekday: 'am {weekday}',
    lastWeek: 'letzte Woche',
    recent: 'kürzlich',
    month: 'im {month}',
    distant: 'vor einiger Zeit',
  },
  subject: {
    eventTopic: '{event}: {topic}',
    topic: 'Unser Gespräch: {topic}',
    first: ['Unser Gespräch[ {atEvent}]', 'Unser Kennenlernen[ {atEvent}]'],
    repeat: 'Unser Wiedersehen[ {atEvent}]',
    unmet: 'Kontaktaufnahme',
  },
  opening: {
    first: [
      'es hat mich sehr gefreut, Sie[ {when}][ {atEvent}] kennenzulernen.',
      'ich freue mich, dass wir uns[ {when}][ {atEvent}] kennengelernt haben.',
    ],
    repeat: [
      'es hat mich sehr gefreut, Sie[ {when}][ {atEvent}] wiederzusehen.',
      'schön, dass wir uns[ {when}][ {atEvent}] wiedergesehen haben.',
    ],
    unmet: 'ich hoffe, es geht Ihnen gut.',
  },
  delay: 'Bitte entschuldigen Sie, dass ich mich erst jetzt melde.',
  reminder: { warm: 'Zur Erinnerung: Ich bin bei {senderCompany} tätig.', brief: [] },
  eventRemark: {
    careerFair: 'Danke, dass Sie sich an einem so vollen Tag Zeit genommen haben.',
    pitch: 'Danke, dass Sie sich Zeit für ein Gespräch genommen haben.',
    social: 'Ich hoffe, Sie hatten noch eine schöne Veranstaltung.',
    tradeShow: 'Ich hoffe, die Messe hat sich für Sie gelohnt.',
    conference: 'Ich hoffe, Sie konnten gute Impulse mitnehmen.',
  },
  topic: {
    phrase: [
      'Vielen Dank für das Gespräch über {topic}.',
      'Danke, dass Sie sich Zeit für den Austausch über {topic} genommen haben.',
    ],
    recipientStatement: 'Aus unserem Gespräch habe ich mitgenommen: {topic}.',
    question: 'Eine Frage aus unserem Gespräch beschäftigt mich weiter – {topic}?',
    note: 'Aus unserem Gespräch ist mir vor allem in Erinnerung geblieben: „{topic}“.',
  },
  step: {
    promise: ['Wie besprochen werde ich {step}.', 'Wie versprochen werde ich {step}.'],
    proposal: 'Wie besprochen würde ich gern {step}.',
    sentence: 'Wie besprochen {step}.',
    recipientAction: 'Wir sind so verblieben: {step}.',
    note: 'Als nächsten Schritt habe ich mir notiert: „{step}“.',
    datedNote: 'An dem Tag hatte ich mir als nächsten Schritt notiert: „{step}“.',
  },
  ask: {
    schedule: 'Wann würde es Ihnen passen?',
    confirm: 'Passt Ihnen das weiterhin?',
    review: 'Sobald Sie einen Blick darauf werfen konnten, freue ich mich über Ihre Einschätzung.',
    awaitReply: 'Falls Sie in der Zwischenzeit etwas von mir brauchen, melden Sie sich gern.',
    stayInTouch: 'Wenn ich einmal behilflich sein kann, melden Sie sich jederzeit gern.',
    continue: [
      'Ich würde gern mehr über Ihre Arbeit[ bei {company}] erfahren. Hätten Sie Zeit für ein kurzes Telefonat?',
      'Gern würde ich in Kontakt bleiben. Passt Ihnen ein Telefonat in den nächsten Wochen?',
    ],
    catchUp: 'Wollen wir in den nächsten Wochen telefonieren und daran anknüpfen?',
    demo: 'Wenn es hilfreich ist, zeige ich Ihnen gern alles in einer kurzen Demo. Wann würde es Ihnen passen?',
    pricing:
      'Bei Interesse stelle ich Ihnen gern Konditionen zusammen. An welchen Umfang denken Sie?',
    customer:
      'Vielen Dank für Ihr Vertrauen. Wollen wir einen Termin finden, um über den aktuellen Stand und Ihren weiteren Bedarf zu sprechen?',
    partnership:
      'Gern würde ich ausloten, wie wir zusammenarbeiten könnten. Hätten Sie Zeit für ein kurzes Telefonat?',
    hiring:
      'Falls Sie[ bei {company}] Stellen zu besetzen haben, würde mich interessieren, welche Profile Sie suchen.',
    jobSearch:
      'Die Einstiegsmöglichkeiten[ bei {company}] interessieren mich sehr. Hätten Sie 15 Minuten, um über passende Stellen zu sprechen?',
    candidate:
      'Wenn Sie mehr über die Möglichkeiten[ bei {senderCompany}] erfahren möchten, stelle ich sie Ihnen gern in einem kurzen Telefonat vor.',
    pitch:
      'Gern würde ich Ihnen zeigen, woran wir[ bei {senderCompany}] arbeiten, und hören, ob es zu Ihrem Investmentfokus passt. Hätten Sie 20 Minuten?',
    market:
      'Mich würde Ihr Blick auf den Markt aus Investmentsicht interessieren. Hätten Sie Zeit für ein Telefonat?',
    dealFlow:
      'Ich würde gern besser verstehen, woran Sie[ bei {company}] arbeiten. Hätten Sie eine halbe Stunde dafür?',
    press:
      'Wenn Sie für einen Beitrag Hintergründe oder eine Einschätzung brauchen, melden Sie sich gern.',
    interview: 'Ihre Sicht interessiert mich sehr. Hätten Sie Zeit für ein kurzes Interview?',
    research:
      'Ich würde gern mehr über Ihre Forschung erfahren. Was würden Sie mir zum Einstieg empfehlen?',
    prospect:
      'Gern würde ich verstehen, was Sie[ bei {company}] brauchen und ob wir helfen können. Passt Ihnen ein Telefonat von 20 Minuten?',
    supplier: 'Könnten Sie mir einen Überblick über Ihre Leistungen schicken?',
    advice: 'Ihr Rat zu meinen nächsten Schritten wäre mir viel wert. Hätten Sie 15 Minuten Zeit?',
    mentoring:
      'Wenn Fragen zu Ihren nächsten Schritten aufkommen, schreiben Sie mir jederzeit gern.',
    technical:
      'Die technischen Details würde ich gern vertiefen. Hätten Sie Zeit für ein kurzes Telefonat?',
    policy:
      'Wenn eine Einschätzung aus der Praxis für Ihre Arbeit nützlich ist, trage ich gern dazu bei.',
  },
  remark: {
    customer: 'Die Zusammenarbeit mit Ihnen schätzen wir sehr.',
    jobSearch: 'An einer Tätigkeit[ bei {company}] habe ich großes Interesse.',
    candidate: 'Gern erzähle ich Ihnen mehr über unsere Stellen[ bei {senderCompany}].',
    pitch:
      'Ihre Investmenterfahrung ist mir viel wert, und ich halte Sie gern über unsere Fortschritte auf dem Laufenden.',
    dealFlow: 'Ich bin gespannt, wie es[ bei {company}] weitergeht.',
  },
  reconnect: {
    subject: ['Zeit für einen Austausch?', 'Was gibt es Neues[ bei {company}]?'],
    opening: [
      'wir haben länger nichts voneinander gehört, und ich wollte fragen, wie es[ bei {company}] läuft.',
      'unser letzter Austausch liegt eine Weile zurück, und ich hoffe, es geht Ihnen gut.',
    ],
    meeting: 'Wir hatten[ {when}] {atEvent} miteinander gesprochen.',
    topic: 'Ich erinnere mich gern an unser Gespräch über {topic}. Was hat sich seitdem getan?',
    ask: 'Hätten Sie in den nächsten Wochen Zeit für ein kurzes Telefonat?',
  },
  introduction: {
    subject: 'Vorstellung[: {fullName} und {otherFullName}]',
    greeting: {
      warm: 'Hallo {formalName}, hallo {otherFormalName},',
      formal: 'Guten Tag {formalName}, guten Tag {otherFormalName},',
    },
    opening: [
      'ich möchte Sie gern miteinander bekannt machen, denn ich glaube, ein Austausch lohnt sich für Sie beide.',
      'ich denke, Sie sollten sich kennen, und stelle Sie einander daher kurz vor.',
    ],
    person: '{fullName}[, {title}][, {company}].',
    meeting: 'Wir haben uns {atEvent} kennengelernt.',
    ask: 'Alles Weitere überlasse ich gern Ihnen beiden.',
  },
};
