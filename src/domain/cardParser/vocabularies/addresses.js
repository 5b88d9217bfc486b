import { createVocabulary } from './createVocabulary.js';

/** Words that make a line with a number an address. */
export const ADDRESS_WORDS = createVocabulary(`
  address add addr street st road rd avenue ave av boulevard blvd bd lane ln drive way court ct place
  pl plaza square sq parkway pkwy highway hwy freeway expressway circle terrace crescent close trail
  loop pike route broadway quay wharf suite ste floor fl flr level room rm apt unit building bldg
  tower towers block blk house hall campus park estate complex mall box pobox zone district dist
  sector phase plot nagar marg colony bazar bazaar chowk opp opposite near behind village town city
  county province ward area strasse str platz weg allee gasse ring postfach rue chemin quai
  impasse cedex bp calle avenida avda carrera carretera paseo piso planta col colonia edificio
  polígono rua alameda rodovia praça andar sala bairro cep via viale corso piazza strada straat laan
  postbus ul ulica al aleja os lok cesta utca sok sokak cad cadde caddesi mah mahallesi bulvarı kat
  jalan jl ji jln gedung lantai kav đường phường quận tầng chome ku shi cho gu dong ro ул улица
  проспект пр дом офис شارع طريق مبنى الطابق רחוב רח שדרות קומה मार्ग रोड नगर सेक्टर
`);

/** Street types that end an address even when it has no number. */
export const STREET_TYPES = createVocabulary(`
  street road rd avenue ave boulevard blvd parkway highway floor building bldg tower towers plaza
  square nagar marg vihar colony chowk enclave district province city
`);

export const STREET_ENDING =
  /.{3}(?:strasse|strabe|str|platz|weg|gasse|allee|damm|straat|laan|gracht|plein|gatan|vagen|gade|vej|veien|katu)$/;

export const LANDMARK_START = /^(?:near|opp|opposite|behind|beside|next to|in front of)\b./i;

export const CJK_ADDRESS =
  /〒|地址|住所|주소|丁目|番地|\d ?[号號楼樓階层층호]|[市县縣県].{0,12}[区區町村路街镇鎮]|[시도군구] .{0,16}[로길동] ?\d/;

const US_STATES =
  'A[LKZR]|C[AOT]|D[EC]|FL|GA|HI|I[DLNA]|K[SY]|LA|M[EDAINSOT]|N[EVHJMYCD]|O[HKR]|PA|RI|S[CD]|T[NX]|UT|V[TA]|W[AVIY]';

/** "Aurora, IL". After two words, which may be a name, some states are degrees or legal forms. */
export const CITY_AND_STATE = new RegExp(
  `^[A-Z][a-z]+(?:, | [A-Z][a-z]+, (?!C[AO]|DC|M[ADST]|ND|PA|SC))(?:${US_STATES})$`,
);

/** Postal codes whose form identifies the country. */
export const POSTAL_CODES_BY_COUNTRY = {
  US: new RegExp(`[A-Za-z][.,]{0,2}[ ,](?:${US_STATES})[.,]? ?\\d{5}(?:-\\d{4})?(?!\\d)`),
  CA: /\b[A-Z]\d[A-Z] ?\d[A-Z]\d\b/,
  GB: /\b[A-Z]{1,2}\d[A-Z\d]? \d[ABD-HJLNP-UW-Z]{2}\b/,
  AU: /\b(?:NSW|VIC|QLD|TAS|ACT|WA|SA|NT),? \d{4}\b/,
};
