import { createPrefixPattern, createWordPattern, joinAlternatives } from '../patterns.js';
import {
  createArticleRewrites,
  createObjectPattern,
  createRuleGrammar,
} from './createRuleGrammar.js';

const DETERMINER = `le, la, les, l'\\S+, un, une, des, du, mon, ma, mes, notre, nos, votre, vos, ce,
  cette, ces, quelques`;
const OWN_VERB = `(?:(?:vous|lui|leur) )?${joinAlternatives(`envoyer, transmettre, partager, préparer,
  présenter, appeler, rappeler, recontacter, écrire, vérifier, confirmer, inviter, mettre, revenir,
  faire(?: parvenir| suivre)?, donner, montrer, fournir, répondre, étudier, chiffrer, demander, regarder`)}`;
const JOINT_VERB = joinAlternatives(`organiser, planifier, programmer, fixer, prévoir, caler,
  prendre, visiter`);
const COMPLEMENT = `(?:$| (?:${joinAlternatives(`${DETERMINER}, à, au, avec, en, vers, demain, (?:lun|mar|mercre|jeu|vendre)di`)}(?: |$)|\\d))`;
const POLITE_VERBS = {
  cherchez: 'cherche, cherchent',
  recherchez: 'recherche, recherchent',
  voulez: 'veut, veulent',
  souhaitez: 'souhaite, souhaitent',
  utilisez: 'utilise, utilisent',
  travaillez: 'travaille, travaillent',
  recrutez: 'recrute, recrutent',
  avez: 'a, ont',
  êtes: 'est, sont',
  allez: 'va, vont',
  devez: 'doit, doivent',
  transmettez: 'transmet, transmettent, transmettra',
  revenez: 'revient, reviennent, reviendra',
  envoyez: 'envoie, envoient',
  confirmez: 'confirme, confirment',
  'en parlez': 'en parle, en parlent',
  'me rappelez': 'me rappelle, me rappellent',
  'me recontactez': 'me recontacte, me recontactent',
  'me présentez': 'me présente, me présentent',
  'me mettez': 'me met, me mettent',
  "m'enverrez": "m'envoie, m'envoient, m'enverra, m'enverront",
};
// Pronouns, negations and finite verbs, which a noun phrase does not contain.
const CLAUSE_WORD =
  createWordPattern(`ils?, elles?, on, nous, je, [jcn]'\\S+, ne, pas, trop, très, déjà, mais, est, sont, a, ont,
  va, vont, veut, veulent, cherche, cherchent, doit, peut, aime, expire, ouvre, ouvrent, recrute, recrutent, intéressée?s?`);
const VERB_OBJECT = createObjectPattern({
  articles: 'le, la, les, un, une, votre, vos, notre, nos',
  connectives: 'à, de, en, dans, avec, pour, par, sur, entre, chez, vers, sans, et, ou',
});

export const fr = createRuleGrammar({
  language: 'fr',
  commonWord:
    createPrefixPattern(`${DETERMINER}, ${OWN_VERB}, ${JOINT_VERB}, son, sa, ses, leurs?, je,
    j'\\S+, nous, on, comment, pourquoi, démo, appel, visite, rendez-vous`),
  pronounRewrites: [
    ...Object.entries(POLITE_VERBS).map(([politeVerb, verbs]) => [
      new RegExp(`^(?:ils?|elles?) ${joinAlternatives(verbs)} `, 'i'),
      `vous ${politeVerb} `,
    ]),
    [
      /(?<=^|je |vais |dois )(?:lui |leur (?=\S+(?:er|re|ai) )|l[ae] (?=rappeler|recontacter|mettre|présenter)|l'(?=appeler|inviter))/,
      'vous ',
    ],
    // A regular verb, whose stem is the same in every person.
    [/^(?:il|elle)s? ([a-zéêç]{3,})(?<!nn|ll|tt|uv|[ao]i|oiv|sav|dis)e(?:nt)? /i, 'vous $1ez '],
    [/^cherche(?:nt)? /i, 'vous cherchez '],
    [/^veu(?:t|lent) /i, 'vous voulez '],
    [/(?<=^| )(?<!\b(?:et|le|du) )(?:son|sa|leur) /g, 'votre '],
    [/(?<=^| )(?<!et )(?:ses|leurs) /g, 'vos '],
    [/\brdv\b/i, 'rendez-vous'],
    [/\b(avec|vers|chez) (?:lui|elles?|eux)\b/g, '$1 vous'],
  ],
  topic: {
    leadIn: /^(?:(?:on a |nous avons )?(?:parlé|discuté) (?:de |d')|sur |à propos de )/i,
    rules: [
      ['recipientStatement', /^vous /],
      ['note', CLAUSE_WORD],
      ['note', VERB_OBJECT],
      ['phrase', /^comment (?=\S+(?:er|ir|re) )(?=[^aeiouéh])/, 'la façon de '],
      ['phrase', createPrefixPattern(DETERMINER)],
      ['phrase', /.+/, 'le sujet «\u00a0$&\u00a0»'],
    ],
  },
  step: {
    rewrites: [
      [createPrefixPattern("je vais, je dois, il faut, (?:j'ai )?promis de"), ''],
      [/^(?:l[ae] )?relancer\b/i, 'revenir vers vous'],
      [/^(?=(?:r?appeler|recontacter)(?:$| en | demain))/, 'vous '],
      ...createArticleRewrites(`(?:${OWN_VERB}|${JOINT_VERB}) `, {
        'la ': 'présentation, documentation, doc, plaquette, brochure, fiche, grille',
        'le ': 'catalogue, contrat, rapport, lien, dossier, deck',
        'les ': 'tarifs, prix, résultats, détails, échantillons, slides',
        'une ': 'proposition, offre, démo, démonstration, réunion, visio, visite',
        'un ': 'devis, appel, rendez-vous, entretien, café, point, échantillon',
        'mon ': 'CV, portfolio',
      }),
    ],
    rules: [
      ['promise', new RegExp(`^${OWN_VERB}${COMPLEMENT}`)],
      ['proposal', new RegExp(`^${JOINT_VERB}${COMPLEMENT}`)],
      ['sentence', /^(?:je |j'|nous |on )/],
      ['recipientAction', /^vous (?:me |en )?\S*(?:ez|êtes)(?: |$)/],
    ],
  },
  terms: {
    meeting:
      'démo, démonstration, réunion, appel, visio, visite, rendez-vous, entretien, café, déjeuner',
    delivery: 'envo[iy]\\S*, enverr\\S+, transm\\S+, partag\\S+, parvenir',
    jobApplication: 'mon CV, ma candidature',
    day: "(?:pour |d'ici )?demain(?: matin)?, aujourd'hui",
    week: "(?:pour |d'ici )?(?:la )?semaine prochaine, cette semaine",
  },
  eventPhrases: [
    [/^(?:Salon|Forum|Sommet|Congrès|Festival|Colloque|Dîner|Web Summit|CES|MWC|MIPIM)/i, 'au $&'],
    [/^(?:Foire|Conférence|Journée|Semaine|Soirée) /i, 'à la $&'],
    [/^Les? /i, "lors de l'événement $&"],
    [/^[aeiouéè]/i, "lors d'$&"],
    [/./, 'lors de $&'],
  ],
});
