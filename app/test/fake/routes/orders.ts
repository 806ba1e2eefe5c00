import {
  canSeeOrder,
  dispatchRefusal,
  foldText,
  isOpen,
  judgeReady,
  matchesWords,
  readyRefusal,
  searchWords,
} from '@wfs/domain';
import {findOrder, presentOrder, storeOrder} from '../orders';
import {refuse} from '../refuse';
import {pageOf} from '../world';

const visibleOrders = ({world, user}) =>
  world
    .all('orders')
    .filter(order => canSeeOrder(user, order))
    .reverse()
    .sort((a, b) => b.created_at.localeCompare(a.created_at));

function summaryOf({world}, order) {
  const {
    id,
    number,
    status,
    version,
    customer_id,
    driver_id,
    created_at,
    total,
    line_count,
    ready_count,
  } = order;
  const customer = {
    id: customer_id,
    name: world.table('customers').get(customer_id).name,
  };
  return {
    id,
    number,
    status,
    version,
    customer_id,
    customer,
    driver_id,
    created_at,
    total,
    line_count,
    ready_count,
  };
}

function list(call) {
  const {q = '', status} = call.query;
  const found = visibleOrders(call)
    .map(order => summaryOf(call, order))
    .filter(order => !status || order.status === status)
    .filter(order =>
      matchesWords(
        foldText(`${order.number} ${order.customer.name}`),
        searchWords(q),
      ),
    );
  return pageOf(found, call.query);
}

function changes(call) {
  const {world, user, query} = call;
  const log = world.all('order changes');
  const since = query.cursor ? log.slice(Number(query.cursor)) : [];
  const current = ({id}) => world.table('orders').get(id);
  const items = query.cursor
    ? [...new Set(since.map(current))].filter(order => canSeeOrder(user, order))
    : visibleOrders(call).filter(order => isOpen(order.status));
  const lost = since.filter(
    before => canSeeOrder(user, before) && !canSeeOrder(user, current(before)),
  );
  return {
    items: items.map(order => presentOrder(call, order)),
    removed: [...new Set(lost.map(({id}) => id))],
    next: String(log.length),
    more: false,
  };
}

function setReady(call, write) {
  const {world, user, body} = call;
  let concerned;
  const outcome = world.once(user, body.client_id, () => {
    const order = findOrder(call);
    const {accepted, refused} = judgeReady(
      order,
      write,
      user,
      new Date().toISOString(),
    );
    const states = new Map(accepted.map(line => [line.id, line]));
    if (accepted.length > 0) {
      const lines = order.lines.map(line => ({
        ...line,
        ...states.get(line.id),
      }));
      storeOrder(world, {...order, lines}, accepted);
      concerned =
        refused.length > 0 ? lines : lines.filter(line => states.has(line.id));
    }
    return {
      refused,
      refusal: refused.length > 0 ? readyRefusal(order.status) : null,
    };
  });
  return {...outcome, order: presentOrder(call, findOrder(call), concerned)};
}

function setLineReady(call) {
  const {ready, rev} = call.body;
  const {order, refusal} = setReady(call, {
    ready,
    lines: [{id: call.params.lineId, rev}],
  });
  return refusal ? refuse(409, {...refusal, order}) : {order};
}

function setLinesReady(call) {
  const {order, refusal, refused} = setReady(call, call.body);
  return refusal?.code === 'order_closed'
    ? refuse(409, {...refusal, order})
    : {order, refused};
}

function dispatch(call) {
  const {world, user, body} = call;
  const refusal = world.once(user, body.client_id, () => {
    const found = dispatchRefusal(findOrder(call), body.version);
    if (!found) {
      storeOrder(world, {
        ...findOrder(call),
        status: 'dispatched',
        dispatched_at: new Date().toISOString(),
      });
    }
    return found;
  });
  const order = presentOrder(call, findOrder(call));
  return refusal ? refuse(409, {...refusal, order}) : {order};
}

const SEES = ['orders', 'delivery'];

export const orderRoutes = {
  'GET /orders': {needs: SEES, answer: list},
  'GET /orders/changes': {needs: SEES, answer: changes},
  'GET /orders/:id': {
    needs: SEES,
    answer: call => presentOrder(call, findOrder(call)),
  },
  'POST /orders/:id/lines/:lineId/ready': {
    needs: ['orders'],
    answer: setLineReady,
  },
  'POST /orders/:id/ready': {needs: ['orders'], answer: setLinesReady},
  'POST /orders/:id/dispatch': {needs: ['dispatch'], answer: dispatch},
};
