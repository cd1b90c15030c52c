export * from './closeShift';
export * from './openShift';
export * from './shiftQueries';
