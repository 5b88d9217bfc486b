// ASCII and the scripts up to Devanagari, so that a link ends where text in a script without spaces resumes.
const LINK_PATTERN = /(https?:\/\/[!-~\u00C0-\u097F]+(?<=[\p{L}\p{M}\p{N}_/=#-]))/iu;

/** Splits `text` into `{ text, isLink }` segments. Only http and https URLs are links. */
export function splitLinks(text) {
  return text
    .split(LINK_PATTERN)
    .map((segment, index) => ({ text: segment, isLink: index % 2 === 1 }))
    .filter((segment) => segment.text);
}
