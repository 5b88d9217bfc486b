import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { Badge } from '../../../components/Badge';
import { OfflineBanner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { ErrorState } from '../../../components/ErrorState';
import { Screen } from '../../../components/Screen';
import { ListSkeleton } from '../../../components/Skeleton';
import { Text } from '../../../components/Text';
import { useToast } from '../../../components/ToastProvider';
import { useAdapters } from '../../../hooks/useAdapters';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { saveVerifiedFingerprint } from '../../../store/messages/fingerprints';
import { selectIsOffline } from '../../../store/sync/syncSelectors';
import { FORM_MAX_WIDTH } from '../../../theme/tokens';
import { usePeer } from '../conversation/usePeer';
import { FingerprintCard } from './FingerprintCard';
import { ScanFingerprintSheet } from './ScanFingerprintSheet';
import { useFingerprint } from './useFingerprint';

const OFFLINE_ERROR = { reason: 'unreachable' };

function VerificationActions({ peerId, fingerprint, isVerified }) {
  const { t } = useTranslation('messages');
  const dispatch = useDispatch();
  const showToast = useToast();
  const { camera, haptics } = useAdapters();
  const [isScanning, setIsScanning] = useState(false);

  const { run: saveVerification } = useAsyncAction((isMatch) =>
    dispatch(saveVerifiedFingerprint(peerId, isMatch ? fingerprint : null)),
  );

  function handleScanResult(isMatch) {
    saveVerification(isMatch);
    if (isMatch) {
      haptics.signalSuccess();
      showToast({ message: t('fingerprint.match') });
    } else {
      haptics.signalWarning();
    }
  }

  return (
    <>
      {camera.hasLiveScanner && (
        <Button
          label={t('fingerprint.scan')}
          icon="qrcode-scan"
          onPress={() => setIsScanning(true)}
        />
      )}
      <Button
        variant={camera.hasLiveScanner || isVerified ? 'outline' : 'accent'}
        label={isVerified ? t('fingerprint.clearVerified') : t('fingerprint.markVerified')}
        onPress={() => saveVerification(!isVerified)}
      />
      {isScanning && (
        <ScanFingerprintSheet
          fingerprint={fingerprint}
          onResult={handleScanResult}
          onClose={() => setIsScanning(false)}
        />
      )}
    </>
  );
}

export function FingerprintScreen({ route }) {
  const { t } = useTranslation('messages');
  const peer = usePeer(route.params.userId);
  const { fingerprint, isVerified } = useFingerprint(peer.id);
  const isOffline = useSelector(selectIsOffline);
  const screenProps = { title: t('fingerprint.title'), maxWidth: FORM_MAX_WIDTH };

  if (!fingerprint) {
    return (
      <Screen {...screenProps}>
        {isOffline ? (
          <ErrorState error={OFFLINE_ERROR} offlineMessage={t('fingerprint.unavailable')} />
        ) : (
          <ListSkeleton rowCount={1} cardHeight={340} />
        )}
      </Screen>
    );
  }

  const badge = isVerified
    ? { tone: 'success', icon: 'shield-check', label: t('fingerprint.verified') }
    : { icon: 'shield-outline', label: t('fingerprint.unverified') };

  return (
    <Screen
      {...screenProps}
      footer={
        <VerificationActions peerId={peer.id} fingerprint={fingerprint} isVerified={isVerified} />
      }
    >
      <OfflineBanner message={t('fingerprint.offline')} />
      <FingerprintCard fingerprint={fingerprint} peerName={peer.name} />
      <View style={styles.status}>
        <Badge {...badge} />
      </View>
      <Text color="textSecondary" align="center">
        {t('fingerprint.explanation', { name: peer.name })}
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({ status: { alignItems: 'center' } });
