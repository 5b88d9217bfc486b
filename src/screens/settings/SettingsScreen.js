import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { OfflineBanner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { formatAddress } from '../../components/Text';
import { useCountryOptions, useSectorOptions } from '../../hooks/useFieldOptions';
import { selectAppearance } from '../../store/deviceSlice';
import { selectUser } from '../../store/session/sessionSlice';
import { setAppearance, updateUser } from '../../store/session/sessionThunks';
import { FORM_MAX_WIDTH } from '../../theme/tokens';
import { LanguageRow } from './LanguageRow';
import { OptionSettingRow } from './OptionSettingRow';
import { SignOutRow } from './SignOutRow';
import { UserSwitchRow } from './UserSwitchRow';

const APPEARANCES = ['system', 'light', 'dark'];

export function SettingsScreen({ navigation }) {
  const { t } = useTranslation('account');
  const dispatch = useDispatch();
  const user = useSelector(selectUser);
  const appearance = useSelector(selectAppearance);
  const sectorOptions = useSectorOptions();
  const countryOptions = useCountryOptions();
  const appearanceOptions = APPEARANCES.map((value) => ({
    value,
    label: t(`appearances.${value}`),
  }));

  return (
    <Screen title={t('settings.title')} maxWidth={FORM_MAX_WIDTH}>
      <OfflineBanner message={t('settings.offline')} />
      <SectionHeader title={t('settings.account')} />
      <Card variant="list">
        <ListRow
          icon="email-outline"
          title={t('email.title')}
          subtitle={formatAddress(user.email)}
          onPress={() => navigation.navigate('ChangeEmail')}
        />
        <OptionSettingRow
          icon="briefcase-outline"
          title={t('fields.sector')}
          options={sectorOptions}
          value={user.sector}
          onChange={(sector) => dispatch(updateUser({ sector }))}
        />
        <OptionSettingRow
          icon="map-marker-outline"
          title={t('fields.region')}
          options={countryOptions}
          value={user.region}
          onChange={(region) => dispatch(updateUser({ region }))}
        />
        <ListRow
          icon="shield-outline"
          title={t('privacy.title')}
          onPress={() => navigation.navigate('Privacy')}
        />
      </Card>
      <SectionHeader title={t('settings.preferences')} />
      <Card variant="list">
        <LanguageRow />
        <OptionSettingRow
          icon="theme-light-dark"
          title={t('settings.appearance')}
          options={appearanceOptions}
          value={appearance}
          onChange={(value) => dispatch(setAppearance(value))}
        />
        <UserSwitchRow
          field="isUnreadEmailEnabled"
          icon="bell-outline"
          title={t('settings.unreadEmail')}
        />
      </Card>
      <Card variant="list">
        <ListRow
          icon="file-document-outline"
          title={t('licenses.title')}
          onPress={() => navigation.navigate('Licenses')}
        />
        <SignOutRow />
        <ListRow
          isDestructive
          icon="trash-can-outline"
          title={t('deletion.title')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </Card>
    </Screen>
  );
}
