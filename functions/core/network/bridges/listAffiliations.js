import { createCompanyKeyGetter } from '../createCompanyKeyGetter.js';

/**
 * Lists the events, companies and groups that two or more contacts share. Each is a clique of the
 * contact graph, so the list describes every edge in space linear in the number of contacts.
 *
 * @returns {{ kind: 'event' | 'company' | 'group', id: string, members: number[] }[]}
 *   `members` are indexes into `contacts`; the `id` of a company is its name.
 */
export function listAffiliations(contacts) {
  const getCompanyKey = createCompanyKeyGetter();
  const affiliationsByKind = { event: new Map(), company: new Map(), group: new Map() };

  function addMember(contactIndex, kind, id, key = id) {
    if ((key ?? '') === '') return;
    const affiliation = affiliationsByKind[kind].get(key);
    if (!affiliation) affiliationsByKind[kind].set(key, { kind, id, members: [contactIndex] });
    else if (affiliation.members.at(-1) !== contactIndex) affiliation.members.push(contactIndex);
  }

  contacts.forEach(({ eventIds, company, companyKey, groupId }, contactIndex) => {
    eventIds?.forEach((eventId) => addMember(contactIndex, 'event', eventId));
    addMember(contactIndex, 'company', company, companyKey ?? getCompanyKey(company));
    addMember(contactIndex, 'group', groupId);
  });

  return Object.values(affiliationsByKind)
    .flatMap((affiliations) => [...affiliations.values()])
    .filter(({ members }) => members.length > 1);
}
