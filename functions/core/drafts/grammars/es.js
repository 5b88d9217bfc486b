import { createPrefixPattern, createWordPattern, joinAlternatives } from '../patterns.js';
import {
  createArticleRewrites,
  createObjectPattern,
  createRuleGrammar,
} from './createRuleGrammar.js';

const DETERMINER = 'el, la, los, las, un, una, unos, unas, mis?, sus?, nuestr[oa]s?, más';
const OWN_VERB = `${joinAlternatives(`enviar, mandar, pasar, compartir, preparar, presentar, llamar,
  escribir, revisar, confirmar, consultar, invitar, poner, dar, responder, contactar, cotizar,
  hacer, mostrar, enseñar, conseguir, averiguar, comprobar, estudiar, facilitar, llevar`)}(?:les?|l[oa])?`;
const JOINT_VERB = joinAlternatives(`agendar, programar, organizar, concertar, coordinar, fijar,
  reunirnos, vernos, tomar, visitar, quedar`);
const CONTACT_VERB =
  joinAlternatives(`buscan?, necesitan?, quieren?, están?, tienen?, usan?, van? a,
  planean?, trabajan?, acaban? de, les? (?:interesan?|preocupan?)`);
const COMPLEMENT = `(?:$| (?:${joinAlternatives(`${DETERMINER}, a, al, con, en, por, mañana, hoy`)}(?: |$)|\\d))`;
// Pronouns, negations and finite verbs, which a noun phrase does not contain.
const CLAUSE_WORD =
  createWordPattern(`no, ya, muy, pero, demasiad[oa]s?, me, nos, les?, se, es, son, fue, hay, han?,
  están?, tienen?, quieren?, buscan?, necesitan?, pueden?, vence, termina, empieza, abren?, sube, faltan?(?! de),
  \\S\\S+(?:ó|aron|ieron|[aei]rán?|amos|emos), \\S\\S\\S+(?<![mgd])[ae]n`);
const VERB_OBJECT = createObjectPattern({
  articles: 'el, la, los, las, un, una, sus?, mis?, nuestr[oa]s?',
  connectives: 'a, de, en, con, para, por, sobre, entre, desde, hasta, sin, y, e, o, tod[oa]s?',
});

export const es = createRuleGrammar({
  language: 'es',
  commonWord:
    createPrefixPattern(`${DETERMINER}, ${OWN_VERB}é?, ${JOINT_VERB}, ${CONTACT_VERB}, les?, me,
    nos, cómo, qué, por qué, si, posibles?, nuev[oa]s?, demo, llamada, visita, precios?, contrato, ronda, plazos?, cost[eo]s?, sistema, control, análisis, problemas?,
    \\S+(?:ión|iones|mientos?|dad|dades|ajes?|ncias?|gías?|icas?|uras?|ores|ivos?|ales|ctos?|icios?|ases|tas)`),
  pronounRewrites: [
    [new RegExp(`^(?:él|ella|ellos|ellas) (?=(?:${CONTACT_VERB}|me|nos) )`, 'i'), ''],
    // Without its subject, any other verb would read as an informal imperative.
    [/^(?:él|ella) /i, 'usted '],
    [/^ell[oa]s /i, 'ustedes '],
  ],
  topic: {
    leadIn: /^(?:(?:hablamos|charlamos|conversamos) (?:de |sobre |d(?=el ))|sobre |acerca de )/i,
    rules: [
      ['recipientStatement', createPrefixPattern(CONTACT_VERB)],
      ['phrase', /^(?:cómo|qué|por qué|si) /],
      ['note', CLAUSE_WORD],
      ['note', VERB_OBJECT],
      ['phrase', /^[A-ZÀ-Ú][a-zà-ú].*/, 'el tema «$&»'],
    ],
  },
  step: {
    rewrites: [
      [
        createPrefixPattern('tengo que, voy a, debo, hay que, qued(?:é|amos) en(?! que), prometí'),
        '',
      ],
      ...createArticleRewrites(`(?:${OWN_VERB}|${JOINT_VERB}) `, {
        'la ':
          'propuesta, presentación, cotización, oferta, información, documentación, ficha, lista',
        'el ': 'presupuesto, catálogo, contrato, informe, enlace, dossier, folleto, caso, deck',
        'los ': 'precios, resultados, datos, detalles',
        'las ': 'muestras, tarifas, diapositivas',
        'una ': 'demo, demostración, reunión, llamada, videollamada, visita, entrevista, muestra',
        'mi ': 'CV, currículum',
      }),
    ],
    rules: [
      ['proposal', new RegExp(`^${JOINT_VERB}${COMPLEMENT}`)],
      ['promise', new RegExp(`^${OWN_VERB}${COMPLEMENT}`)],
      [
        'sentence',
        /^(?:yo )?((?:les? |nos )?(?:\S+(?:ré|remos)|envío(?! de)|mando|vemos|vamos) )/i,
        '$1',
      ],
      ['recipientAction', createPrefixPattern(`me, nos, usted(?:es)?, \\S+rán?, ${CONTACT_VERB}`)],
    ],
  },
  terms: {
    meeting: 'demo, demostración, reunión, llamada, videollamada, visita, café, comida, entrevista',
    delivery: 'env[ií]\\S+, mand\\S+, compart\\S+, cotizar',
    jobApplication: 'mi CV, mi currículum',
    day: '(?<!la )(?:para )?mañana(?: por la (?:mañana|tarde))?, hoy',
    week: '(?:para )?(?:la )?(?:próxima semana|semana que viene|semana próxima), esta semana',
  },
  eventPhrases: [
    [/^(?:Feria|Cumbre|Conferencia|Jornada|Semana|Cena) /i, 'en la $&'],
    [/^(?:Congreso|Foro|Salón|Encuentro|Festival) /i, 'en el $&'],
    [/./, 'en $&'],
  ],
});
