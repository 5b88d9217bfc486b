/** Text of reports (model-written). A key without a plural suffix covers the remaining forms. */
import { ar } from './ar.js';
import { de } from './de.js';
import { en } from './en.js';
import { es } from './es.js';
import { fr } from './fr.js';
import { he } from './he.js';
import { hi } from './hi.js';
import { it } from './it.js';
import { ja } from './ja.js';
import { ko } from './ko.js';
import { pt } from './pt.js';
import { zh } from './zh.js';

export const REPORT_STRINGS = { ar, de, en, es, fr, he, hi, it, ja, ko, pt, zh };
