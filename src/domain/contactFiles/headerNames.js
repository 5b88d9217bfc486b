// Column headers of address books, CRMs, badge scanners and hand-made lists. Case, accents,
// digits, spaces and punctuation are ignored when they are matched.

/** Headers that identify a field. */
export const PRIMARY_HEADERS = {
  fullName: `name, names, full name, display name, formatted name, complete name, fn,
    first and last name, first last name, first name last name, name and surname, name surname,
    last name first name, last first, surname name, nachname vorname,
    nombre, nombre completo, nombre y apellido, nombre y apellidos, nombres y apellidos,
    apellidos y nombre, nombre para mostrar, nombre mostrado, nom, nom complet, nom et prénom,
    prénom et nom, nom prénom, prénom nom, nom à afficher, vollständiger name, anzeigename,
    vor und nachname, name vorname, vorname name, vorname nachname, nome, nome completo,
    nome e sobrenome, nome para exibição, nome e cognome, cognome e nome, nome visualizzato,
    nominativo, 姓名, 全名, 显示名称, 联系人姓名, 氏名, 名前, お名前, 表示名, 이름, 성명, 성함, 전체 이름,
    표시 이름, नाम, पूरा नाम, الاسم, اسم, الاسم الكامل, الاسم بالكامل, الاسم الثلاثي, שם, שם מלא, naam,
    namn, navn, imię i nazwisko, ad soyad, фио, имя`,
  givenName: `first name, first, name first, fname, given name, given names, given, forename,
    nombres, nombre de pila, primer nombre, prénom, prénoms, vorname, primeiro nome, nome próprio,
    名, 名字, पहला नाम, प्रथम नाम, الاسم الأول, שם פרטי, voornaam, förnamn, fornavn, imię`,
  middleName: `middle name, middle, name middle, middle initial, additional name, segundo nombre,
    deuxième prénom, weitere vornamen, zweiter vorname, nome do meio, segundo nome, secondo nome,
    中间名, ミドルネーム, 중간 이름, मध्य नाम, الاسم الأوسط, שם אמצעי, tussenvoegsel`,
  familyName: `last name, last, name last, lname, family name, surname, apellido, apellidos,
    primer apellido, segundo apellido, apellido paterno, apellido materno, nom de famille,
    nachname, familienname, zuname, sobrenome, apelido, último nome, cognome, 姓, 姓氏, 苗字, 성,
    उपनाम, अंतिम नाम, कुलनाम, सरनेम, اسم العائلة, الاسم الأخير, שם משפחה, achternaam, efternamn,
    efternavn, etternavn, nazwisko, фамилия`,
  title: `job title, position, position title, job position, designation, organization title,
    work title, business title, cargo, puesto, puesto de trabajo, fonction, poste, intitulé du poste,
    intitulé de poste, titre du poste, funktion, jobtitel, arbeitstitel, berufsbezeichnung,
    stellenbezeichnung, função, posizione, qualifica, mansione,
    职位, 职务, 職位, 職稱, 役職, 役職名, 직함, 직책, 직위, पद, पदनाम,
    المسمى الوظيفي, المنصب, الوظيفة, תפקיד, functie, stanowisko, должность`,
  company: `company, company name, organization, organisation, organization name,
    organisation name, org, employer, firm, associated company, account name, business name,
    name company, name organization, name organisation, firm name, employer name, org name,
    empresa, compañía, organización, nombre de la empresa, nombre de empresa, société, entreprise,
    nom de l'entreprise, nom de la société, firma, firmenname, unternehmen, unternehmensname,
    organização, nome da empresa, azienda, società, organizzazione, nome azienda, ragione sociale,
    公司, 公司名称, 公司名稱, 企业名称, 单位, 单位名称, 工作单位, 会社, 会社名, 企業名, 勤務先, 회사, 회사명, 회사 이름,
    कंपनी, कम्पनी, कंपनी का नाम, संगठन, الشركة, شركة, اسم الشركة, المؤسسة, جهة العمل, חברה, שם החברה,
    שם חברה, ארגון, bedrijf, företag, компания, организация`,
  website: `website, web site, web page, web, homepage, website url, web address, www,
    personal web page, business web page, company website, website home page, website work,
    sitio web, página web, site web, site internet, page web, webseite, internetseite, site,
    página da web, sito web, sito, 网站, 网址, 网页, ウェブサイト, web ページ, web サイト, ホームページ,
    웹사이트, 웹 페이지, 홈페이지, वेबसाइट, الموقع الإلكتروني, موقع الويب, صفحة ويب, אתר, אתר אינטרנט,
    דף אינטרנט`,
  notes: `notes, note, notas, nota, notizen, notiz, anotações, 备注, 備註, 附注, メモ, 備考, 메모, 비고,
    नोट, नोट्स, ملاحظات, الملاحظات, הערות, notities, заметки`,
  event: `event, event name, conference, trade show, evento, événement, veranstaltung, messe, 活动,
    イベント, イベント名, 행사, कार्यक्रम, الفعالية, אירוע`,
  group: `group, grupo, groupe, gruppe, gruppo, 分组, グループ, 그룹, समूह, المجموعة, קבוצה`,
  metOn: `date met, met on, meeting date, connected on, scan date, scan time, scan date time,
    scanned at, scanned on, date scanned, capture date, captured at, scandatum, 名刺交換日,
    명함 등록일`,
};

