import {deliveryRefusal, withDelivery} from '@wfs/domain';
import {findOrder, presentOrder, storeOrder} from '../orders';
import {refuse} from '../refuse';

function finish(call) {
  const {world, user, body} = call;
  const refusal = world.once(user, body.client_id, () => {
    const found = deliveryRefusal(findOrder(call), user);
    if (!found) {
      storeOrder(
        world,
        withDelivery(findOrder(call), body, new Date().toISOString()),
      );
    }
    return (
      found && {
        ...found,
        message: `${found.message} Your result was passed to the office.`,
      }
    );
  });
  const order = presentOrder(call, findOrder(call));
  return refusal ? refuse(409, {...refusal, order}) : {order};
}

export const deliveryRoutes = {
  'POST /orders/:id/delivery': {needs: ['delivery'], answer: finish},
};
