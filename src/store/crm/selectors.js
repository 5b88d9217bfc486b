import { groupByContact } from '@metwell/core/network/groupByContact';
import { createSelector } from '@reduxjs/toolkit';
import orderBy from 'lodash/orderBy';

import { selectRecords } from '../recordSelectors';

const NO_EXPORTS = [];

const selectCrmExports = (state) => selectRecords(state, 'crmExports');

/** The connected and expired links, the most recently used first. */
export const selectCrmLinks = createSelector(
  [(state) => selectRecords(state, 'crmLinks')],
  (links) =>
    orderBy(
      links.filter(({ status }) => status !== 'revoked'),
      (link) => link.lastExportAt ?? '',
      'desc',
    ),
);

export const selectHasCrmLink = (state) => selectCrmLinks(state).length > 0;

/** The ids of the contacts that have reached a CRM at least once. */
export const selectExportedContactIds = createSelector(
  [selectCrmExports],
  (crmExports) =>
    new Set(crmExports.filter(({ exportedAt }) => exportedAt).map(({ contactId }) => contactId)),
);

const selectExportsByContact = createSelector([selectCrmExports], groupByContact);

export const selectContactExports = (state, contactId) =>
  selectExportsByContact(state).get(contactId) ?? NO_EXPORTS;

/** The failed exports, except those to a CRM that the user has disconnected. */
export const selectFailedExports = createSelector(
  [selectCrmExports, selectCrmLinks],
  (crmExports, links) =>
    crmExports.filter(
      ({ state, provider }) =>
        state === 'failed' && links.some((link) => link.provider === provider),
    ),
);
