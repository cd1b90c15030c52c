export { HiddenScannerInput } from './HiddenScannerInput';
export { HiddenItemScanner, ItemScanButton } from './ItemScanner';
export { scanningScreens, type ScanningRoutes } from './routes';
export { ScannerPanel } from './ScannerPanel';
export { ScannerSheet } from './ScannerSheet';
export { useScannerInput } from './useScannerInput';
export { useWaitUntilResumed } from './useWaitUntilResumed';
