import { getCompanyLookupKey } from '@metwell/core/companies/getCompanyLookupKey';
import { useSelector } from 'react-redux';

import { selectIsContactUploaded, useLookUpCompanyQuery } from '../../store/company/companyApi';
import { selectRecord } from '../../store/recordSelectors';
import { selectIsOffline } from '../../store/sync/syncSelectors';

function getStatus({ info, isFinal, isOffline, isUploaded, query }) {
  if (isFinal) return info.status;
  if (isOffline) return 'offline';
  if (!isUploaded) return 'awaitingUpload';
  if (query.isFetching) return 'loading';
  return query.isError || !info ? 'failed' : info.status;
}

/**
 * Returns `{ info, status, retry }` for a contact's company, looking it up when the stored details
 * are missing, predate an edit or come from a site that did not answer.
 */
export function useCompanyInfo(contact) {
  const lookupKey = getCompanyLookupKey(contact);
  const record = useSelector((state) => selectRecord(state, 'companyInfo', contact.id));
  const isUploaded = useSelector((state) => selectIsContactUploaded(state, contact.id));
  const isOffline = useSelector(selectIsOffline);

  const storedInfo = record?.lookupKey === lookupKey ? record : undefined;
  const isFinal = storedInfo !== undefined && storedInfo.status !== 'unreachable';
  const query = useLookUpCompanyQuery(
    { contactId: contact.id, lookupKey },
    { skip: !lookupKey || isFinal || isOffline || !isUploaded },
  );
  const info = query.currentData ?? storedInfo;
  const status = getStatus({ info, isFinal, isOffline, isUploaded, query });
  return { info, status: lookupKey ? status : 'noDomain', retry: query.refetch };
}
