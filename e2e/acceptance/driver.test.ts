import {expect, it} from 'vitest';
import {airplaneMode, button, inBrowser, see} from '../support';

inBrowser('Driver', world => {
  async function openDelivery(options) {
    const {company} = world;
    const driver = await company.addUser(['delivery']);
    const order = await company.addDispatchedOrder({
      lines: 2,
      driver_id: driver.id,
    });
    const page = await world.phone(driver, '/app/', options);
    await page.getByRole('button', {name: order.number}).tap();
    return {
      page,
      atTheOffice: () => company.owner.read(`/office/orders/${order.id}`),
    };
  }

  it('check 5: one line Delivered and one Not taken finish as Partial', async () => {
    const {page, atTheOffice} = await openDelivery();
    await page.getByRole('radio', {name: 'Delivered'}).first().tap();
    await page.getByRole('radio', {name: 'Not taken'}).nth(1).tap();
    await page.getByLabel('Reason').fill('Box crushed');
    await button(page, 'Finish').tap();

    await see(page, /^Partial$/);
    await see(page, 'The office has the result');
    expect(await atTheOffice()).toMatchObject({
      status: 'partial',
      lines: [
        {delivery_result: 'delivered'},
        {delivery_result: 'not_taken', not_taken_reason: 'Box crushed'},
      ],
    });
  });

  it('check 6: with the camera denied, a delivery finishes without a photo', async () => {
    // Chromium denies whatever a list of granted permissions leaves out.
    const {page, atTheOffice} = await openDelivery({permissions: []});
    await button(page, 'Add photo').tap();
    await see(page, 'Photo disabled');
    await button(page, 'All delivered').tap();
    await button(page, 'Finish').tap();

    await see(page, 'The office has the result');
    expect((await atTheOffice()).status).toBe('delivered');
    expect((await world.company.owner.read('/office/photos')).items).toEqual(
      [],
    );
  });

  it('keeps a result and its photo through a dead spot and a restart, and uploads a 1600 px JPEG', async () => {
    const {page, atTheOffice} = await openDelivery();
    const large = await page.evaluate(() =>
      Object.assign(document.createElement('canvas'), {
        width: 3000,
        height: 4000,
      }).toDataURL(),
    );
    await airplaneMode(page, true);
    const [chooser] = await Promise.all([
      page.waitForEvent('filechooser'),
      button(page, 'Add photo').tap(),
    ]);
    await chooser.setFiles({
      name: 'door.png',
      mimeType: 'image/png',
      buffer: Buffer.from(large.split(',')[1], 'base64'),
    });
    await see(page, 'Goes with Finish');
    await button(page, 'All delivered').tap();
    await button(page, 'Finish').tap();
    await see(page, 'Photo waiting');
    await page.reload();
    await see(page, 'Waiting to send');

    await airplaneMode(page, false);
    await see(page, 'Photo sent');
    const {owner} = world.company;
    const {items} = await owner.read('/office/photos');
    const jpeg = await owner.read(`/photos/${items[0].id}`);
    const size = await page.evaluate(
      async bytes => {
        const {width, height} = await window.createImageBitmap(
          new Blob([new Uint8Array(bytes)]),
        );
        return [width, height];
      },
      [...jpeg],
    );
    expect([items.length, size, (await atTheOffice()).status]).toEqual([
      1,
      [1200, 1600],
      'delivered',
    ]);
  });
});
