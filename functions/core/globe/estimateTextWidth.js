const AVERAGE_WIDTH_EM = 0.63;
// Kana, Han and Hangul.
const FULL_WIDTH_CHARACTERS = /[\u3000-\u9fff\uac00-\ud7af]/g;
const NONSPACING_MARKS = /\p{Mn}/gu;

/** The approximate width of bold `text`, in the unit of `fontSize`. */
export function estimateTextWidth(text, fontSize) {
  const fullWidthCount = text.match(FULL_WIDTH_CHARACTERS)?.length ?? 0;
  const otherCount = text.replace(NONSPACING_MARKS, '').length - fullWidthCount;
  return (fullWidthCount + otherCount * AVERAGE_WIDTH_EM) * fontSize;
}
