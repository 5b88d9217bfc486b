import { createPrefixPattern, createWordPattern, joinAlternatives } from '../patterns.js';
import { createArticleRewrites, createRuleGrammar } from './createRuleGrammar.js';

const DETERMINER = 'die, das, den, ein, eine, einen, mein(?:en?)?, unser(?:en?)?, Ihr(?:en?)?';
const OWN_VERB =
  joinAlternatives(`(?:zu)?schicken, (?:zu)?senden, mailen, teilen, erstellen, vorbereiten,
  vorstellen, anrufen, prüfen, klären, weiterleiten, nachreichen, herstellen, einladen,
  (?<=mich .*)melden, (?<!termin |Termin )machen, besorgen, ausarbeiten, zusammenstellen, (?:nach)?fragen, zukommen lassen`);
const JOINT_VERB =
  joinAlternatives(`vereinbaren, ausmachen, planen, organisieren, ansetzen, abstimmen,
  einrichten, zeigen, telefonieren, besuchen, \\S*[Tt]ermin machen`);
const CLAUSE_START =
  joinAlternatives(`${DETERMINER}, Ihnen, Sie, mich, mit, bis, im, am, nach, intern,
  nächste, morgen, heute`);
const POLITE_VERBS = {
  suchen: 'sucht',
  brauchen: 'braucht',
  wollen: 'will',
  möchten: 'möchte',
  planen: 'plant',
  nutzen: 'nutzt',
  haben: 'hat',
  sind: 'ist',
  arbeiten: 'arbeitet',
  interessieren: 'interessiert(?= sich)',
  schicken: 'schickt',
  senden: 'sendet',
  melden: 'meldet',
  prüfen: 'prüft',
  werden: 'wird',
  finden: 'findet(?!.* statt)',
  leiten: 'leitet',
  rufen: 'ruft',
  stellen: 'stellt',
  sprechen: 'spricht',
  klären: 'klärt',
  fragen: 'fragt',
};
// Pronouns, negations and finite verbs, which a noun phrase does not contain.
const CLAUSE_WORD =
  createWordPattern(`er, sie, es, wir, ich, man, uns, sich, nicht, kein\\S*, noch, schon, sehr, aber,
  zu (?:hoch|teuer|lang|früh|spät), ist, sind, war, waren, hat, haben, wird, werden, will, wollen, soll, sollen, muss,
  müssen, kann, können, sucht, suchen, braucht, brauchen, findet, fand, läuft, kommt, geht, gibt, steht,
  startet, endet, baut, bauen, interessiert, (?:un)?zufrieden`);

export const de = createRuleGrammar({
  language: 'de',
  commonWord: createPrefixPattern(`${CLAUSE_START}, der, ich, wir, ihm, ihn, wie, warum, ob, was,
    neue[nrs]?, mögliche[nrs]?, gemeinsame[nrs]?`),
  pronounRewrites: [
    ...Object.entries(POLITE_VERBS).map(([politeVerb, verb]) => [
      new RegExp(`^(?:(?:er |sie )?${verb}|sie ${politeVerb}) `, 'i'),
      `Sie ${politeVerb} `,
    ]),
    [
      /^(?:suchen|brauchen|wollen|möchten|planen|nutzen(?! von| de[rs])|haben|sind) /i,
      (verb) => `Sie ${verb.toLowerCase()}`,
    ],
    [/\b(?:ihm|ihnen|ihr(?= [a-z]))\b/g, 'Ihnen'],
    [/\bihn\b|^sie(?= )/g, 'Sie'],
    [/(?<!und )\b(?:ihr|sein)(e[mnrs]?)?(?= [A-ZÄÖÜ]| neue)/g, 'Ihr$1'],
  ],
  topic: {
    leadIn: /^(?:(?:wir sprachen |Gespräch )?über |Thema:? )/i,
    rules: [
      ['recipientStatement', /^Sie \S+(?:en|sind) /],
      ['phrase', /^(?=(?:wie|warum|ob|was) )/, 'die Frage, '],
      ['note', CLAUSE_WORD],
      // A noun phrase ends in a noun, which has a capital.
      ['note', /[A-ZÄÖÜ].* [a-zäöüß]+(?:$|,)/],
      ['phrase', createPrefixPattern('die, das, den, einen?, meinen?, unseren?, Ihren?')],
      ['phrase', /^[A-ZÄÖÜ][^,]*$/, 'das Thema $&'],
      ['phrase', /.+/, 'das Thema „$&“'],
    ],
  },
  step: {
    rewrites: [
      [createPrefixPattern('ich (?:werde|muss|soll|wollte), muss'), ''],
      [/ \+ /g, ' und '],
      ...createArticleRewrites('(?:Ihnen )?(?=.*en$)', {
        'ein ': 'Angebot, Treffen, Gespräch, Telefonat, Meeting, Konzept',
        'eine ': 'Demo, Übersicht',
        'einen ': '\\S*termin, Call, Besuch',
        'die ':
          'Unterlagen, Präsentation, Preisliste, Folien, Infos, Broschüre, Studie, \\S*ergebnisse',
        'das ': 'Datenblatt, Whitepaper, Pitch.?Deck, Deck',
        'den ': 'Vertrag, Katalog, Link, Bericht, Kontakt',
        'meinen ': 'Lebenslauf, CV',
        'meine ': 'Bewerbung',
      }),
    ],
    rules: [
      ['sentence', /^(ich|wir) (\S+)/, '$2 $1'],
      ['recipientAction', new RegExp(`^Sie (?:${Object.keys(POLITE_VERBS).join('|')}) `)],
      ['proposal', new RegExp(`^${CLAUSE_START} (?:.* )?${JOINT_VERB}$`)],
      [
        'promise',
        new RegExp(
          `^(?!.*\\b(?:Ihnen|an)\\b)(?=${joinAlternatives(DETERMINER)} .*(?:schicken|senden|mailen)$)`,
        ),
        'Ihnen ',
      ],
      ['promise', new RegExp(`^${CLAUSE_START} (?:.* )?${OWN_VERB}$`)],
    ],
  },
  terms: {
    meeting:
      'Demo, \\S*termin, Treffen, \\S*gespräch, Telefonat, Call, Meeting, \\S*besuch, Kaffee',
    delivery: '(?:zu)?schicken?, (?:zu)?senden?, mailen?, nachreichen',
    jobApplication: 'meinen Lebenslauf, meinen CV, meine Bewerbung',
    day: '(?:bis |für )?(?:morgen|heute)(?: früh)?',
    week: '(?:bis |für )?(?:nächste|diese|kommende) Woche',
  },
  eventPhrases: [
    [/^(?:Der|Die|Das|The) /, 'bei der Veranstaltung „$&“'],
    [
      /summit|forum|[ck]ongress|festival|meetup|dinner|treffen|gipfel|empfang|abend|(?:tag|day)\b/i,
      'beim $&',
    ],
    [/./, 'auf der $&'],
  ],
});
