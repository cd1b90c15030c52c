export { calculateNextHlc, MAX_CLOCK_SKEW_MS } from './hlc';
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
