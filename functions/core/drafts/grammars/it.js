import { createPrefixPattern, createWordPattern, joinAlternatives } from '../patterns.js';
import {
  createArticleRewrites,
  createObjectPattern,
  createRuleGrammar,
} from './createRuleGrammar.js';

const DETERMINER = "il, lo, la, i, gli, le, un, uno, una, l'\\S+, un'\\S+";
const OWN_VERB = `${joinAlternatives(`inviar, mandar, spedir, condivider, preparar, presentar, chiamar,
  richiamar, scriver, verificar, confermar, invitar, metter, girar, ricontattar, inoltrar,
  far, dar, mostrar, portar, risponder, valutar, controllar`)}(?:e|gli|l[eoa])(?: avere| sapere)?`;
const JOINT_VERB = joinAlternatives(`fissare, organizzare, programmare, pianificare, prendere,
  visitare, vederci, sentirci, incontrarci`);
const CONTACT_VERB =
  joinAlternatives(`cerca(?:no)?, vuole, vogliono, ha, hanno, sta, stanno, usa(?:no)?,
  lavora(?:no)?, deve, devono, cercate, volete, avete, state, usate`);
const COMPLEMENT = `(?:$| (?:${joinAlternatives(`${DETERMINER}, a, al, con, in, per, domani, oggi`)}(?: |$)|\\d))`;
const PLURAL_ADDRESS = {
  cercano: 'cercate',
  vogliono: 'volete',
  hanno: 'avete',
  stanno: 'state',
  usano: 'usate',
};
// Pronouns, negations and finite verbs, which a noun phrase does not contain.
const CLAUSE_WORD =
  createWordPattern(`non, già, molto, troppo, ma, mi, ci, si, è, sono, era, ha, hanno, vuole, vogliono, cerca,
  cercano, serve, servono, piace, scade, apre, aprono, interessat[oaie], \\S+(?:iamo|[ei]rà|ranno)`);
const VERB_OBJECT = createObjectPattern({
  articles: 'il, lo, la, i, gli, le, un, una',
  connectives: 'a, di, da, in, con, per, su, tra, fra, senza, verso, e, o',
});

export const it = createRuleGrammar({
  language: 'it',
  commonWord:
    createPrefixPattern(`${DETERMINER}, ${OWN_VERB}, ${JOINT_VERB}, ${CONTACT_VERB}, mi, ci, come,
    perché, se, possibile, nuov[oaie], demo, chiamata, visita, prezzi, progetto,
    \\S+(?:ion[ei]|ment[oi]|ità|aggio|nza|gia|ica|rò)`),
  pronounRewrites: [
    [new RegExp(`^(?:lui|lei|loro) (?=(?:${CONTACT_VERB}|mi|ci) )`, 'i'), ''],
    [/^(?:lui|lei) /i, 'Lei '],
    [/^(?:cercano|vogliono|hanno|stanno|usano)/, (verb) => PLURAL_ADDRESS[verb]],
    [/(?<=[aei]r)gli\b/g, 'le'],
    [/(?<=chiamar|contattar|invitar|presentar)lo\b/g, 'la'],
    [/\bil loro\b/g, 'il vostro'],
    [/\bla loro\b/g, 'la vostra'],
    [/\bi loro\b/g, 'i vostri'],
    [/\ble loro\b/g, 'le vostre'],
  ],
  topic: {
    leadIn: /^(?:(?:abbiamo )?(?:parlato|discusso) di |su )/i,
    rules: [
      ['recipientStatement', createPrefixPattern(CONTACT_VERB)],
      ['phrase', /^(?=come |perché )/, 'su '],
      ['note', CLAUSE_WORD],
      ['note', VERB_OBJECT],
      ['phrase', /^il /, 'sul '],
      ['phrase', /^(?=l[oae] |l')/, 'sul'],
      ['phrase', /^(?=i |gli )/, 'su'],
      ['phrase', /^(?=un[oa]? |un')/, 'su '],
      ['phrase', /.+/, 'sul tema «$&»'],
    ],
  },
  step: {
    rewrites: [
      [createPrefixPattern('devo, ho promesso di, bisogna, da'), ''],
      ...createArticleRewrites(`(?:${OWN_VERB}|${JOINT_VERB}) `, {
        'la ': 'proposta, presentazione, documentazione, scheda, brochure',
        'il ': 'preventivo, catalogo, contratto, listino, link, materiale, report, deck',
        'i ': 'prezzi, risultati, dati, dettagli, campioni',
        "l'": 'offerta, invito',
        'una ': 'demo, riunione, chiamata, call, visita',
        'un ': 'incontro, appuntamento, colloquio, caffè',
        'il mio ': 'CV, curriculum',
      }),
    ],
    rules: [
      ['proposal', new RegExp(`^${JOINT_VERB}${COMPLEMENT}`)],
      ['promise', new RegExp(`^${OWN_VERB}${COMPLEMENT}`)],
      ['sentence', /^(?:l[ea] |ci )?(?:\S+(?:rò|remo|iamo)|mando) /],
      ['recipientAction', createPrefixPattern(`mi, ci, Lei, \\S+rà, ${CONTACT_VERB}`)],
    ],
  },
  terms: {
    meeting:
      'demo, riunione, chiamata, call, visita, incontro, appuntamento, colloquio, caffè, pranzo',
    delivery: 'invi[aeo]\\S*, mand\\S+, spedi\\S+, condivid\\S+',
    jobApplication: 'mio CV, mio curriculum',
    day: '(?:entro |per )?(?:domani|oggi)',
    week: '(?:entro |per )?(?:la )?(?:prossima settimana|settimana prossima), questa settimana',
  },
  eventPhrases: [
    [/^(?:Fiera|Conferenza|Settimana|Cena) /i, 'alla $&'],
    [/^(?:Salone|Congresso|Convegno|Forum|Festival|Web Summit)/i, 'al $&'],
    [/^(?:Il|L[aoe]|I|Gli) /, "all'evento $&"],
    [/./, 'in occasione di $&'],
  ],
});
