import { install as installCryptoAndBuffer } from 'react-native-quick-crypto';

installCryptoAndBuffer();
