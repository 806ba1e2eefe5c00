import {randomUUID} from 'node:crypto';
import {expect, it} from 'vitest';
import {
  accessViolations,
  addOrderOf,
  airplaneMode,
  button,
  clippedTexts,
  inBrowser,
  lineRow,
  openTab,
  see,
  setTextSize,
  submitSignIn,
} from '../support';

const NAMES = [
  'Apples',
  'Cold-pressed Kalamata olive oil, extra virgin, in 5 litre tins',
  'Coffee',
  'Dates',
];

inBrowser('access', world => {
  it.each([
    [390, 100],
    [320, 100],
    [320, 200],
  ])(
    'at %i dp and %i percent text, no state breaks WCAG AA or clips its text',
    async (width, textSize) => {
      const {company} = world;
      const customer = await company.addCustomer({
        name: 'Gasthof zur Alten Dampfschifffahrtsgesellschaft',
        phone: '030 23125001 / 030 23125002',
      });
      const order = await addOrderOf(company, NAMES, {
        customer_id: customer.id,
        number: 'SO-2027-004711',
        notes: 'Gate 2.\n'.repeat(9),
      });
      const picker = await company.addUser(['orders', 'dispatch'], {
        display_name: 'Pia Lindqvist',
      });
      // Tall, so that every row is drawn at once.
      const page = await world.open('/app/', {
        viewport: {width, height: 3_200},
      });
      await setTextSize(page, textSize);

      const faults = [];
      async function audit(text) {
        await see(page, text);
        await page.evaluate(() => document.fonts.ready);
        const found = [
          ...(await accessViolations(page)),
          ...(await clippedTexts(page)),
        ];
        faults.push(...found.map(fault => `${text}: ${fault}`));
      }

      await submitSignIn(page, {...picker.credentials, password: 'guess'});
      await audit('Wrong credentials');
      await submitSignIn(page, picker.credentials);
      await openTab(page, 'Settings');
      await audit('Pia Lindqvist');
      await openTab(page, 'Orders');
      await audit('0 of 4 ready');

      await page.getByRole('button', {name: order.number}).tap();
      await lineRow(page, 'Dates').tap();
      await audit(/Ready · .* · Pia/);
      await button(page, 'Call').tap();
      await audit('Which number?');
      await button(page, 'Cancel').tap();

      await airplaneMode(page, true);
      await button(page, 'Prepare all').tap();
      await audit('Offline · 1 waiting');
      const [apples, oil, coffee] = order.lines;
      await company.owner.tap(order, apples);
      await company.save('orders', {
        id: order.id,
        notes: 'Gate 5',
        lines: [
          {id: apples.id},
          {id: oil.id, quantity: 1_200},
          {id: coffee.id},
        ],
      });
      await airplaneMode(page, false);
      await see(page, '2 lines not saved');
      await page.getByRole('alert').waitFor({state: 'detached'});
      await audit('Removed: put back');

      await company.owner.post(`/office/orders/${order.id}/cancel`);
      await audit('Locked');
      await page.goto(`/app/orders/${randomUUID()}`);
      await audit('Order not found');
      expect(faults).toEqual([]);
    },
  );
});
