import { isScanCreation } from './changes';

/** The change that creates the operation's scanned contact. An operation holds at most one. */
export function findScanCreation(operation) {
  return operation.changes.find(isScanCreation);
}

export function replaceScanDay(operation, scanDay) {
  const changes = operation.changes.map((change) =>
    isScanCreation(change) ? { ...change, fields: { ...change.fields, scanDay } } : change,
  );
  return { ...operation, changes };
}

export function isUncountedScan(operation) {
  return !operation.isScanCounted && Boolean(findScanCreation(operation));
}

/** Has the server count the scans. Returns the operations, those over the limit blocked. */
export async function countScanOperations(remote, operations) {
  const scans = operations
    .map(findScanCreation)
    .map(({ id, fields }) => ({ contactId: id, scanDay: fields.scanDay }));
  const { scanDays } = await remote.recordScans(scans);
  return operations.map((operation) => {
    const scanDay = scanDays[findScanCreation(operation).id];
    if (!scanDay) return { ...operation, blockedReason: 'scanLimit' };
    return { ...replaceScanDay(operation, scanDay), isScanCounted: true };
  });
}
