// Printable ASCII only, so that a link ends where text in a script without spaces resumes.
const LINK_PATTERN = /(https?:\/\/[!-~]*[\w/=#-])/i;

/** Splits `text` into `{ text, isLink }` segments. Only http and https URLs are links. */
export function splitLinks(text) {
  return text
    .split(LINK_PATTERN)
    .map((segment, index) => ({ text: segment, isLink: index % 2 === 1 }))
    .filter((segment) => segment.text);
}
