import { resolveLanguage } from '@metwell/core/languages';
import { CODE_LIFETIME_MINUTES as MINUTES } from '@metwell/core/signInSchema';

const STRINGS = {
  en: {
    title: 'Your Metwell code',
    help: `It works once, for ${MINUTES} minutes. If you didn’t ask for it, you can ignore this email.`,
  },
  es: {
    title: 'Tu código de Metwell',
    help: `Sirve una sola vez, durante ${MINUTES} minutos. Si no lo has pedido, ignora este correo.`,
  },
  fr: {
    title: 'Votre code Metwell',
    help: `Il est valable une seule fois, pendant ${MINUTES} minutes. Si vous ne l’avez pas demandé, ignorez cet e-mail.`,
  },
  de: {
    title: 'Ihr Metwell-Code',
    help: `Er gilt einmalig für ${MINUTES} Minuten. Wenn Sie ihn nicht angefordert haben, können Sie diese E-Mail ignorieren.`,
  },
  pt: {
    title: 'Seu código do Metwell',
    help: `Ele vale uma única vez, por ${MINUTES} minutos. Se você não o pediu, ignore este e-mail.`,
  },
  it: {
    title: 'Il tuo codice Metwell',
    help: `Vale una sola volta, per ${MINUTES} minuti. Se non l’hai richiesto, ignora questa email.`,
  },
  zh: {
    title: '您的 Metwell 验证码',
    help: `验证码 ${MINUTES} 分钟内有效，仅可使用一次。如非本人操作，请忽略此邮件。`,
  },
  ja: {
    title: 'Metwell の確認コード',
    help: `このコードは${MINUTES}分間、1回のみ有効です。お心当たりがない場合は、このメールを破棄してください。`,
  },
  ko: {
    title: 'Metwell 인증 코드',
    help: `이 코드는 ${MINUTES}분 동안 한 번만 사용할 수 있습니다. 요청하지 않으셨다면 이 메일을 무시해 주세요.`,
  },
  hi: {
    title: 'आपका Metwell कोड',
    help: `यह ${MINUTES} मिनट तक, सिर्फ़ एक बार काम करेगा। अगर आपने इसे नहीं माँगा है, तो इस ईमेल को अनदेखा करें।`,
  },
  ar: {
    title: 'رمزك في Metwell',
    help: `الرمز صالح لمرة واحدة ولمدة ${MINUTES} دقائق. إن لم تطلبه، يمكنك تجاهل هذه الرسالة.`,
  },
  he: {
    title: 'הקוד שלך ל-Metwell',
    help: `הקוד תקף לשימוש אחד, למשך ${MINUTES} דקות. אם לא ביקשת אותו, אפשר להתעלם מההודעה.`,
  },
};

export function renderCodeMail({ code, locale }) {
  const { title, help } = STRINGS[resolveLanguage(locale)];
  return { subject: `${code} · ${title}`, text: `${title}\n\n${code}\n\n${help}\n` };
}
