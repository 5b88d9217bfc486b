import { sumWeights } from '../text/candidates.js';
import {
  JAPANESE_FAMILY_NAME_PATTERN,
  LONG_FAMILY_NAMES,
  SHORT_FAMILY_NAMES,
} from '../vocabularies/cjkNames.js';
import { CJK_ROLE } from '../vocabularies/jobTitles.js';
import { CJK_DEPARTMENT, CJK_ORGANIZATION } from '../vocabularies/organizations.js';
import { measureTitleProximity } from './measureTitleProximity.js';

const HONORIFIC = /博士|先生|女士|박사/;
const CJK_WORDS =
  /[\u3005\u3041-\u30fa\u30fc-\u9fff]+(?: [\u3005\u3041-\u9fff]+)*|[\uac00-\ud7af]+(?: [\uac00-\ud7af]+)*/g;
const NAME_SHAPE = /^(?:[\u3400-\u9fff][\u3005\u3041-\u9fff]{1,5}|[\uac00-\ud7af]{2,4})$/;
const NON_NAME_WORD =
  /本社|支社|支店|工場|営業|業務|业务|销售|銷售|市场|技术|技術|产品|產品|项目|專案|高级|高級|[市区區県省]$|주소|전화|이메일|본사|공장|영업|전문|연구/;

const WEIGHTS = {
  familyName: 4.5,
  lacksFamilyName: -2.4,
  isWholeSegment: 1.5,
  isBesideRole: 2,
  isWordFragment: -2,
  hasNonNameWord: -5,
  isInCompanyName: -7.5,
  isInAddress: -6,
  titleProximity: 3,
  prominence: 2.5,
};

/** Returns from 0 to 1 how well `name` fits a known family name followed by a given name. */
function measureFamilyName(name) {
  const hasLongFamilyName = [2, 3].some(
    (length) => name.length > length && LONG_FAMILY_NAMES.has(name.slice(0, length)),
  );
  if (hasLongFamilyName) return 1;
  if (SHORT_FAMILY_NAMES.has(name[0]) && name.length <= 3) return name.length === 3 ? 0.9 : 0.6;
  return name.length >= 3 && JAPANESE_FAMILY_NAME_PATTERN.test(name) ? 0.6 : 0;
}

/** Lists the first and last three characters of a word, which noise or other text may adjoin. */
function listFragments(word) {
  if (word.length <= 3 || CJK_DEPARTMENT.test(word) || CJK_ORGANIZATION.test(word)) return [];
  return [word.slice(0, 3), word.slice(-3)].filter((text) => SHORT_FAMILY_NAMES.has(text[0]));
}

/** Lists each word, pair of words and fragment that is not part of a role. */
function listPossibleNames(segmentText) {
  const runs = segmentText
    .replace(HONORIFIC, '')
    .split(CJK_ROLE)
    .flatMap((piece) => piece.match(CJK_WORDS) ?? []);
  return runs.flatMap((run) => {
    const words = run.split(' ');
    const pairs = words.slice(1).map((word, index) => `${words[index]} ${word}`);
    return [
      ...[...pairs, ...words].map((text) => ({ text, isWordFragment: false })),
      ...words.flatMap(listFragments).map((text) => ({ text, isWordFragment: true })),
    ];
  });
}

/** Lists the candidates for a Chinese, Japanese or Korean name. */
export function listCjkNameCandidates(segment, { roleSegments, countries, legalName }) {
  return listPossibleNames(segment.text).flatMap(({ text, isWordFragment }) => {
    const name = text.replace(' ', '');
    // Most Japanese names are longer than a fragment.
    if (!NAME_SHAPE.test(name) || (isWordFragment && countries[0] === 'JP')) return [];
    const sources = [{ segment, text }];
    const isDepartment = CJK_DEPARTMENT.test(name) && !LONG_FAMILY_NAMES.has(name);
    const familyName = measureFamilyName(name);
    const score = sumWeights(WEIGHTS, {
      familyName,
      lacksFamilyName: familyName === 0,
      isWordFragment,
      isWholeSegment: segment.key.replace(/[a-z]/g, '') === name || segment.hasRole,
      isBesideRole:
        name.length === 3 && segment.hasRole && segment.key.split(CJK_ROLE).join('') === name,
      hasNonNameWord: NON_NAME_WORD.test(name) || isDepartment || CJK_ORGANIZATION.test(name),
      isInCompanyName:
        !segment.hasRole &&
        (segment.hasOrganizationType || segment.legalName !== null || legalName.includes(name)),
      isInAddress: segment.isAddress,
      titleProximity: measureTitleProximity(sources, roleSegments),
      prominence: Math.min(segment.line.prominence, 1),
    });
    return { value: text, score, sources };
  });
}
