import {expect, it} from 'vitest';
import {sendNorthwind} from '../../examples/northwind/connector';
import {
  enterCompany,
  INIT,
  runCommand,
  spawnServer,
  storageForTest,
} from '../../server/test/support';
import {button, inBrowser, lineRow, see} from '../support';

const {NORTHWIND_DIR} = process.env;

inBrowser("Northwind's orders", world => {
  async function open11077(user, url) {
    const page = await world.phone(user, `${url}/app/`);
    await page.getByLabel('Search orders').fill('11077');
    await page.getByRole('button', {name: '11077'}).tap();
    return page;
  }

  it.skipIf(!NORTHWIND_DIR)(
    'two people prepare and dispatch order 11077, and it outlives kill -9',
    async () => {
      const {env} = await storageForTest('embedded');
      await runCommand(INIT, env);
      const server = await spawnServer(env);
      const company = await enterCompany(server.url, 'ACME');
      expect(
        await sendNorthwind(
          NORTHWIND_DIR,
          server.url,
          company.owner.credentials,
        ),
      ).toMatchObject({orders: 830});
      const pia = await company.addUser(['orders'], {display_name: 'Pia'});
      const max = await company.addUser(['orders', 'dispatch'], {
        display_name: 'Max',
      });
      const [first, second] = await Promise.all(
        [pia, max].map(user => open11077(user, server.url)),
      );

      await lineRow(first, 'Chang,').tap();
      await lineRow(second, /Chang,.*Pia/, {checked: true}).waitFor();
      await see(second, '1 of 25 ready');
      await button(second, 'Prepare all').tap();
      await see(first, '25 of 25 ready');
      await button(second, 'Dispatch').tap();
      await button(second, 'Dispatch anyway').tap();
      await see(first, 'Locked: this order was dispatched.');

      await server.stop('SIGKILL');
      const later = await open11077(pia, (await spawnServer(env)).url);
      await see(later, '25 of 25 ready');
      await see(later, 'Locked: this order was dispatched.');
      expect(await lineRow(later, /Chang,.*Pia/).isChecked()).toBe(true);
    },
  );
});
