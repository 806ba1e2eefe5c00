import {expect, it} from 'vitest';
import {addApron, addPurchase} from '../../server/test/support/field';
import {button, inBrowser, openTab, see} from '../support';

inBrowser('Receiving, Count and Lookup', world => {
  const phoneWith = async (...permissions) =>
    world.phone(await world.company.addUser(permissions));

  async function find(page, name) {
    await page.getByLabel('Search products').fill(name.toLowerCase());
    await page.getByRole('button', {name}).tap();
  }

  it('check 1: with only count and lookup, the tabs are Count, Lookup and Settings', async () => {
    const page = await phoneWith('count', 'lookup');
    await page.getByRole('tablist').waitFor();
    expect(await page.getByRole('tab').allInnerTexts()).toEqual([
      'Count',
      'Lookup',
      'Settings',
    ]);
  });

  it('check 7: 7 of 10 units Arrived Short raise the stock by 7', async () => {
    const {company} = world;
    const flour = await company.addProduct({name: 'Flour', opening_stock: 5});
    const purchase = await addPurchase(company, [{product_id: flour.id}]);
    const page = await phoneWith('receiving');
    await page.getByRole('button', {name: purchase.supplier}).tap();
    await page.getByLabel('Received: Flour').fill('7');
    await button(page, 'Arrived Short').tap();
    await Promise.all([
      page.waitForResponse('**/receive'),
      button(page, 'Confirm').tap(),
    ]);

    expect(await company.stockOf(flour.id)).toBe(12);
    expect(
      await company.owner.read(`/office/purchase-orders/${purchase.id}`),
    ).toMatchObject({status: 'short'});
  });

  it("check 8: counting M / Red to 4 changes only that variant's stock", async () => {
    const apron = await addApron(world.company);
    const page = await phoneWith('count');
    await find(page, 'Apron');
    for (const step of ['Plus', 'Plus', 'Plus', 'Plus', 'Plus', 'Minus']) {
      await button(page, `${step}: M / Red`).tap();
    }
    await Promise.all([
      page.waitForResponse('**/counts'),
      button(page, 'Save').tap(),
    ]);

    const {variants} = await world.company.owner.read(
      `/office/products/${apron.id}`,
    );
    expect(variants.map(variant => variant.stock)).toEqual([4, 10]);
    expect(
      (await world.company.owner.read('/office/counts')).items,
    ).toHaveLength(1);
  });

  it.each([
    ['without view_cost, no purchase price is shown or sent', [], false],
    ['with view_cost, it is', ['view_cost'], true],
  ])('check 9: %s', async (_title, extra, expected) => {
    await world.company.addProduct({name: 'Tahini', purchase_price: '6.54'});
    const page = await phoneWith('lookup', ...extra);
    await find(page, 'Tahini');
    await see(page, 'Sale price');
    const user = await world.company.addUser(['lookup', ...extra]);
    const {items} = await user.read('/products?q=tahini');

    expect({
      shown: /Purchase price|6\.54/.test(await page.innerText('body')),
      sent: 'purchase_price' in items[0],
    }).toEqual({shown: expected, sent: expected});
  });

  it('check 11: stock that drops to its minimum notifies the owner, and that opens Lookup', async () => {
    await world.company.addProduct({name: 'Saffron', min_stock: 5});
    const owner = await world.phone(world.company.owner);
    const counter = await phoneWith('count');
    await find(counter, 'Saffron');
    await counter.getByLabel('Counted: Saffron').fill('5');
    await button(counter, 'Save').tap();

    await owner
      .getByRole('alert')
      .getByRole('button', {name: /Low stock.*Saffron/})
      .tap();
    await see(owner, 'Sale price');
    expect(await owner.innerText('body')).toMatch(
      /Lookup.*Saffron.*Low stock\s+5/s,
    );
  });

  it.each(['Count', 'Lookup'])(
    'check 12: an unknown barcode scanned in %s says so',
    async tab => {
      await addApron(world.company);
      const page = await phoneWith('count', 'lookup');
      await openTab(page, tab);
      await button(page, 'Scan').tap();
      await page.getByLabel('Barcode', {exact: true}).fill('4006381333931');
      await button(page, 'Find').tap();

      await see(page, 'No product with this barcode');
      expect(await page.getByRole('button', {name: 'Apron'}).count()).toBe(0);
    },
  );
});
