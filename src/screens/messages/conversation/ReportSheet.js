import { MAX_REPORTED_MESSAGES, REPORT_REASONS } from '@metwell/core/messages/messageSchemas';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ErrorBanner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { OptionRow } from '../../../components/OptionSheet';
import { Sheet } from '../../../components/Sheet';
import { SwitchRow } from '../../../components/SwitchRow';
import { useToast } from '../../../components/ToastProvider';
import { useReportMemberMutation } from '../../../store/messages/membersApi';
import { useGetThreadQuery } from '../../../store/messages/threadApi';

function getLatestTexts(messages, senderId) {
  return messages
    .filter((message) => message.senderId === senderId && message.content?.text)
    .slice(0, MAX_REPORTED_MESSAGES)
    .map(({ content }) => content.text)
    .reverse();
}

export function ReportSheet({ peer, onReported, onClose }) {
  const { t } = useTranslation('messages');
  const showToast = useToast();
  const [reason, setReason] = useState(REPORT_REASONS[0]);
  const [includesMessages, setIncludesMessages] = useState(false);
  const { data: thread } = useGetThreadQuery(peer.id);
  const [reportMember, { error, isLoading }] = useReportMemberMutation();

  async function handleSubmit() {
    const messageTexts = includesMessages && thread ? getLatestTexts(thread.messages, peer.id) : [];
    const result = await reportMember({ peerId: peer.id, reason, messageTexts });
    if (result.error) return;
    onClose();
    showToast({ message: t('report.sent') });
    onReported();
  }

  return (
    <Sheet
      title={t('report.title', { name: peer.name })}
      onClose={onClose}
      footer={
        <>
          <ErrorBanner error={error} />
          <Button label={t('report.submit')} isLoading={isLoading} onPress={handleSubmit} />
        </>
      }
    >
      <View role="radiogroup">
        {REPORT_REASONS.map((value) => (
          <OptionRow
            key={value}
            option={{ label: t(`report.reasons.${value}`) }}
            isSelected={value === reason}
            onPress={() => setReason(value)}
          />
        ))}
      </View>
      <Card variant="list">
        <SwitchRow
          title={t('report.includeMessages')}
          subtitle={t('report.includeMessagesHint', { limit: MAX_REPORTED_MESSAGES })}
          value={includesMessages}
          onChange={setIncludesMessages}
        />
      </Card>
    </Sheet>
  );
}
