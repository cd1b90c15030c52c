import { noop } from 'es-toolkit';
import { Platform } from 'react-native';
import { getAndroidNetwork } from './androidNetwork';
import { listenOnAddress } from './sockets';

/** The name depends on the chipset: `ap0`, `ap_br_wlan2`, `softap0`, `swlan0`, `wlan1`. */
const ANDROID_HOTSPOT_INTERFACE = /^(ap|softap|swlan|wlan)/;
const IOS_HOTSPOT_ADDRESS = '172.20.10.1';

async function findAndroidHotspotAddress(): Promise<string | null> {
  const entries = Object.entries(await getAndroidNetwork().getAddressByInterface());
  return entries.find(([name]) => ANDROID_HOTSPOT_INTERFACE.test(name))?.[1] ?? null;
}

/** Detects `IOS_HOTSPOT_ADDRESS` by binding to it. An iPhone has that address only while a device uses its hotspot. */
async function findIosHotspotAddress(): Promise<string | null> {
  const listener = await listenOnAddress({ host: IOS_HOTSPOT_ADDRESS, port: 0 }, noop).catch(() => null);
  listener?.close();
  return listener && IOS_HOTSPOT_ADDRESS;
}

/** This phone's address on its own hotspot, which NetInfo does not report. */
export function findHotspotAddress(): Promise<string | null> {
  return Platform.OS === 'android' ? findAndroidHotspotAddress() : findIosHotspotAddress();
}
