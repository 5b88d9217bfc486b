import { sendNoticePage } from './sendNoticePage.js';

const STRINGS = {
  en: { title: 'This sign-in has expired', message: 'Go back to Metwell and try again.' },
  es: {
    title: 'Este inicio de sesión ha caducado',
    message: 'Vuelve a Metwell e inténtalo de nuevo.',
  },
  fr: { title: 'Cette connexion a expiré', message: 'Revenez à Metwell et réessayez.' },
  de: { title: 'Diese Anmeldung ist abgelaufen', message: 'Versuchen Sie es in Metwell erneut.' },
  pt: { title: 'Este login expirou', message: 'Volte ao Metwell e tente novamente.' },
  it: { title: 'Questo accesso è scaduto', message: 'Torna a Metwell e riprova.' },
  zh: { title: '本次登录已过期', message: '请返回 Metwell 重试。' },
  ja: { title: 'サインインの有効期限が切れました', message: 'Metwellに戻って再試行してください。' },
  ko: { title: '로그인이 만료되었습니다', message: 'Metwell로 돌아가 다시 시도하세요.' },
  hi: { title: 'इस साइन-इन का समय खत्म हो गया है', message: 'Metwell पर लौटकर फिर कोशिश करें।' },
  ar: { title: 'انتهت صلاحية تسجيل الدخول', message: 'ارجع إلى Metwell وحاول مرة أخرى.' },
  he: { title: 'תוקף הכניסה פג', message: 'יש לחזור ל-Metwell ולנסות שוב.' },
};

/** Answers an OAuth callback whose state is unknown, used or expired. */
export function sendSignInExpiredPage(request, response) {
  sendNoticePage(request, response, { status: 400, stringsByLanguage: STRINGS });
}
