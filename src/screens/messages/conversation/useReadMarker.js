import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { AppState } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { selectIsRequest } from '../../../store/messages/conversationSelectors';
import { saveReadMarker } from '../../../store/messages/readMarkers';

/** Marks `messages` as read while they are on screen. A request stays unread until it is accepted. */
export function useReadMarker(peerId, messages) {
  const dispatch = useDispatch();
  const isRequest = useSelector((state) => selectIsRequest(state, peerId));
  const readUntil = !isRequest && messages.find(({ isUnconfirmed }) => !isUnconfirmed)?.sentAt;

  useFocusEffect(
    useCallback(() => {
      if (!readUntil) return undefined;
      function markAsRead(appState) {
        if (appState === 'background') return;
        dispatch(saveReadMarker(peerId, readUntil)).catch(console.error);
      }
      markAsRead(AppState.currentState);
      const subscription = AppState.addEventListener('change', markAsRead);
      return () => subscription.remove();
    }, [dispatch, peerId, readUntil]),
  );
}
