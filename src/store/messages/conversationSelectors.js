import { createSelector } from '@reduxjs/toolkit';
import keyBy from 'lodash/keyBy';
import orderBy from 'lodash/orderBy';
import sortBy from 'lodash/sortBy';
import union from 'lodash/union';

import { selectLocalRecords, selectLocalRecordsById } from '../localRecords';
import { selectContacts, selectRecords, selectRecordsById } from '../recordSelectors';

export const selectContactsByMemberId = createSelector([selectContacts], (contacts) =>
  keyBy(
    contacts.filter(({ memberUserId }) => memberUserId),
    'memberUserId',
  ),
);

export const selectSummariesByPeerId = createSelector(
  [(state) => selectRecords(state, 'conversationSummaries')],
  (summaries) => keyBy(summaries, 'peerId'),
);

/** Undefined until the conversation exists on the server. */
export const selectSummary = (state, peerId) => selectSummariesByPeerId(state)[peerId];

export const selectBlocksByPeerId = (state) => selectRecordsById(state, 'blockedUsers');
export const selectReadMarkers = (state) => selectLocalRecordsById(state, 'readMarkers');

/** The messages that are not on the server yet, in the order in which they were written. */
export const selectOutbox = createSelector(
  [(state) => selectLocalRecords(state, 'outgoingMessages')],
  (messages) => sortBy(messages, 'position', 'sentAt'),
);

export const selectOutgoingMessages = createSelector(
  [selectOutbox, (state, peerId) => peerId],
  (outbox, peerId) => outbox.filter((message) => message.peerId === peerId),
);

function isRequest(summary, contact) {
  return Boolean(summary?.lastMessage) && !summary.isAccepted && !contact;
}

export const selectIsRequest = (state, peerId) =>
  isRequest(selectSummary(state, peerId), selectContactsByMemberId(state)[peerId]);

function getUnreadCount(summary, readMarker) {
  if (!summary?.lastMessage || readMarker?.readUntil >= summary.lastMessage.sentAt) return 0;
  return summary.unreadCount;
}

/** Conversations with a message and without a block, the most recent first. */
const selectConversations = createSelector(
  [
    selectSummariesByPeerId,
    selectOutbox,
    selectContactsByMemberId,
    selectBlocksByPeerId,
    selectReadMarkers,
  ],
  (summaries, outbox, contacts, blocks, readMarkers) => {
    const lastOutgoingMessages = keyBy(outbox, 'peerId');
    const peerIds = union(Object.keys(summaries), Object.keys(lastOutgoingMessages));
    const conversations = peerIds.map((peerId) => {
      const summary = summaries[peerId];
      const outgoingMessage = lastOutgoingMessages[peerId];
      return {
        peerId,
        summary,
        outgoingMessage,
        name: contacts[peerId]?.fullName ?? summary?.peer.name ?? outgoingMessage.peerName,
        lastMessageAt: (outgoingMessage ?? summary.lastMessage)?.sentAt,
        unreadCount: getUnreadCount(summary, readMarkers[peerId]),
        isRequest: isRequest(summary, contacts[peerId]),
      };
    });
    const listed = conversations.filter(
      ({ peerId, lastMessageAt }) => lastMessageAt && !blocks[peerId],
    );
    return orderBy(listed, 'lastMessageAt', 'desc');
  },
);

export const selectChats = createSelector([selectConversations], (conversations) =>
  conversations.filter((conversation) => !conversation.isRequest),
);

export const selectRequests = createSelector([selectConversations], (conversations) =>
  conversations.filter((conversation) => conversation.isRequest),
);

export const selectUnreadConversationCount = createSelector(
  [selectConversations],
  (conversations) => conversations.filter(({ unreadCount }) => unreadCount > 0).length,
);

export const selectBlockedSummaries = createSelector(
  [selectSummariesByPeerId, selectBlocksByPeerId],
  (summaries, blocks) => Object.values(summaries).filter(({ peerId }) => blocks[peerId]),
);
