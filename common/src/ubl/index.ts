export * from './readUblInvoice';
export * from './ublError';
export * from './ublInvoice';
export { decodeXml, MAX_UBL_BYTES, MAX_UBL_MEGABYTES, UBL_NAMESPACES } from './ublXml';
