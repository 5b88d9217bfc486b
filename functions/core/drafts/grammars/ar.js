import { createWordPattern } from '../patterns.js';
import { createRuleGrammar } from './createRuleGrammar.js';

// Pronouns, negations and finite verbs, which a noun phrase does not contain.
const CLAUSE_WORD =
  createWordPattern(`هو, هي, هم, نحن, أنا, لا, لم, لن, ليس, غير, لكن, قد, كان, جدًا, جدا, لديكم,
  مهتم\\S*, أعجب\\S*, [يت]نتهي, [يت]بدأ`);

// The plural of respect addresses one person without a gender.
export const ar = createRuleGrammar({
  language: 'ar',
  pronounRewrites: [
    [
      /(?<=^| )(ل|مع|إلي|ب|لدي|تعريف|تزويد|دعوت|[لب]?(?:شركت|فريق|مشروع|مصنع|مكتب|خطت|خطط|توسع|منتجات))(?:ها|هم|ه)(?= |$)/g,
      '$1كم',
    ],
    [/^(?:هو |هي |هم )?[يت](بحث|ريد|حتاج|خطط|رغب|ستخدم|عمل)(?:ون)?(?= )/, 'ت$1ون'],
    [/^(?:هو |هي |هم )?مهتم(?:ة|ين)?(?= )/, 'مهتمون'],
    [/^(?:هو |هي |هم )?س(?:وف )?[يت](رسل|راجع|تواصل|شارك)(?:ون)?(?= )/, 'ست$1ون'],
  ],
  topic: {
    leadIn: /^(?:(?:تحدثنا|تكلمنا) (?:عن|حول)|ناقشنا|عن|حول|بخصوص) /,
    rules: [
      ['recipientStatement', /^(?:ت(?:بحث|ريد|حتاج|خطط|رغب|ستخدم|عمل)|مهتم)ون /],
      ['note', CLAUSE_WORD],
      // A definite noun before an indefinite word is a clause, and a longer text may be one.
      ['note', /^ال\S+ (?!و?ال|في |مع |لل)|\S+ \S+ \S+ \S/],
    ],
  },
  step: {
    rewrites: [[/^(?:يجب أن|وعدت بأن|أن|سوف) /, '']],
    rules: [
      ['recipientAction', /^ست\S+ون /],
      ['proposal', /^(?:ترتيب|تحديد|حجز|عقد|تنظيم|جدولة|زيارة) /],
      [
        'promise',
        /^(?:[إا]رسال|مشاركة|تقديم|[إا]عداد|تجهيز|متابعة|مراجعة|الاتصال|التواصل|تعريفكم|تزويدكم|دعوتكم) /,
      ],
      ['sentence', /^س?[أا](رسل|شارك|قدم|جهز|تابع|راجع|تصل|تواصل|رتب) /, 'سأ$1 '],
      ['sentence', /^س(?:أ|ن(?:لتقي|جتمع|تحدث|رسل))/],
    ],
  },
  terms: {
    meeting: 'اجتماع, مكالمة, لقاء, موعد, زيارة, عرض توضيحي, مقابلة',
    delivery: 'رسال, رسل, مشاركة, تزويد',
    jobApplication: 'السيرة الذاتية, سيرتي',
    day: '(?<=^| )(?:غدًا|غداً|غدا|اليوم)(?= |$)',
    week: '(?:في |خلال )?(?:الأسبوع (?:القادم|المقبل)|هذا الأسبوع)',
  },
  eventPhrases: [[/./, 'في $&']],
});
