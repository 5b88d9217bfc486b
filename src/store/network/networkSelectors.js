/** Each selector takes `(state, currentTime)`. */
import { buildNetwork } from '@metwell/core/network/buildNetwork';
import { computeInsights } from '@metwell/core/network/computeInsights';
import { findIntroductions } from '@metwell/core/network/findIntroductions';
import { findQuietContacts } from '@metwell/core/network/findQuietContacts';
import { createSelector } from '@reduxjs/toolkit';

import { getCompanyKey } from '../../domain/companies/getCompanyKey';
import { selectEventsById } from '../events/eventCache';
import {
  selectContacts,
  selectFollowUps,
  selectInteractions,
  selectRecords,
} from '../recordSelectors';

const selectCurrentTime = (state, currentTime) => currentTime;

export const selectDismissedSuggestions = (state) => selectRecords(state, 'dismissedSuggestions');

export const selectNetwork = createSelector(
  [selectContacts, selectInteractions, selectFollowUps, selectEventsById, selectCurrentTime],
  (contacts, interactions, followUps, eventsById, currentTime) =>
    buildNetwork({ contacts, interactions, followUps, eventsById, currentTime }, getCompanyKey),
);

export const selectInsights = createSelector(
  [selectNetwork, selectCurrentTime],
  (network, currentTime) => computeInsights(network, { currentTime }),
);

export const selectQuietContacts = createSelector([selectNetwork], (network) =>
  findQuietContacts(network),
);

export const selectQuietSuggestions = createSelector(
  [selectNetwork, selectDismissedSuggestions],
  (network, dismissedSuggestions) => findQuietContacts(network, { dismissedSuggestions }),
);

export const selectIntroductions = createSelector(
  [selectNetwork, selectFollowUps, selectDismissedSuggestions, selectCurrentTime],
  (network, followUps, dismissedSuggestions, currentTime) =>
    findIntroductions(network, { currentTime, followUps, dismissedSuggestions }),
);
