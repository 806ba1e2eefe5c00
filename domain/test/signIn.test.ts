import {expect, test} from 'vitest';
import {lockoutMessage, normalizeCompanyCode, normalizeUsername} from '../src';

test('a company code ignores case and outer spaces', () => {
  expect(normalizeCompanyCode(' acme1 ')).toBe('ACME1');
});

test.each([
  [' Anna ', 'anna'],
  ['İLKAY', 'ilkay'],
  ['IŞIK', 'ışık'],
  ['Zoe\u0308', 'zoë'],
])('"%s" and "%s" are one username', (one, other) => {
  expect(normalizeUsername(one)).toBe(normalizeUsername(other));
});

test('the lockout message rounds up to whole minutes', () => {
  expect(lockoutMessage(240_001)).toContain('in 5 minutes.');
  expect(lockoutMessage(1)).toContain('in 1 minute.');
});
