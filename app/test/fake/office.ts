import {PERMISSIONS} from '@wfs/domain';
import {randomUUID} from 'node:crypto';
import {storeOrder} from './orders';

const PASSWORD = 'correct horse';
const UNMARKED = {
  ready: false,
  ready_by: null,
  ready_by_name: null,
  ready_at: null,
};

/** What the office does to the fake's records. Fields that are left out are made up, or kept. */
export function createOffice(world) {
  let serial = 0;

  function save(table, {id = randomUUID(), ...fields}, defaults) {
    const record = {id, ...(world.table(table).get(id) ?? defaults), ...fields};
    world.table(table).set(id, record);
    return record;
  }

  /** The result also has the `credentials` that sign the user in. */
  function saveUser({permissions, ...fields}) {
    const username = fields.username ?? `user${++serial}`;
    const user = save(
      'users',
      {
        ...fields,
        ...(permissions && {
          permissions: PERMISSIONS.filter(known => permissions.includes(known)),
        }),
      },
      {
        company_id: world.company.id,
        username,
        display_name: username,
        active: true,
        permissions: [],
        push_prefs: {new_order: true, low_stock: true, due: true},
      },
    );
    world.table('passwords').set(user.id, PASSWORD);
    for (const socket of [...world.sockets].filter(
      ({userId}) => userId === user.id,
    )) {
      if (user.active) {
        socket.send({type: 'profile'});
      } else {
        socket.close();
      }
    }
    return {
      ...user,
      credentials: {
        company_code: world.company.code,
        username: user.username,
        password: PASSWORD,
      },
    };
  }

  const saveCustomer = (fields = {}) =>
    save('customers', fields, {
      name: `Customer ${++serial}`,
      phone: null,
      address: null,
      country: null,
      lat: null,
      lng: null,
    });

  /** `variants` are `{id, attributes, barcode, stock}`. */
  const saveProduct = (fields = {}) =>
    save('products', fields, {
      name: `Product ${++serial}`,
      sku: `SKU-${serial}`,
      barcode: null,
      sale_price: '10.00',
      purchase_price: '6.00',
      min_stock: 0,
      stock: 100,
      variants: [],
    });

  function buildLine({id = randomUUID(), name, ...fields}, before) {
    const stored = before?.lines.find(line => line.id === id);
    const product =
      world.table('products').get(fields.product_id ?? stored?.product_id) ??
      saveProduct(name && {name});
    const line = {
      id,
      rev: before?.version ?? 0,
      ...UNMARKED,
      variant_id: null,
      quantity: 2,
      unit_price: '10.00',
      unit_cost: product.purchase_price,
      delivery_result: 'pending',
      not_taken_reason: null,
      ...stored,
      ...fields,
      product_id: product.id,
      name: product.name,
      sku: product.sku,
    };
    line.attributes =
      product.variants.find(variant => variant.id === line.variant_id)
        ?.attributes ?? null;
    const repick =
      stored &&
      ['product_id', 'variant_id', 'quantity'].some(
        field => line[field] !== stored[field],
      );
    return repick ? {...line, ...UNMARKED, rev: stored.rev + 1} : line;
  }

  /** A line is its fields, or just the name of a product to make for it. */
  function saveOrder({id = randomUUID(), lines, ...fields} = {}) {
    const before = world.table('orders').get(id);
    const given = lines ?? before?.lines ?? ['Apples', 'Beans', 'Coffee'];
    return storeOrder(world, {
      ...(before ?? {
        id,
        number: `A-${++serial}`,
        status: 'preparing',
        customer_id: fields.customer_id ?? saveCustomer().id,
        driver_id: null,
        notes: '',
        created_at: new Date().toISOString(),
        dispatched_at: null,
        delivered_at: null,
      }),
      ...fields,
      lines: given.map(line =>
        buildLine(typeof line === 'string' ? {name: line} : line, before),
      ),
    });
  }

  return {
    saveUser,
    saveCustomer,
    saveProduct,
    saveOrder,
    savePurchase: fields =>
      save('purchases', {
        ...fields,
        version: (world.table('purchases').get(fields.id)?.version ?? 0) + 1,
      }),
    saveEntry: save,
    cancelOrder: id => saveOrder({id, status: 'cancelled'}),
    order: id => world.table('orders').get(id),
  };
}
