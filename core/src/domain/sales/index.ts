export * from './discountLimit';
