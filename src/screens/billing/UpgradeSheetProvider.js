import { useState } from 'react';

import { UpgradeSheet } from './UpgradeSheet';
import { UpgradeSheetContext } from './useUpgradeSheet';

export function UpgradeSheetProvider({ children }) {
  const [request, setRequest] = useState(null);
  return (
    <UpgradeSheetContext value={setRequest}>
      {children}
      {request && <UpgradeSheet {...request} onClose={() => setRequest(null)} />}
    </UpgradeSheetContext>
  );
}
