import { BusinessRuleError } from '@retail/core/domain';
import { PermissionsAndroid, Platform } from 'react-native';
import { BleManager, State } from 'react-native-ble-plx';

// Long enough to answer the iOS permission prompt, during which the state is unknown.
const STATE_TIMEOUT_MS = 30_000;

async function requestAndroidPermissions(apiLevel: number): Promise<boolean> {
  const { BLUETOOTH_SCAN, BLUETOOTH_CONNECT, ACCESS_FINE_LOCATION } = PermissionsAndroid.PERMISSIONS;
  const results = await PermissionsAndroid.requestMultiple(
    apiLevel >= 31 ? [BLUETOOTH_SCAN, BLUETOOTH_CONNECT] : [ACCESS_FINE_LOCATION],
  );
  return Object.values(results).every((result) => result === 'granted');
}

function waitForSettledState(manager: BleManager): Promise<State> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => settleState(State.Unknown), STATE_TIMEOUT_MS);
    const subscription = manager.onStateChange((state) => {
      if (state !== State.Unknown && state !== State.Resetting) settleState(state);
    }, true);

    function settleState(state: State): void {
      clearTimeout(timer);
      subscription.remove();
      resolve(state);
    }
  });
}

/** Returns the manager once Bluetooth is permitted and on. */
export async function requireBluetooth(): Promise<BleManager> {
  if (Platform.OS === 'android' && !(await requestAndroidPermissions(Platform.Version))) {
    throw new BusinessRuleError('bluetoothDenied');
  }
  // The constructor returns a shared instance. Its first call shows the iOS prompt, so it must not run at launch.
  const manager = new BleManager();
  switch (await waitForSettledState(manager)) {
    case State.PoweredOn:
      return manager;
    case State.Unauthorized:
      throw new BusinessRuleError('bluetoothDenied');
    case State.Unsupported:
      throw new BusinessRuleError('bluetoothUnsupported');
    default:
      throw new BusinessRuleError('bluetoothOff');
  }
}
