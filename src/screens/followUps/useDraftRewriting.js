import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { useDispatch } from 'react-redux';

import { useConfirm } from '../../components/ConfirmProvider';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { composeContent, requestContent } from '../../store/followUps/draftThunks';

/** The actions that replace the draft's text. They ask first when the user has edited it. */
export function useDraftRewriting({ draft, saveDraft }) {
  const { t } = useTranslation('followUps');
  const dispatch = useDispatch();
  const confirm = useConfirm();

  const confirmReplacement = () =>
    confirm({
      title: t('replaceEdits.title'),
      message: t('replaceEdits.message'),
      confirmLabel: t('replaceEdits.confirm'),
      cancelLabel: t('replaceEdits.cancel'),
      isDestructive: true,
    });

  const { run, isPending } = useAsyncAction(async (settings, getContent) => {
    if (draft.isEdited && !(await confirmReplacement())) return;
    const content = await dispatch(getContent({ ...draft, ...settings }));
    await saveDraft({ ...settings, ...content, isEdited: false });
    AccessibilityInfo.announceForAccessibility(t('editor.rewritten'));
  });

  return {
    isRewriting: isPending,
    changeSettings: (settings) => run(settings, composeContent),
    rewordDraft: () => run({ variant: draft.variant + 1 }, requestContent),
  };
}
