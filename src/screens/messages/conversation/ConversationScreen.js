import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { ActionSheet } from '../../../components/ActionSheet';
import { Badge } from '../../../components/Badge';
import { Banner, OfflineBanner } from '../../../components/Banner';
import { Screen } from '../../../components/Screen';
import { Touchable } from '../../../components/Touchable';
import { useIsTextLarge } from '../../../hooks/useTextScale';
import { selectIsRequest } from '../../../store/messages/conversationSelectors';
import { SPACING, TOUCH_TARGET } from '../../../theme/tokens';
import { useFingerprint } from '../security/useFingerprint';
import { Composer } from './Composer';
import { ReportSheet } from './ReportSheet';
import { RequestActions } from './RequestActions';
import { Thread } from './Thread';
import { useBlockActions } from './useBlockActions';
import { usePeer } from './usePeer';

function LockIndicator({ icon, label, onPress }) {
  return (
    <Touchable onPress={onPress} style={styles.lock}>
      <Badge tone="success" icon={icon} label={label} />
    </Touchable>
  );
}

/** A conversation with its header. `isBesideList` omits what the list already provides. */
export function Conversation({ peerId, isBesideList = false }) {
  const { t } = useTranslation('messages');
  const navigation = useNavigation();
  const peer = usePeer(peerId);
  const isRequest = useSelector((state) => selectIsRequest(state, peerId));
  const { isBlocked, blockPeer, unblockPeer, confirmBlock } = useBlockActions(peer);
  const { isVerified } = useFingerprint(peerId);
  const isTextLarge = useIsTextLarge();
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const [isReportVisible, setIsReportVisible] = useState(false);

  const openFingerprint = () => navigation.navigate('Fingerprint', { userId: peerId });
  const openContact = () => navigation.navigate('ContactDetail', { contactId: peer.contactId });
  const openReport = () => setIsReportVisible(true);
  const lockAction = isVerified
    ? { icon: 'shield-check', label: t('thread.verified'), onPress: openFingerprint }
    : { icon: 'lock', label: t('thread.encrypted'), onPress: openFingerprint };
  const moreAction = {
    icon: 'dots-horizontal',
    label: t('actions.more'),
    onPress: () => setIsMenuVisible(true),
  };
  const headerActions = isTextLarge ? [lockAction, moreAction] : [moreAction];
  const blockAction = isBlocked
    ? { icon: 'account-check-outline', label: t('block.unblock'), onPress: unblockPeer }
    : { icon: 'cancel', label: t('block.action'), onPress: confirmBlock, isDestructive: true };
  const menuActions = [
    peer.contactId && {
      icon: 'account-outline',
      label: t('thread.viewContact'),
      onPress: openContact,
    },
    { icon: 'shield-check-outline', label: t('fingerprint.title'), onPress: openFingerprint },
    peer.hasConversation && blockAction,
    peer.hasConversation && {
      icon: 'flag-outline',
      label: t('report.action'),
      onPress: openReport,
      isDestructive: true,
    },
  ];

  function renderFooter() {
    if (peer.isDeleted) return null;
    if (isBlocked) {
      return (
        <Banner
          icon="cancel"
          message={t('block.notice', { name: peer.name })}
          action={blockAction}
        />
      );
    }
    if (isRequest) {
      return <RequestActions peer={peer} onBlock={confirmBlock} onReport={openReport} />;
    }
    return <Composer peer={peer} />;
  }

  return (
    <Screen
      title={peer.name || t('tabs.messages')}
      leading={isBesideList ? null : 'back'}
      actions={peer.isDeleted ? [] : headerActions}
      isScrollable={false}
      footer={renderFooter()}
    >
      {!isTextLarge && !peer.isDeleted && <LockIndicator {...lockAction} />}
      {!isBesideList && (
        <OfflineBanner
          message={isTextLarge ? t('states.offlineTitle') : t('chats.offline')}
          style={styles.banner}
        />
      )}
      <Thread peer={peer} onCompareCodes={openFingerprint} />
      <ActionSheet
        isVisible={isMenuVisible}
        title={peer.name}
        actions={menuActions}
        onClose={() => setIsMenuVisible(false)}
      />
      {isReportVisible && (
        <ReportSheet peer={peer} onReported={blockPeer} onClose={() => setIsReportVisible(false)} />
      )}
    </Screen>
  );
}

export function ConversationScreen({ route }) {
  const { userId } = route.params;
  return <Conversation key={userId} peerId={userId} />;
}

const styles = StyleSheet.create({
  lock: {
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: TOUCH_TARGET,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  banner: { marginHorizontal: SPACING.lg, marginVertical: SPACING.xs },
});
