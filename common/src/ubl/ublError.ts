export type UblErrorCode =
  | 'emptyFile'
  | 'fileTooLarge'
  | 'tooManyLines'
  | 'tooManyElements'
  | 'dtdForbidden'
  | 'invalidEncoding'
  | 'malformedXml'
  | 'notAnInvoice'
  | 'missingElement'
  | 'invalidValue';

export interface UblErrorDetails {
  /** In megabytes for `fileTooLarge`, and otherwise a count. */
  limit?: number;
  element?: string;
  value?: string;
  /** The line number in the XML text, not an invoice line. */
  lineNumber?: number;
}

export class UblError extends Error {
  readonly code: UblErrorCode;
  readonly details: UblErrorDetails;

  constructor(code: UblErrorCode, details: UblErrorDetails = {}) {
    super(`Invalid UBL file: code=${code}, details=${JSON.stringify(details)}`);
    this.name = 'UblError';
    this.code = code;
    this.details = details;
  }
}
