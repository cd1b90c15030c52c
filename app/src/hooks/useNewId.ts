import { createId } from '@retail/core/services/framework';
import { useState } from 'react';
import { usePlatform } from './usePlatform';

/** An ID created when the form opens, so a double tap or a retry saves one record. */
export function useNewId(): string {
  const platform = usePlatform();
  const [id] = useState(() => createId(platform));
  return id;
}
