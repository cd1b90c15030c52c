export * from './closeShift';
export * from './openShift';
export * from './revokedDeviceCash';
export * from './shiftQueries';
