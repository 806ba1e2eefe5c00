import {screen} from '@testing-library/react-native';
import {services} from '../../src/store/services';
import {fake, openAppAs, press, restartApp} from '../support/app';

// Written out as format 1 stores them. Every later release must still open these.

const MADE_AT = '2027-01-04T08:00:00.000Z';
const ID = '01900000-0000-7000-8000-000000000001';

async function openWith(user, link, entries) {
  for (const [key, value] of Object.entries(entries)) {
    await services.queueStorage.setItem(
      `http%3A%2F%2Flocalhost%3A3000/${user.company_id}/${user.id}/${key}`,
      JSON.stringify({format: 1, value}),
    );
  }
  await openAppAs(user, link);
}

const write = fields => ({
  client_id: ID,
  seq: 1,
  made_at: MADE_AT,
  label: 'Work',
  set_aside: false,
  ...fields,
});

it("opens a driver's result, marks, refusal and photo", async () => {
  const dora = fake.office.saveUser({permissions: ['delivery']});
  const [done, begun] = [1, 2].map(() =>
    fake.office.saveOrder({
      status: 'dispatched',
      driver_id: dora.id,
      lines: ['Apples'],
    }),
  );
  const names = {order_number: 'A-1', customer_name: 'Café'};
  const mark = {
    id: begun.lines[0].id,
    delivery_result: 'not_taken',
    not_taken_reason: 'Dented',
  };
  const upload = jest
    .spyOn(services.photoFiles, 'upload')
    .mockResolvedValue({status: 200, body: '{"storage_path": "x"}'});

  await openWith(dora, 'driver', {
    [`outbox/${ID}`]: write({
      kind: 'delivery',
      record: done.id,
      ...names,
      lines: [{id: done.lines[0].id, delivery_result: 'delivered'}],
    }),
    [`delivery-marks/${begun.id}`]: {[mark.id]: mark},
    [`refused-deliveries/${ID}`]: {
      order_id: ID,
      ...names,
      message: 'Too late.',
    },
    [`photos/${ID}`]: {
      id: ID,
      order_id: done.id,
      order_number: 'A-1',
      held: false,
    },
  });

  expect(fake.office.order(done.id).status).toBe('delivered');
  expect(upload).toHaveBeenCalledWith(
    ID,
    expect.objectContaining({url: expect.stringContaining(done.id)}),
  );
  expect(screen.getByText('Too late.')).toBeOnTheScreen();
  await restartApp(`driver/${begun.id}`);
  expect(screen.getByDisplayValue('Dented')).toBeOnTheScreen();
});

it("opens a counter's count, draft and refusal", async () => {
  const [sent, begun, refused] = [1, 2, 3].map(
    () => fake.office.saveProduct().id,
  );
  const count = {variant_id: null, name: 'Rice', counted: 4, previous: 100};

  await openWith(
    fake.office.saveUser({permissions: ['count']}),
    'count/unsaved',
    {
      [`outbox/${ID}`]: write({
        kind: 'count',
        record: sent,
        product_id: sent,
        ...count,
      }),
      [`count-drafts/${begun}`]: {
        product_id: begun,
        name: 'Figs',
        tallies: {[begun]: {typed: '41', previous: 100}},
      },
      [`refused-counts/${refused}`]: {
        ...count,
        product_id: refused,
        previous: 90,
        stock: 100,
        message: 'It moved.',
      },
    },
  );
  await press('Save anyway');

  expect(fake.world.all('products').map(({stock}) => stock)).toEqual([
    4, 100, 4,
  ]);
  await restartApp(`count/${begun}`);
  expect(screen.getByDisplayValue('41')).toBeOnTheScreen();
});
