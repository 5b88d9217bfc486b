const WIDE_CHARACTER = /[\u1100-\u11ff\u2e80-\ud7ff\uf900-\uffefMWmw]/;
const CAPITAL_LETTER = /[A-Z&\u0391-\u042f]/;
const NARROW_CHARACTER = /[ .,'·fijlrt1]/;
const NONSPACING_MARKS = /\p{Mn}/gu;

function estimateCharacterWidth(character) {
  if (WIDE_CHARACTER.test(character)) return 1.08;
  if (CAPITAL_LETTER.test(character)) return 0.78;
  return NARROW_CHARACTER.test(character) ? 0.37 : 0.66;
}

/** The approximate width of bold `text`, in the unit of `fontSize`. */
export function estimateTextWidth(text, fontSize) {
  const widths = [...text.replace(NONSPACING_MARKS, '')].map(estimateCharacterWidth);
  return widths.reduce((sum, width) => sum + width, 0) * fontSize;
}
