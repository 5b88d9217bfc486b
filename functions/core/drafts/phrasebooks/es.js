// Addresses the recipient as "usted". No adjective agrees with the sender or the recipient.
export const es = {
  sentenceSeparator: ' ',
  listSeparator: ', ',
  greeting: { warm: 'Hola, {name}:', formal: 'Buenos días, {formalName}:' },
  anonymousGreeting: 'Buenos días:',
  closing: { warm: [], formal: 'Quedo a su disposición.' },
  signOff: {
    warm: ['Un cordial saludo,', 'Saludos cordiales,'],
    formal: 'Atentamente,',
    brief: 'Un saludo,',
  },
  when: {
    today: 'hoy',
    yesterday: 'ayer',
    weekday: 'el {weekday}',
    lastWeek: 'la semana pasada',
    recent: 'hace poco',
    month: 'en {month}',
    distant: 'hace un tiempo',
  },
  subject: {
    eventTopic: '{event}: {topic}',
    topic: 'Nuestra conversación: {topic}',
    first: ['Nuestra conversación[ {atEvent}]', 'Un placer coincidir[ {atEvent}]'],
    repeat: 'Un placer volver a coincidir[ {atEvent}]',
    unmet: 'Un saludo[ de {senderName}]',
  },
  opening: {
    first: [
      'Fue un placer conversar con usted[ {when}][ {atEvent}].',
      'Me alegró mucho coincidir con usted[ {when}][ {atEvent}].',
    ],
    repeat: [
      'Fue un placer volver a conversar con usted[ {when}][ {atEvent}].',
      'Me alegró coincidir de nuevo con usted[ {when}][ {atEvent}].',
    ],
    unmet: 'Espero que todo vaya bien[ en {company}].',
  },
  delay: 'Disculpe que haya tardado en escribirle.',
  reminder: { warm: 'Soy {senderName}, de {senderCompany}.', brief: [] },
  eventRemark: {
    careerFair: 'Gracias por su tiempo en una jornada tan concurrida.',
    pitch: 'Gracias por dedicarme un momento.',
    social: 'Espero que haya disfrutado del resto del encuentro.',
    tradeShow: 'Espero que la feria le haya resultado productiva.',
    conference: 'Espero que el evento le haya resultado provechoso.',
  },
  topic: {
    phrase: [
      'Le agradezco la conversación sobre {topic}.',
      'Gracias por tomarse el tiempo de hablar sobre {topic}.',
    ],
    recipientStatement: 'Me comentó que {topic}.',
    question: 'Sigo pensando en la pregunta que surgió: ¿{topic}?',
    note: 'De nuestra conversación me quedo con esto: «{topic}».',
  },
  step: {
    promise: ['Tal como quedamos, voy a {step}.', 'Como le prometí, me encargaré de {step}.'],
    proposal: 'Tal como hablamos, me gustaría {step}.',
    sentence: 'Tal como quedamos, {step}.',
    recipientAction: 'Según me indicó, {step}.',
    note: 'Como próximo paso, tengo anotado: «{step}».',
    datedNote: 'Aquel día anoté como próximo paso: «{step}».',
  },
  ask: {
    schedule: '¿Cuándo le vendría bien?',
    confirm: '¿Le sigue viniendo bien?',
    review: 'Cuando haya podido echar un vistazo, me encantará conocer su opinión.',
    awaitReply: 'Si mientras tanto necesita algo de mi parte, no dude en decírmelo.',
    stayInTouch: 'Si en algún momento puedo ser de ayuda, no dude en escribirme.',
    continue: [
      'Me gustaría saber más sobre su trabajo[ en {company}]. ¿Tendría tiempo para una breve llamada?',
      'Me encantaría seguir en contacto. ¿Le parece si hablamos en las próximas semanas?',
    ],
    catchUp: '¿Le parece si retomamos el tema en una llamada en las próximas semanas?',
    demo: 'Si le resulta útil, con gusto le hago una breve demostración. ¿Cuándo le vendría bien?',
    pricing:
      'Si le resulta útil, puedo prepararle una propuesta económica. ¿Podría indicarme qué alcance necesita?',
    customer:
      'Gracias por su confianza. ¿Buscamos un momento para repasar cómo va todo y qué necesitarán más adelante?',
    partnership:
      'Me gustaría explorar cómo podríamos colaborar. ¿Tendría tiempo para una breve llamada?',
    hiring: 'Si tienen puestos por cubrir[ en {company}], me gustaría saber qué perfiles buscan.',
    jobSearch:
      'Me interesan mucho las oportunidades profesionales[ en {company}]. ¿Tendría 15 minutos para hablar de dónde podría encajar?',
    candidate:
      'Si le interesa conocer las oportunidades[ en {senderCompany}], con gusto se las cuento en una breve llamada.',
    pitch:
      'Me encantaría mostrarle lo que estamos construyendo[ en {senderCompany}] y saber si encaja en su estrategia de inversión. ¿Tendría 20 minutos?',
    market:
      'Me interesaría conocer su visión del mercado desde el lado de la inversión. ¿Tendría tiempo para una llamada?',
    dealFlow:
      'Me gustaría conocer mejor lo que están construyendo[ en {company}]. ¿Tendría media hora para contármelo?',
    press: 'Si necesita contexto o una declaración para algún artículo, cuente conmigo.',
    interview: 'Me gustaría conocer mejor su punto de vista. ¿Aceptaría una breve entrevista?',
    research: 'Me encantaría saber más sobre su investigación. ¿Qué me recomendaría leer primero?',
    prospect:
      'Me gustaría entender qué necesitan[ en {company}] y ver si podemos ayudar. ¿Le vendría bien una llamada de 20 minutos?',
    supplier: '¿Podría enviarme un resumen de lo que ofrecen[ en {company}]?',
    advice: 'Valoraría mucho su consejo para mis próximos pasos. ¿Podría dedicarme 15 minutos?',
    mentoring: 'Si le surgen dudas sobre sus próximos pasos, escríbame cuando quiera.',
    technical:
      'Me gustaría profundizar en la parte técnica. ¿Tendría tiempo para una breve llamada?',
    policy:
      'Si una perspectiva desde la práctica puede ser útil para su labor, con gusto la aportaré.',
  },
  remark: {
    customer: 'Gracias, como siempre, por su confianza.',
    jobSearch: 'Me interesan mucho las oportunidades profesionales[ en {company}].',
    candidate: 'Con gusto le cuento más sobre nuestras vacantes[ en {senderCompany}].',
    pitch:
      'Valoro mucho su perspectiva de inversión y con gusto le mantendré al tanto de nuestros avances.',
    dealFlow: 'Seguiré con interés sus avances[ en {company}].',
  },
  reconnect: {
    subject: ['Retomando el contacto', '¿Cómo va todo[ en {company}]?'],
    opening: [
      'Hace tiempo que no hablamos y quería saber cómo va todo[ en {company}].',
      'Ha pasado un tiempo y espero que todo marche bien[ en {company}].',
    ],
    meeting: 'Coincidimos {atEvent}[ {when}].',
    topic: 'La última vez hablamos sobre {topic}, y me gustaría saber qué novedades hay.',
    ask: '¿Tendría un momento en las próximas semanas para ponernos al día?',
  },
  introduction: {
    subject: 'Presentación[: {fullName} / {otherFullName}]',
    greeting: {
      warm: 'Hola, {name}; hola, {otherName}:',
      formal: 'Buenos días, {formalName}; buenos días, {otherFormalName}:',
    },
    opening: [
      'Les escribo para que se conozcan, porque creo que tienen mucho de qué hablar.',
      'Creo que les resultará interesante conocerse, así que hago las presentaciones.',
    ],
    person: '{fullName}[, {title}][, {company}].',
    meeting: 'Nos conocimos {atEvent}.',
    ask: 'A partir de aquí, pueden continuar la conversación directamente.',
  },
};
