import { createWriter, getContactValues } from './wording/createWriter.js';

/**
 * Composes one mail that introduces `contact` (met at `event`) and `otherContact` (met at
 * `otherEvent`). It omits meeting topics: what one recipient said is not for the other to read.
 */
export function composeIntroduction(input) {
  const { grammar, renderPhrase, renderMail } = createWriter(input);
  const first = getContactValues(input, grammar);
  const other = getContactValues({ contact: input.otherContact, event: input.otherEvent }, grammar);
  const names = {
    otherName: other.name,
    otherFormalName: other.formalName,
    otherFullName: other.fullName,
  };
  const descriptions = [
    { ...first, counterpartName: other.name },
    { ...other, counterpartName: first.name },
  ]
    .filter(({ title, company, event }) => title || company || event)
    .map((person) => [
      renderPhrase('introduction.person', person),
      renderPhrase('introduction.meeting', person),
    ]);

  return renderMail({
    subject: renderPhrase('introduction.subject', names),
    greeting: renderPhrase('introduction.greeting', names),
    paragraphs: [
      [renderPhrase('introduction.opening')],
      ...descriptions,
      [renderPhrase('introduction.ask')],
    ],
  });
}
