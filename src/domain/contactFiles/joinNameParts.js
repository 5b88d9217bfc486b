const CJK_NAME = /^[\u3005-\u30ff\u3400-\u9fff\uac00-\ud7af\uf900-\ufaff]+$/;

/** Joins name parts in display order. CJK names put the family name first, without a space. */
export function joinNameParts({ givenName = '', middleName = '', familyName = '' }) {
  const [given, middle, family] = [givenName, middleName, familyName].map((part) => part.trim());
  const familyFirstName = family + middle + given;
  if (CJK_NAME.test(familyFirstName)) return familyFirstName;
  return [given, middle, family].filter(Boolean).join(' ');
}
