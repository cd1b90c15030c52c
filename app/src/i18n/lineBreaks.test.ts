import { preventCodeWrapping } from './lineBreaks';

it('keeps a date on one line', () => {
  expect(preventCodeWrapping('Due 2027-01-08')).toBe('Due 2027-\u206001-\u206008');
});

it('keeps a document number on one line', () => {
  expect(preventCodeWrapping('بيع WMW-S-1234')).toBe('بيع WMW-\u2060S-\u20601234');
});

it('lets other text wrap at a hyphen', () => {
  expect(preventCodeWrapping('Film-coated B-12')).toBe('Film-coated B-12');
});
