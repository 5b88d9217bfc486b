import { createTermPattern, findMatchingKey } from '../patterns.js';

const CONFIDENTIAL = createTermPattern(`confiden[tc]i[ae]l\\w*, off the record, secret\\w*,
  not (?:yet )?(?:public|announced), (?:don['’]?t|do not|never) (?:mention|bring up|tell),
  vertraulich, riservat[oa], 保密, 内密, 社外秘, 비밀, गोपनीय, سري للغاية, סודי`);

const LOW_INTEREST = createTermPattern(`no budget, no money, no interest, no need, uninterested,
  not (?:very |really |that )?(?:interested|keen|ready|a (?:good )?fit|a priority), (?:bad|poor|no) fit,
  t[iy]re.?kicker, time.?waster, waste of time, low priority, cold lead, just browsing, too early,
  pass for now, (?:probably|likely|will) pass,
  (?:don['’]?t|do not) (?:push|pitch|sell), kein (?:budget|interesse|bedarf), sin presupuesto,
  sin interés, pas de budget, pas intéressée?, sem (?:orçamento|verba|interesse),
  (?:senza|niente|nessun) budget, 没有?预算, 没有?兴趣, 予算(?:なし|がない), 예산이? ?없, 관심이? ?없,
  बजट नहीं, لا (?:توجد )?ميزانية, غير مهتم, אין (?:להם )?תקציב`);

const NEGATION = createTermPattern(`no, not, never, without, \\w+n['’]t, dont, doesnt, hate[sd]?,
  dislike[sd]?, declined, refused, freeze, frozen, stopped, already (?:saw|seen|had|sent), saw, too,
  former, ex, competitor\\w*, kein\\w*, nicht, sin, pas, sans, não, sem, non, senza, 不, 没, ない,
  なし, 없, 않, नहीं, لا\\s, ليس, לא\\s, אין`);

const HISTORY_PATTERNS = {
  customer: createTermPattern(
    `(?:existing|current|returning|repeat|long.?time|long.?standing|loyal|regular|our)
    (?:\\w+ )?(?:customer|client), (?:customer|client|kunde|kundin|cliente?) (?:since|of ours|for \\d+|seit|depuis|desde|dal),
    ^ ?(?:(?:big|key|good|top|happy) )?(?:customer|cliente?|kunde|kundin)$, key account(?! manager),
    already (?:a customer|a client|uses? our), (?:buys?|bought|orders?|ordered|renewed) (?:\\w+ )?(?:\\w+ )?(?:from|with) us,
    (?:bestands|stamm)kund\\w+, cliente? (?:actual|atual|attuale|actuel(?:le)?|habitual|abituale|fidèle|fiel|storic[oa]|antig[oa]|existante?),
    老客户, 现有客户, 既存顧客, 既存客, 기존 고객, (?:मौजूदा|पुराने|पुराना) ग्राहक, عميلة? (?:حالي|قديم), לקוחה? (?:קיי[םמ]|ותיק)`,
    'im',
  ),
  acquaintance:
    createTermPattern(`met (?:\\w+ )?(?:before|previously|last year), (?:second|2nd|third|3rd) (?:meeting|time),
    old (?:friend|colleague|classmate)`),
};

const INTENT_PATTERNS = {
  demo: createTermPattern(`d[eé]mos?, demonstra\\w+, walk-?through, trial, vorführung, demostración,
    see (?:it|the product|the platform), 演示, デモ, 데모, 시연, डेमो, عرض توضيحي, הדגמה, דמו`),
  pricing: createTermPattern(`pricing, price list, prices, quote, quotation, angebot, preis\\w*,
    precios?, cotización, devis, tarifs?, preços?, cotação, preventivo, prezzi, 报价, 見積, 견적,
    कीमत, عرض سعر, הצעת מחיר`),
  hiring: createTermPattern(`hiring, hires?, recruiting, vacanc\\w+, open (?:roles?|positions?),
    openings, internships?, stellen ein, offene stellen?, contratando, vacantes?, recrute\\w*, vagas?,
    assum(?:e|ono), 招聘, 招人, 採用, 채용, भर्ती, توظيف, מגייס`),
  investment:
    createTermPattern(`invests?, investing, investor, angel, term sheet, our (?:round|raise),
    investier\\w+, invertir, investir\\w*, 投资, 出資, 투자, निवेश, استثمار, השקע`),
  partnership:
    createTermPattern(`partnership, partnering, (?:potential|possible|channel|good) partner,
    partner (?:with|on|up), resell\\w*, distributor, co-?marketing, collab\\w*, kooperation,
    partnerschaft, alianza, colaboración, partenariat, parceria, 合作, 協業, 提携, 제휴, 협업,
    साझेदारी, شراكة, שיתוף פעולה`),
};

// Only this module reads private notes. It returns keys, so their text cannot reach a draft.

function removeNegatedClauses(notes) {
  return notes
    .split(/[.,;!\n。，、；،]| but /)
    .filter((clause) => !NEGATION.test(clause))
    .join('\n');
}

/** Reduces `notes` to one intent key, or null. Ignores negated clauses and confidential notes. */
export function detectNoteIntent(notes) {
  if (!notes) return null;
  const defaultIntent = LOW_INTEREST.test(notes) ? 'lowInterest' : null;
  if (CONFIDENTIAL.test(notes)) return defaultIntent;
  return findMatchingKey(INTENT_PATTERNS, removeNegatedClauses(notes)) ?? defaultIntent;
}

/** Returns 'customer' or 'acquaintance' if `notes` state an earlier relationship, else null. */
export function detectNoteHistory(notes) {
  return findMatchingKey(HISTORY_PATTERNS, removeNegatedClauses(notes ?? ''));
}
