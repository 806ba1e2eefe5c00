import {
  cpSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {expect, onTestFinished, test} from 'vitest';
import {readNorthwind} from '../records';

const FIXTURE = join(import.meta.dirname, 'fixture');
const read = folder => readNorthwind(folder, 'Europe/Berlin');

function readWith(table, rewrite) {
  const folder = mkdtempSync(join(tmpdir(), 'wfs-northwind-'));
  onTestFinished(() => rmSync(folder, {recursive: true}));
  cpSync(FIXTURE, folder, {recursive: true});
  const file = join(folder, `${table}.csv`);
  writeFileSync(file, rewrite(readFileSync(file, 'utf8')));
  return read(folder);
}

const swap = (from, to) => text => text.replaceAll(from, to);
const US_DATE = /(\d+)\/(\d+)\/(\d+)/g;

test('rows become records', () => {
  const records = read(FIXTURE);
  expect(records).toMatchObject({
    customers: [
      {
        name: 'Café Beispiel',
        address: 'Musterstraße 1, 10115 Berlin, Germany',
        country: 'DE',
      },
      {phone: '020 7946 0123', country: 'GB'},
    ],
    products: [
      {sku: '1', purchase_price: '19.2500', opening_stock: 40, min_stock: 10},
      {sku: '2'},
    ],
    orders: [
      // The clocks went forward between these two noons.
      {
        status: 'delivered',
        created_at: '1998-03-27T11:00:00.000Z',
        delivered_at: '1998-03-29T10:00:00.000Z',
        lines: [{quantity: 3, unit_price: '23.3750'}],
      },
      {number: '502', created_at: '1998-04-02T10:00:00.000Z'},
    ],
    'purchase-orders': [
      {
        supplier: 'Example Dairy',
        expected_date: '1998-04-09',
        lines: [{ordered: 24}],
      },
    ],
  });
  expect(records.orders[1]).not.toHaveProperty('status');
});

test.each([
  [
    'order_details',
    'semicolons and decimal commas',
    text => text.replaceAll(',', ';').replaceAll('.', ','),
  ],
  ['order_details', 'a discount as a float', swap('0.05', '5.0000001E-2')],
  ['order_details', 'IDs as decimals', swap('502', '502.0')],
  [
    'customers',
    'a title, empty rows and Windows line ends',
    text => `\ufeffOur customers\n\n${text},,,,,,,\n`.replaceAll('\n', '\r\n'),
  ],
  ['customers', 'no-break spaces', swap(' ', '\u00a0')],
  ['products', 'other column spellings', swap('UnitPrice', 'unit_price')],
  ['orders', 'NULL for an empty cell', swap(',\n', ',NULL\n')],
  ['orders', 'ISO times', swap(US_DATE, '$3-0$1-$2 00:00:00.000')],
  ['orders', 'the day first', swap(US_DATE, '$2/$1/$3')],
  ['orders', 'dotted dates', swap(US_DATE, '$2.$1.$3')],
])('%s with %s reads the same', (table, _form, rewrite) => {
  expect(readWith(table, rewrite)).toEqual(read(FIXTURE));
});

test.each([
  [
    'products',
    'line 2: UnitPrice is "1,200". Write 1200 or 1.2000',
    swap('27.5', '"1,200"'),
  ],
  ['products', 'line 2: ProductName is empty', swap('Black tea', '')],
  [
    'orders',
    'line 2: OrderDate is "3/7/1998", and the file does not show',
    swap('3/2', '3/'),
  ],
  [
    'orders',
    'line 3: OrderDate is "4/31/1998", not a date',
    swap('4/2', '4/31'),
  ],
  ['orders', 'line 3: CustomerID OTHER is unknown', swap('SAMPL', 'OTHER')],
  ['orders', 'line 3: OrderID 501 appears twice', swap('502', '501')],
  [
    'order_details',
    'line 3: Quantity is "6.5", not a whole number',
    swap(',6,', ',6.5,'),
  ],
])('%s.csv, %s', (table, message, rewrite) => {
  expect(() => readWith(table, rewrite)).toThrow(`${table}.csv, ${message}`);
});
