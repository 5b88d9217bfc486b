import { Router } from 'express';

import { createFakeOAuthServer, FAKE_CREDENTIALS } from '../providerKit/createFakeOAuthServer.js';
import { ADDRESS_BOOKS } from './addressBooks.js';
import { createSamplePeople } from './samplePeople.js';

// Microsoft's needs two pages, and contains Google's.
const SAMPLE_COUNTS = { google: 24, microsoft: 120 };

/** Tests replace `people`, and queue error names in `faults`, one for each following request. */
export function createFakeAddressBook({ provider, baseUrl, siteUrl }) {
  const { name, scope, listPath, errors, parseQuery, formatPage } = ADDRESS_BOOKS[provider];
  const oauth = createFakeOAuthServer({
    name,
    redirectUri: `${siteUrl}/integrations/callback`,
    authorizePath: '/authorize',
    tokenPath: '/token',
    isValidRequest: (query) => query.scope === scope,
    getTokenFields: () => ({ expires_in: 3599, scope }),
  });

  function findErrorName(request) {
    if (!oauth.findAccountName(request)) return 'unauthorized';
    return parseQuery(request.query) ? addressBook.faults.shift() : 'invalidQuery';
  }

  function handleList(request, response) {
    const [status, body, headers = {}] = errors[findErrorName(request)] ?? [];
    if (status) return response.status(status).set(headers).json(body);
    const { offset, pageSize } = parseQuery(request.query);
    const endOffset = offset + pageSize;
    const nextOffset = endOffset < addressBook.people.length ? endOffset : null;
    response.json(
      formatPage(
        addressBook.people.slice(offset, endOffset),
        nextOffset,
        `${baseUrl}${request.url}`,
      ),
    );
  }

  const addressBook = {
    people: createSamplePeople(SAMPLE_COUNTS[provider]),
    faults: [],
    router: Router().use(oauth.router).get(listPath, handleList),
    config: {
      ...FAKE_CREDENTIALS,
      authorizeUrl: `${baseUrl}/authorize`,
      tokenUrl: `${baseUrl}/token`,
      apiUrl: baseUrl,
    },
  };
  return addressBook;
}
