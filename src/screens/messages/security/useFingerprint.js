import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { selectFingerprintHistory, watchFingerprint } from '../../../store/messages/fingerprints';

/** The conversation's current fingerprint, or null while its keys are loading. */
export function useFingerprint(peerId) {
  const dispatch = useDispatch();
  const { fingerprint, verifiedFingerprint } = useSelector((state) =>
    selectFingerprintHistory(state, peerId),
  );
  useEffect(() => dispatch(watchFingerprint(peerId)), [dispatch, peerId]);

  return { fingerprint, isVerified: Boolean(fingerprint) && fingerprint === verifiedFingerprint };
}
