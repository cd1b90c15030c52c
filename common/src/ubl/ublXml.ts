import { DOMParser, onErrorStopParsing, ParseError, type Element } from '@xmldom/xmldom';
import { decodeText } from '../encoding';
import { UblError } from './ublError';

export const MAX_UBL_MEGABYTES = 10;
export const MAX_UBL_BYTES = MAX_UBL_MEGABYTES * 1024 * 1024;
/** A parsed element takes many times its size in the file, so the size limit does not bound memory. */
const MAX_ELEMENT_COUNT = 250_000;

export const UBL_NAMESPACES = {
  Invoice: 'urn:oasis:names:specification:ubl:schema:xsd:Invoice-2',
  CreditNote: 'urn:oasis:names:specification:ubl:schema:xsd:CreditNote-2',
  cac: 'urn:oasis:names:specification:ubl:schema:xsd:CommonAggregateComponents-2',
  cbc: 'urn:oasis:names:specification:ubl:schema:xsd:CommonBasicComponents-2',
} as const;

/** Decodes an XML file in the encoding that it declares, or throws `UblError` if that encoding is not supported. */
export function decodeXml(bytes: Uint8Array): string {
  try {
    return decodeText(bytes);
  } catch (error) {
    throw error instanceof RangeError ? new UblError('invalidEncoding') : error;
  }
}

/** Returns the `Invoice` or `CreditNote` element of `xml`. */
export function parseUblRoot(xml: string): Element {
  if (xml.length > MAX_UBL_BYTES) throw new UblError('fileTooLarge', { limit: MAX_UBL_MEGABYTES });
  if (xml.trim() === '') throw new UblError('emptyFile');
  if (/<!DOCTYPE/i.test(xml)) throw new UblError('dtdForbidden');
  // U+FFFD or NUL shows that the bytes were decoded in the wrong encoding, which would corrupt imported names.
  if (xml.includes('\uFFFD') || xml.includes('\0')) throw new UblError('invalidEncoding');
  if (xml.split(/<(?!\/)/, MAX_ELEMENT_COUNT + 2).length - 1 > MAX_ELEMENT_COUNT)
    throw new UblError('tooManyElements', { limit: MAX_ELEMENT_COUNT });

  const root = parseXml(xml.trim());
  const isUbl = (['Invoice', 'CreditNote'] as const).some(
    (name) => root?.localName === name && root.namespaceURI === UBL_NAMESPACES[name],
  );
  if (!root || !isUbl) throw new UblError('notAnInvoice', { element: root?.nodeName });
  return root;
}

function parseXml(xml: string): Element | null {
  try {
    return new DOMParser({ onError: onErrorStopParsing }).parseFromString(xml, 'text/xml').documentElement;
  } catch (error) {
    if (!(error instanceof ParseError)) throw error;
    const locator = error.locator as { lineNumber?: number } | undefined;
    throw new UblError('malformedXml', { lineNumber: locator?.lineNumber });
  }
}

/** `path` is local names joined by `/`. Producers choose their own prefixes, so only namespaces are compared. */
export function findElements(parent: Element, path: string): Element[] {
  return path
    .split('/')
    .reduce((elements, name) => elements.flatMap((element) => findChildren(element, name)), [parent]);
}

function findChildren(parent: Element, localName: string): Element[] {
  const children: Element[] = [];
  for (let node = parent.firstChild; node; node = node.nextSibling) {
    if (node.localName !== localName) continue;
    if (node.namespaceURI === UBL_NAMESPACES.cbc || node.namespaceURI === UBL_NAMESPACES.cac)
      children.push(node as Element);
  }
  return children;
}
