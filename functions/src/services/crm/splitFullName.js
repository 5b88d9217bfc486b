const HONORIFIC = /^(?:(?:dr|prof|mr|mrs|ms|mx|eng|ing|dipl)(?:\.-?|\s)\s*)+/i;
const CREDENTIALS = /(?:,\s*(?:ph\.?\s?d|m\.?d|mba|m\.?sc|b\.?sc|cpa|cfa|pmp|p\.?e|esq)\.?)+$/i;
const GENERATION_SUFFIX = /^(?:jr|sr|ii|iii|iv)\.?$/i;
const PARTICLE =
  /^(?:al|el|bin|bint|ibn|da|das|de|del|della|den|der|di|do|dos|du|la|le|ten|ter|van|von|zu)$/i;
const FAMILY_NAME_FIRST = /^[\p{Script=Han}\p{Script=Hangul}]/u;

/** Splits a name into the two fields of a CRM. A single word is the last name, which CRMs require. */
export function splitFullName(fullName) {
  const bareName = fullName.trim().replace(HONORIFIC, '').replace(CREDENTIALS, '') || fullName;
  const words = bareName.trim().split(/\s+/);
  const hasSuffix = words.length > 2 && GENERATION_SUFFIX.test(words.at(-1));

  if (FAMILY_NAME_FIRST.test(bareName) || /.,$/.test(words[0])) {
    return { firstName: words.slice(1).join(' '), lastName: words[0].replace(/,$/, '') };
  }
  let lastNameIndex = words.length - (hasSuffix ? 2 : 1);
  while (lastNameIndex > 1 && PARTICLE.test(words[lastNameIndex - 1])) lastNameIndex -= 1;
  return {
    firstName: words.slice(0, lastNameIndex).join(' '),
    lastName: words.slice(lastNameIndex).join(' '),
  };
}
