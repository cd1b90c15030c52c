import { escape } from 'es-toolkit';

/** Trusted HTML, which `markup` inserts without escaping. */
export class Markup {
  constructor(readonly html: string) {}
}

export type MarkupValue = Markup | string | number | false | null | undefined | MarkupValue[];

function renderValue(value: MarkupValue): string {
  if (value instanceof Markup) return value.html;
  if (Array.isArray(value)) return value.map(renderValue).join('');
  return value === false ? '' : escape(String(value ?? ''));
}

/** A template tag that escapes its values. */
export function markup(strings: TemplateStringsArray, ...values: MarkupValue[]): Markup {
  return new Markup(strings.map((text, index) => text + renderValue(values[index])).join(''));
}
