export { CrashScreen } from './CrashScreen';
export { PreferencesProvider } from './PreferencesProvider';
export { RebuildScreen } from './RebuildScreen';
export { SessionGate } from './SessionGate';
