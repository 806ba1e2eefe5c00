import {screen} from '@testing-library/react-native';
import {
  fake,
  meanwhile,
  openAppAs,
  pass,
  press,
  restartApp,
  setOnline,
  type,
} from '../support/app';

async function openDelivery() {
  const dora = fake.office.saveUser({permissions: ['delivery']});
  const warehouse = fake.as(
    fake.office.saveUser({permissions: ['orders', 'dispatch']}),
  );
  const order = fake.office.saveOrder({number: 'A-100', driver_id: dora.id});
  warehouse.prepareAll(order);
  warehouse.dispatch(order);
  await openAppAs(dora);
  await press(/A-100/);
  return {
    order,
    link: `driver/${order.id}`,
    stored: () => fake.office.order(order.id),
  };
}

it('waits for a mark on every line, and finishes as Returned when none was taken', async () => {
  const {stored} = await openDelivery();
  await press('Not taken: Apples', 'radio');
  await press('Not taken: Beans', 'radio');
  expect(screen.getByRole('button', {name: 'Finish'})).toBeDisabled();

  await press('Not taken: Coffee', 'radio');
  await press('Finish');
  expect(stored().status).toBe('returned');
  await press('Done');
  expect(screen.getByText('No deliveries')).toBeOnTheScreen();
});

it('keeps marks and a reason through a restart, and Rest delivered leaves them', async () => {
  const {link, stored} = await openDelivery();
  await press('Not taken: Beans', 'radio');
  await type('Reason (optional)', 'Dented');
  await restartApp(link);
  await press('Rest delivered');
  await press('Finish');

  expect(
    stored().lines.map(line => line.not_taken_reason ?? line.delivery_result),
  ).toEqual(['delivered', 'Dented', 'delivered']);
});

it('dates a result made offline by the tap on Finish', async () => {
  const {stored} = await openDelivery();
  await setOnline(false);
  await press('All delivered');
  const tapped = new Date().toISOString();
  await press('Finish');
  await pass(60_000);
  await setOnline(true);

  expect(stored()).toMatchObject({status: 'delivered', delivered_at: tapped});
});

it('shows a refused result until it is dismissed, also after a restart', async () => {
  const {order} = await openDelivery();
  await setOnline(false);
  await press('All delivered');
  await press('Finish');
  await meanwhile(() => fake.office.cancelOrder(order.id));
  await setOnline(true);
  await restartApp();
  expect(screen.getByText(/office cancelled/)).toBeOnTheScreen();

  await press('Dismiss');
  expect(screen.queryByText(/office cancelled/)).toBeNull();
});
