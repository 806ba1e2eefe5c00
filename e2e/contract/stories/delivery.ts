import {randomUUID} from 'node:crypto';
import {bothAgreeOn} from '../support';

bothAgreeOn('delivery results', async ({office, signIn}) => {
  const dora = await signIn('dora', ['orders', 'dispatch', 'delivery']);
  const {id: customer_id} = await office.saveCustomer({name: 'Café'});
  async function dispatched(number) {
    const order = await office.saveOrder({
      number,
      customer_id,
      driver_id: dora.id,
      lines: ['Apples', 'Beans'],
    });
    await dora.write(`/orders/${order.id}/ready`, {
      ready: true,
      lines: order.lines.map(({id, rev}) => ({id, rev})),
    });
    await dora.write(`/orders/${order.id}/dispatch`);
    return order;
  }
  const finish = ({id, lines: [apples, beans]}, client_id = randomUUID()) =>
    dora.write(`/orders/${id}/delivery`, {
      client_id,
      finished_at: new Date().toISOString(),
      lines: [
        {id: apples.id, delivery_result: 'delivered'},
        {
          id: beans.id,
          delivery_result: 'not_taken',
          not_taken_reason: 'Dented',
        },
      ],
    });

  const delivered = await dispatched('A-1');
  const once = randomUUID();
  await finish(delivered, once);
  await finish(delivered, once);

  const recalled = await dispatched('A-2');
  await office.cancelOrder(recalled.id);
  await finish(recalled);
});
