import { applyRewrites, createPrefixPattern, joinAlternatives } from '../../patterns.js';
import { conjugateForYou } from './addressRecipient.js';
import { AUXILIARY, STATE_VERB, UNAMBIGUOUS_VERB, VERB } from './lexicon.js';

const LEAD_IN = createPrefixPattern(`about, regarding, re:, topics?:, q:, question:,
  (?:we )?(?:mostly |mainly |briefly |also )?(?:discussed|covered|went over):?,
  (?:we )?(?:mostly |mainly |briefly |also )?(?:talked|spoke|chatted)(?: about| through| of)?(?! (?:on|at|to|with) ), talking about,
  (?:had )?(?:a )?(?:(?:long|quick|short|good|great|nice|brief) )?(?:chat|conversation|discussion)
  (?:about|on), (?:you |I )?(?:asked|told)(?: me| you)? about,
  (?:you |I )?(?:showed|pitched|demoed|explained)(?: me| you)?(?! interest)`);

/** Starts a description of the contact that lacks its subject and verb: "looking for a CRM". */
export const PREDICATE =
  joinAlternatives(`(?:very |really )?interested in, looking (?:for|to|at|into),
  (?:planning|trying|hoping|going|keen|ready|open) to, keen on, struggling (?:with|to),
  thinking (?:about|of), working on, searching for, (?:un|not )?happy with, frustrated (?:with|by),
  (?:worried|concerned|curious|excited) about, responsible for, based in, (?:currently|now) \\w+ing,
  considering, evaluating, hiring (?:\\d+|an?|two|three|for), fed up with, tired of, new to,
  graduating (?:in|next|this), not (?:hiring|looking|ready|sure)`);

const FRAGMENT_REWRITES = [
  [LEAD_IN, ''],
  [new RegExp(`^${PREDICATE} `, 'i'), (predicate) => `you are ${predicate.toLowerCase()}`],
  [/^(?=ex-[A-Z])/, 'you are '],
  [/^(?=both \w+ing(?:$| (?!and )))/, 'we are '],
  [
    new RegExp(
      `^(?:${STATE_VERB}s|need(?! for| to)|want|has(?= an? | \\d| no ))(?= (?!of |and |assessment|analysis|(?:${AUXILIARY}|${UNAMBIGUOUS_VERB}) ))`,
    ),
    (verb) => `you ${conjugateForYou(verb)}`,
  ],
  [
    new RegExp(
      `^${AUXILIARY}(?= (?:not )?(?:${VERB}|${STATE_VERB}|${PREDICATE}|be|been|[a-z]+ing) )`,
    ),
    (verb) => `you ${conjugateForYou(verb)}`,
  ],
  [
    /^(?=(?:just|recently) \w+(?:ed|ght|t) |used to |(?:worked|studied|spoke) (?:at|in|on) |(?:loved|liked) |(?:saw|tried) (?:our|my|the) )/,
    'you ',
  ],
  [/^(?=both (?:love|like|went|worked|studied|know|use|have|are|play|run|grew) )/, 'we '],
  [/^(?=mutual |shared (?:love|interest) )/, 'our '],
  [
    /(?<=^|with |replace )(?=current (?:supplier|vendor|provider|system|setup|tool|contract|[A-Z\d]{3})\b)/,
    'your ',
  ],
  [/(?<=^(?!you[ ']).*\byour?\b.* (?:and|but) )(like|love|want|prefer|think)s(?= )/, 'you $1'],
  [/(?<=\b(?:start|build|run|open)(?:ing|ning)? )(?=own )/, 'your '],
  [/^if /, 'whether '],
  [
    /^(?=(?:reduce|improve|cut|replace|expand|automate|migrate|find|get|grow|speed up) )/,
    'how to ',
  ],
];

/** Removes a lead-in such as "we talked about", and restores the subject that a note omits. */
export function completeTopicFragment(clause) {
  return applyRewrites(clause, FRAGMENT_REWRITES);
}
