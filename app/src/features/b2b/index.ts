export { InvoiceExchangeSection } from './InvoiceExchangeSection';
