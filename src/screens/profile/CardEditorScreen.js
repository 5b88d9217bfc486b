import { zodResolver } from '@hookform/resolvers/zod';
import { cardSchema, PUBLISHABLE_FIELDS } from '@metwell/core/card/cardSchema';
import { getPublishedCard } from '@metwell/core/card/publishedCard';
import { formatPhoneNumber, normalizePhoneNumber } from '@metwell/core/phoneNumbers';
import isEqual from 'lodash/isEqual';
import omitBy from 'lodash/omitBy';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { Badge } from '../../components/Badge';
import { OfflineBanner } from '../../components/Banner';
import { FormTextField } from '../../components/FormFields';
import { Icon } from '../../components/Icon';
import { ListField } from '../../components/ListField';
import { ProfileFields } from '../../components/ProfileFields';
import { Screen } from '../../components/Screen';
import { SubmitButton } from '../../components/SubmitButton';
import { Text } from '../../components/Text';
import { useToast } from '../../components/ToastProvider';
import { useAdapters } from '../../hooks/useAdapters';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useDiscardPrompt } from '../../hooks/useDiscardPrompt';
import { useIsTextLarge } from '../../hooks/useTextScale';
import { saveCardEdit, selectCardOwner } from '../../store/account/ownCard';
import { FORM_MAX_WIDTH, SPACING } from '../../theme/tokens';
import { CardAddresses } from './CardAddresses';
import { CardFace } from './CardFace';
import { CardStyleFields } from './CardStyleFields';

const resolver = zodResolver(cardSchema);

function CardPreview({ control }) {
  const card = useWatch({ control });
  return (
    <CardFace card={card}>
      <CardAddresses card={card} />
    </CardFace>
  );
}

/** With large text the word would cover the field's value, so only the icon shows. */
function HiddenBadge() {
  const { t } = useTranslation('account');
  return useIsTextLarge() ? (
    <View accessible role="img" aria-label={t('editor.hidden')} style={styles.badge}>
      <Icon name="eye-off-outline" color="textSecondary" />
    </View>
  ) : (
    <Badge icon="eye-off-outline" label={t('editor.hidden')} style={styles.badge} />
  );
}

export function CardEditorScreen({ navigation }) {
  const { t } = useTranslation('account');
  const dispatch = useDispatch();
  const showToast = useToast();
  const { haptics } = useAdapters();
  const owner = useSelector(selectCardOwner);
  const { control, handleSubmit, formState } = useForm({
    resolver,
    defaultValues: {
      ...getPublishedCard(owner),
      email: owner.card.email,
      phone: formatPhoneNumber(owner.card.phone),
      links: owner.card.links,
    },
  });
  const allowLeaving = useDiscardPrompt(formState.isDirty);

  const save = useAsyncAction(
    handleSubmit(async (values) => {
      const changes = omitBy(values, (value, field) =>
        isEqual(value, formState.defaultValues[field]),
      );
      if (changes.phone) changes.phone = normalizePhoneNumber(changes.phone, owner.region);
      await dispatch(saveCardEdit(changes));
      haptics.signalSuccess();
      showToast({ message: t('editor.saved') });
      allowLeaving();
      navigation.goBack();
    }),
    { isErrorInline: true },
  );

  const isHidden = (field) => owner.card.publishedFields?.includes(field) === false;
  const renderHiddenBadge = (field) => isHidden(field) && <HiddenBadge />;

  return (
    <Screen
      title={t('editor.title')}
      leading="close"
      maxWidth={FORM_MAX_WIDTH}
      footer={<SubmitButton label={t('actions.save')} action={save} />}
    >
      <OfflineBanner message={t('sharing.offline')} />
      <CardPreview control={control} />
      <CardStyleFields control={control} />
      <ProfileFields control={control} />
      <FormTextField
        control={control}
        name="email"
        kind="email"
        autoComplete="email"
        label={t('fields.email')}
        trailing={renderHiddenBadge('email')}
      />
      <FormTextField
        control={control}
        name="phone"
        kind="phone"
        autoComplete="tel"
        label={t('fields.phone')}
        trailing={renderHiddenBadge('phone')}
      />
      <ListField
        control={control}
        name="links"
        kind="url"
        label={t('editor.link')}
        addLabel={t('editor.addLink')}
        trailing={renderHiddenBadge('links')}
      />
      {PUBLISHABLE_FIELDS.some(isHidden) && (
        <Text variant="caption" color="textSecondary">
          {t('editor.unpublished')}
        </Text>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ badge: { marginEnd: SPACING.sm } });
