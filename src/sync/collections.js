/**
 * The collections that a device writes. `defaults` complete a new record. Two different edits to one
 * of the `conflictFields` are both kept for the user to choose; for other fields the later edit wins.
 */
export const WRITABLE_COLLECTIONS = {
  contacts: {
    defaults: {
      fullName: '',
      title: '',
      company: '',
      emails: [],
      phones: [],
      website: '',
      notes: '',
      cardText: '',
      sector: null,
      priority: false,
      eventId: null,
      groupId: null,
      metAt: null,
      lastInteractionAt: null,
      source: 'manual',
      scanDay: null,
      remindAt: null,
      importId: null,
      createdAt: null,
    },
    conflictFields: [
      'fullName',
      'title',
      'company',
      'website',
      'notes',
      'sector',
      'eventId',
      'groupId',
    ],
  },
  groups: { defaults: { name: '', color: '', icon: '' }, conflictFields: ['name'] },
  customEvents: {
    defaults: {
      name: '',
      startDate: null,
      endDate: null,
      venueName: '',
      lat: null,
      lng: null,
      city: '',
      country: '',
      timeZone: '',
      sector: null,
      sourceUrl: '',
      createdAt: null,
    },
    conflictFields: ['name'],
  },
  interactions: {
    defaults: {
      contactId: null,
      kind: 'meeting',
      at: null,
      eventId: null,
      topic: '',
      nextStep: '',
      note: '',
    },
    conflictFields: ['topic', 'nextStep', 'note'],
  },
  followUps: {
    defaults: {
      contactId: null,
      kind: 'followUp',
      interactionId: null,
      otherContactId: null,
      subject: '',
      body: '',
      status: 'draft',
      sentAt: null,
      tone: 'warm',
      locale: 'en',
      variant: 0,
      isEdited: false,
      createdAt: null,
    },
    conflictFields: ['subject', 'body'],
  },
  attendance: { defaults: { status: null, contactIds: [] }, conflictFields: [] },
  blockedUsers: { defaults: { createdAt: null }, conflictFields: [] },
  dismissedSuggestions: { defaults: { dismissedAt: null }, conflictFields: [] },
};

const READ_ONLY_COLLECTIONS = [
  'usage',
  'companyInfo',
  'crmLinks',
  'crmExports',
  'reports',
  'cardReplies',
  'conversationSummaries',
];

/** In download order: contacts come first, so that the list fills early. */
export const SYNCED_COLLECTIONS = [...Object.keys(WRITABLE_COLLECTIONS), ...READ_ONLY_COLLECTIONS];
