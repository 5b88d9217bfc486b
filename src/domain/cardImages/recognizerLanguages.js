/** Tesseract's language files for each script. English is last, or it would drop the accents. */
export const LANGUAGES_BY_SCRIPT = {
  latin: ['deu', 'fra', 'spa', 'por', 'eng'],
  chinese: ['chi_sim', 'eng'],
  japanese: ['jpn', 'eng'],
  korean: ['kor', 'eng'],
  devanagari: ['hin', 'eng'],
  arabic: ['ara', 'eng'],
  hebrew: ['heb', 'eng'],
};
