import debounce from 'lodash/debounce';
import pick from 'lodash/pick';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useDispatch } from 'react-redux';

import { composeContent, saveFollowUp } from '../../store/followUps/draftThunks';

const AUTOSAVE_DELAY_MS = 1_500;
const DRAFT_FIELDS = [
  'subject',
  'body',
  'tone',
  'locale',
  'variant',
  'isEdited',
  'interactionId',
  'status',
];

/** Each save is a change from the previous one, so that sync can detect another device's edit. */
function createDraftSaver(followUp, dispatch, onSettled) {
  let savedDraft = followUp;

  async function saveNow(draft) {
    saveLater.cancel();
    await dispatch(saveFollowUp(savedDraft, pick(draft, DRAFT_FIELDS)));
    savedDraft = draft;
    onSettled(null);
  }

  const saveLater = debounce((draft) => saveNow(draft).catch(onSettled), AUTOSAVE_DELAY_MS);
  return { saveNow, saveLater };
}

/** The editor's copy of `followUp`. An unedited draft is composed again, so its dates are current. */
export function useDraft(followUp) {
  const dispatch = useDispatch();
  const [draft, setDraft] = useState(() => ({
    ...followUp,
    ...(followUp.isEdited ? {} : dispatch(composeContent(followUp))),
    status: 'draft',
  }));
  const [saveError, setSaveError] = useState(null);
  const [{ saveNow, saveLater }] = useState(() =>
    createDraftSaver(followUp, dispatch, setSaveError),
  );

  useEffect(() => {
    const subscription = AppState.addEventListener('change', () => saveLater.flush());
    return () => {
      subscription.remove();
      saveLater.flush();
    };
  }, [saveLater]);

  function editText(values) {
    const editedDraft = { ...draft, ...values, isEdited: true };
    setDraft(editedDraft);
    saveLater(editedDraft);
  }

  function saveDraft(values) {
    const nextDraft = { ...draft, ...values };
    setDraft(nextDraft);
    return saveNow(nextDraft);
  }

  return { draft, saveError, editText, saveDraft };
}
