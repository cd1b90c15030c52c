export { printText } from './printText';
export { reportText } from './reportText';
export { spreadsheetText } from './spreadsheetText';
export { ublText } from './ublText';
