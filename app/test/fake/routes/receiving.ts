import {receiptProblem, receiptRefusal, receivedLines} from '@wfs/domain';
import {sortedBy} from '../books';
import {notFound, refuse} from '../refuse';
import {pageOf} from '../world';

function named(world, line) {
  const {name, sku, variants} = world.table('products').get(line.product_id);
  const variant = variants.find(({id}) => id === line.variant_id);
  const attributes = variant?.attributes ?? null;
  return {variant_id: null, received: 0, ...line, name, sku, attributes};
}

const present = (world, order) => ({
  status: 'awaited',
  received_at: null,
  received_by: null,
  received_by_name: null,
  ...order,
  lines: order.lines.map(line => named(world, line)),
});

const read = ({world, params}) =>
  present(world, world.table('purchases').get(params.id) ?? notFound('Record'));

const awaited = ({world, query}) =>
  pageOf(
    sortedBy(world.all('purchases'), order => order.expected_date)
      .map(order => present(world, order))
      .filter(order => order.status === query.status),
    query,
  );

function addToStock(world, {product_id, variant_id, received}) {
  const product = world.table('products').get(product_id);
  const level = product.variants.find(({id}) => id === variant_id) ?? product;
  level.stock += received;
}

function bookIn(call) {
  const {world, user, body} = call;
  const order = read(call);
  const refusal = receiptRefusal(order, body.version);
  if (refusal) {
    return refusal;
  }
  const problem = receiptProblem(order.lines, body);
  if (problem) {
    const {field, message} = problem;
    refuse(400, {code: 'bad_input', field, message: `${field} ${message}.`});
  }
  const lines = receivedLines(order.lines, body);
  lines.forEach(line => addToStock(world, line));
  world.table('purchases').set(order.id, {
    ...order,
    lines,
    status: body.status,
    version: order.version + 1,
    received_at: new Date().toISOString(),
    received_by: user.id,
    received_by_name: user.display_name,
  });
  return null;
}

function receive(call) {
  const refusal = call.world.once(call.user, call.body.client_id, () =>
    bookIn(call),
  );
  const reply = {purchase_order: read(call)};
  return refusal ? refuse(409, {...refusal, ...reply}) : reply;
}

const needs = ['receiving'];

export const receivingRoutes = {
  'GET /purchase-orders': {needs, answer: awaited},
  'GET /purchase-orders/:id': {needs, answer: read},
  'POST /purchase-orders/:id/receive': {needs, answer: receive},
};
