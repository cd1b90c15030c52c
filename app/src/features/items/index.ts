export { CostSheet } from './corrections/CostSheet';
export { itemDocumentViews } from './documentViews';
export { BarcodesField } from './form/BarcodesField';
export { UnitFields } from './form/UnitFields';
export { GroupField } from './groups/GroupField';
export { itemsScreens, type ItemsRoutes } from './routes';
