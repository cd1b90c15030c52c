export * from './readUblInvoice';
export * from './ublError';
export * from './ublInvoice';
export { MAX_UBL_BYTES, UBL_NAMESPACES } from './ublXml';
