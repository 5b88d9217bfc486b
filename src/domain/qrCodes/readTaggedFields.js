const FIELDS_BY_FORMAT = {
  MECARD: {
    N: 'structuredName',
    TEL: 'phone',
    'TEL-AV': 'phone',
    EMAIL: 'email',
    ORG: 'company',
    TITLE: 'title',
    TIL: 'title',
    URL: 'website',
    NOTE: 'notes',
    ADR: 'address',
  },
  BIZCARD: {
    N: 'givenName',
    X: 'familyName',
    T: 'title',
    C: 'company',
    A: 'address',
    B: 'phone',
    M: 'phone',
    E: 'email',
  },
  MATMSG: { TO: 'email' },
};

function splitStructuredName(value) {
  const [familyName, ...givenNames] = value.split(',');
  return [
    ['familyName', familyName],
    ['givenName', givenNames.join(' ')],
  ];
}

/** Returns the `[field, value]` pairs of MECARD, BIZCARD or MATMSG text, or null for other text. */
export function readTaggedFields(text) {
  const [, format, body] = /^(MECARD|BIZCARD|MATMSG):(.*)$/is.exec(text) ?? [];
  if (!format) return null;
  // Some generators end a property with a line break instead of a semicolon.
  const properties = body.replace(/\r?\n(?=[A-Z-]+:)/g, ';').match(/(?:\\.|[^;\\])+/gs) ?? [];
  return properties.flatMap((property) => {
    const [, tag = '', escapedValue] = /^\s*([\w-]+):(.*)$/s.exec(property) ?? [];
    const field = FIELDS_BY_FORMAT[format.toUpperCase()][tag.toUpperCase()];
    if (!field) return [];
    const value = escapedValue.replace(/\\([\\;:,"])/g, '$1');
    return field === 'structuredName' ? splitStructuredName(value) : [[field, value]];
  });
}
