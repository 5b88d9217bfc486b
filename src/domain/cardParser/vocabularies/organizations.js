import {
  AMBIGUOUS_LEGAL_SUFFIXES,
  LEGAL_PREFIXES,
  LEGAL_SUFFIXES,
} from '@metwell/core/text/legalForms';

import { createAlternation, createEndingTest, createVocabulary } from './createVocabulary.js';

// Recognizers confuse l, I and 1, and o and 0.
const MISREAD_SUFFIXES =
  'itd 1td lid ltt pvtld pvtlt coitd lnc 1nc spz00 spzo0 spz0o sp200 d00 sr0 gmbll';

export const COMPANY_SUFFIXES = createVocabulary(`${LEGAL_SUFFIXES.join(' ')} ${MISREAD_SUFFIXES}`);
export const AMBIGUOUS_COMPANY_SUFFIXES = createVocabulary(AMBIGUOUS_LEGAL_SUFFIXES.join(' '));
export const COMPANY_PREFIXES = createVocabulary(LEGAL_PREFIXES.join(' '));

/** Nouns that name a kind of organization. */
export const ORGANIZATION_TYPES = createVocabulary(`
  academy advisors advisers agencies agency airlines airways alliance architects associates
  association attorneys authority automation bakery bancorp bank bistro boutique brands brasserie
  brewery brokerage brokers bros brothers builders bureau cafe capital center centre chamber
  chambers church clinic club collective college commission company consortium consulate consultancy
  consultants consulting contractors cooperative council credit_union deli developers diner
  distributors dynamics electricals electronics embassy emporium engineers enterprise enterprises
  estates exporters exports factory farm farms federation firm foods foundation fund gallery garage
  grill group holding holdings homes hospital hotel hotels impex industries inn innovations
  institute institution instruments international investments jewelers jewellers lab laboratories
  laboratory labs lawyers library lodge lounge mart mills ministry motors museum network networks
  organisation organization overseas partners pharma pharmaceuticals pharmacy pizzeria polytechnic
  press productions properties realtors realty resort resorts restaurant salon school securities
  semiconductor services shop society solicitors solution solutions sons store stores studio studios
  systems tavern technologies technology theatre theater tours traders trading travels trust union
  university ventures vineyards winery works workshop worldwide law_office law_offices city_of county_of police agro polymers
  fabricators forwarders movers caterers opticals stationers tailors steels handicrafts holidays
  infra cellars creamery eatery steakhouse pub brewpub advisory outfitters taqueria cantina roasters bookstore
  smokehouse padaria lanchonete pizzaria churrascaria oficina panadería ferretería taller boulangerie bäckerei
  toko warung bengkel kedai restauracja piekarnia kwiaciarnia
  dealership motel hostel suites conservatory seminary observatory orchestra ministries
  cooperativa coopérative pharmacie farmacia apteka spółdzielnia przychodnia urząd
  drukarnia wydawnictwo editora prefeitura secretaria cámara ayuntamiento comune kanton gemeinde
  belediyesi müdürlüğü odası derneği vakfı enstitüsü universiteti nazirliyi
  universität hochschule fachhochschule institut gruppe verlag stiftung verband verein kanzlei praxis
  klinik klinikum agentur sparkasse volksbank stadtwerke werke autohaus ingenieurbüro zentrum
  gesellschaft apotheke rechtsanwälte université école groupe société agence cabinet banque atelier
  fondation laboratoire clinique ministère chambre éditions universidad universitat grupo banco
  instituto fundación asociación agencia estudio clínica colegio ministerio servicios soluciones
  sistemas industrias consultores asociados abogados constructora distribuidora corporación compañía
  restaurante centro escritorio bufete despacho danışmanlık mühendislik universidade faculdade fundação associação escola serviços soluções indústria
  comércio consultoria advogados associados advocacia imobiliária università politecnico istituto
  gruppo banca fondazione associazione agenzia azienda ristorante trattoria universiteit hogeschool
  groep stichting universitet yliopisto uniwersytet politechnika akademia instytut kancelaria biuro
  grupa firma zakład przedsiębiorstwo centrum fundacja gabinet pracownia hurtownia sklep szkoła
  univerzita egyetem universitatea üniversitesi bankası sanayi ticaret san_tic associati government govt şirketi grubu bakanlığı
  hastanesi universitas universiti yayasan perbadanan lembaga jabatan majlis syarikat dinas badan kementerian koperasi công_ty cty tập_đoàn ngân_hàng đại_học
  компания группа банк университет институт завод агентство центр компанія شركة مجموعة مؤسسة بنك
  جامعة وزارة مكتب مصنع مستشفى هيئة חברת קבוצת בנק אוניברסיטת משרד מכון טכנולוגיות מערכות कंपनी बैंक
  विश्वविद्यालय संस्थान उद्योग समूह इंटरप्राइजेज ट्रेडर्स
`);

