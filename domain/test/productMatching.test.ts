import {describe, expect, it} from 'vitest';
import {findByBarcode, normalizeBarcode, searchProducts} from '../src';

describe('barcodes', () => {
  it.each([
    ['036000291452', '0036000291452'],
    ['4006381333931', ' 4006381333931\n'],
    ['4006381333931', '4 006381 333931'],
    ['4006381333931', '04006381333931'],
  ])('%j and %j are the same', (one, other) => {
    expect(normalizeBarcode(one)).toBe(normalizeBarcode(other));
  });

  it.each([
    ['4006381333931', '14006381333938'],
    ['AB 12', 'AB12'],
    ['0123', '123'],
  ])('%j and %j differ', (one, other) => {
    expect(normalizeBarcode(one)).not.toBe(normalizeBarcode(other));
  });
});

const oil = {
  name: 'Olive oil 5 L',
  sku: 'OIL-5',
  barcode: '036000291452',
  variants: [],
};
const apron = {
  name: 'Crêpe apron',
  sku: 'APR',
  barcode: null,
  variants: [
    {id: 's', attributes: {size: 'S', color: 'Navy'}, barcode: null},
    {id: 'm', attributes: {size: 'M', color: 'Red'}, barcode: '4006381333931'},
  ],
};
const catalogue = [apron, oil];

describe('scanning a cached catalogue', () => {
  it('finds a product by either form of its code', () => {
    expect(findByBarcode(catalogue, '0036000291452')).toEqual([oil]);
  });

  it('tells which variant matched', () => {
    expect(findByBarcode(catalogue, '4006381333931')).toEqual([
      {...apron, matched_variant_id: 'm'},
    ]);
  });

  it.each(['400638133', '', ' '])('finds nothing for %j', code => {
    expect(findByBarcode(catalogue, code)).toEqual([]);
  });
});

describe('searching a cached catalogue', () => {
  it.each([
    ['  oil   OLIVE ', [oil]],
    ['navy crepe', [apron]],
    ['oil-5', [oil]],
    ['291452', [oil]],
    ['4 006381 333931', [{...apron, matched_variant_id: 'm'}]],
    ['00036000291452', [oil]],
    ['olive apron', []],
    ['', catalogue],
  ])('%j', (typed, found) => {
    expect(searchProducts(catalogue, typed)).toEqual(found);
  });
});
