import {expect, it} from 'vitest';
import {addApron, addPurchase, count} from '../server/test/support/field';
import {
  accessViolations,
  airplaneMode,
  button,
  clippedTexts,
  inBrowser,
  see,
  setTextSize,
} from './support';

inBrowser('the other modules', world => {
  it.each([
    [320, 100],
    [390, 200],
  ])(
    'meet WCAG AA and clip nothing at %i dp and %i percent text',
    async (width, percent) => {
      const {company} = world;
      const apron = await addApron(company, {
        min_stock: 10,
        sale_price: '1249.90',
      });
      const item = {product_id: apron.id, variant_id: apron.variants[0].id};
      const lines = [{...item, quantity: 1_200, unit_price: '1249.90'}];
      const purchase = await addPurchase(company, [item]);
      await company.addOrder({
        lines,
        status: 'delivered',
        delivered_at: new Date().toISOString(),
      });
      const order = await company.addDispatchedOrder({lines: [item]});
      const user = await company.addUser(company.owner.user.permissions, {
        display_name: 'Pia Lindqvist',
      });
      await company.save('orders', {id: order.id, driver_id: user.id});

      const page = await world.phone(user, '/app/', {
        viewport: {width, height: 844},
      });
      await setTextSize(page, percent);
      const faults = [];
      async function audit(path, text) {
        if (path) {
          await page.goto(`/app/${path}`);
        }
        await see(page, text);
        const found = [
          ...(await accessViolations(page)),
          ...(await clippedTexts(page)),
        ];
        faults.push(...found.map(fault => `${text}: ${fault}`));
      }

      await audit('home', 'Upcoming dues');
      await audit('home/net_profit', 'Sold for');
      await audit('finance', 'Stock value');
      await audit('receiving', purchase.supplier);
      await audit(`receiving/${purchase.id}`, '10 ordered');
      await audit('driver', order.number);
      await audit(`driver/${order.id}`, 'Not taken');
      await audit('lookup', 'Apron');
      await audit(`lookup/${apron.id}`, 'Sale price');
      await audit(`count/${apron.id}`, 'Not counted');

      await airplaneMode(page, true);
      await page.getByLabel('Counted: L / Red').fill('4');
      await button(page, 'Save').tap();
      await count(company.owner, apron, 9, apron.variants[1]);
      await airplaneMode(page, false);
      await see(page, 'Count not saved');
      await audit('count/unsaved', 'Save anyway');
      expect(faults).toEqual([]);
    },
  );
});
