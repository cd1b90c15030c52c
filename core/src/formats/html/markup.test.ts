import { expect, it } from 'vitest';
import { markup } from './markup';

it('escapes text and attribute values', () => {
  expect(markup`<p title="${'"x"'}">${'<b>&'}</p>`.html).toBe('<p title="&quot;x&quot;">&lt;b&gt;&amp;</p>');
});

it('escapes nested markup once', () => {
  expect(markup`<ul>${['&', '<'].map((text) => markup`<li>${text}</li>`)}</ul>`.html).toBe(
    '<ul><li>&amp;</li><li>&lt;</li></ul>',
  );
});

it('renders zero', () => {
  expect(markup`${0}`.html).toBe('0');
});

it('renders nothing for false, null and undefined', () => {
  expect(markup`${false}${null}${undefined}`.html).toBe('');
});
