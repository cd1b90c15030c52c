import {
  decodeXml,
  MAX_UBL_BYTES,
  MAX_UBL_MEGABYTES,
  readUblInvoice,
  UblError,
  type UblErrorCode,
  type UblInvoice,
} from '@retail/common/ubl';
import { upperFirst } from 'es-toolkit';
import { BusinessRuleError } from '../../domain';

export function checkUblSize(sizeBytes: number): void {
  if (sizeBytes > MAX_UBL_BYTES) throw new BusinessRuleError('ublFileTooLarge', { limit: MAX_UBL_MEGABYTES });
}

export function readUblFile(bytes: Uint8Array): UblInvoice {
  checkUblSize(bytes.length);
  try {
    return readUblInvoice(decodeXml(bytes));
  } catch (error) {
    if (!(error instanceof UblError)) throw error;
    throw new BusinessRuleError(`ubl${upperFirst(error.code) as Capitalize<UblErrorCode>}`, { ...error.details });
  }
}
