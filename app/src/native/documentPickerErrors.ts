import { errorCodes, isErrorWithCode } from '@react-native-documents/picker';

/** The picker reports cancellation as an error. Returns null for it and rethrows any other. */
export function ignoreCancellation(error: unknown): null {
  if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return null;
  throw error;
}
