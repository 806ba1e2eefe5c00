import {expect, it} from 'vitest';
import {addApron, addPurchase, count} from '../../server/test/support/field';
import {accessViolations, button, inBrowser, see} from '../support';
import * as desk from './support';

inBrowser('other records at the desk', world => {
  const stored = async collection =>
    (await world.company.owner.read(`/office/${collection}`)).items;

  it.each([
    ['Receivables', 'Due date', {due_date: '2027-03-25', paid: false}],
    ['Cheques', 'Due date', {due_date: '2027-03-25', status: 'pending'}],
    ['Payments', 'Paid on', {paid_at: '2027-03-24T23:00:00.000Z'}],
  ])(
    '%s take an amount and a day as a clerk types them',
    async (section, day, fields) => {
      await world.company.addCustomer({name: 'Corner Café'});
      const page = await desk.openDesk(world);
      await desk.startNew(page, section);
      await desk.pick(page, 'Customer', 'Corner Café');
      await desk.fillIn(page, {Amount: '1.234,50 €', [day]: '25.3.2027'});
      await desk.save(page);

      expect(await stored(section.toLowerCase())).toMatchObject([
        {amount: '1234.50', ...fields},
      ]);
    },
  );

  it("a purchase order takes a variant's barcode from a scanner", async () => {
    const apron = await addApron(world.company);
    const page = await desk.openDesk(world);
    await desk.startNew(page, 'Purchase orders');
    await desk.fillIn(page, {Supplier: 'Nordfaden', Expected: '2027-03-25'});
    await desk.field(page, 'Add a product').pressSequentially('APR-L\n');
    await desk.fillIn(page, {'Quantity of Apron': 24});
    await desk.save(page);

    expect(await stored('purchase-orders')).toMatchObject([
      {lines: [{variant_id: apron.variants[1].id, ordered: 24}]},
    ]);
  });

  it('saving again after a lost reply adds no second record', async () => {
    const page = await desk.openDesk(world);
    await desk.startNew(page, 'Customers');
    await desk.fillIn(page, {Name: 'Corner Café'});
    await page.route(
      '**/office/customers/*',
      route => route.fetch().then(() => route.abort()),
      {times: 1},
    );
    await button(page, 'Save').click();
    await see(page, 'Not saved');
    await desk.save(page);

    expect(await stored('customers')).toMatchObject([{name: 'Corner Café'}]);
  });

  it('every list and form meets WCAG AA', async () => {
    const {company} = world;
    const order = await company.addOrder();
    const product = await company.addProduct();
    await addPurchase(company, [{product_id: product.id}]);
    await count(company.owner, product, 3);
    const page = await desk.openDesk(world, company.owner, '/', {
      reducedMotion: 'reduce',
    });
    const faults = [];
    async function audit(name) {
      await page.getByRole('progressbar').waitFor({state: 'detached'});
      faults.push(
        ...(await accessViolations(page)).map(fault => `${name}: ${fault}`),
      );
    }

    await desk.openOrder(page, order.number);
    await audit('An order');
    const sections = (await page.getByRole('menuitem').allInnerTexts()).filter(
      name => name !== 'Sign out',
    );
    for (const section of sections) {
      await desk.openSection(page, section);
      await audit(section);
      if (await page.getByRole('link', {name: /^New /}).count()) {
        await desk.startNew(page, section);
        await audit(`New in ${section}`);
      }
    }
    expect(sections).toHaveLength(11);
    expect(faults).toEqual([]);
  });
});
