/** Returns the entries of a whitespace-separated list. */
export const splitList = (text) => text.trim().split(/\s+/);
