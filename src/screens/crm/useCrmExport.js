import { useMemo, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { summarizeExport } from '../../domain/crm/summarizeExport';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { connectCrm, exportContacts } from '../../store/crm/crmThunks';
import { selectContactsById, selectRecordsById } from '../../store/recordSelectors';
import { usePaidAction } from '../billing/useUpgradeSheet';

/** The state of exporting `contactIds` through `link`: the fields of `summarizeExport`, and the actions. */
export function useCrmExport({ provider, status }, contactIds) {
  const dispatch = useDispatch();
  const runPaidAction = usePaidAction('crm');
  const contactsById = useSelector(selectContactsById);
  const exportsById = useSelector((state) => selectRecordsById(state, 'crmExports'));
  const [lastRequest, setLastRequest] = useState(null);
  const summary = useMemo(
    () => summarizeExport({ contactIds, provider, contactsById, exportsById }),
    [contactIds, provider, contactsById, exportsById],
  );
  // On only if every contact's last export included its notes, which a new note would replace.
  const [includesPrivateNotes, setIncludesPrivateNotes] = useState(() =>
    summary.rows.every(({ crmExport }) => crmExport?.includesPrivateNotes),
  );

  // An export that was started elsewhere is followed like one that was started here.
  if (summary.pendingCount > 0 && !lastRequest) {
    setLastRequest({ missingContactIds: [], includesPrivateNotes });
  }

  async function submitContacts(ids) {
    const missingContactIds = await dispatch(
      exportContacts({ provider, contactIds: ids, includesPrivateNotes }),
    );
    setLastRequest({ missingContactIds, includesPrivateNotes });
  }

  async function submitUnfinishedExports() {
    const ids = summary.rows
      .filter(({ crmExport }) => crmExport && crmExport.state !== 'done')
      .map(({ contact }) => contact.id);
    if (ids.length > 0) await submitContacts(ids);
  }

  const { run, isPending, error } = useAsyncAction((action) => action(), { isErrorInline: true });
  const createHandler = (action) => () => runPaidAction(() => run(action));

  return {
    ...summary,
    provider,
    isExpired: status === 'expired',
    isRequesting: isPending,
    error,
    includesPrivateNotes,
    setIncludesPrivateNotes,
    // Changing the choice about notes makes the selection worth sending again.
    isSubmitted: lastRequest?.includesPrivateNotes === includesPrivateNotes,
    missingCount: lastRequest?.missingContactIds.length ?? 0,

    sendContacts: createHandler(() =>
      submitContacts(summary.rows.map(({ contact }) => contact.id)),
    ),
    retryFailures: createHandler(submitUnfinishedExports),
    reconnectCrm: createHandler(async () => {
      if (await dispatch(connectCrm(provider))) await submitUnfinishedExports();
    }),
  };
}
