/**
 * Business regions that span countries (model-written). Each has at most 30 `regionKeys`, the limit
 * of a Firestore query. A language without a name uses the English one.
 */
const listCountryKeys = (codes) => codes.split(' ').map((code) => `country:${code}`);

const MIDDLE_EAST_KEYS = listCountryKeys('AE BH EG IL IQ IR JO KW LB OM PS QA SA SY TR YE');

export const AREAS = {
  middleEast: {
    regionKeys: MIDDLE_EAST_KEYS,
    names: {
      en: 'Middle East',
      es: 'Oriente Medio',
      fr: 'Moyen-Orient',
      de: 'Naher Osten',
      pt: 'Oriente Médio',
      it: 'Medio Oriente',
      zh: '中东',
      ja: '中東',
      ko: '중동',
      hi: 'मध्य पूर्व',
      ar: 'الشرق الأوسط',
      he: 'המזרח התיכון',
    },
  },
  latinAmerica: {
    regionKeys: ['continent:SA', ...listCountryKeys('CR CU DO GT HN HT MX NI PA PR SV')],
    alias: 'LATAM',
    names: {
      en: 'Latin America',
      es: 'Latinoamérica',
      fr: 'Amérique latine',
      de: 'Lateinamerika',
      pt: 'América Latina',
      it: 'America Latina',
      zh: '拉丁美洲',
      ja: 'ラテンアメリカ',
      ko: '라틴 아메리카',
      hi: 'लैटिन अमेरिका',
      ar: 'أمريكا اللاتينية',
      he: 'אמריקה הלטינית',
    },
  },
  southeastAsia: {
    regionKeys: listCountryKeys('BN ID KH LA MM MY PH SG TH TL VN'),
    alias: 'ASEAN',
    names: {
      en: 'Southeast Asia',
      es: 'Sudeste Asiático',
      fr: 'Asie du Sud-Est',
      de: 'Südostasien',
      pt: 'Sudeste Asiático',
      it: 'Sud-est asiatico',
      zh: '东南亚',
      ja: '東南アジア',
      ko: '동남아시아',
      hi: 'दक्षिण-पूर्व एशिया',
      ar: 'جنوب شرق آسيا',
      he: 'דרום-מזרח אסיה',
    },
  },
  nordics: {
    regionKeys: listCountryKeys('DK FI IS NO SE'),
    alias: 'Scandinavia',
    names: {
      en: 'Nordics',
      es: 'Países nórdicos',
      fr: 'Pays nordiques',
      de: 'Nordische Länder',
      pt: 'Países nórdicos',
      it: 'Paesi nordici',
      zh: '北欧',
      ja: '北欧',
      ko: '북유럽',
      hi: 'नॉर्डिक देश',
      ar: 'دول الشمال الأوروبي',
      he: 'המדינות הנורדיות',
    },
  },
  apac: {
    regionKeys: ['continent:AS', 'continent:OC'],
    alias: 'Asia-Pacific',
    names: { en: 'APAC' },
  },
  emea: {
    regionKeys: ['continent:EU', 'continent:AF', ...MIDDLE_EAST_KEYS],
    names: { en: 'EMEA' },
  },
  dach: { regionKeys: listCountryKeys('AT CH DE'), names: { en: 'DACH' } },
  benelux: { regionKeys: listCountryKeys('BE LU NL'), names: { en: 'Benelux' } },
};
