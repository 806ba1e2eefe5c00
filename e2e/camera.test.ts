import {expect, test} from 'vitest';
import {accessViolations, button, inBrowser, see} from './support';

inBrowser("a browser's stand-ins for the camera", world => {
  async function openDelivery(options) {
    const driver = await world.company.addUser(['delivery']);
    const order = await world.company.addDispatchedOrder({
      driver_id: driver.user.id,
    });
    return world.phone(driver, `/app/driver/${order.id}`, options);
  }

  async function openChooser(page) {
    const [chooser] = await Promise.all([
      page.waitForEvent('filechooser'),
      page.getByRole('button', {name: /photo/i}).tap(),
    ]);
    return chooser;
  }

  test('Scan takes the keystrokes of a handheld scanner, with no tap on the field', async () => {
    await world.company.addProduct({name: 'Pencils', barcode: '4006381333931'});
    const page = await world.phone(await world.company.addUser(['count']));
    await button(page, 'Scan').tap();
    await see(page, 'Scan a barcode');
    expect(await accessViolations(page)).toEqual([]);

    await page.keyboard.type('4006381333931\n');
    await page.getByRole('heading', {name: 'Pencils'}).waitFor();
  });

  test('the file chooser opens again after it was cancelled', async () => {
    const page = await openDelivery();
    const cancelled = await openChooser(page);
    await cancelled.element().dispatchEvent('cancel');

    const again = await openChooser(page);
    expect(await again.element().getAttribute('capture')).toBe('environment');
  });

  test('a blocked camera disables the photo until it is allowed', async () => {
    // Chromium denies whatever a list of granted permissions leaves out.
    const page = await openDelivery({permissions: []});
    await page.getByRole('button', {name: /photo/i}).tap();
    await see(page, 'Photo disabled');

    await page.context().grantPermissions(['camera']);
    expect((await openChooser(page)).isMultiple()).toBe(false);
  });
});
