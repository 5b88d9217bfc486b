import { getAffiliationName } from '@metwell/core/network/getAffiliationName';
import { getBridgeSuggestionId, getQuietSuggestionId } from '@metwell/core/network/suggestionIds';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { selectEventsById } from '../../../store/events/eventCache';
import { selectRecordsById } from '../../../store/recordSelectors';

/** Builders, by kind, of a row's `{ id, contact, otherContact?, title, reason }`. */
export function useSuggestionBuilders() {
  const { t } = useTranslation('network');
  const currentTime = useCurrentTime();
  const eventsById = useSelector(selectEventsById);
  const groupsById = useSelector((state) => selectRecordsById(state, 'groups'));

  function buildQuietSuggestion(contact) {
    const count = differenceInCalendarDays(currentTime, contact.lastInteractionAt);
    return {
      id: getQuietSuggestionId(contact.id),
      contact,
      title: contact.fullName,
      reason: t('suggestions.quiet.reason', { count }),
    };
  }

  function buildIntroductionSuggestion({ id, contact, otherContact }) {
    const title = t('suggestions.introduce.title', {
      name: contact.fullName,
      otherName: otherContact.fullName,
    });
    const reason = t('suggestions.introduce.reason', {
      sector: t(`sectors.${contact.sector}`),
      company: contact.company,
      otherCompany: otherContact.company,
    });
    return { id, contact, otherContact, title, reason };
  }

  function buildBridgeSuggestion({ contact, sides }) {
    const [first, second] = sides.map((side) =>
      getAffiliationName(side, { eventsById, groupsById }),
    );
    const reason =
      first && second
        ? t('suggestions.bridges.reason', { first, second })
        : t('suggestions.bridges.unnamedReason');
    return { id: getBridgeSuggestionId(contact.id), contact, title: contact.fullName, reason };
  }

  return {
    quiet: buildQuietSuggestion,
    introduce: buildIntroductionSuggestion,
    bridges: buildBridgeSuggestion,
  };
}