/** Headers that stand for a field only in a file that has no primary header for it. */
export const SECONDARY_HEADERS = {
  fullName: `contact, contact person, person, attendee, participant, visitor, delegate, guest,
    speaker, lead, customer, client, member, candidate, contacto, persona de contacto,
    interlocuteur, kontakt, kontaktperson, ansprechpartner, teilnehmer, contato, participante,
    contatto, referente, 联系人, 名称, 担当者, 担当者名, 담당자, جهة الاتصال, איש קשר`,
  title: `title, job, role, job role, function, job function, occupation, profession, headline,
    título, profesión, titre, titel, beruf, rolle, profissão, titolo, ruolo, 头衔, 职称, 肩書, 肩書き,
    岗位, 직급, tätigkeit, المهنة, المسمى, תואר`,
  company: `account, affiliation, institution, business, agency, exhibitor, razón social,
    entidad, institución, raison sociale, organisme, structure, établissement, arbeitgeber,
    instituição, ditta, ente, 组织, 机构, 企业, 所属, 組織, 社名, 貴社名, 소속, 직장, संस्था, संस्थान,
    الجهة, מקום עבודה`,
  website: 'url, link, internet, company url, domain, company domain, الموقع',
  notes: `comments, comment, remarks, remark, memo, description, comentarios, observaciones,
    commentaires, commentaire, remarques, bemerkung, bemerkungen, anmerkungen, kommentar,
    observações, comentários, commenti, コメント, टिप्पणी, टिप्पणियाँ`,
  metOn: 'date, timestamp, fecha, datum, data, 日期, 日付, 날짜, तारीख, दिनांक, التاريخ, תאריך',
};

/** Words that can be dropped from a header such as "Attendee First Name". */
export const QUALIFIER_WORDS = `contact, attendee, participant, visitor, delegate, guest, speaker,
  lead, customer, client, member, candidate, registrant, person, badge, your, primary, current,
  employee, student, staff, recipient, recruiter, prospect, value, of, the, de, del, du, do,
  contacto, contato, kontakt, ticket, holder, user, author, what, which, is, s, you, work, for,
  asistente, participante, visitante, cliente, actual, atual, visiteur, votre, des, teilnehmer,
  teilnehmers, ihr, ihre, partecipante, contatto, प्रतिभागी, का, المشارك, العميل, الزائر, המשתתף`;

/** The same, where a header is one compound word, as in "Teilnehmername" or "客户姓名". */
export const QUALIFIER_PREFIX =
  /^(teilnehmer|besucher|kunden|kontakt|客户|嘉宾|参会人员?|参加者|来場者|お客様|ご|참가자|참석자|고객)/;

// The patterns below are tested on the folded header, with single spaces between its words.

export const EMAIL_HEADER =
  /mail(?!ing)|correo|courriel|messagerie|\bmel\b|correio|posta elettronica|\be ?post|邮箱|邮件|郵件|メール|메일|전자 ?우편|मेल|بريد(?!ي)|ايميل|דואר|דוא ל|מייל|почта/;

export const PHONE_HEADER =
  /phone(?!ti)|\b(tel|telf|tlf|ph|mob|cell|gsm|fon)\b|telefoo?n|mobi[el]|movil|movel|cell?ular|portable|handy|festnetz|rufnummer|whats ?app|pager|contact (no|number)|电话|電話|手机|手機|携帯|전화|휴대폰|핸드폰|연락처|फोन|मोबाइल|दूरभाष|هاتف|جوال|موبايل|محمول|טלפון|נייד|телефон/;

/** Names a phone column only if its values are phone numbers. */
export const NUMBER_HEADER =
  /^(contacts?|contact (info|details)|(numero de )?contac?to|kontakt|numbers?|numero|nummer|work|home|office|direct( line| dial)?|landline|ufficio|abitazione|联系方式|संपर्क( नंबर)?|رقم التواصل)[\s\d#]*$/;

export const CALLING_CODE_HEADER = /(country|calling|dial(l?ing)?|isd).?code/i;

export const FAX_LABEL = /fax|t[ée]l[ée]copie|传真|傳真|ファッ?クス|팩스|फैक्स|فاكس|פקס|факс/i;

/** Another person's details, or data about an address or number rather than the value itself. */
export const INDIRECT_HEADER =
  /assist|asistente|ayudante|secreta|manager|owner|spouse|emergency|\b(asst|b?cc|order|by)\b|^(?!.*\b(with|incl)).*\b(date|time|ext|extension|code|count)$|秘書|助理|비서/;

/** Ticket shops list who paid beside who attends. Those columns count only if there are no others. */
export const BUYER_PREFIX = /^(buyer|purchaser|billing) /;

/** Columns that only describe another column or the exporter's own state. */
export const METADATA_HEADER =
  /^(e mail|email|phone|address|website|im|organization|relation|event) (\d+ (label|type)|(\d+ )?display name)$|^(e mail type|photo|initials|private|sensitivity|file as)$/;

export const HONORIFIC =
  /^(mr|mrs|ms|mx|miss|dr|prof|sir|rev|capt|hon|herr|frau|ing|dipl|mag|m|mme|mlle|monsieur|madame|sr|sra|srta|dra|sig|dott|様|さん)(\.|$)/i;
