import { sendNoticePage } from './sendNoticePage.js';

const STRINGS = {
  en: { title: 'Link no longer available', message: 'Ask the person who shared it for a new one.' },
  es: { title: 'El enlace ya no está disponible', message: 'Pide uno nuevo a quien lo compartió.' },
  fr: {
    title: 'Ce lien n’est plus disponible',
    message: 'Demandez-en un nouveau à la personne qui l’a partagé.',
  },
  de: {
    title: 'Link nicht mehr verfügbar',
    message: 'Bitten Sie die Person, die ihn geteilt hat, um einen neuen.',
  },
  pt: { title: 'O link não está mais disponível', message: 'Peça um novo a quem o compartilhou.' },
  it: { title: 'Link non più disponibile', message: 'Chiedine uno nuovo a chi lo ha condiviso.' },
  zh: { title: '链接已失效', message: '请向分享者索取新链接。' },
  ja: {
    title: 'このリンクは利用できなくなりました',
    message: '共有した方に新しいリンクを依頼してください。',
  },
  ko: {
    title: '더 이상 사용할 수 없는 링크입니다',
    message: '공유한 분에게 새 링크를 요청하세요.',
  },
  hi: { title: 'लिंक अब उपलब्ध नहीं है', message: 'जिसने इसे साझा किया था, उससे नया लिंक माँगें।' },
  ar: { title: 'الرابط لم يعد متاحًا', message: 'اطلب رابطًا جديدًا ممّن شاركه معك.' },
  he: { title: 'הקישור כבר לא זמין', message: 'אפשר לבקש קישור חדש ממי ששיתף אותו.' },
};

/** Sends the same 404 page for a revoked, an expired and an unknown share link. */
export function sendLinkUnavailablePage(request, response) {
  sendNoticePage(request, response, { status: 404, stringsByLanguage: STRINGS });
}
