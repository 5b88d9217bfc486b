import { shallowEqual, useSelector } from 'react-redux';

import { selectContact } from '../../store/recordSelectors';

/** The one or two contacts that a mail goes to, without any that were deleted. */
export function useRecipients({ contactId, otherContactId }) {
  return useSelector(
    (state) => [contactId, otherContactId].map((id) => selectContact(state, id)).filter(Boolean),
    shallowEqual,
  );
}
