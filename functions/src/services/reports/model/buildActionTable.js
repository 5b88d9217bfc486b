import { findIntroductions } from '@metwell/core/network/findIntroductions';
import { findQuietContacts } from '@metwell/core/network/findQuietContacts';
import orderBy from 'lodash/orderBy.js';

const MAX_ACTIONS_PER_KIND = 3;

function listFollowUps({ insights, formatter }) {
  const contacts = insights.total.awaitingContacts.filter(
    ({ metAt, isQuiet }) => metAt && !isQuiet,
  );
  return orderBy(contacts, 'strength', 'desc')
    .slice(0, MAX_ACTIONS_PER_KIND)
    .map(({ fullName, metAt }) => ({ name: fullName, date: formatter.formatLongDate(metAt) }));
}

function listReconnects({ network, data, formatter }) {
  return findQuietContacts(network, data)
    .slice(0, MAX_ACTIONS_PER_KIND)
    .map(({ fullName, lastInteractionAt }) => ({
      name: fullName,
      date: formatter.formatLongDate(lastInteractionAt),
    }));
}

function listIntroductions({ network, data, currentTime, formatter }) {
  return findIntroductions(network, { ...data, currentTime })
    .slice(0, MAX_ACTIONS_PER_KIND)
    .map(({ contact, otherContact }) => ({
      name: contact.fullName,
      otherName: otherContact.fullName,
      company: contact.company,
      otherCompany: otherContact.company,
      sector: formatter.getSectorName(contact.sector),
    }));
}

function listBridges({ network, bridges, getName }) {
  return bridges
    .map(({ contactId, sides }) => {
      const [first, second] = sides.map(({ kind, id }) => getName(kind, id));
      return { name: network.find(({ id }) => id === contactId).fullName, first, second };
    })
    .filter(({ first, second }) => first && second)
    .slice(0, MAX_ACTIONS_PER_KIND);
}

/** The same advice as the map gives, without the suggestions that the user has dismissed. */
export function buildActionTable(context) {
  const { t } = context.formatter;
  const actionsByKind = {
    followUp: listFollowUps(context),
    reconnect: listReconnects(context),
    introduce: listIntroductions(context),
    bridge: listBridges(context),
  };
  return {
    id: 'actions',
    title: t('actions.title'),
    columns: [
      { label: t('actions.action'), widthFraction: 0.46 },
      { label: t('actions.reason'), widthFraction: 0.54 },
    ],
    rows: Object.entries(actionsByKind).flatMap(([kind, actions]) =>
      actions.map((values) => ({
        cells: [[t(`actions.${kind}`, values)], [t(`actions.${kind}Reason`, values)]],
        remark: '',
      })),
    ),
  };
}
