import { skipToken } from '@reduxjs/toolkit/query';
import { useMemo } from 'react';
import { useSelector } from 'react-redux';

import {
  selectContactsByMemberId,
  selectSummary,
} from '../../../store/messages/conversationSelectors';
import { selectMatchedMember } from '../../../store/messages/memberMatches';
import { useGetMemberProfileQuery } from '../../../store/messages/membersApi';

/**
 * The other member, as the user's contact describes them, else as they describe themselves.
 * @returns {{ id, name, title, company, contactId?, hasConversation: boolean, isDeleted: boolean }}
 */
export function usePeer(peerId) {
  const contact = useSelector((state) => selectContactsByMemberId(state)[peerId]);
  const summaryProfile = useSelector((state) => selectSummary(state, peerId)?.peer);
  const matchedProfile = useSelector((state) => selectMatchedMember(state, peerId));
  const { currentData: publicProfile } = useGetMemberProfileQuery(
    contact || summaryProfile ? skipToken : peerId,
    { refetchOnMountOrArgChange: true, refetchOnReconnect: true },
  );
  const {
    fullName,
    name = fullName ?? '',
    title,
    company,
  } = contact ?? summaryProfile ?? publicProfile ?? matchedProfile ?? {};
  const contactId = contact?.id;
  const hasConversation = Boolean(summaryProfile);
  const isDeleted = publicProfile === null;

  return useMemo(
    () => ({ id: peerId, name, title, company, contactId, hasConversation, isDeleted }),
    [company, contactId, hasConversation, isDeleted, name, peerId, title],
  );
}
