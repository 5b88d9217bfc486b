import { findBridges } from '@metwell/core/network/findBridges';
import { useEffect, useMemo, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { useSelector } from 'react-redux';

import { createTimeSlicer } from '../../domain/scheduling/createTimeSlicer';
import { selectDismissedSuggestions } from '../../store/network/networkSelectors';

/**
 * The bridges of `network`, each with its `contact`, or null until the first result. They are
 * computed in time slices, and the previous result stays while a newer one is computed.
 */
export function useBridges(network) {
  const dismissedSuggestions = useSelector(selectDismissedSuggestions);
  const { showBoundary } = useErrorBoundary();
  const [bridges, setBridges] = useState(null);

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    findBridges(network, { dismissedSuggestions, yieldControl: createTimeSlicer(signal) }).then(
      setBridges,
      (error) => !signal.aborted && showBoundary(error),
    );
    return () => controller.abort();
  }, [dismissedSuggestions, network, showBoundary]);

  return useMemo(() => {
    const addContact = (bridge) => ({
      ...bridge,
      contact: network.find(({ id }) => id === bridge.contactId),
    });
    return bridges && bridges.map(addContact).filter(({ contact }) => contact);
  }, [bridges, network]);
}
