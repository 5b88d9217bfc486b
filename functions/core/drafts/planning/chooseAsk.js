const SELLER_ROLES = ['sales', 'founder', 'executive'];
const FUNDRAISER_ROLES = ['founder', 'executive'];
const REMARK_KEYS = ['customer', 'jobSearch', 'candidate', 'pitch', 'dealFlow'];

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

function chooseAudienceAsk(situation) {
  if (situation.isCustomer) return 'customer';
  const isApplying = situation.steps.some(({ outcome }) => outcome === 'jobSearch');
  if (isApplying && situation.senderRole !== 'recruiter') return 'jobSearch';
  return (
    chooseHiringAsk(situation) ??
    chooseInvestmentAsk(situation) ??
    chooseRoleAsk(situation) ??
    'continue'
  );
}

function chooseNoteAsk({ noteIntent }, audienceAsk) {
  if (['jobSearch', 'advice', 'mentoring'].includes(audienceAsk)) return null;
  if (noteIntent === 'lowInterest') return 'stayInTouch';
  if (noteIntent === 'hiring') return audienceAsk === 'hiring' ? 'hiring' : null;
  return ['demo', 'pricing', 'partnership'].includes(noteIntent) ? noteIntent : null;
}

function chooseStepAsk({ steps, stepIntent }, { noteAsk, remark }) {
  const hasOutcome = (outcome) => steps.some((step) => step.outcome === outcome);
  if (hasOutcome('complete')) return null;
  const meetingAsk = ['confirm', 'schedule', 'opinion', 'anticipate', 'plan'].find(hasOutcome);
  if (meetingAsk) return meetingAsk;
  if (noteAsk && ![stepIntent, 'stayInTouch'].includes(noteAsk)) return noteAsk;
  if (hasOutcome('review')) return 'review';
  return remark ? null : 'awaitReply';
}

/**
 * Chooses how a mail ends: keys of a phrasebook's `ask` and `remark`, each of which may be null.
 * `ask` is the only request. The next step decides it, else the private notes, else the two roles
 * and the kind of event. When the roles do not decide `ask`, `remark` acknowledges the relationship.
 */
export function chooseAsk(situation) {
  const audienceAsk = chooseAudienceAsk(situation);
  const noteAsk = chooseNoteAsk(situation, audienceAsk);
  const remark = REMARK_KEYS.includes(audienceAsk) ? audienceAsk : null;
  if (situation.steps.length > 0) {
    return { ask: chooseStepAsk(situation, { noteAsk, remark }), remark };
  }
  return noteAsk ? { ask: noteAsk, remark } : { ask: audienceAsk, remark: null };
}
