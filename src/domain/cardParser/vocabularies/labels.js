import { createVocabulary } from './createVocabulary.js';

// The lists include frequent misreadings, such as "Tei" for "Tel" and "Eax" for "Fax".

export const PHONE_LABELS = createVocabulary(`
  t p m c o d h w tel tei te1 tele telephone phone phones ph pho fon fone mobile mob mobi mo mb cell
  cel cellular cellphone direct dial did ddi dl line office off work home res resi main toll tollfree
  bus call text contact hotline voice landline board switchboard whatsapp wa hp gsm telefon telefone
  telefono telefoon telf tlf tfno telp tél mobil mobiel handy direkt natel durchwahl zentrale portable port fixe
  móvil celular telemóvel tlm cellulare kom cep_tel puh kontakt đt dđ тел телефон моб هاتف جوال موبايل
  تلفون טל טלפון נייד फोन मोबाइल मो दूरभाष
`);

export const FAX_LABELS = createVocabulary(`
  f fx fax facsimile telefax faks faksimile télécopie télécopieur téléc eax pax rax fex fak fac fay
  fox far faz fan ax efax факс فاكس פקס फैक्स
`);

/** Labels of numbers that are not phone numbers. */
export const IDENTIFIER_LABELS = createVocabulary(`
  lic license licence licencji reg registration id vat tax tin ein gst gstin pan cin abn acn nmls dre
  bre calbre npi iso iban bic swift account acct konto blz box zip pin postcode postal nip regon krs
  ust idnr hrb siret siren rcs tva cif nif rfc ruc rut cuit cnpj cpf creci oab iva kvk btw ičo dič oib
  cui npwp mst uen qq icq skype pager isbn инн огрн
`);

export const OTHER_LABELS = createVocabulary(`
  e mail email web website url internet homepage site www http https no nr number code free ext name
  twitter facebook instagram linkedin skype telegram wechat correo courriel
`);

export const CJK_PHONE_LABEL =
  /電話|电话|手机|手機|携帯|行動|直通|專線|专线|直線|手提|總機|总机|座机|전화|휴대|핸드폰|모바일|직통/;
export const CJK_FAX_LABEL = /传真|傳真|ファッ?クス|팩스|전송/;
export const CJK_LABEL = new RegExp(
  `${CJK_PHONE_LABEL.source}|${CJK_FAX_LABEL.source}|信箱|邮箱|電郵|郵件|邮件|網址|网址|網站|微信|メール|이메일|홈페이지`,
);
export const CJK_IDENTIFIER_LABEL =
  /統一?編|编号|邮编|〒|登録|許可|账号|帳號|등록|사업자|계좌|특허/;

/** Labels that forms and badges print before a value, as in "Company: Acme". */
export const FIELD_LABELS = {
  fullName: createVocabulary(
    'name full_name nom nombre nome naam 姓名 氏名 이름 성명 الاسم שם नाम',
  ),
  title: createVocabulary(`title job_title position designation role funktion fonction poste cargo
    puesto ruolo 职位 職稱 役職 직책 직위 المنصب תפקיד पद`),
  company: createVocabulary(`company company_name organization organisation org firma unternehmen
    société entreprise empresa azienda 公司 会社名 회사 소속 الشركة חברה कंपनी`),
};
