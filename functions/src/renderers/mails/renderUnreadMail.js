import { resolveLanguage } from '@metwell/core/languages';

const STRINGS = {
  en: {
    subject: 'You have an unread message on Metwell',
    body: 'Open Messages in Metwell to read it. Messages are end-to-end encrypted, so only your devices can show it.',
    optOut: 'You can turn these emails off in the app, in your privacy settings.',
  },
  es: {
    subject: 'Tienes un mensaje sin leer en Metwell',
    body: 'Abre Mensajes en Metwell para leerlo. Los mensajes están cifrados de extremo a extremo, así que solo tus dispositivos pueden mostrarlo.',
    optOut: 'Puedes desactivar estos correos en los ajustes de privacidad de la app.',
  },
  fr: {
    subject: 'Vous avez un message non lu sur Metwell',
    body: 'Ouvrez Messages dans Metwell pour le lire. Les messages sont chiffrés de bout en bout : seuls vos appareils peuvent l’afficher.',
    optOut: 'Vous pouvez désactiver ces e-mails dans les réglages de confidentialité de l’app.',
  },
  de: {
    subject: 'Sie haben eine ungelesene Nachricht bei Metwell',
    body: 'Öffnen Sie „Nachrichten“ in Metwell, um sie zu lesen. Nachrichten sind Ende-zu-Ende-verschlüsselt, daher können nur Ihre Geräte sie anzeigen.',
    optOut: 'Sie können diese E-Mails in den Datenschutzeinstellungen der App ausschalten.',
  },
  pt: {
    subject: 'Você tem uma mensagem não lida no Metwell',
    body: 'Abra Mensagens no Metwell para ler. As mensagens têm criptografia de ponta a ponta, então só os seus dispositivos podem exibi-la.',
    optOut: 'Você pode desativar estes e-mails nas configurações de privacidade do app.',
  },
  it: {
    subject: 'Hai un messaggio non letto su Metwell',
    body: 'Apri Messaggi in Metwell per leggerlo. I messaggi sono crittografati end-to-end, quindi solo i tuoi dispositivi possono mostrarlo.',
    optOut: 'Puoi disattivare queste email nelle impostazioni sulla privacy dell’app.',
  },
  zh: {
    subject: '您在 Metwell 上有未读消息',
    body: '请在 Metwell 中打开“消息”查看。消息经过端到端加密，只有您的设备才能显示。',
    optOut: '您可以在应用的隐私设置中关闭此类邮件。',
  },
  ja: {
    subject: 'Metwell に未読のメッセージがあります',
    body: 'Metwell の「メッセージ」を開いてご確認ください。メッセージはエンドツーエンドで暗号化されているため、お使いのデバイスでのみ表示できます。',
    optOut: 'このメールは、アプリのプライバシー設定でオフにできます。',
  },
  ko: {
    subject: 'Metwell에 읽지 않은 메시지가 있습니다',
    body: 'Metwell에서 메시지를 열어 확인하세요. 메시지는 종단 간 암호화되어 있어 회원님의 기기에서만 볼 수 있습니다.',
    optOut: '앱의 개인정보 설정에서 이 이메일을 끌 수 있습니다.',
  },
  hi: {
    subject: 'Metwell पर आपका एक संदेश अभी पढ़ा नहीं गया है',
    body: 'इसे पढ़ने के लिए Metwell में संदेश खोलें। संदेश एंड-टू-एंड एन्क्रिप्टेड होते हैं, इसलिए इसे सिर्फ़ आपके डिवाइस ही दिखा सकते हैं।',
    optOut: 'आप ऐप की निजता सेटिंग में ये ईमेल बंद कर सकते हैं।',
  },
  ar: {
    subject: 'لديك رسالة غير مقروءة في Metwell',
    body: 'افتح الرسائل في Metwell لقراءتها. الرسائل مشفّرة بين الطرفين، لذا لا تعرضها إلا أجهزتك.',
    optOut: 'يمكنك إيقاف هذه الرسائل الإلكترونية من إعدادات الخصوصية في التطبيق.',
  },
  he: {
    subject: 'יש לך הודעה שלא נקראה ב-Metwell',
    body: 'כדי לקרוא אותה יש לפתוח את ההודעות ב-Metwell. ההודעות מוצפנות מקצה לקצה, ולכן רק המכשירים שלך יכולים להציג אותה.',
    optOut: 'אפשר לכבות את האימיילים האלה בהגדרות הפרטיות באפליקציה.',
  },
};

/** The e-mail names neither the sender nor the content. */
export function renderUnreadMail({ locale }) {
  const { subject, body, optOut } = STRINGS[resolveLanguage(locale)];
  return { subject, text: `${subject}\n\n${body}\n\n${optOut}\n` };
}
