import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getNameKey, splitWords } from './normalize';

for (const [name, typed] of [
  ['Zürich', 'Zuerich'],
  ['Zürich', 'Zu\u0308rich'],
  ['Århus', 'Aarhus'],
  ['Łódź', 'lodz'],
  ['Tromsø', 'Tromso'],
  ['İstanbul', 'istanbul'],
  ['Diyarbakır', 'DIYARBAKIR'],
  ['Hà Nội', 'hanoi'],
  ['Βόλος', 'ΒΟΛΟΣ'],
  ['Орёл', 'орел'],
  ['أسوان', 'اسوان'],
  ['ＴＯＫＹＯ', 'Tokyo'],
  ['Tier\u00adpark', 'Tierpark'],
] as const) {
  test(`${typed} has the key of ${name}`, () => {
    assert.equal(getNameKey(typed), getNameKey(name));
  });
}

test('keeps the vowel signs of Devanagari', () => {
  assert.notEqual(getNameKey('दिल'), getNameKey('दाल'));
});

test('splits a script without spaces into characters', () => {
  assert.deepEqual(splitWords('東京 Tower'), ['東', '京', 'tower']);
});
