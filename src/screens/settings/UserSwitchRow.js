import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { SwitchRow } from '../../components/SwitchRow';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { selectUser } from '../../store/session/sessionSlice';
import { updateUser } from '../../store/session/sessionThunks';

/** A switch for a boolean `field` of the user document. It moves back if the write fails. */
export function UserSwitchRow({ field, ...rowProps }) {
  const dispatch = useDispatch();
  const storedValue = useSelector(selectUser)[field];
  const [requestedValue, setRequestedValue] = useState(storedValue);

  const save = useAsyncAction((value) => {
    setRequestedValue(value);
    return dispatch(updateUser({ [field]: value }));
  });

  return (
    <SwitchRow
      {...rowProps}
      value={save.isPending ? requestedValue : storedValue}
      onChange={save.run}
    />
  );
}
