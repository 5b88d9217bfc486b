/** Tesseract's language files for each script. English is last, or it would drop the accents. */
export const LANGUAGES_BY_SCRIPT = {
  latin: ['por', 'deu', 'fra', 'spa', 'eng'],
  chinese: ['chi_sim', 'eng'],
  japanese: ['jpn', 'eng'],
  korean: ['kor', 'eng'],
  devanagari: ['hin', 'eng'],
  arabic: ['ara', 'eng'],
  hebrew: ['heb', 'eng'],
};
