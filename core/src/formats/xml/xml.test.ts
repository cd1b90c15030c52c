import { expect, it } from 'vitest';
import { createElement, serializeDocument, serializeElement } from '.';

it('escapes text', () => {
  expect(serializeElement(createElement('a', '<b> & ]]>'))).toBe('<a>&lt;b&gt; &amp; ]]&gt;</a>');
});

it('escapes an attribute value', () => {
  expect(serializeElement(createElement('a', [], { title: '"<&' }))).toBe('<a title="&quot;&lt;&amp;"/>');
});

it('replaces characters that XML forbids with spaces', () => {
  expect(serializeElement(createElement('a', '1\x1D2\uD8003😀'))).toBe('<a>1 2 3😀</a>');
});

it('omits falsy children', () => {
  expect(serializeElement(createElement('a', [false, '', null, createElement('b')]))).toBe('<a><b/></a>');
});

it('declares UTF-8 before the root element', () => {
  expect(serializeDocument(createElement('a'))).toBe('<?xml version="1.0" encoding="UTF-8"?>\n<a/>');
});
