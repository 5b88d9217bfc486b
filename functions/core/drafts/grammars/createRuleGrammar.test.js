import { composeFollowUp } from '../composeFollowUp.js';
import { PHRASEBOOKS } from '../phrasebooks/index.js';
import { GRAMMARS } from './index.js';

function composeBody(locale, meeting) {
  return composeFollowUp({
    contact: { fullName: 'Amara Okafor' },
    meeting: { at: '2027-03-02T10:00:00Z', ...meeting },
    sender: { name: 'Lena Fischer' },
    locale,
    currentTime: '2027-03-04T10:00:00Z',
  }).body;
}

test.each([
  ['es', 'Enviar propuesta', 'enviar la propuesta.'],
  ['es', 'agendar demo', 'me gustaría agendar una demo. ¿Cuándo'],
  ['fr', 'lui envoyer devis', 'je vais vous envoyer un devis.'],
  ['fr', 'Je vous enverrai la plaquette demain', 'je vous enverrai la plaquette.'],
  ['fr', 'envoyer plaquette et tarifs', 'envoyer la plaquette et les tarifs.'],
  ['zh', '下个月发报价', '我会在下个月发报价。'],
  ['de', 'Angebot schicken', 'werde ich Ihnen ein Angebot schicken.'],
  ['de', 'Ich schicke ihm die Unterlagen', 'Wie besprochen schicke ich Ihnen die Unterlagen.'],
  ['de', 'send the deck', 'habe ich mir notiert: „send the deck“.'],
  ['de', 'Demo morgen 10 Uhr', 'hatte ich mir als nächsten Schritt notiert: „Demo morgen 10 Uhr“.'],
  ['de', 'im Herbst wieder melden', 'notiert: „im Herbst wieder melden“.'],
  ['es', 'ella manda los volúmenes', 'usted manda los volúmenes.'],
  ['it', 'lui manda i volumi', 'Lei manda i volumi.'],
  ['zh', '等面试通知', '等面试通知。其间如需我配合'],
  ['de', 'mich im Herbst melden', 'werde ich mich im Herbst melden.'],
  ['pt', 'inscrição no portal', 'anotei: “inscrição no portal”. Se precisar'],
  ['fr', 'Relancer en septembre', 'je vais revenir vers vous en septembre.'],
  ['ar', 'سوف ترسل لي المتطلبات', 'إنكم سترسلون لي المتطلبات.'],
  ['fr', 'il transmet mon CV', 'que vous transmettez mon CV.'],
  ['ja', '先方から連絡', 'ご連絡をお待ちしております。'],
  ['he', 'הוא יחזור אליי', 'שתחזרו אליי.'],
  ['pt', 'enviar proposta para ela', 'vou enviar a proposta para você.'],
  ['it', 'mandargli preventivo', 'mandarle il preventivo.'],
  ['zh', '发报价给他', '我会发报价给您。'],
  ['ja', '資料送付', '資料をお送りいたします。'],
  ['ko', '견적서 보내기', '견적서 보내 드리겠습니다.'],
  ['hi', 'उन्हें प्रस्ताव भेजना है', 'आपको प्रस्ताव भेजने'],
  ['ar', 'أرسل له الكتالوج', 'سأرسل لكم الكتالوج.'],
  ['he', 'לשלוח לה הצעת מחיר', 'אדאג לשלוח לך הצעת מחיר.'],
])('%s next step: %s', (locale, nextStep, expectedText) => {
  expect(composeBody(locale, { nextStep })).toContain(expectedText);
});

test.each([
  ['es', 'Ella busca un proveedor', 'Me comentó que busca un proveedor.'],
  ['es', '¿Cómo reducir costes?', ': ¿cómo reducir costes?'],
  ['es', 'Paros en la línea 2', 'sobre el tema «Paros en la línea 2».'],
  ['fr', 'Leur expansion en Pologne', 'sur votre expansion en Pologne.'],
  ['fr', "Ils changent d'ERP", "que vous changez d'ERP."],
  ['de', 'Wasserstoff', 'über das Thema Wasserstoff.'],
  ['de', 'Er sucht einen Lieferanten', 'Sie suchen einen Lieferanten.'],
  ['it', 'Il loro stabilimento', 'sul vostro stabilimento.'],
  ['zh', '他们正在找供应商', '贵公司正在找供应商。'],
  ['ja', '仕入先を探している', '仕入先を探しているとのお話'],
  ['ar', 'تبحث عن مورد', 'أنكم تبحثون عن مورد.'],
  ['he', 'היא מחפשת ספק', 'שאתם מחפשים ספק.'],
])('%s topic: %s', (locale, topic, expectedText) => {
  expect(composeBody(locale, { topic })).toContain(expectedText);
});

test.each([
  ['de', 'Anlage 2 fällt oft aus'],
  ['es', 'la planta produce 500 toneladas'],
  ['fr', 'le contrat couvre 3 sites'],
  ['pt', 'o contrato vence em junho'],
  ['it', 'prezzi troppo alti'],
  ['zh', '价格太高'],
  ['ar', 'الأسعار مرتفعة'],
  ['he', 'החוזה מסתיים ביוני'],
])('%s quotes the clause "%s" in the note frame', (locale, topic) => {
  expect(composeBody(locale, { topic })).toContain(
    PHRASEBOOKS[locale].topic.note.replace('{topic}', topic),
  );
});

test.each([
  ['fr', 'Le Bourget', "lors de l'événement Le Bourget"],
  ['it', 'La Biennale', "all'evento La Biennale"],
  ['de', 'Die Lange Nacht', 'bei der Veranstaltung „Die Lange Nacht“'],
])('%s event name with its own article: %s', (language, eventName, expectedPhrase) => {
  expect(GRAMMARS[language].formatEventPhrase(eventName)).toBe(expectedPhrase);
});
