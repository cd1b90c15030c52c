export { checkDeviceDate, requirePlausibleDeviceDate } from './checkDeviceDate';
export { compareClock, disputeDeviceDate } from './compareClock';
export { acceptDeviceDate, confirmDeviceDate, confirmFirstRunDate } from './confirmDeviceDate';
export { listMisdatedDocuments, suggestTrueDate } from './misdatedDocuments';
