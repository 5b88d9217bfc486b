import { createVocabulary } from './createVocabulary.js';

/** Admission categories that badges print. */
export const BADGE_CATEGORIES = createVocabulary(`
  visitor attendee delegate exhibitor speaker sponsor participant guest vip press media staff crew
  volunteer organizer organiser panelist moderator pass badge ticket admission access hello booth stand
  besucher fachbesucher aussteller teilnehmer presse gast visiteur exposant intervenant conférencier
  invité visitante expositor ponente participante invitado prensa palestrante congressista visitatore
  espositore relatore bezoeker uczestnik wystawca ziyaretçi katılımcı участник посетитель 观众 专业观众
  参展商 嘉宾 來賓 来場者 出展者 講演者 참관객 참가자 연사 زائر عارض متحدث مشارك מבקר מציג משתתף आगंतुक
  प्रतिनिधि
`);

/** Words that accompany a category, as in "Trade Visitor" and "Hello, my name is". */
export const BADGE_QUALIFIERS = createVocabulary(`
  trade full all area areas day days one two three conference expo only general standard premium gold
  silver platinum early bird keynote first time event business professional student my name is i am m
  hall no
`);

export const EVENT_TYPES = createVocabulary(`
  conference conf summit expo congress forum convention symposium festival fair show week days meetup
  exhibition messe kongress konferenz tagung salon congrès feria congreso cumbre feira fiera
`);
