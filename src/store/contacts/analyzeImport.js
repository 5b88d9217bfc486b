import memoize from 'lodash/memoize';

import { parseContactEntries } from '../../domain/contactFiles/parseContactEntries';
import { parseContactFile } from '../../domain/contactFiles/parseContactFile';
import { createImportCandidate } from '../../domain/contactImport/createImportCandidate';
import { findImportDuplicates } from '../../domain/contactImport/planImport';
import { createTimeSlicer } from '../../domain/scheduling/createTimeSlicer';
import { mapInSlices } from '../../domain/scheduling/mapInSlices';
import { selectContacts } from '../recordSelectors';
import { selectUser } from '../session/sessionSlice';

function listInvalidValues(contacts) {
  return contacts.flatMap(({ fullName, unmappedValues }) =>
    unmappedValues.filter(({ isInvalid }) => isInvalid).map((value) => ({ ...value, fullName })),
  );
}

/**
 * Parses a file's `bytes` or an address book's `entries` and compares them with the saved contacts,
 * in time slices. Resolves to the results of `parseContactFile` and `findImportDuplicates`, with
 * `invalidValues`. Rejects once `signal` is aborted.
 */
export const analyzeImport =
  ({ bytes, entries }, parseOptions, signal) =>
  async (dispatch, getState, { i18n }) => {
    const yieldControl = createTimeSlicer(signal);
    const defaultCountry = selectUser(getState()).region;
    const options = { ...parseOptions, defaultCountry, yieldControl };
    const parsed = await (bytes
      ? parseContactFile(bytes, options)
      : parseContactEntries(entries, options));

    const translateKind = memoize((kind) =>
      i18n.t([`import.valueKinds.${kind}`, `fields.${kind}`], { ns: 'contacts' }),
    );
    const candidates = await mapInSlices(
      parsed.contacts,
      (contact) => createImportCandidate(contact, translateKind),
      yieldControl,
    );
    return {
      ...parsed,
      invalidValues: listInvalidValues(parsed.contacts),
      ...(await findImportDuplicates(candidates, selectContacts(getState()), yieldControl)),
    };
  };
