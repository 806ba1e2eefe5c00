import {execFile} from 'node:child_process';
import {readFileSync} from 'node:fs';
import {join} from 'node:path';
import {promisify} from 'node:util';
import {parse} from 'csv-parse/sync';
import {beforeAll, describe, expect, test} from 'vitest';
import {ok, onEachDatabase, PASSWORD} from '../../../server/test/support';
import {count, watchFeed} from '../../../server/test/support/field';
import {sendNorthwind} from '../connector';
import {idOf} from '../records';

const folder = process.env.NORTHWIND_DIR;

/** In whole numbers, and with none of the product's code. */
function aprilSales() {
  const table = name =>
    parse(readFileSync(join(folder, name)), {columns: true});
  const shipped = new Set(
    table('orders.csv')
      .filter(order => /^4\/\d+\/1998$/.test(order.ShippedDate))
      .map(order => order.OrderID),
  );
  const hundredths = text => Math.round(Number(text) * 100);
  const tenThousandths = table('order_details.csv')
    .filter(line => shipped.has(line.OrderID))
    .reduce(
      (sum, line) =>
        sum +
        line.Quantity *
          hundredths(line.UnitPrice) *
          (100 - hundredths(line.Discount)),
      0,
    );
  return (Math.round(tenThousandths / 100) / 100).toFixed(2);
}

onEachDatabase('the Northwind connector', server => {
  test('runs from the command line, and explains a refusal', async () => {
    const {code, owner} = await server.newCompany();
    const run = OFFICE_PASSWORD =>
      promisify(execFile)(
        process.execPath,
        `--import tsx ../main.ts fixture --url ${server.url} --company ${code} --user owner`.split(
          ' ',
        ),
        {cwd: import.meta.dirname, env: {...process.env, OFFICE_PASSWORD}},
      );

    await expect(run('not the password')).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringContaining('Wrong credentials'),
    });
    expect((await run(PASSWORD)).stdout).toContain('Sent 2 orders');
    expect((await owner.read('/orders')).items).toMatchObject([
      {number: '502', status: 'preparing'},
      {number: '501', status: 'delivered'},
    ]);
  });

  describe.skipIf(!folder)("with Northwind's tables", () => {
    let owner;
    const send = () => sendNorthwind(folder, server.url, owner.credentials);
    beforeAll(async () => {
      owner = (await server.newCompany()).owner;
      await send();
    });

    test('Home shows 21 pending orders and 22 low-stock products', async () => {
      expect(await owner.read('/dashboard')).toMatchObject({
        pending_orders: 21,
        low_stock: 22,
      });
      expect(
        (await owner.read('/dashboard/pending_orders')).items,
      ).toHaveLength(21);
      expect((await owner.read('/dashboard/low_stock')).items).toHaveLength(22);
    });

    test('sales in April 1998 equal a sum worked out from the files', async () => {
      server.setTime('1998-04-30T18:00:00Z');
      expect(Number(aprilSales())).toBeGreaterThan(100_000);
      expect((await owner.read('/dashboard')).sales).toBe(aprilSales());
    });

    test("a second run changes nothing, not even after the warehouse's work", async () => {
      const order = await owner.read(`/orders/${idOf('order', 11077)}`);
      expect(order.lines).toHaveLength(25);
      await ok(owner.prepareAll(order));
      await ok(
        count(owner, await owner.read(`/products/${idOf('product', 1)}`), 500),
      );
      const feed = await watchFeed(owner);

      expect(await send()).toMatchObject({
        customers: 91,
        products: 77,
        orders: 830,
      });
      expect(await feed()).toEqual([]);
      expect((await owner.read(`/orders/${order.id}`)).status).toBe('ready');
      expect((await owner.read(`/products/${idOf('product', 1)}`)).stock).toBe(
        500,
      );
    });
  });
});
