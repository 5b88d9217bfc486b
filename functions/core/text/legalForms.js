// Legal forms of companies, in lower case and without dots or spaces ("S.p.A." is "spa").

import { splitList } from './splitList.js';

/** Forms that follow the name and mean nothing else. */
export const LEGAL_SUFFIXES = splitList(`
  inc incorporated corp corporation ltd limited llc llp lllp pllc plc pvt pty pte coltd pvtltd pltd
  limitedpartnership privatelimited ptyltd pteltd sdnbhd bhd berhad tbk gmbh ggmbh mbh gesmbh kgaa ohg gbr partg
  haftungsbeschränkt sarl sàrl sasu eurl selarl scop sprl bvba cvba vzw asbl srl srls ltda eireli
  lda unipessoal sadecv sderl sderldecv sapi spzoo sro spolsro doo kft zrt nyrt oyj aps uab ood
  eood jsc ojsc cjsc pjsc ojsco ltdşti şti fze fzc fzco fzllc dmcc wll saog saoc psc tnhh ооо оао
  зао пао тов בעמ ذمم شمم شمع लिमिटेड प्राइवेटलिमिटेड प्रालि aktiengesellschaft aktiebolag publ mmc
  anonimşirketi limitedşirketi αε επε ικε จำกัด
`);

/** Forms that follow the name and are also initials, regions or ordinary words. */
export const AMBIGUOUS_LEGAL_SUFFIXES = splitList(`
  co company lp pc pa na ag kg se ug ev eg ek sa sas sau sac sl slu sc scs snc spa bv nv vof cv ab as
  asa aş oy ky oü sia kk gk dd ad bt spj spk sae sal ao
`);

/** Forms that precede the name. */
export const LEGAL_PREFIXES = splitList(`
  pt cv ud ooo oao zao pao jsc ojsc pjsc llc uab sia pphu phu fhu ооо оао зао пао ао ип тов شركة
  sarl côngty côngtytnhh côngtycổphần côngtycp บริษัท
`);

/** Forms that CJK names attach at either end without a space, longest first. */
export const CJK_LEGAL_FORMS = splitList(`
  特定非営利活動法人 股份有限公司 有限责任公司 有限責任公司 一般社団法人 一般財団法人 公益財団法人
  株式会社 株式會社 有限会社 合同会社 合資会社 有限公司 주식회사 유한회사 사단법인 재단법인 (株) (有) (주) (유)
`);
