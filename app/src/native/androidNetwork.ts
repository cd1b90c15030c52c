import { NativeModules } from 'react-native';

/** Implemented in LocalNetworkModule.kt. Addresses are IPv4. */
interface AndroidNetwork {
  /** Selects the network of new sockets. An open socket keeps its network. */
  bindProcessToWifi(): Promise<void>;
  unbindProcess(): void;
  getWifiGateway(): Promise<string | null>;
  getAddressByInterface(): Promise<Record<string, string>>;
}

export function getAndroidNetwork(): AndroidNetwork {
  return NativeModules.LocalNetwork as AndroidNetwork;
}
