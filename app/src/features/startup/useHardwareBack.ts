export { useHardwareBack } from '../../hooks/useHardwareBack';
