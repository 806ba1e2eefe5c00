import {beforeEach, expect, it} from 'vitest';
import {addOrderOf, button, inBrowser, see} from '../support';

inBrowser('a finger on WhatsApp', world => {
  let page;

  beforeEach(async () => {
    const {company} = world;
    const customer = await company.addCustomer({phone: '0171 3920045'});
    const order = await addOrderOf(company, ['Apples'], {
      customer_id: customer.id,
    });
    page = await world.phone(
      await company.addUser(['orders']),
      `/app/orders/${order.id}`,
      {permissions: ['clipboard-read', 'clipboard-write']},
    );
    await page.evaluate(() => {
      window.opened = [];
      window.open = url => window.opened.push(url) && {};
    });
  });

  it('opens the chat once on a tap', async () => {
    await button(page, 'WhatsApp').tap();
    await page.getByRole('checkbox').tap();
    await see(page, '1 of 1 ready');
    expect(await page.evaluate('opened')).toEqual([
      'https://wa.me/491713920045',
    ]);
  });

  it('copies the number on a long press, and opens nothing', async () => {
    const {x, y} = await button(page, 'WhatsApp').boundingBox();
    const devtools = await page.context().newCDPSession(page);
    const touch = (type, ...touchPoints) =>
      devtools.send('Input.dispatchTouchEvent', {type, touchPoints});
    await touch('touchStart', {x: x + 20, y: y + 20});
    await see(page, 'Copied');
    await touch('touchEnd');
    expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(
      '+491713920045',
    );
    expect(await page.evaluate('opened')).toEqual([]);
  });
});
