import { applyRewrites, createTermPattern, joinAlternatives } from '../patterns.js';

const EMPTY_VALUE = new RegExp(
  `^${joinAlternatives(`[-–—?.x ]*, n/?a, no, nil, (?:nothing|none)(?: yet| much| specific| for now)?,
    tb[acd], todo, misc, general, various, stuff, small ?talk, (?:general|quick|just a) chat,
    (?:just )?(?:swapped|exchanged) cards,
    no next steps?, no (?:further )?action(?: needed| required| yet)?,
    no follow.?up(?: needed)?, not sure, idk, (?:don't|can't) remember, nada,
    ninguno, rien, aucun, nichts, keine?r?, nenhum, niente, nessuno, 无, 没有, 暂无, (?:特に)?なし,
    없음, कुछ नहीं, لا شيء, لا يوجد, אין, כלום`)}$`,
  'i',
);

// Assessments that a user may type into a quoted field by mistake.
const PRIVATE_REMARK = createTermPattern(`seem(?:s|ed), no budget, (?:hot|warm|cold|weak|good) lead,
  (?:not )?(?:a|the) decision.?maker, (?:low|high) prio(?:rity)?$, not (?:very |really )?interested,
  t[iy]re.?kicker, time.?waster, waste of time, long shot, not worth, boring, annoying, arrogant,
  pushy, rude, clueless, talks too much, nice (?:guy|lady), (?:don't|do not) mention, off the record,
  sucks?, flaky(?! \\w), useless, idiot, sketchy, creepy, drunk, (?:too|very|bit|quite) junior, weak (?:team|candidate|on),
  (?:not a|bad|poor|no) (?:good )?fit, pass for now, ^pass$, ^reject$, who signs, no authority, gatekeeper,
  (?:wrong|not the right) (?:person|contact),
  just (?:browsing|collecting|looking$|wanted), (?:only|just) (?:here|there|came) for,
  (?:big|huge|low|no) potential, confidential(?:ly)?(?! computing), between us, note to self,
  没有?预算, 予算(?:なし|がない), 예산이? ?없, बजट नहीं, لا (?:توجد )?ميزانية, אין (?:להם )?תקציב, wirkt, unsympathisch,
  kein budget, sin presupuesto, pas de budget, sem orçamento, senza budget`);

const FORMAT_REWRITES = [
  [/[’‘]/g, "'"],
  [/[\ud83c-\ud83e][\udc00-\udfff]|[\u2600-\u27bf\ufe0f]/g, ''],
  [/(?<=^1\. .*) [2-9]\. /g, '\n'],
  [/^[ \t]*(?:[-*•>]+|\d[.)])\s+/gm, ''],
  [/(?<!\([^)]*) [2-9]\) /g, '\n'],
  [/ (?:lol|haha+|[:;]-?[)D])(?=$|[\s,.])/g, ''],
  [/[^\S\n]+/g, ' '],
  [/[ .,;]*\n\s*/g, '; '],
  [/^(?:nothing|none|not much)(?: \w+| for now)?(?:[,;]| -) (?:just )?/i, ''],
];

const OUTER_PUNCTUATION = /^[\s,;:，、；。،–—-]+|^\. |[\s.,;:!…。！、，；।،–—-]+$/g;

function removePrivateRemarks(text) {
  if (!PRIVATE_REMARK.test(text)) return text;
  return text
    .replace(/ ?\([^)]*\)/g, (aside) => (PRIVATE_REMARK.test(aside) ? '' : aside))
    .split(/(?=[,;.] |[，、；。،]| [-–—] | but )/)
    .filter((clause) => !PRIVATE_REMARK.test(clause))
    .join('');
}

/** Prepares a typed topic or next step for quoting. Returns '' when nothing quotable remains. */
export function normalizeNoteText(text) {
  const singleLine = applyRewrites(text ?? '', FORMAT_REWRITES);
  const quotableText = removePrivateRemarks(singleLine).replace(OUTER_PUNCTUATION, '');
  return EMPTY_VALUE.test(quotableText) ? '' : quotableText;
}
