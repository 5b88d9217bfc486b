import { createPrefixPattern, findMatchingKey, joinAlternatives, splitTerms } from '../patterns.js';

const HONORIFICS = new RegExp(
  `^(?:${joinAlternatives(`prof, professor, dr, dra, doctor, dott, ssa, mr, mrs, ms, mx, miss, herr,
    frau, sr, sra, mme, ing, eng, dipl, mag, lic, avv, med, rer, nat, sir, dame, lord, rev, hon, capt, col, madame,
    monsieur, seu, doña, srta, sig, sig\\.ra, arch, arq, डॉ, श्री, श्रीमती, सुश्री, د, م, أ, (?:ال)?دكتورة?,
    (?:ال)?مهندسة?, (?:ال)?أستاذة?, السيدة, ד["״]ר, עו["״]ד, פרופ['׳]?, מר, גב['׳]`)}(?:\\.[ -]?|[ -]))+`,
  'i',
);
// The honorifics that a greeting repeats, in order of precedence.
const SPOKEN_HONORIFICS = {
  'Prof.': /prof/i,
  'Dra.': /\bdra\b/i,
  'Dr.': /\b(?:dr|doctor)\b/i,
  'Dott.ssa': /dott\.? ?ssa/i,
  'Dott.': /dott/i,
  'Avv.': /\bavv\b/i,
  'Rev.': /\brev\b/i,
  'Mr.': /\bmr\b/i,
  'Mrs.': /\bmrs\b/i,
  'Ms.': /\bms\b/i,
  'Mx.': /\bmx\b/i,
  'Sr.': /\bsr\b/i,
  'Sra.': /\bsra\b/i,
  Madame: /mme|madame/i,
  Monsieur: /monsieur/i,
  Sir: /\bsir\b/i,
  Dame: /\bdame\b/i,
  'د.': /^د[. ]|دكتور/,
  'م.': /^م[. ]|مهندس/,
  'ד"ר': /^ד["״]ר/,
};
const POST_NOMINALS = new RegExp(
  `[, ]+${joinAlternatives(`Ph\\.? ?D, PHD, M\\.?D, MBA, M\\.?Sc, B\\.?Sc, CPA, CFA, PMP, P\\.?Eng,
    P\\.E, Esq, Jr, Sr, II, III, IV, RN, JD, LL\\.?M, CISSP, MP, MEP, OBE, MBE, CBE, PE, DDS, MPH, SHRM-S?CP, S?PHR`)}\\.?(?=,| |$)`,
  'g',
);
const INITIALS = /^(?:[A-Z]\.-?)+$|^[A-Z]$/;
// An initial, an unlisted honorific or a shortened name, none of which can stand in a greeting.
const ABBREVIATION = /\.$|^[A-Z]$/;
const NAME_PARTICLE = /^(?:van|von|de|del|della|der|den|di|da|dos|du|la|le|al|el|bin|ben|ter|zu)$/i;
const CJK_SCRIPT = /[\u3040-\u30ff\u3400-\u9fff\uac00-\ud7af]/;
const COMPOUND_GIVEN_NAME =
  createPrefixPattern(`abdul \\S+, abdel \\S+, abu \\S+, عبد \\S+, أبو \\S+,
  mary (?:ann|anne|jane|beth|kate), juan (?:carlos|pablo|josé|manuel), ana (?:maría|maria|paula),
  jos[eé] (?:luis|mar[ií]a|manuel|antonio), mar[ií]a (?:josé|jesús|del \\S+), joão (?:paulo|pedro)`);

// A romanized name that starts with one of these may be in either order.
const LEADING_FAMILY_NAMES = new Set(
  splitTerms(`Wang, Li, Zhang, Liu, Chen, Yang, Huang, Zhao, Wu, Zhou, Xu, Zhu, Hu, Guo, Lin, Gao,
    Zheng, Liang, Tan, Lim, Ng, Wong, Chan, Park, Choi, Jung, Kang, Cho, Yoon, Nguyen, Nguyễn, Tran,
    Trần, Pham, Phạm, Lê, Sato, Suzuki, Takahashi, Tanaka, Watanabe, Ito, Yamamoto, Nakamura,
    Kobayashi, Kato, Yoshida, Yamada`),
);

function isUpperCase(text) {
  return text === text.toUpperCase() && text !== text.toLowerCase();
}

function capitalizeName(word, index) {
  if (index > 0 && NAME_PARTICLE.test(word)) return word.toLowerCase();
  return word.toLowerCase().replace(/(?:^|[-'’.])./g, (start) => start.toUpperCase());
}

function splitWords(name) {
  const [beforeComma, afterComma] = name.split(/\s*,\s*/);
  const isInverted = afterComma && (!beforeComma.includes(' ') || /^(?:van|von|de) /i.test(name));
  const orderedName = isInverted ? `${afterComma} ${beforeComma}` : beforeComma;
  const words = orderedName.split(' ').filter(Boolean);
  if (isUpperCase(name) || name === name.toLowerCase()) return words.map(capitalizeName);

  // "TANAKA Kenji" and "Marie DUPONT" mark the family name with capitals.
  const isMarked = (word) => word.length > 2 && isUpperCase(word) && !INITIALS.test(word);
  const familyWords = words.filter(isMarked).map((word) => capitalizeName(word, 0));
  return [...words.filter((word) => !isMarked(word)), ...familyWords];
}

function findGivenName(words) {
  const fullName = words.join(' ');
  const isKoreanOrder = /^(?:Kim|Lee) \w+-\w+$/.test(fullName);
  if (CJK_SCRIPT.test(fullName) || LEADING_FAMILY_NAMES.has(words[0]) || isKoreanOrder) {
    return fullName;
  }
  // "Mei Ling Tan" has a given name of two syllables.
  if (LEADING_FAMILY_NAMES.has(words[2]) && /^\w{2,4} \w{2,4} \w+$/.test(fullName)) {
    return words.slice(0, 2).join(' ');
  }
  const compoundName = fullName.match(COMPOUND_GIVEN_NAME)?.[0].trim();
  return (
    compoundName ??
    words
      .slice(0, -1)
      .find(
        (word, index) => !ABBREVIATION.test(word) && !(index > 0 && NAME_PARTICLE.test(word)),
      ) ??
    fullName
  );
}

function findFamilyName(words) {
  const names = words.filter((word) => !INITIALS.test(word));
  if (CJK_SCRIPT.test(names[0] ?? '')) return names[0];
  const particleIndex = words.findIndex((word, index) => index > 0 && NAME_PARTICLE.test(word));
  if (particleIndex > 0) return words.slice(particleIndex).join(' ');
  return names.length === 2 && !LEADING_FAMILY_NAMES.has(names[0]) ? names[1] : names.join(' ');
}

function findHonorific(prefix) {
  const germanAddress = findMatchingKey({ Frau: /frau/i, Herr: /herr/i }, prefix);
  return [germanAddress, findMatchingKey(SPOKEN_HONORIFICS, prefix)].filter(Boolean).join(' ');
}

/**
 * Splits a name as printed on a card. Where the order of its parts is uncertain, `givenName` and
 * `familyName` are the full name. `honorific` is only ever one that the name itself carries.
 *
 * @returns {{ fullName: string, givenName: string, familyName: string, honorific: string }}
 */
export function parsePersonName(printedName) {
  const name = (printedName ?? '')
    .replace(/\S+@\S+|\([^)]*\)|["“][^"”]*["”]|(?:様|さん|님)$/g, '')
    .replace(/\s+/g, ' ')
    .replace(POST_NOMINALS, '')
    .trim();
  const prefix = name.match(HONORIFICS)?.[0] ?? '';
  const words = splitWords(name.slice(prefix.length));
  return {
    fullName: words.join(' '),
    givenName: findGivenName(words),
    familyName: findFamilyName(words),
    honorific: findHonorific(prefix),
  };
}
