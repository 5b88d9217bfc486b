import { createPrefixPattern, createWordPattern, joinAlternatives } from '../patterns.js';
import {
  createArticleRewrites,
  createObjectPattern,
  createRuleGrammar,
} from './createRuleGrammar.js';

const DETERMINER = 'os?, as?, um, uma, meus?, minhas?, seus?, suas?, noss[oa]s?, mais';
const OWN_VERB = `${joinAlternatives(`enviar, mandar, passar, compartilhar, partilhar, preparar, ligar,
  apresentar, escrever, revisar, confirmar, verificar, convidar, encaminhar, retornar, dar,
  fazer, mostrar, montar, levar, indicar, responder, analisar, conferir`)}(?:-lhes?)?`;
const JOINT_VERB = joinAlternatives('agendar, marcar, organizar, combinar, tomar, visitar');
const CONTACT_VERB =
  joinAlternatives(`procuram?, buscam, precisam?, quer, querem, está, estão, t[eê]m,
  usam?, vai, vão, planejam?, trabalham?, gostou, gostaram`);
const COMPLEMENT = `(?:$| (?:${joinAlternatives(`${DETERMINER}, pa?ra, com, em, n[oa], ao, amanhã, hoje`)}(?: |$)|\\d))`;
// Pronouns, negations and finite verbs, which a noun phrase does not contain.
const CLAUSE_WORD =
  createWordPattern(`não, já, muito, mas, demais, eu, me, é, são, foi, há, está, estão, t[eê]m, vai, vão, quer,
  querem, precisam?, podem?, vence, termina, começa, \\S\\S+(?:ou|am|amos|emos)`);
const VERB_OBJECT = createObjectPattern({
  articles: 'os?, as, um, uma, seus?, suas?, noss[oa]s?',
  connectives: '[dn]?[oa]s?, de, em, com, para, por, sobre, entre, até, sem, e, ou',
});

export const pt = createRuleGrammar({
  language: 'pt',
  commonWord:
    createPrefixPattern(`${DETERMINER}, ${OWN_VERB}(?:ei)?, ${JOINT_VERB}, ${CONTACT_VERB}, vamos,
    como, por que, se, possível, nov[oa]s?, demo, visita, preços?, projetos?, contrato, estágio, rodada, parceria, prazos?, vagas?, custos?, sistema, controle, análise,
   
    \\S+(?:[çsi]ão|ções|mentos?|dades?|age[mn]s?|ncias?|gias?|icas?|uras?|ores|ivos?|eis|ais|utos?|iços?|ados|tas|das)`),
  pronounRewrites: [
    [/^el[ea](?= )/i, 'você'],
    [/^el[ea]s(?= )/i, 'vocês'],
    [/\b(para|pra|com) el[ea](s?)\b/g, '$1 você$2'],
    [/\bdel[ea]s?\b/g, 'de vocês'],
  ],
  topic: {
    leadIn: /^(?:(?:falamos|conversamos) (?:de |sobre |d(?=[oa]s? ))|sobre )/i,
    rules: [
      ['recipientStatement', createPrefixPattern(`vocês?, ${CONTACT_VERB}`)],
      ['phrase', /^(?:como|por que|se) /],
      ['note', CLAUSE_WORD],
      ['note', VERB_OBJECT],
      ['phrase', /^[A-ZÀ-Ú][a-zà-ú].*/, 'o tema “$&”'],
    ],
  },
  step: {
    rewrites: [
      [createPrefixPattern('(?:eu )?vou, tenho que, preciso, fiquei de, prometi'), ''],
      ...createArticleRewrites(`(?:${OWN_VERB}|${JOINT_VERB}) `, {
        'a ': 'proposta, apresentação, cotação, documentação, ficha, tabela, lista',
        'o ': 'orçamento, catálogo, contrato, relatório, link, material, estudo, deck',
        'os ': 'preços, resultados, dados, detalhes, slides',
        'as ': 'amostras, informações',
        'uma ': 'demo, demonstração, reunião, ligação, chamada, call, visita, conversa, entrevista',
        'meu ': 'CV, currículo',
      }),
    ],
    rules: [
      ['proposal', new RegExp(`^${JOINT_VERB}${COMPLEMENT}`)],
      ['promise', new RegExp(`^${OWN_VERB}${COMPLEMENT}`)],
      ['sentence', /^(?:eu )?(\S+(?:rei|remos) |vamos )/i, '$1'],
      ['recipientAction', createPrefixPattern(`vocês?, ${CONTACT_VERB}`)],
    ],
  },
  terms: {
    meeting:
      'demo, demonstração, reunião, ligação, chamada, call, visita, café, almoço, entrevista',
    delivery: 'envi\\S+, mand\\S+, (?:com)?partilh\\S+',
    jobApplication: 'meu CV, meu currículo',
    day: '(?:até |para )?(?:amanhã|hoje)',
    week: '(?:na |para a |até a )?(?:próxima semana|semana que vem), n?esta semana',
  },
  eventPhrases: [
    [/^(?:Feira|Conferência|Semana|Expo)/i, 'na $&'],
    [/^(?:Congresso|Fórum|Salão|Encontro|Jantar|Evento)|Summit|Forum|Festival|Meetup/i, 'no $&'],
    [/./, 'no evento $&'],
  ],
});
