import { skipToken } from '@reduxjs/toolkit/query';
import { useMemo } from 'react';
import { useSelector } from 'react-redux';

import {
  selectContactsByMemberId,
  selectSummary,
} from '../../../store/messages/conversationSelectors';
import { useGetMemberProfileQuery } from '../../../store/messages/membersApi';

/**
 * The other member, as the user's contact describes them, else as they describe themselves.
 * @returns {{ id, name, title, company, contactId?: string, hasConversation: boolean }}
 */
export function usePeer(peerId) {
  const contact = useSelector((state) => selectContactsByMemberId(state)[peerId]);
  const summaryProfile = useSelector((state) => selectSummary(state, peerId)?.peer);
  const { currentData: publicProfile } = useGetMemberProfileQuery(
    contact || summaryProfile ? skipToken : peerId,
    { refetchOnReconnect: true },
  );
  const {
    fullName,
    name = fullName ?? '',
    title,
    company,
  } = contact ?? summaryProfile ?? publicProfile ?? {};
  const contactId = contact?.id;
  const hasConversation = Boolean(summaryProfile);

  return useMemo(
    () => ({ id: peerId, name, title, company, contactId, hasConversation }),
    [company, contactId, hasConversation, name, peerId, title],
  );
}
