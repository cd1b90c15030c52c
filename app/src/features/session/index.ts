export { createQueryClient } from './createQueryClient';
export { OpenShopProvider } from './OpenShopProvider';
export { PinEntry } from './PinEntry';
export { SessionProvider } from './SessionProvider';
