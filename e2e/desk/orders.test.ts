import {randomUUID} from 'node:crypto';
import {expect, it} from 'vitest';
import {ok} from '../../server/test/support';
import {finish, photoForm} from '../../server/test/support/field';
import {addOrderOf, button, inBrowser, see} from '../support';
import * as desk from './support';

inBrowser('orders at the desk', world => {
  const stored = ({id}) => world.company.owner.read(`/office/orders/${id}`);
  async function open(order) {
    const page = await desk.openDesk(world);
    await desk.openOrder(page, order.number);
    return page;
  }

  it("an edit assigns the driver, unticks only the changed line, and keeps a colleague's changes", async () => {
    const {company} = world;
    const driver = await company.addUser(['delivery'], {display_name: 'Dora'});
    const order = await addOrderOf(company, ['Apples', 'Beans']);
    await ok(company.owner.prepareAll(order));
    const page = await open(order);
    await desk.link(page, 'Edit').click();
    await desk.pick(page, 'Driver', 'Dora');
    await desk.fillIn(page, {
      'Quantity of Beans': 5,
      'Unit price of Beans': '12,50',
    });
    const extra = {
      id: randomUUID(),
      product_id: (await company.addProduct()).id,
      quantity: 1,
      unit_price: '1',
    };
    await company.save('orders', {
      id: order.id,
      notes: 'Gate 5',
      lines: [...order.lines, extra],
    });
    await desk.save(page);

    expect(await stored(order)).toMatchObject({
      driver_id: driver.id,
      notes: 'Gate 5',
      lines: [
        {ready: true},
        {ready: false, quantity: 5, unit_price: '12.50'},
        {id: extra.id},
      ],
    });
  });

  it('an ambiguous price gets a message, and nothing is saved', async () => {
    const order = await addOrderOf(world.company, ['Apples']);
    const page = await open(order);
    await desk.link(page, 'Edit').click();
    await desk.fillIn(page, {'Unit price of Apples': '1,250'});
    await button(page, 'Save').click();

    await see(page, /1250.*1\.25|1\.25.*1250/);
    expect(await stored(order)).toEqual(order);
  });

  it('keeps an amount on one line beside a long name', async () => {
    const {id} = await world.company.addCustomer({name: 'W'.repeat(200)});
    await world.company.addOrder({
      customer_id: id,
      lines: [{quantity: 1_200, unit_price: '1249.90'}],
    });
    const page = await desk.openDesk(world);
    const pieces = await page.getByText('€1,499,880.00').evaluate(cell => {
      const range = document.createRange();
      range.selectNodeContents(cell);
      return [...range.getClientRects()].map(({right}) => right);
    });
    expect(pieces).toHaveLength(1);
    expect(pieces[0]).toBeLessThan(desk.DESKTOP.viewport.width);
  });

  it('cancels an order, after asking', async () => {
    const order = await world.company.addOrder();
    const page = await open(order);
    await button(page, 'Cancel order').click();
    await button(page.getByRole('dialog'), 'Cancel order').click();

    await desk.seeStatus(page, 'Cancelled');
    expect((await stored(order)).status).toBe('cancelled');
  });

  it('records a pick-up as delivered', async () => {
    const order = await world.company.addDispatchedOrder();
    const page = await open(order);
    await button(page, 'Record delivery').click();
    await button(page.getByRole('dialog'), 'Record delivery').click();

    await desk.seeStatus(page, 'Delivered');
    expect((await stored(order)).status).toBe('delivered');
  });

  it("shows a driver's result and photo without a refresh", async () => {
    const driver = await world.company.addUser(['delivery']);
    const order = await world.company.addDispatchedOrder({
      driver_id: driver.id,
    });
    const page = await open(order);
    await ok(finish(driver, order, ['not_taken']));
    await ok(
      driver.post(
        `/orders/${order.id}/photos`,
        photoForm(await page.screenshot({type: 'jpeg'})),
      ),
    );

    await desk.seeStatus(page, 'Partial');
    const photo = page.locator('img[src^="blob:"]');
    expect(
      await photo.evaluate(image =>
        image.decode().then(() => image.naturalWidth),
      ),
    ).toBe(desk.DESKTOP.viewport.width);
  });
});
