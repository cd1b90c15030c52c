export { PartyField } from './PartyField';
export { PartyLink } from './PartyLink';
export { PartyList } from './PartyList';
export { PartyPickerSheet } from './PartyPickerSheet';
export { useDefaultDueDate } from './useDefaultDueDate';
