import { createVocabulary } from './createVocabulary.js';

// Country names as cards print them, with large regions and cities.
const PLACES_BY_COUNTRY = {
  AE: 'uae u_a_e united_arab_emirates dubai abu_dhabi sharjah الإمارات دبي أبوظبي',
  AR: 'argentina buenos_aires',
  AT: 'austria österreich vienna wien graz linz salzburg innsbruck',
  AU: 'australia sydney melbourne brisbane perth adelaide canberra queensland new_south_wales',
  AZ: 'azerbaijan azərbaycan baku bakı',
  BD: 'bangladesh dhaka chittagong',
  BE: 'belgium belgique belgië brussels bruxelles brussel antwerp antwerpen gent leuven liège',
  BG: 'bulgaria plovdiv българия софия',
  BH: 'bahrain manama',
  BR: 'brazil brasil são_paulo rio_de_janeiro belo_horizonte brasília curitiba porto_alegre campinas',
  CA: 'canada ontario quebec alberta british_columbia toronto montreal vancouver calgary ottawa',
  CH: 'switzerland schweiz suisse svizzera zürich geneva genève basel bern lausanne zug',
  CL: 'chile',
  CN: `china beijing shanghai shenzhen guangzhou hangzhou nanjing suzhou chengdu wuhan tianjin ningbo
    qingdao xiamen dongguan guangdong zhejiang jiangsu shandong fujian`,
  CO: 'colombia bogotá medellín',
  CZ: 'czech_republic czechia česká_republika prague praha brno',
  DE: `germany deutschland berlin hamburg munich münchen cologne köln frankfurt stuttgart düsseldorf
    leipzig dortmund essen bremen dresden hannover nürnberg bonn karlsruhe mannheim aachen darmstadt`,
  DK: 'denmark danmark copenhagen københavn aarhus',
  EE: 'estonia eesti tallinn',
  EG: 'egypt cairo giza مصر القاهرة',
  ES: 'spain españa madrid barcelona valencia sevilla bilbao málaga zaragoza',
  FI: 'finland suomi helsinki espoo tampere oulu',
  FR: 'france paris lyon marseille toulouse bordeaux lille nantes strasbourg grenoble rennes cedex',
  GB: `uk united_kingdom england scotland wales london manchester birmingham leeds glasgow edinburgh
    bristol liverpool sheffield cardiff belfast`,
  GH: 'ghana accra',
  GR: 'greece athens thessaloniki αθήνα',
  HK: 'hong_kong kowloon wan_chai 香港',
  HR: 'croatia hrvatska zagreb rijeka',
  HU: 'hungary magyarország budapest',
  ID: 'indonesia jakarta surabaya bandung tangerang bekasi bali',
  IE: 'ireland dublin cork galway',
  IL: 'israel tel_aviv jerusalem haifa herzliya ישראל תל_אביב ירושלים חיפה',
  IN: `india delhi new_delhi mumbai bangalore bengaluru hyderabad chennai kolkata pune ahmedabad jaipur
    surat lucknow nagpur indore thane noida gurgaon gurugram chandigarh coimbatore kochi maharashtra
    karnataka gujarat kerala tamil_nadu telangana rajasthan haryana pradesh भारत दिल्ली मुंबई`,
  IR: 'iran tehran',
  IT: 'italy italia rome roma milano torino turin napoli bologna firenze genova padova',
  JO: 'amman الأردن',
  JP: 'japan tokyo osaka kyoto yokohama nagoya fukuoka sapporo kobe kanagawa',
  KE: 'kenya nairobi mombasa',
  KR: 'korea south_korea seoul busan incheon daejeon gyeonggi 서울 서울시 서울특별시 경기도',
  KW: 'kuwait الكويت',
  KZ: 'kazakhstan almaty astana',
  LB: 'lebanon beirut لبنان بيروت',
  LK: 'sri_lanka colombo',
  LT: 'lithuania lietuva vilnius',
  LU: 'luxembourg',
  LV: 'latvia latvija riga',
  MA: 'morocco maroc casablanca rabat المغرب',
  MX: 'méxico cdmx guadalajara monterrey jalisco',
  MY: 'malaysia kuala_lumpur selangor penang petaling_jaya johor',
  NG: 'nigeria lagos abuja',
  NL: 'netherlands nederland amsterdam rotterdam utrecht eindhoven den_haag the_hague delft',
  NO: 'norway norge oslo trondheim stavanger',
  NP: 'nepal kathmandu lalitpur',
  NZ: 'new_zealand auckland wellington christchurch',
  OM: 'oman muscat',
  PE: 'perú',
  PH: 'philippines manila makati quezon_city cebu',
  PK: 'pakistan karachi lahore islamabad rawalpindi faisalabad peshawar multan sialkot',
  PL: 'poland polska warsaw warszawa kraków wrocław poznań gdańsk łódź katowice szczecin lublin',
  PT: 'portugal lisbon lisboa coimbra',
  QA: 'qatar doha قطر الدوحة',
  RO: 'romania bucharest bucurești cluj timișoara iași brașov',
  RS: 'serbia srbija belgrade beograd novi_sad',
  RU: 'russia russian_federation moscow россия москва петербург',
  SA: 'saudi_arabia ksa riyadh jeddah dammam السعودية الرياض جدة',
  SE: 'sweden sverige stockholm göteborg gothenburg malmö uppsala',
  SG: 'singapore',
  SI: 'slovenia slovenija ljubljana',
  SK: 'slovakia slovensko bratislava',
  TH: 'thailand bangkok',
  TR: 'turkey türkiye istanbul ankara izmir bursa antalya',
  TW: 'taiwan taipei hsinchu taichung kaohsiung tainan taoyuan',
  UA: 'ukraine kyiv kiev lviv україна київ',
  US: `usa u_s_a united_states alabama alaska arizona arkansas california colorado connecticut delaware
    florida georgia hawaii idaho illinois indiana iowa kansas kentucky louisiana maine maryland
    massachusetts michigan minnesota mississippi missouri montana nebraska nevada new_hampshire
    new_jersey new_mexico new_york north_carolina south_carolina dakota ohio oklahoma oregon
    pennsylvania rhode_island tennessee texas utah vermont virginia washington wisconsin wyoming
    los_angeles san_francisco san_diego san_jose chicago houston dallas boston seattle atlanta miami
    denver philadelphia las_vegas portland detroit minneapolis brooklyn palo_alto mountain_view
    santa_clara sunnyvale beverly_hills santa_monica santa_cruz santa_barbara san_mateo san_antonio
    menlo_park ann_arbor new_orleans st_louis`,
  UY: 'uruguay montevideo',
  VN: 'vietnam viet_nam hanoi ha_noi ho_chi_minh hcmc hcm da_nang',
  ZA: 'south_africa johannesburg cape_town pretoria durban',
};

export const COUNTRIES_BY_PLACE = new Map(
  Object.entries(PLACES_BY_COUNTRY).flatMap(([country, places]) =>
    [...createVocabulary(places)].map((place) => [place, country]),
  ),
);
