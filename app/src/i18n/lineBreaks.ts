const DATE_OR_DOCUMENT_NUMBER = /\d{4}-\d\d-\d\d|\b[A-Z]{1,3}-[A-Z]{1,2}-\d+/g;

/** A word joiner after each hyphen keeps a date or a document number on one line. */
export function preventCodeWrapping(text: string): string {
  return text.replace(DATE_OR_DOCUMENT_NUMBER, (code) => code.replaceAll('-', '-\u2060'));
}
