import {randomUUID} from 'node:crypto';
import WebSocket from 'ws';
import {createFakeServer} from '../../app/test/fake';
import {ok, PASSWORD} from '../../server/test/support';

export function fakeSide() {
  const {fetch, openSocket, office} = createFakeServer();
  return {url: 'http://localhost', fetch, openSocket, office};
}

/** The real server behind the same face as the fake: its office works through the Office API. */
export async function realSide(server) {
  const company = await server.newCompany();
  const saving = (collection, add) => fields =>
    fields.id ? company.save(collection, fields) : add(fields);
  const asOpening = ({stock, ...fields}) => ({
    ...fields,
    ...(stock !== undefined && {opening_stock: stock}),
  });

  async function lineOf(line) {
    const {name, ...fields} = typeof line === 'string' ? {name: line} : line;
    const fresh = !fields.id && {
      id: randomUUID(),
      quantity: 2,
      unit_price: '10.00',
    };
    return {
      ...fresh,
      ...(name && {product_id: (await company.addProduct({name})).id}),
      ...fields,
    };
  }

  const office = {
    async saveUser(fields) {
      const user = await company.save('users', {password: PASSWORD, ...fields});
      return {
        ...user,
        credentials: {
          company_code: company.code,
          username: user.username,
          password: PASSWORD,
        },
      };
    },
    saveCustomer: saving('customers', company.addCustomer),
    saveProduct: ({variants, ...fields}) =>
      saving(
        'products',
        company.addProduct,
      )({
        ...asOpening(fields),
        ...(variants && {variants: variants.map(asOpening)}),
      }),
    saveOrder: async ({lines, ...fields}) =>
      saving(
        'orders',
        company.addOrder,
      )({...fields, lines: lines && (await Promise.all(lines.map(lineOf)))}),
    savePurchase: fields => company.save('purchase-orders', fields),
    saveEntry: company.save,
    cancelOrder: id => ok(company.owner.post(`/office/orders/${id}/cancel`)),
  };

  function openSocket(url, {onOpen, onMessage, onClose}) {
    return new WebSocket(url)
      .on('open', onOpen)
      .on('message', data => onMessage(String(data)))
      .on('close', onClose);
  }

  return {url: server.url, fetch, openSocket, office};
}
