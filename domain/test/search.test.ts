import fc from 'fast-check';
import {expect, test} from 'vitest';
import {foldText, matchesWords, searchWords} from '../src';

const finds = (typed, text) => matchesWords(foldText(text), searchWords(typed));

test.each([
  ['ecran', 'Écran 24"'],
  ['izmir', 'İzmir Gıda'],
  ['isik', 'Işık Ticaret'],
  ['strasse', 'Straßenbesen'],
  ['  oil   OLIVE ', 'Olive oil 5 L'],
  ['50%', 'Cocoa 50%'],
  ['a_1', 'Bolt A_1'],
  ["o'neill", 'O’Neill & Sons'],
  ['lodz', 'Łódź'],
  ['', 'Anything'],
])('"%s" finds "%s"', (typed, text) => {
  expect(finds(typed, text)).toBe(true);
});

test.each([
  ['50%', 'Cocoa 500 g'],
  ['a_1', 'Bolt AB1'],
  ['olive vinegar', 'Olive oil 5 L'],
])('"%s" misses "%s"', (typed, text) => {
  expect(finds(typed, text)).toBe(false);
});

test('any text finds itself, and folds to a single line', () => {
  fc.assert(
    fc.property(fc.string({unit: 'binary'}), text => {
      expect(finds(text, text)).toBe(true);
      expect(foldText(`${text}\n${text}`)).not.toContain('\n');
    }),
    {seed: 1},
  );
});
