import { expect, it } from 'vitest';
import { buildExampleScaleLabel, parseScaleLabel, scaleLabelLayoutSchema } from './scaleLabel';

const layout = scaleLabelLayoutSchema.parse({});

it('reads the item code and the weight', () => {
  expect(parseScaleLabel('2100123012503', layout)).toEqual({ itemCode: '00123', value: '1.25' });
});

it('skips a digit between the item code and the value', () => {
  expect(parseScaleLabel('2100123712502', { ...layout, valueLength: 4, valueDecimals: 2 })?.value).toBe('12.5');
});

it('restores the leading zero of a label reported as UPC-A', () => {
  expect(parseScaleLabel('200123012502', { ...layout, prefix: '02' })).toEqual({ itemCode: '00123', value: '1.25' });
});

it.each([
  ['a wrong check digit', '2100123012504'],
  ['another prefix', '9501101530003'],
  ['an EAN-8', '21001234'],
])('returns null for %s', (_, text) => {
  expect(parseScaleLabel(text, layout)).toBeNull();
});

it('builds an example with its check digit', () => {
  expect(buildExampleScaleLabel(layout)).toBe('2100123012503');
});

it('refuses a layout of more than 12 digits', () => {
  expect(scaleLabelLayoutSchema.safeParse({ valueLength: 6 }).error?.issues).toMatchObject([
    { path: ['valueLength'], message: 'scaleLayoutTooLong' },
  ]);
});
