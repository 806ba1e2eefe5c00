import {createHash} from 'node:crypto';
import {
  addDays,
  startOfDay,
  type OfficeCustomerInput,
  type OfficeOrderInput,
  type OfficeProductInput,
  type PurchaseOrderInput,
} from '@wfs/domain';
import Big from 'big.js';
import {getCountries} from 'libphonenumber-js';
import type {Row} from './row';
import {pair, readTable} from './table';

/** Northwind has no costs and no dates for goods on order, so these are assumed. */
const COST_SHARE_OF_LIST_PRICE = '0.7';
const SUPPLIER_LEAD_DAYS = 7;

type Keyed<Input> = Input & {id: string};

const countryNames = new Intl.DisplayNames('en', {type: 'region'});
const COUNTRY_CODES = new Map([
  ...getCountries().map(
    code => [countryNames.of(code)?.toLowerCase(), code] as const,
  ),
  ['uk', 'GB'],
  ['usa', 'US'],
]);

/** The same key always gives the same UUID, which is what makes a second run safe. */
export function idOf(...key: (string | number)[]): string {
  return createHash('sha256')
    .update(['northwind', ...key].join('/').toLowerCase())
    .digest('hex')
    .replace(/^(.{8})(.{4})(.{3})(.{3})(.{12}).*/, '$1-$2-8$3-8$4-$5');
}

/** Counted back from the day's end, because clocks change before noon. */
function noon(day: string, timeZone: string): string {
  const end = startOfDay(addDays(day, 1), timeZone);
  return new Date(end.getTime() - 12 * 3_600_000).toISOString();
}

function customer(row: Row): Keyed<OfficeCustomerInput> {
  const country = row.text('Country');
  const town = `${row.text('PostalCode')} ${row.text('City')}`.trim();
  return {
    id: idOf('customer', row.key('CustomerID')),
    name: row.filled('CompanyName'),
    phone: row.text('Phone'),
    address: [row.text('Address'), town, row.text('Region'), country]
      .filter(Boolean)
      .join(', '),
    country:
      country &&
      (COUNTRY_CODES.get(country.toLowerCase()) ??
        row.fail('Country', `is "${country}", not a country's English name`)),
  };
}

function product(row: Row): Keyed<OfficeProductInput> {
  const price = row.decimal('UnitPrice');
  return {
    id: idOf('product', row.key('ProductID')),
    name: row.filled('ProductName'),
    sku: row.key('ProductID'),
    sale_price: price.toFixed(4),
    purchase_price: price.times(COST_SHARE_OF_LIST_PRICE).toFixed(4),
    min_stock: row.integer('ReorderLevel'),
    opening_stock: row.integer('UnitsInStock'),
  };
}

function order(
  row: Row,
  details: Row[],
  timeZone: string,
): Keyed<OfficeOrderInput> {
  const number = row.key('OrderID');
  if (details.length === 0) {
    row.fail('OrderID', `${number} has no lines`);
  }
  return {
    id: idOf('order', number),
    number,
    customer_id: idOf('customer', row.key('CustomerID')),
    created_at: noon(row.day('OrderDate'), timeZone),
    ...(row.text('ShippedDate') !== '' && {
      status: 'delivered',
      delivered_at: noon(row.day('ShippedDate'), timeZone),
    }),
    lines: details.map(line => ({
      id: idOf('line', number, line.key('ProductID')),
      product_id: idOf('product', line.key('ProductID')),
      quantity: line.integer('Quantity'),
      unit_price: new Big(1)
        .minus(line.decimal('Discount'))
        .times(line.decimal('UnitPrice'))
        .toFixed(4),
    })),
  };
}

function purchaseOrder(
  supplier: Row,
  products: Row[],
  expected: string,
): Keyed<PurchaseOrderInput> {
  return {
    id: idOf('purchase-order', supplier.key('SupplierID')),
    supplier: supplier.filled('CompanyName'),
    expected_date: expected,
    lines: products.map(row => ({
      id: idOf('purchase-line', row.key('ProductID')),
      product_id: idOf('product', row.key('ProductID')),
      ordered: row.integer('UnitsOnOrder'),
    })),
  };
}

/** The Office API's records by collection, each after those it refers to. */
export function readNorthwind(
  folder: string,
  timeZone: string,
): Record<string, {id: string}[]> {
  const table = (name: string): Row[] => readTable(folder, `${name}.csv`);
  const customers = table('customers');
  const products = table('products');
  const orders = table('orders');
  const details = table('order_details');
  // Checked now, so that a broken reference is reported by its line before anything is sent.
  pair(customers, orders, 'CustomerID');
  pair(products, details, 'ProductID');

  const onOrder = products.filter(row => row.integer('UnitsOnOrder') > 0);
  const lastDay = orders
    .map(row => row.day('OrderDate'))
    .sort()
    .at(-1);
  if (!lastDay) {
    throw new Error('orders.csv has no rows');
  }
  const expected = addDays(lastDay, SUPPLIER_LEAD_DAYS);

  return {
    customers: customers.map(customer),
    products: products.map(product),
    orders: pair(orders, details, 'OrderID').map(([row, lines]) =>
      order(row, lines, timeZone),
    ),
    'purchase-orders': pair(table('suppliers'), onOrder, 'SupplierID')
      .filter(([, rows]) => rows.length > 0)
      .map(([supplier, rows]) => purchaseOrder(supplier, rows, expected)),
  };
}
