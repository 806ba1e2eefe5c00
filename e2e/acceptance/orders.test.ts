import {expect, it} from 'vitest';
import {
  addOrderOf,
  airplaneMode,
  button,
  inBrowser,
  lineRow,
  readyAtTheOffice,
  see,
  submitSignIn,
} from '../support';

const NAMES = ['Apples', 'Beans', 'Coffee'];

inBrowser('sign-in and orders', world => {
  const picker = () => world.company.addUser(['orders']);

  it('check 2: after 5 wrong passwords, a 6th sign-in shows the lockout', async () => {
    const {credentials} = await picker();
    const page = await world.open('/');
    for (let attempt = 0; attempt < 5; attempt++) {
      await Promise.all([
        page.waitForResponse('**/auth/login'),
        submitSignIn(page, {...credentials, password: 'guess'}),
      ]);
      await see(page, 'Wrong credentials');
    }
    // The second phone has no memory of the failures, so its lockout is the server's.
    for (const phone of [page, await world.open('/')]) {
      await submitSignIn(phone, credentials);
      await see(phone, 'locked');
      expect(await phone.getByRole('alert').innerText()).toBe(
        'Too many attempts. Sign-in is locked: try again in 5 minutes.',
      );
    }
  });

  it('check 3: Prepare all makes every line, and the order, Ready', async () => {
    const order = await addOrderOf(world.company, NAMES);
    const page = await world.phone(await picker());
    await page.getByRole('button', {name: order.number}).tap();
    await button(page, 'Prepare all').tap();

    await see(page, '3 of 3 ready');
    await see(page, /^Ready$/);
    expect(await lineRow(page, /, Ready/, {checked: true}).count()).toBe(3);
    await see(page, /^Live$/);
    expect(
      await world.company.owner.read(`/office/orders/${order.id}`),
    ).toMatchObject({status: 'ready'});
  });

  it('check 4: an order saved at the office appears in Orders within 5 seconds, without a refresh', async () => {
    const page = await world.phone(await picker());
    await see(page, 'No orders');
    await see(page, /^Live$/);
    await addOrderOf(world.company, NAMES, {number: 'A-4711'});
    const card = page.getByRole('button', {name: 'A-4711'});
    expect(await card.innerText({timeout: 5_000})).toContain('0 of 3 ready');
  });

  it.each([
    ['', false],
    [', also with a reload in between', true],
  ])(
    'check 10: 2 lines marked in airplane mode reach the office when the network returns%s',
    async (_also, reload) => {
      const order = await addOrderOf(world.company, NAMES);
      const page = await world.phone(await picker());
      await see(page, /^Live$/);
      await page.waitForLoadState('networkidle');
      await airplaneMode(page, true);

      await page.getByRole('button', {name: order.number}).tap();
      await lineRow(page, 'Apples').tap();
      await lineRow(page, 'Coffee').tap();
      await see(page, 'Offline · 2 waiting');
      if (reload) {
        await page.reload();
        await see(page, 'Offline · 2 waiting');
        await lineRow(page, 'Coffee', {checked: true}).waitFor();
      }
      expect(await readyAtTheOffice(world.company, order)).toEqual([]);

      await airplaneMode(page, false);
      await see(page, /^Live$/);
      expect(await readyAtTheOffice(world.company, order)).toEqual([
        'Apples',
        'Coffee',
      ]);
    },
  );
});
