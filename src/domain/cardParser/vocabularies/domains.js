import { getCountries } from 'libphonenumber-js/max';

import { createVocabulary } from './createVocabulary.js';

/** Labels that precede a country's top-level domain, as in "co.uk". */
export const SECOND_LEVEL_DOMAINS = createVocabulary('com co net org edu gov gob ac or ne go');

/** Top-level domains that are recognized without "www." or "@" before the name. */
export const TOP_LEVEL_DOMAINS = createVocabulary(`
  com net org edu gov mil int info biz eu uk asia aero coop mobi name travel app dev tech xyz online
  site store shop cloud digital agency studio design media group global energy capital ventures
  solutions consulting systems network health law legal finance bank art photography events world
  life live club academy company email space works example earth eco green pro expert
  blog news swiss berlin tokyo nyc africa ${getCountries().join(' ')}
`);

/** Country domains that are sold worldwide and say nothing about the owner's country. */
export const GENERIC_COUNTRY_DOMAINS = createVocabulary(
  'ai io co me tv cc fm ly to so sh gg vc ws ac',
);

export const SOCIAL_NETWORKS = createVocabulary(`
  facebook fb twitter x linkedin instagram youtube tiktok xing pinterest yelp wa t vk weibo skype
  github gitlab behance dribbble
`);

/** Mailbox providers and internet providers, by the main label of their domains. */
export const MAIL_PROVIDERS = createVocabulary(`
  gmail googlemail yahoo ymail rocketmail hotmail outlook live msn icloud me mac
  aol mail email proton protonmail pm zoho fastmail hey tutanota gmx web t-online freenet arcor posteo
  bluewin orange wanadoo free sfr laposte libero virgilio alice tiscali tin telefonica terra uol bol ig
  sapo prodigy skynet telenet ziggo xs4all planet telia wp onet o2 interia op poczta gazeta tlen vp
  neostrada seznam centrum freemail abv yandex rambler bk list inbox ukr mynet superonline walla
  rediffmail rediff vsnl sify qq 163 126 sina sohu yeah foxmail aliyun hinet netvigator singnet streamyx
  naver daum hanmail nate nifty biglobe ocn docomo vnn cbn emirates eim comcast verizon att sbcglobal
  bellsouth pacbell cox charter earthlink mindspring optonline rr roadrunner juno frontier shaw rogers
  sympatico telus videotron btinternet btconnect sky virginmedia ntlworld talktalk bigpond optusnet
  iinet xtra mweb
`);

/** Local parts that belong to a function and not to a person. */
export const ROLE_MAILBOXES = createVocabulary(`
  info contact contacto contato kontakt hello hi mail email office biuro admin sales ventas vendas
  support service help team enquiries enquiry inquiries marketing press hr jobs careers booking
  bookings reservations orders shop studio reception export comercial accounts purchase procurement care
  customercare customerservice manager director ceo president secretary sekretariat post welcome
  business design print bilgi iletisim atendimento
`);

/** Hosts whose subdomains belong to their customers. */
export const SITE_BUILDERS = createVocabulary(`
  blogspot wordpress wix wixsite weebly squarespace tumblr github behance etsy myshopify linktr about
  carbonmade flickr vimeo google bit
`);
