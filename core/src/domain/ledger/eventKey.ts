import { normalizeSearchText } from '@retail/common/text';

/**
 * Identifies something that happened once, such as a supplier's invoice, by what each device would enter for it. Parties
 * and items are identified by name, since each device can have created a record of its own.
 */
export function buildEventKey(eventType: string, ...parts: readonly (string | number)[]): string {
  return [eventType, ...parts.map((part) => normalizeSearchText(String(part)))].join(':');
}
