import { expect, it } from 'vitest';
import { isolateUserText } from '.';

it('isolates each line in its own direction', () => {
  expect(isolateUserText('Panadol أقراص\nThank you.')).toBe('\u2067Panadol أقراص\u2069\n\u2066Thank you.\u2069');
});

it('removes a direction override that would reverse the price after it', () => {
  expect(isolateUserText('box\u2069\u202E')).toBe('\u2066box\u2069');
});
