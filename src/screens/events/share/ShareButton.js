import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { SubmitButton } from '../../../components/SubmitButton';
import { useAdapters } from '../../../hooks/useAdapters';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import {
  useCreateGlobeLinkMutation,
  useRenderGlobeMutation,
} from '../../../store/events/eventsApi';

/** Shares `selection`, from `useSharedEvents`, as a file or a live link. */
export function ShareButton({ format, period, selection, expiryDays }) {
  const { t } = useTranslation('events');
  const navigation = useNavigation();
  const { files } = useAdapters();
  const [renderGlobe] = useRenderGlobeMutation();
  const [createGlobeLink] = useCreateGlobeLinkMutation();
  const isLink = format === 'link';

  async function shareFile() {
    const file = await renderGlobe({ format, period, events: selection.sharedEvents }).unwrap();
    if (navigation.isFocused()) await files.shareFile(file);
  }

  async function createLink() {
    await createGlobeLink({ ...selection.linkSelection, period, expiryDays }).unwrap();
    if (navigation.isFocused()) navigation.replace('SharedLinks');
  }

  const share = useAsyncAction(isLink ? createLink : shareFile, { isErrorInline: true });
  return (
    <SubmitButton
      action={share}
      icon={isLink ? 'link-variant' : 'export-variant'}
      label={t(share.isPending ? 'share.preparing' : `share.submit.${format}`)}
      isDisabled={!isLink && selection.sharedEvents.length === 0}
    />
  );
}
