import {screen} from '@testing-library/react-native';
import {fake, openAppAs, press} from './app';

/** Pia has an order of Apples, Beans and Coffee on screen. Max works on another phone. */
export async function openOrder(
  fields = {},
  permissions = ['orders', 'dispatch'],
) {
  const pia = fake.office.saveUser({display_name: 'Pia', permissions});
  const max = fake.as(
    fake.office.saveUser({
      display_name: 'Max',
      permissions: ['orders', 'dispatch'],
    }),
  );
  const dan = fake.office.saveUser({
    display_name: 'Dan',
    permissions: ['delivery'],
  });
  const order = fake.office.saveOrder({
    number: 'A-100',
    driver_id: dan.id,
    ...fields,
  });
  const link = `orders/${order.id}`;
  await openAppAs(pia, link);
  return {pia, max, order, link};
}

export const row = (name: string) =>
  screen.getByRole('checkbox', {name: new RegExp(name)});

export const tap = (name: string) => press(new RegExp(name), 'checkbox');

export const rowNames = () =>
  screen
    .queryAllByRole('checkbox')
    .map(each => /× ([^,]*)/.exec(each.props.accessibilityLabel)[1]);

export const readyOnServer = order =>
  fake.office
    .order(order.id)
    .lines.filter(line => line.ready)
    .map(line => line.name);

export const readyRequests = () =>
  fake.requests.filter(({route}) => route.endsWith('/ready'));

export const button = (name: string) => screen.queryByRole('button', {name});

export const banner = () => screen.getByRole('status');
