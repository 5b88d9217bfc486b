import memoize from 'lodash/memoize';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector, useStore } from 'react-redux';

import { parseContactEntries } from '../../../domain/contactFiles/parseContactEntries';
import { parseContactFile } from '../../../domain/contactFiles/parseContactFile';
import { createImportCandidate } from '../../../domain/contactImport/createImportCandidate';
import { findImportDuplicates } from '../../../domain/contactImport/planImport';
import { selectContacts } from '../../../store/recordSelectors';
import { selectUser } from '../../../store/session/sessionSlice';
import { selectHasDownloaded } from '../../../store/sync/syncSelectors';

function analyzeSource({ bytes, entries }, parseOptions, state, t) {
  const options = { ...parseOptions, defaultCountry: selectUser(state).region };
  const parsed = bytes ? parseContactFile(bytes, options) : parseContactEntries(entries, options);
  const translateKind = memoize((kind) => t([`import.valueKinds.${kind}`, `fields.${kind}`]));
  const candidates = parsed.contacts.map((contact) =>
    createImportCandidate(contact, translateKind),
  );
  const invalidValues = parsed.contacts.flatMap(({ fullName, unmappedValues }) =>
    unmappedValues.filter(({ isInvalid }) => isInvalid).map((value) => ({ ...value, fullName })),
  );
  return { ...parsed, invalidValues, ...findImportDuplicates(candidates, selectContacts(state)) };
}

/**
 * Parses `source` and compares it with the saved contacts, after the loading state has been drawn.
 * While new `parseOptions` are applied, the previous `analysis` stays.
 */
export function useImportAnalysis(source, parseOptions) {
  const { t } = useTranslation('contacts');
  const store = useStore();
  const hasDownloaded = useSelector(selectHasDownloaded);
  const [result, setResult] = useState({});

  useEffect(() => {
    // Duplicates can only be found once every contact is on the device.
    if (!hasDownloaded) return undefined;
    const timer = setTimeout(() => {
      try {
        setResult({
          parseOptions,
          analysis: analyzeSource(source, parseOptions, store.getState(), t),
        });
      } catch (error) {
        if (!error.reason) console.error(error);
        setResult({ parseOptions, error });
      }
    });
    return () => clearTimeout(timer);
  }, [hasDownloaded, parseOptions, source, store, t]);

  return {
    analysis: result.analysis,
    error: result.error,
    isLoading: result.parseOptions !== parseOptions,
  };
}
