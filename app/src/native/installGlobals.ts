import { install as installCryptoAndBuffer } from 'react-native-quick-crypto';

installCryptoAndBuffer();

// Hermes lacks `toSorted`, which Kysely calls to compile SELECT DISTINCT.
Object.defineProperty(Array.prototype, 'toSorted', {
  configurable: true,
  writable: true,
  value<Item>(this: Item[], compareItems?: (left: Item, right: Item) => number): Item[] {
    return Array.from(this).sort(compareItems);
  },
});
