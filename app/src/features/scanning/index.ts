export { HiddenItemScanner } from './HiddenItemScanner';
export { HiddenScannerInput } from './HiddenScannerInput';
export { scanningScreens, type ScanningRoutes } from './routes';
export { ScannerPanel } from './ScannerPanel';
export { ScannerSheet } from './ScannerSheet';
export { useScannerInput } from './useScannerInput';
export { useWaitUntilResumed } from './useWaitUntilResumed';
