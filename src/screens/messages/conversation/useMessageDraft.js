import debounce from 'lodash/debounce';
import { useEffect, useMemo, useState } from 'react';
import { useDispatch, useStore } from 'react-redux';

import {
  removeLocalRecords,
  saveLocalRecords,
  selectLocalRecord,
} from '../../../store/localRecords';

const SAVE_DELAY_MS = 500;

const writeDraft = (peerId, text) =>
  text
    ? saveLocalRecords('messageDrafts', [{ id: peerId, text }])
    : removeLocalRecords('messageDrafts', [peerId]);

/** The text in a conversation's composer, which outlasts leaving the screen and a restart. */
export function useMessageDraft(peerId) {
  const dispatch = useDispatch();
  const store = useStore();
  const [text, setText] = useState(
    () => selectLocalRecord(store.getState(), 'messageDrafts', peerId)?.text ?? '',
  );

  const saveDraft = useMemo(
    () =>
      debounce((draftText) => {
        dispatch(writeDraft(peerId, draftText)).catch(console.error);
      }, SAVE_DELAY_MS),
    [dispatch, peerId],
  );
  useEffect(() => saveDraft.flush, [saveDraft]);

  function changeText(nextText) {
    setText(nextText);
    saveDraft(nextText);
    // A sent message must not come back as a draft.
    if (!nextText) saveDraft.flush();
  }

  return [text, changeText];
}
