import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { OfflineBanner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { exportAccountData } from '../../store/account/exportAccountData';
import { selectIsCardPublished } from '../../store/account/ownCard';
import { FORM_MAX_WIDTH } from '../../theme/tokens';
import { UserSwitchRow } from './UserSwitchRow';

export function PrivacyScreen({ navigation }) {
  const { t } = useTranslation('account');
  const dispatch = useDispatch();
  const isCardPublished = useSelector(selectIsCardPublished);
  const exportData = useAsyncAction(() => dispatch(exportAccountData()));

  return (
    <Screen title={t('privacy.title')} maxWidth={FORM_MAX_WIDTH}>
      <OfflineBanner message={t('settings.needsConnection')} />
      <SectionHeader title={t('privacy.visibility')} />
      <Card variant="list">
        <UserSwitchRow
          field="isDiscoverable"
          title={t('privacy.discoverable')}
          subtitle={t('privacy.discoverableHelp')}
        />
        <UserSwitchRow
          field="isAttendanceVisible"
          title={t('privacy.attendance')}
          subtitle={t('privacy.attendanceHelp')}
        />
      </Card>
      <SectionHeader title={t('privacy.access')} />
      <Card variant="list">
        <ListRow
          icon="devices"
          title={t('messages:devices.title')}
          onPress={() => navigation.navigate('Devices')}
        />
        {isCardPublished && (
          <ListRow
            icon="web"
            title={t('sharing.title')}
            onPress={() => navigation.navigate('CardSharing')}
          />
        )}
        <ListRow
          icon="link-variant"
          title={t('privacy.sharedLinks')}
          onPress={() => navigation.navigate('SharedLinks')}
        />
        <ListRow
          icon="account-cancel-outline"
          title={t('messages:block.title')}
          onPress={() => navigation.navigate('BlockedMembers')}
        />
      </Card>
      <SectionHeader title={t('privacy.data')} />
      <Card variant="list">
        <ListRow
          icon="tray-arrow-down"
          title={t('privacy.export')}
          subtitle={exportData.isPending ? t('privacy.exporting') : t('privacy.exportHelp')}
          aria-busy={exportData.isPending}
          trailing={null}
          onPress={exportData.run}
        />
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
