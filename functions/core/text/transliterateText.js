const DIGRAPHS = { ä: 'ae', ö: 'oe', ü: 'ue', ø: 'oe', å: 'aa', đ: 'dj' };

/** Replaces letters with the digraphs typed in their absence: "Müller" becomes "Mueller". */
export function transliterateText(text) {
  return text.replace(/[äöüøåđ]/gi, (letter) => DIGRAPHS[letter.toLowerCase()]);
}
