import {fireEvent, screen} from '@testing-library/react-native';
import * as card from '../../src/components/ui/StripedCard';
import {fake, meanwhile, openAppAs, pass, press, spyOn} from '../support/app';

const asked = route => fake.requests.filter(each => each.route === route);

describe('a covered screen', () => {
  it('draws nothing, and is current the moment it is uncovered', async () => {
    const order = fake.office.saveOrder({number: 'A-100'});
    const pia = fake.office.saveUser({permissions: ['orders']});
    await openAppAs(pia);
    const cards = spyOn(card, 'StripedCard');

    await press(/A-100/);
    await press(/Beans/, 'checkbox');
    await meanwhile(() => fake.as(pia).tap(order, 'Coffee'));
    expect(cards).not.toHaveBeenCalled();

    fireEvent.press(screen.getByRole('button', {name: 'Back'}));
    expect(screen.getByRole('button', {name: /A-100/})).toHaveTextContent(
      /2 of 3 ready/,
    );
  });

  it('redraws no row on its return when nothing of its own has changed', async () => {
    fake.office.saveOrder({number: 'A-100'});
    await openAppAs(fake.office.saveUser({permissions: ['orders', 'lookup']}));
    await press('Lookup', 'tab');
    await pass(2_000);
    await press('Orders', 'tab');
    await press(/A-100/);
    await press(/Beans/, 'checkbox');
    await press('Back');

    const cards = spyOn(card, 'StripedCard');
    await press('Lookup', 'tab');
    expect(screen.getByText('Coffee')).toBeOnTheScreen();
    expect(cards).not.toHaveBeenCalled();
  });

  it('stops asking the server, and asks again on its return', async () => {
    await openAppAs(fake.office.saveUser({permissions: ['dashboard']}));
    fake.requests.length = 0;
    await pass(31_000);
    expect(asked('GET /dashboard')).toHaveLength(1);

    await press('Settings', 'tab');
    await pass(120_000);
    expect(asked('GET /dashboard')).toHaveLength(1);
    await press('Home', 'tab');
    expect(asked('GET /dashboard')).toHaveLength(2);
  });

  it('lets go of what the user may no longer see', async () => {
    const user = fake.office.saveUser({
      permissions: ['dashboard', 'view_finance'],
    });
    const amounts = () =>
      screen.queryAllByText(/€/, {includeHiddenElements: true});
    await openAppAs(user);
    await press('Settings', 'tab');
    expect(amounts()).toHaveLength(3);

    await meanwhile(() =>
      fake.office.saveUser({id: user.id, permissions: ['dashboard']}),
    );
    expect(amounts()).toEqual([]);
  });
});
