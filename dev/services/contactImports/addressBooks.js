const formatGoogleError = (code, status, message) => [code, { error: { code, message, status } }];
const formatGraphError = (status, code, message) => [status, { error: { code, message } }];

const google = {
  name: 'Google',
  scope: 'https://www.googleapis.com/auth/contacts.readonly',
  listPath: '/v1/people/me/connections',
  errors: {
    unauthorized: formatGoogleError(
      401,
      'UNAUTHENTICATED',
      'Request had invalid authentication credentials.',
    ),
    forbidden: formatGoogleError(
      403,
      'PERMISSION_DENIED',
      'Request had insufficient authentication scopes.',
    ),
    rateLimited: formatGoogleError(429, 'RESOURCE_EXHAUSTED', 'Quota exceeded.'),
    invalidQuery: formatGoogleError(400, 'INVALID_ARGUMENT', 'personFields mask is required.'),
  },
  parseQuery: ({ personFields, pageSize = 100, pageToken = 0 }) =>
    personFields && pageSize <= 1000 && { offset: Number(pageToken), pageSize: Number(pageSize) },
  formatPage: (people, nextOffset) => ({
    ...(people.length > 0 && {
      connections: people.map(({ name, title, company, email, phone }) => ({
        ...(name && { names: [{ displayName: name, metadata: { primary: true } }] }),
        ...(email && { emailAddresses: [{ value: email }] }),
        ...(phone && { phoneNumbers: [{ value: phone, canonicalForm: phone }] }),
        ...(company && { organizations: [{ name: company, title }] }),
      })),
    }),
    ...(nextOffset && { nextPageToken: String(nextOffset) }),
  }),
};

const microsoft = {
  name: 'Microsoft',
  scope: 'Contacts.Read',
  listPath: '/v1.0/me/contacts',
  errors: {
    unauthorized: formatGraphError(
      401,
      'InvalidAuthenticationToken',
      'Access token validation failure.',
    ),
    forbidden: formatGraphError(403, 'ErrorAccessDenied', 'Access is denied.'),
    rateLimited: [
      ...formatGraphError(429, 'ApplicationThrottled', 'Too many requests.'),
      { 'Retry-After': '2' },
    ],
    invalidQuery: formatGraphError(400, 'BadRequest', 'Invalid value for $top.'),
  },
  parseQuery: ({ $top = 10, $skip = 0 }) =>
    $top > 0 && { offset: Number($skip), pageSize: Number($top) },
  formatPage(people, nextOffset, requestUrl) {
    const nextUrl = new URL(requestUrl);
    nextUrl.searchParams.set('$skip', nextOffset);
    return {
      value: people.map(({ name, title, company, email, phone }) => ({
        displayName: name ?? null,
        jobTitle: title ?? null,
        companyName: company ?? null,
        emailAddresses: email ? [{ name, address: email }] : [],
        businessPhones: phone ? [phone] : [],
        mobilePhone: null,
      })),
      ...(nextOffset && { '@odata.nextLink': nextUrl.href }),
    };
  },
};

/** How each provider pages and formats its contacts. An error is `[status, body, headers]`. */
export const ADDRESS_BOOKS = { google, microsoft };
