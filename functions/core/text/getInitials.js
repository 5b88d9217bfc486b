const ARABIC_LETTER = /[\u0600-\u06FF]/;

/** The first letter of the first and of the last word of `name`, in upper case. */
export function getInitials(name) {
  const [first = '', ...others] = name.split(/\s+/).flatMap((word) => word.match(/\p{L}/u) ?? []);
  // Two Arabic letters would join and read as a word.
  if (ARABIC_LETTER.test(first)) return first;
  return (first + (others.at(-1) ?? '')).toUpperCase();
}
