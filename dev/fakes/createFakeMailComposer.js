/** Records each composed mail in `composedMails` and resolves to the value given to `setOutcome`. */
export function createFakeMailComposer() {
  const composedMails = [];
  let outcome = 'sent';

  return {
    composedMails,
    setOutcome(nextOutcome) {
      outcome = nextOutcome;
    },
    async composeMail(mail) {
      composedMails.push(mail);
      return outcome;
    },
  };
}
