import {screen} from '@testing-library/react-native';
import {services} from '../../src/store/services';
import {
  cachedText,
  fake,
  launchApp,
  meanwhile,
  openAppAs,
  pass,
  press,
  restartApp,
  tabNames,
  type,
  wake,
} from '../support/app';

async function submit({company_code, username, password}) {
  await type('Company code', company_code);
  await type('Username', username);
  await type('Password', password);
  await press('Sign in');
}

const attempts = () =>
  fake.requests.filter(({route}) => route === 'POST /auth/login').length;

let user;
beforeEach(() => {
  user = fake.office.saveUser({username: 'Pia', permissions: ['orders']});
});

describe('signing in', () => {
  beforeEach(() => launchApp());

  it('opens the first permitted tab, whatever the letter case and outer spaces', async () => {
    await submit({
      ...user.credentials,
      company_code: ' acme ',
      username: 'PIA ',
    });
    expect(tabNames()).toEqual(['Orders', 'Settings']);
    expect(screen.getByRole('tab', {name: 'Orders'})).toBeSelected();
  });

  it('names each empty field and a malformed code without asking the server', async () => {
    await press('Sign in');
    for (const message of [
      'Enter your company code',
      'Enter your username',
      'Enter your password',
    ]) {
      expect(screen.getByText(message)).toBeOnTheScreen();
    }
    await submit({...user.credentials, company_code: 'AB-1'});
    expect(
      screen.getByText('A company code has 4 to 12 letters or digits'),
    ).toBeOnTheScreen();
    expect(attempts()).toBe(0);
  });

  it.each([
    ['Wrong credentials', {password: 'guess'}],
    ['Wrong credentials', {password: ' correct horse'}],
    ['Company not found', {company_code: 'OTHER'}],
  ])('says "%s" for %j', async (message, typed) => {
    await submit({...user.credentials, ...typed});
    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  it('says "Account disabled"', async () => {
    fake.office.saveUser({id: user.id, active: false});
    await submit(user.credentials);
    expect(screen.getByText('Account disabled')).toBeOnTheScreen();
  });

  it.each([{lose: 'request'}, {portal: true}])(
    'says "No connection" on %j, keeps the fields, and counts no failure',
    async trouble => {
      fake.trouble({...trouble, route: 'login', times: 6});
      for (let attempt = 0; attempt < 6; attempt++) {
        await submit(user.credentials);
        expect(screen.getByText('No connection')).toBeOnTheScreen();
      }
      await press('Sign in');
      expect(tabNames()).toContain('Orders');
    },
  );

  it('locks for 5 minutes after 5 failures, through a restart', async () => {
    for (let attempt = 0; attempt < 5; attempt++) {
      await submit({...user.credentials, password: 'guess'});
    }
    await restartApp();
    await submit(user.credentials);
    expect(
      screen.getByText(/locked: try again in 5 minutes/),
    ).toBeOnTheScreen();
    expect(attempts()).toBe(5);

    await pass(5 * 60_000);
    await press('Sign in');
    expect(tabNames()).toContain('Orders');
  });

  it('keeps the token in the keystore alone, and stays signed in through a restart in a dead spot', async () => {
    await submit(user.credentials);
    const [token] = fake.world.table('tokens').keys();
    for (const storage of [services.queueStorage, services.cacheStorage]) {
      const stored = JSON.stringify(
        await storage.getMany(await storage.getAllKeys()),
      );
      expect(stored).not.toContain(token);
      expect(stored).not.toContain(user.credentials.password);
    }
    fake.setOnline(false);
    await restartApp();
    expect(tabNames()).toEqual(['Orders', 'Settings']);
  });
});

it('follows a link that was opened while signed out', async () => {
  const order = fake.office.saveOrder();
  await launchApp(`orders/${order.id}`);
  await submit(user.credentials);
  expect(screen.getAllByRole('checkbox')).toHaveLength(3);
  await press('Back');
  expect(screen.getByRole('tab', {name: 'Orders'})).toBeSelected();
});

describe('while signed in', () => {
  beforeEach(async () => {
    fake.office.saveOrder({number: 'A-100'});
    await openAppAs(user);
  });

  it('applies a permission change at once, and forgets what the user may no longer see', async () => {
    await meanwhile(() => fake.office.saveUser({id: user.id, permissions: []}));
    await pass(1_000);
    expect(tabNames()).toEqual(['Settings']);
    expect(await cachedText()).not.toContain('A-100');
  });

  it('hides the module that answers 403', async () => {
    fake.trouble({route: '/me', lose: 'request'});
    fake.trouble({route: '/orders', status: 403, permission: 'orders'});
    await wake();
    expect(tabNames()).toEqual(['Settings']);
  });

  it('signs out on 401', async () => {
    fake.trouble({status: 401});
    await wake();
    expect(
      screen.getByText('Your session has ended. Sign in again.'),
    ).toBeOnTheScreen();
  });

  it('signs a disabled account out, and says why', async () => {
    await meanwhile(() => fake.office.saveUser({id: user.id, active: false}));
    expect(screen.getByText('Account disabled')).toBeOnTheScreen();
  });

  it('signing out revokes the token, clears the cache, and the next user starts on the first tab', async () => {
    await press('Settings', 'tab');
    await press('Sign out');
    expect(fake.world.table('tokens').size).toBe(0);
    expect(await services.keystore.read()).toBeNull();
    expect(await services.cacheStorage.getAllKeys()).toEqual([]);

    await submit(fake.office.saveUser({permissions: ['orders']}).credentials);
    expect(screen.getByRole('tab', {name: 'Orders'})).toBeSelected();
  });
});
