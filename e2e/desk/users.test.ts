import {expect, it} from 'vitest';
import {inBrowser, see, submitSignIn} from '../support';
import * as desk from './support';

inBrowser('users at the desk', world => {
  async function openUser() {
    const user = await world.company.addUser(['orders', 'lookup'], {
      display_name: 'Piet',
    });
    const phone = await world.phone(user);
    await see(phone, /^Live$/);
    const office = await desk.openDesk(world);
    await desk.openRecord(office, 'Users', 'Piet');
    return {user, phone, office};
  }

  it("removing a permission removes the phone's tab", async () => {
    const {phone, office} = await openUser();
    await desk.permission(office, 'Orders').uncheck();
    await desk.save(office);

    await phone.getByRole('tab', {name: 'Orders'}).waitFor({state: 'detached'});
    expect(await phone.getByRole('tab').allInnerTexts()).toEqual([
      'Lookup',
      'Settings',
    ]);
  });

  it('disabling an account signs the phone out and closes its socket', async () => {
    const {user, phone, office} = await openUser();
    const socket = await user.live();
    await office.getByRole('checkbox', {name: 'Disable this account'}).check();
    await desk.save(office);

    await socket.closed;
    await submitSignIn(phone, user.credentials);
    await see(phone, 'Account disabled');
    expect((await user.get('/me')).status).toBe(401);
  });

  it('a new password takes the place of the old', async () => {
    const {user, phone, office} = await openUser();
    await desk.fillIn(office, {'New password': 'a fresh password'});
    await desk.save(office);

    await submitSignIn(phone, user.credentials);
    await see(phone, 'Wrong credentials');
    await submitSignIn(phone, {
      ...user.credentials,
      password: 'a fresh password',
    });
    await see(phone, 'No orders');
    expect((await user.get('/me')).status).toBe(401);
  });

  it('a clerk with only Office sees no users, ledger or costs', async () => {
    await world.company.addProduct({name: 'Tahini', purchase_price: '6.54'});
    const office = await desk.openDesk(
      world,
      await world.company.addUser(['office']),
    );
    await desk.openRecord(office, 'Products', 'Tahini');
    await desk.field(office, 'Sale price').waitFor();

    expect(await office.innerText('body')).not.toMatch(
      /Users|Cheques|Purchase price/,
    );
  });
});
