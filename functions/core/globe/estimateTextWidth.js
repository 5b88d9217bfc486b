const AVERAGE_WIDTH_EM = 0.63;
// Kana, Han and Hangul.
const FULL_WIDTH_CHARACTERS = /[\u3000-\u9fff\uac00-\ud7af]/g;

/** The approximate width of bold `text`, in the unit of `fontSize`. */
export function estimateTextWidth(text, fontSize) {
  const fullWidthCount = text.match(FULL_WIDTH_CHARACTERS)?.length ?? 0;
  return (fullWidthCount + (text.length - fullWidthCount) * AVERAGE_WIDTH_EM) * fontSize;
}
