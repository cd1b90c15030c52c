export { recordBlindCount, VIEW_EXPECTED_CASH } from './blindCount';
export * from './closeShift';
export * from './listShiftEntries';
export * from './openShift';
export * from './revokedDeviceCash';
export * from './shiftQueries';
export { hasOpenedShift } from './shiftRecords';
