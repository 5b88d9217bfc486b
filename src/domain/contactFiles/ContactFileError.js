export const MAX_FILE_MEGABYTES = 50;
export const MAX_IMPORT_CONTACTS = 10_000;

/**
 * A file that cannot be imported at all. `code` is 'emptyFile', 'fileTooLarge',
 * 'tooManyContacts', 'spreadsheetFile' or 'unsupportedFile'.
 */
export class ContactFileError extends Error {
  constructor(code, message) {
    super(message);
    this.name = 'ContactFileError';
    this.code = code;
  }
}

export function assertFileSize(byteCount) {
  if (byteCount > MAX_FILE_MEGABYTES * 1024 * 1024) {
    throw new ContactFileError(
      'fileTooLarge',
      `The file has ${byteCount} bytes; the limit is ${MAX_FILE_MEGABYTES} MB.`,
    );
  }
}

export function assertContactCount(contactCount) {
  if (contactCount > MAX_IMPORT_CONTACTS) {
    throw new ContactFileError(
      'tooManyContacts',
      `The file has more than ${MAX_IMPORT_CONTACTS} contacts.`,
    );
  }
}
