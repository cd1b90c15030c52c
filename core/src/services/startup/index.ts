export * from './autosave';
export * from './openShop';
export * from './ownerSession';
export * from './pin';
export * from './sessionState';
export * from './setUpShop';
export * from './unlock';
