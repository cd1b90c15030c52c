/** The API of `@react-native-documents/picker`, for `jest.mock`. */
export const pick = jest.fn();
export const pickDirectory = jest.fn();
export const keepLocalCopy = jest.fn();
export const saveDocuments = jest.fn();
export const types = { pdf: 'application/pdf', allFiles: '*/*' };
export const errorCodes = { OPERATION_CANCELED: 'OPERATION_CANCELED' };
export const isErrorWithCode = (error: object) => 'code' in error;
