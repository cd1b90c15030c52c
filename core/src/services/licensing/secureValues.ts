import type { z } from 'zod';
import type { CorePlatform } from '../../platform';
import { findReadableEntry } from '../startup';

export async function findSecureValue<Value>(
  platform: CorePlatform,
  key: string,
  schema: z.ZodType<Value>,
): Promise<Value | null> {
  const json = await findReadableEntry(platform, key);
  return json === null ? null : schema.parse(JSON.parse(json));
}

/** A null `value` removes the key. */
export function saveSecureValue({ secureStorage }: CorePlatform, key: string, value: unknown): Promise<void> {
  return value === null ? secureStorage.removeItem(key) : secureStorage.setItem(key, JSON.stringify(value));
}
