import { isolateLeftToRight } from '../../components/Text';

/** The line under a contact's name. */
export function describeContact({ title, company, emails, phones }) {
  const fallback = emails[0] ?? phones[0];
  return (
    [title, company].filter(Boolean).join(' · ') || (fallback ? isolateLeftToRight(fallback) : '')
  );
}
