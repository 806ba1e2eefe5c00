import {fireEvent, screen} from '@testing-library/react-native';
import {
  cachedText,
  fake,
  meanwhile,
  openAppAs,
  pass,
  press,
  restartApp,
  setOnline,
} from '../support/app';

function addSale() {
  fake.office.saveOrder({
    number: 'A-100',
    status: 'delivered',
    delivered_at: new Date().toISOString(),
    lines: [{name: 'Tahini', quantity: 3, unit_price: '12.34'}],
  });
}

const openWith = (...permissions) =>
  openAppAs(fake.office.saveUser({permissions}));

describe('Home', () => {
  it('opens the records behind a tile', async () => {
    addSale();
    await openWith('dashboard', 'view_finance');
    await press(/^€37.02 Sales/);
    expect(screen.getByText('A-100')).toBeOnTheScreen();
  });

  it("fetches the rest of a tile's list at its end", async () => {
    Array.from({length: 51}, addSale);
    await openWith('dashboard', 'view_finance');
    await press(/ Sales\./);
    fireEvent(screen.getByTestId('/dashboard/sales'), 'endReached');
    await pass(400);
    expect(
      fake.requests
        .filter(({route}) => route.startsWith('GET /dashboard/'))
        .map(({query}) => Boolean(query.cursor)),
    ).toEqual([false, true]);
  });

  it('drops money from the screen and the cache when view_finance is removed', async () => {
    addSale();
    const user = fake.office.saveUser({
      permissions: ['dashboard', 'view_finance'],
    });
    await openAppAs(user);
    await pass(1_000);
    expect(await cachedText()).toContain('net_profit');

    await meanwhile(() =>
      fake.office.saveUser({id: user.id, permissions: ['dashboard']}),
    );
    await pass(1_000);
    expect(screen.getByText('Pending orders')).toBeOnTheScreen();
    expect(screen.queryByText(/€/)).toBeNull();
    expect(await cachedText()).not.toContain('net_profit');
  });
});

describe('Finance', () => {
  it('shows a dash for the margin of a month without sales', async () => {
    await openWith('finance');
    expect(screen.getByLabelText(/^— Margin/)).toBeOnTheScreen();
  });
});

describe.each([
  ['Home', ['dashboard', 'view_finance'], '€37.02'],
  ['Finance', ['finance'], '51.38%'],
])('%s in trouble', (_name, permissions, figure) => {
  it('shows its last figures after a cold start offline', async () => {
    addSale();
    await openWith(...permissions);
    await setOnline(false);
    await restartApp();
    expect(screen.getByText(figure)).toBeOnTheScreen();
    expect(screen.getByText(/Last updated/)).toBeOnTheScreen();
  });

  it('offers to try again when the server fails', async () => {
    addSale();
    const mend = fake.trouble({route: `GET /${permissions[0]}`, status: 500});
    await openWith(...permissions);
    mend();
    await press('Try again');
    expect(screen.getByText(figure)).toBeOnTheScreen();
  });
});
