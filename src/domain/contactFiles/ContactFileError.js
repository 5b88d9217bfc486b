const MAX_FILE_MEGABYTES = 50;
export const MAX_IMPORT_CONTACTS = 10_000;

/**
 * A file that cannot be imported at all. `reason` is 'emptyFile', 'fileTooLarge',
 * 'tooManyImportContacts', 'spreadsheetFile' or 'unsupportedFile'.
 */
export class ContactFileError extends Error {
  constructor(reason, message, details) {
    super(message);
    this.name = 'ContactFileError';
    this.reason = reason;
    this.details = details;
  }
}

export function assertFileSize(byteCount) {
  if (byteCount > MAX_FILE_MEGABYTES * 1024 * 1024) {
    throw new ContactFileError(
      'fileTooLarge',
      `The file has ${byteCount} bytes; the limit is ${MAX_FILE_MEGABYTES} MB.`,
      { limit: MAX_FILE_MEGABYTES },
    );
  }
}

export function assertContactCount(contactCount) {
  if (contactCount > MAX_IMPORT_CONTACTS) {
    throw new ContactFileError(
      'tooManyImportContacts',
      `The file has more than ${MAX_IMPORT_CONTACTS} contacts.`,
      { limit: MAX_IMPORT_CONTACTS },
    );
  }
}
