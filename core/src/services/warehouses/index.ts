export * from './warehouses';
export * from './branches';
export * from './deviceBranches';