/** Endings of compound names of organizations, such as "Kantonsspital". */
export const hasOrganizationEnding = createEndingTest(`
  agentur akademie bank büro gruppe institut kammer kanzlei kasse klinik polizei praxis schule spital
  verband verein verlag versicherung werke zentrum bedrijf bureau kantoor universitet
`);

/** Trades, which follow a brand in a company name ("Harbor Plumbing"). */
export const TRADES = createVocabulary(`
  advertising aerospace analytics apparel architecture art arts audio auto automobiles automotive
  aviation bar beauty biotech books brewing builders cars care cargo catering ceramics chemical
  chemicals chiropractic cleaning clothing coaching coffee communication communications computer
  computers computing concepts construction controls cosmetics creations creative cuisine dental
  dentistry design designs devices diagnostics digital education electric electrical energy
  engineering entertainment equipment estate events express fabrics fashion films financial fitness
  flooring floral flowers food freight furniture games garments gas global graphics hardware health
  healthcare heating home hospitality imaging industrial industry infotech insurance interactive
  interiors investment jewelry kitchen landscape landscaping law learning legal life lighting
  logistics machinery machines management manufacturing marine market marketing materials media
  massage medical metals mining mobile mortgage motor music oil online optical optics packaging painting
  petroleum photo photography pictures pizza plastics plumbing power print printers printing products
  publishing real records rentals repair research retail robotics roofing sciences scientific
  security service shipping software solar spa sports staffing steel supplies supply sushi system
  tattoo taxi tech telecom telecommunications textile textiles therapy tools transport
  transportation travel wealth wellness wines wireless yoga chinese french
  greek indian italian japanese korean mediterranean mexican thai vietnamese seafood burgers bbq private classes mowing recycling fishing clean cleaners laundry
  accessories appliances bodywork carpentry carpet carpets concrete contracting curtains cycles decor
  detailing fencing forklift hauling inspection inspections masonry moving remodeling removal renovation
  medicine sewing storage towing upholstery welding woodworking
  tires tyres glass paints pumps cables sweets saree sarees tiles marble granite plywood signs
  nails hair barbershop orthodontics pediatrics veterinary acupuncture athletics magazine radio energie technik immobilien versicherung
  bau logistik immobilier assurances conseil tecnologia ingeniería engenharia seguros imóveis
  informática transportes energia nieruchomości ubezpieczenia usługi inşaat makina tekstil otomotiv
  tic cuisine teknoloji yazılım bilişim turizm teknik teknologi
`);

/** Words that name a part of an organization. */
export const DEPARTMENTS = createVocabulary(`
  department dept division div section unit team faculty directorate branch headquarters hq
  head_office corporate_office sales_office representative_office regional_office abteilung
  fachbereich fakultät lehrstuhl niederlassung département direction faculté departamento facultad
  divisão dipartimento divisione ufficio afdeling dział wydział katedra oddział bölümü departmanı
  fakültesi divisi bagian отдел департамент قسم إدارة מחלקת विभाग
`);

export const CJK_ORGANIZATION = new RegExp(
  createAlternation(`
    会社 公司 集团 集團 银行 銀行 大学 大學 学院 學院 研究所 研究院 事务所 事務所 医院 醫院 病院 診所 协会 協會 協会
    基金会 基金會 法人 科技 电子 電子 電機 電信 工业 工業 産業 实业 實業 企業社 商事 商会 商店 商行 製作所
    加盟店 汽車 汽车 國際 国际 工作室 酒店 飯店 保险 保險 人壽 証券 證券 证券 機構 不動産 房屋 雜誌 杂志 傳媒 传媒 出版社 旅行社 建設 新聞 ホテル ホールディングス クリニック
    회사 그룹 은행 대학교 연구소 병원 의원 협회 재단 법인 공사 공단 산업 전자 건설 상사 물산 기업 테크 증권 보험
    사무소 시스템 솔루션 코리아 진흥원 경찰청 경찰서 시청 구청 학원 조합
  `),
);

export const CJK_DEPARTMENT =
  /(?:[部課课科处處室组組係局부팀과실]|グループ|チーム|センター|中心|센터)$/;

/** Words that leave a phrase unfinished at the end of a line, or continue it at the start of one. */
export const CONNECTORS = createVocabulary(`
  & + of and for in at the und für et de du des del della di da do y e para voor van ve ds
`);

/** Words of slogans and sentences, which names seldom have. */
export const SENTENCE_WORDS = createVocabulary(`
  you your yours we our us my me is are be it's to with that when where what how why since from by on
  all any every everyone everything more better best than not no just only get make making let lets
  call visit follow find like ask thank thanks please free serving providing helping bringing
  delivering creating connecting building empowering specializing specialising specialists deals
  dealers manufacturers suppliers kinds types available appointment appointments open hours
  authorized authorised certified licensed insured bonded approved accredited independently owned
  operated member subsidiary formerly recycled printed scan iso monday tuesday wednesday thursday
  friday saturday sunday mon fri sat wir ihr ihre seit votre vos nous depuis desde tu sua seu
`);
