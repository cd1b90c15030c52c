export * from './postOpeningStock';
export * from './stockAlerts';
export * from './stockLines';
export * from './warehouses';
