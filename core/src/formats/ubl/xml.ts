import { compact, escape } from 'es-toolkit';

export interface XmlElement {
  name: string;
  /** Falsy children are left out. */
  content: string | readonly (XmlElement | false | '' | null | undefined)[];
  attributes: Record<string, string>;
}

/** Characters that XML 1.0 cannot hold, and the replacement character, which readers take for a wrong encoding. */
const UNWRITABLE_CHARACTERS = /[\p{Cc}\p{Cs}\uFFFD-\uFFFF]/gu;

export function createElement(
  name: string,
  content: XmlElement['content'],
  attributes: XmlElement['attributes'] = {},
): XmlElement {
  return { name, content, attributes };
}

function escapeText(text: string): string {
  return escape(text.replace(UNWRITABLE_CHARACTERS, ' '));
}

function serializeElement({ name, content, attributes }: XmlElement, indent: string): string {
  const attributeText = Object.entries(attributes)
    .map(([key, value]) => ` ${key}="${escapeText(value)}"`)
    .join('');
  const contentText =
    typeof content === 'string'
      ? escapeText(content)
      : `\n${compact(content)
          .map((child) => serializeElement(child, `${indent}  `))
          .join('')}${indent}`;
  return `${indent}<${name}${attributeText}>${contentText}</${name}>\n`;
}

export function serializeDocument(root: XmlElement): string {
  return `<?xml version="1.0" encoding="UTF-8"?>\n${serializeElement(root, '')}`;
}
