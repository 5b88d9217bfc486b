import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { useAdapters } from '../../../hooks/useAdapters';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useUndoableSave } from '../../../hooks/useUndoableSave';
import { selectRecordsById } from '../../../store/recordSelectors';
import { createRecord, updateRecord } from '../../../sync/changes';

const COLLECTION = 'dismissedSuggestions';

/** Returns `dismissSuggestion(id)`, which offers Undo. */
export function useDismissSuggestion() {
  const { t } = useTranslation('network');
  const { clock } = useAdapters();
  const saveWithUndo = useUndoableSave();
  const dismissalsById = useSelector((state) => selectRecordsById(state, COLLECTION));

  return useAsyncAction((id) => {
    const dismissedAt = clock.getCurrentTime().toISOString();
    // A contact who goes quiet a second time already has a record.
    const change = dismissalsById[id]
      ? updateRecord(COLLECTION, dismissalsById[id], { dismissedAt })
      : createRecord(COLLECTION, { id, dismissedAt });
    return saveWithUndo([change], t('suggestions.dismissed'));
  }).run;
}
