import { DOMImplementation, XMLSerializer, type Element } from '@xmldom/xmldom';
import { compact, once } from 'es-toolkit';

export type XmlElement = Element;

/** Text, or child elements. Falsy children are omitted. */
type XmlContent = string | readonly (XmlElement | false | '' | null | undefined)[];

export const XML_DECLARATION = '<?xml version="1.0" encoding="UTF-8"?>\n';

/** Control characters and non-characters, most of which XML 1.0 forbids, and U+FFFD, which `parseUblRoot` refuses. */
const UNWRITABLE_CHARACTERS = /[\p{Cc}\p{Cs}\uFFFD-\uFFFF]/gu;

/** The DOM creates nodes only through a document. No node is attached to this one. */
const getOwnerDocument = once(() => new DOMImplementation().createDocument(null, ''));

function replaceUnwritableCharacters(text: string): string {
  return text.replace(UNWRITABLE_CHARACTERS, ' ');
}

export function createElement(
  name: string,
  content: XmlContent = [],
  attributes: Record<string, string | number> = {},
): XmlElement {
  const document = getOwnerDocument();
  const element = document.createElement(name);
  for (const [attributeName, value] of Object.entries(attributes))
    element.setAttribute(attributeName, replaceUnwritableCharacters(String(value)));
  const children =
    typeof content === 'string' ? [document.createTextNode(replaceUnwritableCharacters(content))] : compact(content);
  for (const child of children) element.appendChild(child);
  return element;
}

export function serializeElement(element: XmlElement): string {
  return new XMLSerializer().serializeToString(element);
}

export function serializeDocument(root: XmlElement): string {
  return XML_DECLARATION + serializeElement(root);
}
