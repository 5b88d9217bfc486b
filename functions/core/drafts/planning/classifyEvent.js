import { createTermPattern, findMatchingKey } from '../patterns.js';

const EVENT_PATTERNS = {
  appointment:
    createTermPattern(`^(?:(?:customer|client|site|office|plant|factory|sales|on-?site) )?(?:visit|meeting|call),
    ^qbr, ^(?:kunden)?(?:besuch|termin), ^visit[ae], ^r[eé]uni(?:[oó]n|ão), 拜访, 訪問, 방문, ^زيارة, ^ביקור`),
  careerFair: createTermPattern(`careers?, jobs? (?:fair|expo|day), recruit\\w*, hiring,
    (?:graduate|grad|internship|talent) (?:fair|day|expo), karriere\\w*, jobmesse, absolventen\\w*,
    firmenkontakt\\w*, empleo, emploi, carrières?, carreiras?, empregos?, 招聘, 双选会, 就職, 転職,
    説明会, キャリア, 채용, 취업, रोजगार, रोज़गार, توظيف, وظائف, תעסוקה, קריירה`),
  pitch: createTermPattern('demo day, pitch\\w*, investor (?:day|night|forum)'),
  social: createTermPattern(`dinner, reception, drinks, mixer, meet-?up, party, gala, breakfast,
    lunch, happy hour, networking, alumni, night, evening, \\w*empfang, \\w*abend, stammtisch, cena,
    cóctel, soirée, dîner, afterwork, jantar, aperitivo, 晚宴, 酒会, 懇親会, 交流会, 만찬, 네트워킹,
    عشاء, حفل, מיטאפ`),
  tradeShow:
    createTermPattern(`expo\\w*, \\w*show, fair, exhibition, \\w*messe, salon, feria, feira,
    fiera, salone, 展, 博览会, 전시, 박람회, प्रदर्शनी, मेला, معرض, תערוכ`),
  conference: createTermPattern(`conferen\\w+, conf, summit, congress\\w*, forum, symposium,
    convention, seminar, annual meeting, \\w*konferenz, \\w*kongress, \\w*tagung, congreso, cumbre,
    foro, conférence, congrès, sommet, conferência, convegno, 大会, 峰会, 论坛, 学会, サミット,
    컨퍼런스, 포럼, सम्मेलन, مؤتمر, قمة, منتدى, כנס, ועיד`),
};

/** Returns the kind of event that its name indicates, or null. */
export function classifyEvent(event) {
  return findMatchingKey(EVENT_PATTERNS, event?.name);
}
