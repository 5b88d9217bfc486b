const SELLER_ROLES = ['sales', 'founder', 'executive'];
const FUNDRAISER_ROLES = ['founder', 'executive'];

function chooseHiringAsk({ contactRole, senderRole, eventKind, noteIntent }) {
  const isCareerFair = eventKind === 'careerFair';
  const isContactHiring = contactRole === 'recruiter' || noteIntent === 'hiring';

  if (senderRole === 'recruiter') {
    return isContactHiring && contactRole !== 'student' ? 'hiring' : 'candidate';
  }
  if (contactRole === 'student')
    return isCareerFair && senderRole !== 'student' ? 'candidate' : null;
  if (senderRole === 'student' && (isCareerFair || isContactHiring)) return 'jobSearch';
  if (isContactHiring) return isCareerFair ? 'jobSearch' : 'hiring';
  return null;
}

function chooseInvestmentAsk({ contactRole, senderRole, eventKind, noteIntent }) {
  if (senderRole === 'investor') return FUNDRAISER_ROLES.includes(contactRole) ? 'dealFlow' : null;
  if (contactRole !== 'investor' && noteIntent !== 'investment') return null;
  return FUNDRAISER_ROLES.includes(senderRole) || eventKind === 'pitch' ? 'pitch' : 'market';
}

function chooseRoleAsk({ contactRole, senderRole, isRepeatMeeting }) {
  if (senderRole === 'press') return 'interview';
  if (contactRole === 'press') return 'press';
  if (contactRole === 'student') return senderRole === 'student' ? null : 'mentoring';
  if (contactRole === 'academic') return 'research';
  if (senderRole === 'student') return 'advice';
  if (contactRole === 'official') return 'policy';
  if (senderRole === 'buyer' && SELLER_ROLES.includes(contactRole)) return 'supplier';
  if (contactRole === 'partnerships') return 'partnership';
  if (isRepeatMeeting) return 'catchUp';
  if (contactRole === senderRole) return contactRole === 'technical' ? 'technical' : null;
  if (contactRole === 'buyer' || senderRole === 'sales') return 'prospect';
  return contactRole === 'technical' ? 'technical' : null;
}

// An agreed next step makes these general requests for a call redundant.
const GENERAL_ASKS = ['prospect', 'catchUp', 'market', 'technical', 'continue'];

/**
 * Chooses the mail's one request: a key of a phrasebook's `ask`, or null for none. The next step
 * takes precedence, then the private notes, then the two roles and the kind of event.
 */
export function chooseAsk(situation) {
  const { steps, noteIntent } = situation;
  const hasOutcome = (outcome) => steps.some((step) => step.outcome === outcome);

  if (hasOutcome('complete')) return null;
  const stepAsk = ['confirm', 'schedule', 'anticipate', 'plan', 'jobSearch', 'awaitReply'].find(
    hasOutcome,
  );
  if (stepAsk) return stepAsk;

  if (noteIntent === 'lowInterest') return 'stayInTouch';
  if (noteIntent === 'pricing' && hasOutcome('review')) return 'review';
  if (['demo', 'pricing', 'customer', 'partnership'].includes(noteIntent)) return noteIntent;

  const ask =
    chooseHiringAsk(situation) ??
    chooseInvestmentAsk(situation) ??
    chooseRoleAsk(situation) ??
    'continue';
  if (steps.length === 0 || !GENERAL_ASKS.includes(ask)) return ask;
  return hasOutcome('review') ? 'review' : 'awaitReply';
}
