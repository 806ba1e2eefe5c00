import {describe, expect, it} from 'vitest';
import {
  callLink,
  destinationOf,
  directionsLink,
  readPhones,
  whatsAppLink,
} from '../src';

describe('a phone field as offices type it', () => {
  it.each([
    ['030 23125 123', 'DE', ['+493023125123'], true],
    ['+49 (0)30 23125123', 'DE', ['+493023125123'], true],
    ['0049 30 23125123', 'FR', ['+493023125123'], true],
    ['+49 30 23125123 ext. 12', 'DE', ['+493023125123'], true],
    ['0171 3920045 (Lager)', 'DE', ['+491713920045'], true],
    [
      '0171 3920012 / 030 23125123',
      'DE',
      ['+491713920012', '+493023125123'],
      true,
    ],
    ['06.39.98.12.34', 'FR', ['+33639981234'], true],
    ['02 1234 5678', 'IT', ['+390212345678'], true],
    ['Tel: 06-12345678', 'NL', ['+31612345678'], true],
    ['0532 123 45 67', 'TR', ['+905321234567'], true],
    ['\u202a+34 612 34 56 78\u202c', 'ES', ['+34612345678'], true],
    ['0044 20 7946 0123', 'IE', ['+442079460123'], true],
    ['604-555-0123 Local 212', 'CA', ['+16045550123'], true],
    ['88.60.15.31', 'FR', ['88601531'], false],
    ['n/a', 'DE', [], false],
    ['12', 'DE', [], false],
    ['   ', 'DE', [], false],
    ['030/23125123', 'DE', ['+493023125123'], true],
    ['030 / 2312 5123', 'DE', ['+493023125123'], true],
    ['030 - 23125123', 'DE', ['+493023125123'], true],
    ['030 23125123, DW 12', 'DE', ['+493023125123'], true],
    [
      '030 23125123 oder 0171 3920012',
      'DE',
      ['+493023125123', '+491713920012'],
      true,
    ],
    [
      'Tel 030 23125123 Mobil 0171 3920012',
      'DE',
      ['+493023125123', '+491713920012'],
      true,
    ],
    ['030 23125123\n+49 30 23125123', 'DE', ['+493023125123'], true],
    ['88.60.15.31 poste 12', 'FR', ['88601531'], false],
    ['88.60.15.31 / 88.60.15.32', 'FR', ['88601531', '88601532'], false],
    ['88.60.15.31; 06 39 98 12 34', 'FR', ['88601531', '+33639981234'], true],
    ['+49 30 23125123', 'ZZ', ['+493023125123'], true],
  ])('%j in %s calls %j', (text, country, call, whatsApp) => {
    const phones = readPhones(text, country);
    expect(phones.map(phone => phone.dial)).toEqual(call);
    expect(phones.some(phone => phone.valid)).toBe(whatsApp);
  });

  it('shows an extension and does not dial it', () => {
    const [phone] = readPhones('604-555-0123 Local 212', 'CA');
    expect(phone.text).toBe('604-555-0123 ext. 212');
    expect(callLink(phone)).toBe('tel:+16045550123');
    expect(whatsAppLink(phone)).toBe('https://wa.me/16045550123');
  });

  it('keeps the label beside each of several numbers', () => {
    const phones = readPhones('0171 3920045 (Lager) / Büro 030 23125123', 'DE');
    expect(phones.map(phone => phone.text)).toEqual([
      '0171 3920045 (Lager)',
      'Büro 030 23125123',
    ]);
  });
});

describe('directions', () => {
  it.each([
    [
      'Gate 3 & 4, Dock #2, Cork',
      'Gate%203%20%26%204%2C%20Dock%20%232%2C%20Cork',
    ],
    [
      'Königstraße 1\r\n70173 Stuttgart',
      'K%C3%B6nigstra%C3%9Fe%201%2C%2070173%20Stuttgart',
    ],
  ])('lead to %j', (address, query) => {
    const destination = destinationOf({address, lat: 1, lng: 2});
    expect(directionsLink(destination, 'android')).toBe('geo:0,0?q=' + query);
    expect(directionsLink(destination, 'ios')).toBe(
      'https://maps.apple.com/?daddr=' + query,
    );
  });

  it('fall back to the coordinates, which may be zero', () => {
    expect(destinationOf({address: null, lat: 51.48, lng: 0})).toBe('51.48,0');
  });

  it('have nowhere to go with a blank address', () => {
    expect(destinationOf({address: ' \n ', lat: null, lng: null})).toBeNull();
  });
});
