export { calculateNextHlc, EPOCH_LENGTH, MAX_CLOCK_SKEW_MS, MAX_HLC_DRIFT_MS } from './hlc';
export {
  findBuildDateProblem,
  findDateProblem,
  getUptimeOrigin,
  isFutureTime,
  MIN_DEVICE_DATE,
  trustedDateSchema,
  type DateProblem,
  type TimeSource,
  type TrustedDate,
} from './trustedDate';
export { redateFields } from './redateFields';
